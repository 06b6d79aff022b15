import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card, Circle, Icon, Pulse, type IconSource } from '..';
import { TEXT } from '../../constant/text';
import { formatDistance } from '../../domain/distance';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRecording } from '../../hooks/useRecording';
import { useSetting } from '../../hooks/useSession';
import { COMPACT_FONT_SCALE, createStyles, spacing } from '../../utils/theme';
import TimerText from './TimerText';

interface StatisticProps {
  value: ReactNode;
  label: string;
  icon?: IconSource;
}

export function Statistic({ value, label, icon }: StatisticProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.statistic}>
      <AppText
        variant="title"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color="onEmphasis"
        isTabular
        isCentered
      >
        {value}
      </AppText>
      <View style={styles.label}>
        {icon && <Icon source={icon} color="onEmphasisSecondary" size={14} />}
        <AppText
          variant="caption"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          color="onEmphasisSecondary"
          isCentered
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function LiveDistanceStatistic() {
  const units = useSetting('units');
  const distance = useRecording(recording =>
    formatDistance(recording?.odometer.distanceMeters ?? 0, units),
  );
  const hasFix = useRecording(recording => !!recording?.odometer.lastPoint);
  return (
    <Statistic
      value={distance}
      icon={LocateFixed}
      label={hasFix ? TEXT.visit.liveDistance : TEXT.visit.findingLocation}
    />
  );
}

interface TimerCardProps {
  label: string;
  getSeconds(currentTimeMs: number): number;
  statistics: [first: ReactNode, second: ReactNode] | null;
}

export default function TimerCard({
  label,
  getSeconds,
  statistics,
}: TimerCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card isEmphasis isPadded={false}>
      <View style={styles.timer}>
        <View style={styles.label}>
          <Pulse>
            <Circle size={8} color="accent" />
          </Pulse>
          <AppText variant="label" color="onEmphasis">
            {label}
          </AppText>
        </View>
        <TimerText
          role="timer"
          variant="timer"
          color="onEmphasis"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isNarrow && styles.narrowDigits}
          getSeconds={getSeconds}
        />
      </View>
      {statistics && (
        <View style={styles.statistics}>
          {statistics[0]}
          <View style={styles.divider} />
          {statistics[1]}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  timer: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  narrowDigits: { fontSize: 54, lineHeight: 58 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statistics: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderEmphasis,
  },
  statistic: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  divider: {
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.borderEmphasis,
  },
}));
