import Lock from 'lucide-react-native/icons/lock';
import moment from 'moment';
import { useWindowDimensions, View } from 'react-native';
import {
  AppointmentStatusBadge,
  AppText,
  Badge,
  FieldMessage,
  Icon,
  Touchable,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { isOpen, type DayStop } from '../../../domain/dayPlan';
import { formatPatientName } from '../../../domain/names';
import { formatShortAddress, getPinState } from '../../../domain/pins';
import type { Appointment } from '../../../domain/records';
import { formatDuration, formatTime } from '../../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  shadow,
  spacing,
} from '../../../utils/theme';
import StopNumber from '../StopNumber';

const TIME_COLUMN_WIDTH = 60;

export function useTimeColumnWidth(): number {
  const { fontScale } = useWindowDimensions();
  return (
    TIME_COLUMN_WIDTH * Math.min(Math.max(1, fontScale), COMPACT_FONT_SCALE)
  );
}

/** "Routine · 60 min · Fixed time" */
export function formatVisitDetails(appointment: Appointment): string {
  return [
    TEXT.common.visitTypes[appointment.type],
    TEXT.schedule.form.formatMinutes(appointment.durationMin),
    ...(appointment.fixedTime ? [TEXT.schedule.fixedTime] : []),
  ].join(' · ');
}

function getWarning({ appointment, patient, conflict }: DayStop) {
  if (conflict) {
    const duration = formatDuration(conflict.minutes * 60);
    return TEXT.schedule.conflicts[conflict.kind](duration);
  }
  return isOpen(appointment) && getPinState(patient) === 'notFound'
    ? TEXT.schedule.notOnMap
    : null;
}

interface VisitCardProps {
  stop: DayStop;
  isCurrent: boolean;
  onPress(): void;
}

export default function VisitCard({
  stop,
  isCurrent,
  onPress,
}: VisitCardProps) {
  const styles = useStyles();
  const { appointment, patient, number } = stop;
  const { status, start, fixedTime } = appointment;
  const name = formatPatientName(patient);
  const address = formatShortAddress(patient) || TEXT.schedule.noAddress;
  const isNext = isCurrent && status === 'scheduled';
  const warning = getWarning(stop);
  const label = [
    formatTime(start),
    name,
    isNext ? TEXT.schedule.next : TEXT.common.appointmentStatuses[status],
    fixedTime && TEXT.schedule.fixedTime,
    address,
    warning,
  ];
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.time, { width: useTimeColumnWidth() }]}>
        <AppText
          variant="bodyStrong"
          color={isOpen(appointment) ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {moment(start).format('h:mm')}
        </AppText>
        <View style={styles.meridiem}>
          <AppText
            variant="captionSmall"
            weight="medium"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {moment(start).format('A')}
          </AppText>
          {fixedTime && <Icon source={Lock} color="textPrimary" size={13} />}
        </View>
      </View>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.card, isCurrent && styles.currentCard]}
        pressedStyle={styles.pressed}
      >
        <StopNumber
          number={number}
          isSolid={isCurrent}
          tone={
            isOpen(appointment)
              ? 'info'
              : number === null
              ? 'neutral'
              : 'success'
          }
        />
        <View style={styles.body}>
          <View style={styles.heading}>
            <AppText
              variant="bodyStrong"
              color={number === null ? 'textSecondary' : 'textPrimary'}
              style={styles.name}
            >
              {name}
            </AppText>
            {isNext ? (
              <Badge label={TEXT.schedule.next} tone="info" />
            ) : (
              <AppointmentStatusBadge status={status} />
            )}
          </View>
          <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
            {address}
          </AppText>
          {isCurrent && (
            <AppText variant="subhead" color="textSecondary">
              {formatVisitDetails(appointment)}
            </AppText>
          )}
          {warning && <FieldMessage message={warning} tone="warning" />}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row' },
  time: { paddingLeft: spacing.xs, paddingTop: 13 },
  meridiem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  card: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    paddingRight: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  currentCard: {
    borderColor: colors.info,
    boxShadow: `inset 0 0 0 1px ${colors.info}`,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  body: { flex: 1, gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
}));
