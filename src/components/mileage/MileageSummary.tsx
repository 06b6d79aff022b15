import moment from 'moment';
import { View } from 'react-native';
import { AppText, Button, Card } from '..';
import type { MonthData } from '../../actions/mileage/mileageQueries';
import { TEXT } from '../../constant/text';
import { findRate, formatMoney, sumRange } from '../../domain/deduction';
import { formatDistanceValue, METERS_PER_MILE } from '../../domain/distance';
import {
  getMonthRange,
  getYear,
  getYearToDateRange,
} from '../../domain/months';
import { formatMiles } from '../../domain/trips';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting } from '../../hooks/useSession';
import { createStyles, spacing } from '../../utils/theme';

const LABELS = TEXT.mileage.summary;

interface MileageSummaryProps {
  data: MonthData;
  onSetRate(): void;
}

export default function MileageSummary({
  data: { month, days, rates },
  onSetRate,
}: MileageSummaryProps) {
  const styles = useStyles();
  const units = useSetting('units');
  const currentDate = useCurrentDate();
  const figureVariant = useIsNarrowScreen() ? 'title' : 'display';
  const year = getYear(month);
  const totals = sumRange(days, getMonthRange(month));
  const yearTotals = sumRange(days, getYearToDateRange(year, currentDate));
  const excludedMiles = (totals.centimiles - totals.businessCentimiles) / 100;
  const hasRate = findRate(rates, `${month}-01`) !== undefined;
  return (
    <Card isEmphasis isPadded={false}>
      <View style={[styles.row, styles.month]}>
        <View accessible style={styles.column}>
          <AppText variant="label" color="onEmphasisSecondary">
            {moment(month).format('MMMM')}
          </AppText>
          <AppText variant={figureVariant} color="onEmphasis" isTabular>
            {formatDistanceValue(
              (totals.centimiles / 100) * METERS_PER_MILE,
              units,
            )}
            <AppText variant="subhead" color="onEmphasisSecondary">
              {` ${units}`}
            </AppText>
          </AppText>
        </View>
        <View accessible={hasRate} style={styles.deduction}>
          <AppText variant="label" color="onEmphasisSecondary">
            {LABELS.deduction}
          </AppText>
          {hasRate ? (
            <AppText variant={figureVariant} color="accent" isTabular>
              {formatMoney(totals.amountCents)}
            </AppText>
          ) : (
            <Button
              variant="accent"
              size="small"
              label={LABELS.setRate}
              onPress={onSetRate}
            />
          )}
        </View>
      </View>
      {excludedMiles > 0 && (
        <AppText
          variant="caption"
          color="onEmphasisSecondary"
          style={styles.excluded}
        >
          {LABELS.formatExcluded(formatMiles(excludedMiles, units))}
        </AppText>
      )}
      <View accessible style={[styles.row, styles.year]}>
        <AppText variant="subhead" color="onEmphasisSecondary">
          {year === getYear(currentDate)
            ? LABELS.yearToDate
            : LABELS.formatYearTotal(year)}
        </AppText>
        <AppText
          variant="bodyStrong"
          color="onEmphasis"
          isTabular
          style={styles.column}
        >
          {formatMiles(yearTotals.centimiles / 100, units)}
        </AppText>
        {hasRate && yearTotals.unratedCount === 0 ? (
          <AppText variant="bodyStrong" color="onEmphasis" isTabular>
            {formatMoney(yearTotals.amountCents)}
          </AppText>
        ) : (
          <AppText variant="subhead" color="onEmphasisSecondary">
            {LABELS.noRate}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  month: { paddingTop: spacing.lg },
  year: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.borderEmphasis,
  },
  column: { flexGrow: 1 },
  deduction: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xxs },
  excluded: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
