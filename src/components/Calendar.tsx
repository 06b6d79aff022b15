import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import { TEXT } from '../constant/text';
import { toLocalDate } from '../domain/dates';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
} from '../utils/theme';
import AppText from './AppText';
import Circle from './Circle';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface CalendarProps {
  /** Dates are `YYYY-MM-DD`. */
  value: string;
  onChange(date: string): void;
  minDate?: string;
  maxDate?: string;
  /** Dates that get a dot. */
  markedDates?: ReadonlySet<string>;
  /** Receives the first day of the month that is now shown. */
  onMonthChange?(firstDate: string): void;
}

export default function Calendar({
  value,
  onChange,
  minDate = '',
  maxDate = '9999',
  markedDates,
  onMonthChange,
}: CalendarProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => moment(value).startOf('month'));
  const dates = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.clone().add(index, 'days'),
  );

  function moveMonth(monthCount: number) {
    const nextMonth = month.clone().add(monthCount, 'months');
    setMonth(nextMonth);
    onMonthChange?.(toLocalDate(nextMonth));
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={TEXT.common.previousMonth}
          onPress={() => moveMonth(-1)}
        />
        <AppText
          role="heading"
          variant="headline"
          isCentered
          style={styles.month}
        >
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={TEXT.common.nextMonth}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View style={styles.grid}>
        {moment.weekdaysMin().map(weekday => (
          <AppText
            key={weekday}
            aria-hidden
            variant="captionSmall"
            color="textSecondary"
            isCentered
            style={[styles.column, styles.weekday]}
          >
            {weekday[0]}
          </AppText>
        ))}
        {Array.from({ length: month.day() }, (_, index) => (
          <View key={index} style={styles.column} />
        ))}
        {dates.map(day => {
          const date = toLocalDate(day);
          const isSelected = date === value;
          const isDisabled = date < minDate || date > maxDate;
          return (
            <Touchable
              key={date}
              aria-label={day.format('dddd, MMMM D, YYYY')}
              aria-selected={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(date)}
              style={[styles.column, styles.day, isSelected && styles.selected]}
            >
              <AppText
                weight="medium"
                color={
                  isSelected
                    ? 'onPrimary'
                    : isDisabled
                    ? 'textDisabled'
                    : 'textPrimary'
                }
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {day.date()}
              </AppText>
              <View style={styles.dot}>
                {markedDates?.has(date) && (
                  <Circle
                    size={4}
                    color={isSelected ? 'onPrimary' : 'borderStrong'}
                  />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.lg,
  },
  column: { width: '14.28%' },
  weekday: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  day: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  selected: { backgroundColor: colors.primary },
  dot: { height: 4 },
}));
