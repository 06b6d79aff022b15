import moment from 'moment';
import { View } from 'react-native';
import { AppText, Card, LinkButton } from '..';
import type { MonthData } from '../../actions/mileage/mileageQueries';
import { TEXT } from '../../constant/text';
import { findRate, sumRange } from '../../domain/deduction';
import { addMonths, getMonthRange, getYear } from '../../domain/months';
import { convertFromMiles } from '../../domain/trips';
import { useSetting } from '../../hooks/useSession';
import { createStyles, spacing } from '../../utils/theme';

const PLOT_HEIGHT = 72;
const AXIS_WIDTH = 38;
const SMALL_TEXT = {
  variant: 'captionSmall',
  maxFontSizeMultiplier: 1,
} as const;

interface MonthChartProps {
  data: MonthData;
  onEditRate(): void;
}

/** The smallest multiple of half a power of ten that puts `maxValue` within two steps. */
function computeGridStep(maxValue: number): number {
  const halfValue = Math.max(10, maxValue / 2);
  const unit = 10 ** Math.floor(Math.log10(halfValue)) / 2;
  return Math.ceil(halfValue / unit) * unit;
}

function formatWhole(value: number): string {
  return Math.round(value).toLocaleString('en-US');
}

export default function MonthChart({ data, onEditRate }: MonthChartProps) {
  const styles = useStyles();
  const units = useSetting('units');
  const year = getYear(data.month);
  const bars = moment.months().map((name, index) => {
    const month = addMonths(`${year}-01`, index);
    const { centimiles } = sumRange(data.days, getMonthRange(month));
    const value = convertFromMiles(centimiles / 100, units);
    return { name, value, isSelected: month === data.month };
  });
  const step = computeGridStep(Math.max(...bars.map(bar => bar.value)));
  const toHeight = (value: number) => (value / (2 * step)) * PLOT_HEIGHT;
  const rate = findRate(data.rates, getMonthRange(data.month).lastDate);
  const { chart, rates } = TEXT.mileage;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {chart.titles[units]}
        </AppText>
        <LinkButton
          label={
            rate
              ? rates.formatPerMile(rate.centsPerMile)
              : chart.formatNoRate(year)
          }
          accessibilityLabel={rates.formatLabel(year)}
          onPress={onEditRate}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={bars
          .map(bar => `${bar.name} ${formatWhole(bar.value)} ${units}`)
          .join(', ')}
      >
        <View style={styles.plot}>
          {[0, step, 2 * step].map(value => (
            <View
              key={value}
              style={[styles.gridRow, { bottom: toHeight(value) - 8 }]}
            >
              <View style={styles.gridLine} />
              <AppText
                {...SMALL_TEXT}
                weight="medium"
                color="textSecondary"
                style={styles.gridLabel}
              >
                {formatWhole(value)}
              </AppText>
            </View>
          ))}
          <View style={styles.columns}>
            {bars.map(({ name, value, isSelected }) => (
              <View key={name} style={styles.column}>
                {isSelected && value > 0 && (
                  <AppText
                    {...SMALL_TEXT}
                    color="info"
                    isCentered
                    style={styles.value}
                  >
                    {formatWhole(value)}
                  </AppText>
                )}
                <View
                  style={[
                    styles.bar,
                    isSelected && styles.selectedBar,
                    { height: Math.ceil(toHeight(value)) },
                  ]}
                />
              </View>
            ))}
          </View>
        </View>
        <View style={styles.columns}>
          {bars.map(({ name, isSelected }) => (
            <AppText
              key={name}
              {...SMALL_TEXT}
              color={isSelected ? 'info' : 'textSecondary'}
              isCentered
              style={styles.initial}
            >
              {name[0]}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { paddingTop: spacing.xxs, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: { height: PLOT_HEIGHT + 14, justifyContent: 'flex-end' },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  gridLabel: { minWidth: AXIS_WIDTH, textAlign: 'right' },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginRight: AXIS_WIDTH,
  },
  column: { flex: 1, alignItems: 'center' },
  value: { width: 48 },
  bar: {
    width: '62%',
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.chartBar,
  },
  selectedBar: { backgroundColor: colors.info },
  initial: { flex: 1, marginTop: 6 },
}));
