import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../../components';
import UnsignedNotesPrompt from '../../../components/notes/UnsignedNotesPrompt';
import { TEXT } from '../../../constant/text';
import type { DayTotals } from '../../../domain/dayPlan';
import { formatDistance } from '../../../domain/distance';
import { useSetting } from '../../../hooks/useSession';
import { formatDuration } from '../../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  spacing,
} from '../../../utils/theme';
import Quantity from '../Quantity';

interface DaySummaryProps {
  totals: DayTotals;
  drivenMeters: number;
}

export default function DaySummary({ totals, drivenMeters }: DaySummaryProps) {
  const styles = useStyles();
  const units = useSetting('units');
  const text = TEXT.schedule.summary;
  const { visitCount, completedCount, remaining } = totals;
  const driving = remaining ? formatDuration(remaining.seconds) : text.unknown;
  const statistics = totals.hasStarted
    ? [
        [text.formatDoneCount(completedCount, visitCount), text.visitsDone],
        [driving, text.drivingLeft],
        [formatDistance(drivenMeters, units), text.driven],
      ]
    : [
        [String(visitCount), text.formatVisits(visitCount)],
        [driving, text.driving],
        [
          remaining ? formatDistance(remaining.meters, units) : text.unknown,
          text.distance,
        ],
      ];
  return (
    <Card isPadded={false}>
      <View style={styles.statistics}>
        {statistics.map(([value, label], index) => (
          <Fragment key={label}>
            {index > 0 && <View style={styles.divider} />}
            <View accessible style={styles.statistic}>
              <Quantity text={value} />
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
      <UnsignedNotesPrompt />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  statistics: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  statistic: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  divider: { width: 1, height: 32, backgroundColor: colors.border },
}));
