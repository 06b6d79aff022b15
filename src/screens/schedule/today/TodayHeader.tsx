import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BottomSheet,
  Button,
  Calendar,
  Icon,
  IconButton,
  SegmentedControl,
  TabHeader,
  Touchable,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { toLocalDate } from '../../../domain/dates';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import {
  formatLongDate,
  formatShortDate,
  formatWeekdayDate,
} from '../../../utils/format';
import { MIN_TOUCH_SIZE, spacing } from '../../../utils/theme';
import { useVisitDates } from './useDay';

export type DayViewKind = 'list' | 'map';

const VIEW_OPTIONS = [
  { value: 'list', label: TEXT.schedule.view.list, icon: List },
  { value: 'map', label: TEXT.schedule.view.map, icon: MapIcon },
] as const;
const MAX_DAYS_PER_MONTH = 31;

interface DateChooserProps {
  date: string;
  onDateChange(date: string): void;
}

function DateChooser({ date, onDateChange }: DateChooserProps) {
  const currentDate = useCurrentDate();
  const [firstDate, setFirstDate] = useState(() =>
    toLocalDate(moment(date).startOf('month')),
  );
  return (
    <>
      <Calendar
        value={date}
        onChange={onDateChange}
        markedDates={useVisitDates(firstDate, MAX_DAYS_PER_MONTH)}
        onMonthChange={setFirstDate}
      />
      <Button
        label={TEXT.common.today}
        variant="secondary"
        onPress={() => onDateChange(currentDate)}
      />
    </>
  );
}

interface TodayHeaderProps extends DateChooserProps {
  viewKind: DayViewKind;
  onViewKindChange(viewKind: DayViewKind): void;
  onAddVisit(): void;
}

export default function TodayHeader({
  date,
  onDateChange,
  viewKind,
  onViewKindChange,
  onAddVisit,
}: TodayHeaderProps) {
  const currentDate = useCurrentDate();
  const isNarrowScreen = useIsNarrowScreen();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dateLabel = moment(date).isSame(currentDate, 'year')
    ? formatWeekdayDate(date)
    : formatLongDate(date);
  const { newVisit, view, goToDate, formatDateButton } = TEXT.schedule;
  return (
    <>
      <TabHeader
        title={date === currentDate ? TEXT.common.today : formatShortDate(date)}
        belowTitle={
          <Touchable
            aria-label={formatDateButton(dateLabel)}
            onPress={() => setIsCalendarOpen(true)}
            style={styles.dateButton}
          >
            <AppText variant="subhead" weight="medium" color="textSecondary">
              {dateLabel}
            </AppText>
            <Icon source={ChevronDown} size={16} />
          </Touchable>
        }
        trailing={
          <View style={styles.controls}>
            <SegmentedControl
              label={view.label}
              options={VIEW_OPTIONS}
              value={viewKind}
              onChange={onViewKindChange}
              style={styles.viewControl}
            />
            {isNarrowScreen ? (
              <IconButton icon={Plus} label={newVisit} onPress={onAddVisit} />
            ) : (
              <Button
                label={newVisit}
                icon={Plus}
                variant="outline"
                size="small"
                onPress={onAddVisit}
              />
            )}
          </View>
        }
      />
      <BottomSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={goToDate}
      >
        <DateChooser
          date={date}
          onDateChange={nextDate => {
            setIsCalendarOpen(false);
            onDateChange(nextDate);
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches up over the title.
  dateButton: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  viewControl: { width: 94 },
});
