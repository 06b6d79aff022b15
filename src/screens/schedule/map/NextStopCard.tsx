import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { AppText, Button, Card, Icon, Touchable } from '../../../components';
import { TEXT } from '../../../constant/text';
import { hasDriveAhead, type DayStop } from '../../../domain/dayPlan';
import { formatDistance } from '../../../domain/distance';
import { formatPatientName } from '../../../domain/names';
import { formatShortAddress, getPinState } from '../../../domain/pins';
import { useCallPatient } from '../../../hooks/useCallPatient';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useSetting } from '../../../hooks/useSession';
import { formatDuration, formatTime } from '../../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  shadow,
  spacing,
} from '../../../utils/theme';
import Quantity from '../Quantity';
import { useStartRoute } from '../useStartRoute';

interface NextStopCardProps {
  stop: DayStop;
  /** Directions start the visit, so only today's card has buttons. */
  isToday: boolean;
}

function StopButtons({ stop }: { stop: DayStop }) {
  const styles = useStyles();
  const callPatient = useCallPatient();
  const [startRoute, isStarting] = useStartRoute();
  const isShortScreen = useIsShortScreen();
  const { patient } = stop;
  return (
    <View style={styles.buttons}>
      {patient.phone ? (
        <Touchable
          aria-label={TEXT.map.formatCall(formatPatientName(patient))}
          style={styles.call}
          onPress={() => callPatient(patient)}
        >
          <Icon source={Phone} color="primary" />
        </Touchable>
      ) : null}
      <Button
        label={
          getPinState(patient) === 'noAddress'
            ? TEXT.schedule.sheet.start
            : TEXT.map.directions.label
        }
        icon={Navigation}
        size={isShortScreen ? 'compact' : 'regular'}
        isFlexible
        isLoading={isStarting}
        onPress={() => startRoute(stop)}
      />
    </View>
  );
}

export default function NextStopCard({ stop, isToday }: NextStopCardProps) {
  const styles = useStyles();
  const units = useSetting('units');
  const { appointment, patient, leg } = stop;
  const { nextStop, firstStop, currentStop, pinStates } = TEXT.map;
  const isAhead = hasDriveAhead(stop);
  const pinState = getPinState(patient);
  const isPinExact = pinState === 'exact' || pinState === 'manual';
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <View style={styles.details}>
          <View style={styles.heading}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color="info"
              style={styles.headingText}
            >
              {!isToday ? firstStop : isAhead ? nextStop : currentStop} ·{' '}
              {formatTime(appointment.start)}
            </AppText>
            {appointment.fixedTime && (
              <Icon source={Lock} color="info" size={14} />
            )}
          </View>
          <AppText
            variant="title"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={2}
          >
            {formatPatientName(patient)}
          </AppText>
          <AppText
            variant="subhead"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color="textSecondary"
            numberOfLines={2}
          >
            {[formatShortAddress(patient), !isPinExact && pinStates[pinState]]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        {isAhead && leg && leg.distanceMeters > 0 && (
          <View style={styles.drive}>
            <Quantity text={formatDuration(Math.max(60, leg.driveSeconds))} />
            <AppText
              variant="subhead"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color="textSecondary"
            >
              {formatDistance(leg.distanceMeters, units)}
              {leg.source === 'estimate' && TEXT.map.estimateSuffix}
            </AppText>
          </View>
        )}
      </View>
      {isToday && isAhead && <StopButtons stop={stop} />}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.lg, borderRadius: radius.xl, ...shadow.floating },
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  details: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headingText: { flexShrink: 1 },
  drive: { alignItems: 'flex-end', gap: spacing.xxs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  call: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primaryTint,
  },
}));
