import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '..';
import { TEXT } from '../../constant/text';
import {
  getPhaseSeconds,
  getTotalSeconds,
  listEnteredPhases,
} from '../../domain/phases';
import type { Visit } from '../../domain/records';
import { formatTimer } from '../../utils/format';
import { radius, spacing, TONES, useTheme } from '../../utils/theme';
import { PHASE_APPEARANCES } from './phaseAppearances';

/** The times of a finished visit, with every correction. */
export default function PhaseTimesCard({ visit }: { visit: Visit }) {
  const { colors } = useTheme();
  const phases = listEnteredPhases(visit).map(phase => ({
    phase,
    seconds: getPhaseSeconds(visit, phase, 0),
    icon: PHASE_APPEARANCES[phase].icon,
    color: TONES[PHASE_APPEARANCES[phase].tone].color,
  }));
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {TEXT.visit.summary.totalTime}
        </AppText>
        <AppText variant="title" isTabular>
          {formatTimer(getTotalSeconds(visit))}
        </AppText>
      </View>
      <View style={styles.bar}>
        {phases.map(({ phase, seconds, color }) => (
          <View
            key={phase}
            style={[
              styles.segment,
              { flexGrow: seconds + 1, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      {phases.map(({ phase, seconds, icon, color }) => (
        <View key={phase} accessible style={styles.row}>
          <Icon source={icon} color={color} size={18} />
          <AppText style={styles.label}>{TEXT.visit.phases[phase]}</AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatTimer(seconds)}
          </AppText>
        </View>
      ))}
      {visit.timeCorrections.map(({ phase, originalSec, reason }, index) => (
        <AppText key={index} variant="caption" color="textSecondary">
          {TEXT.visit.correction.formatEntry(
            TEXT.visit.phases[phase],
            formatTimer(originalSec),
            reason,
          )}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1 },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { minWidth: 10, height: 10, borderRadius: radius.full },
});
