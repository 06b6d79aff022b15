import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { AppText, Icon, IconCircle, Touchable } from '..';
import { TEXT } from '../../constant/text';
import { formatDistance } from '../../domain/distance';
import { formatPatientName } from '../../domain/names';
import { getPhaseSeconds, type TimedPhase } from '../../domain/phases';
import { useActiveVisit } from '../../hooks/useActiveVisit';
import { useRecording, useRunningDrive } from '../../hooks/useRecording';
import { useSetting } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  shadow,
  spacing,
} from '../../utils/theme';
import { PHASE_APPEARANCES } from './phaseAppearances';
import TimerText from './TimerText';

interface BarProps {
  phase: TimedPhase;
  title: string;
  label: string;
  getSeconds(currentTimeMs: number): number;
  onPress(): void;
}

function Bar({ phase, title, label, getSeconds, onPress }: BarProps) {
  const styles = useStyles();
  const units = useSetting('units');
  const distance = useRecording(recording =>
    recording && !recording.problem
      ? formatDistance(recording.odometer.distanceMeters, units)
      : null,
  );
  return (
    <View style={styles.container}>
      <Touchable aria-label={label} onPress={onPress} style={styles.bar}>
        <IconCircle {...PHASE_APPEARANCES[phase]} size={36} isSolid />
        <View style={styles.text}>
          <AppText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="label"
            color="onEmphasis"
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            color="onEmphasisSecondary"
            numberOfLines={1}
          >
            {[TEXT.visit.phases[phase], distance].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <TimerText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="headline"
          color="accent"
          getSeconds={getSeconds}
        />
        <Icon source={ChevronUp} color="onEmphasis" />
      </Touchable>
    </View>
  );
}

/** Shows the running visit, or the running drive without a visit. */
export default function ActiveVisitBar() {
  const navigation = useAppNavigation();
  const detail = useActiveVisit();
  const drive = useRunningDrive();

  if (detail && detail.visit.phase !== 'done') {
    const { visit, patient } = detail;
    const { phase } = detail.visit;
    const name = formatPatientName(patient);
    return (
      <Bar
        phase={phase}
        title={name}
        label={TEXT.visit.formatOpenVisit(name)}
        getSeconds={timeMs => getPhaseSeconds(visit, phase, timeMs)}
        onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      />
    );
  }
  return (
    drive && (
      <Bar
        phase="traveling"
        title={drive.details.purpose}
        label={TEXT.mileage.drive.open}
        getSeconds={timeMs => (timeMs - Date.parse(drive.startedAt)) / 1000}
        onPress={() => navigation.navigate('Drive')}
      />
    )
  );
}

const useStyles = createStyles(colors => ({
  container: { padding: spacing.sm, backgroundColor: colors.background },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceEmphasis,
    ...shadow.floating,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
