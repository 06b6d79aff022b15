import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  FieldMessage,
  ListRow,
  SelectionRow,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import {
  listSeriesDates,
  MAX_SERIES_WEEK_COUNT,
  type Recurrence,
} from '../../../domain/appointments';
import { formatShortDate } from '../../../utils/format';
import { spacing } from '../../../utils/theme';
import ChoiceGrid from './ChoiceGrid';
import Stepper from './Stepper';

const DEFAULT_WEEK_COUNT = 4;
const WEEKDAY_OPTIONS = moment.weekdays().map((name, value) => ({
  value,
  label: name.slice(0, 2),
  accessibilityLabel: name,
}));

interface RecurrenceFieldsProps {
  firstDate: string;
  value: Recurrence | null;
  onChange(recurrence: Recurrence | null): void;
  error?: string;
}

export default function RecurrenceFields({
  firstDate,
  value,
  onChange,
  error,
}: RecurrenceFieldsProps) {
  const text = TEXT.schedule.form;
  const dates = value ? listSeriesDates(firstDate, value) : [];
  return (
    <View>
      <SelectionRow
        kind="switch"
        title={text.repeat}
        subtitle={
          dates.length > 0
            ? text.formatSeries(
                dates.length,
                formatShortDate(dates[0]),
                formatShortDate(dates.at(-1)),
              )
            : text.repeatHelp
        }
        isSelected={value !== null}
        onChange={isRepeating =>
          onChange(
            isRepeating
              ? {
                  weekdays: [moment(firstDate).day()],
                  weekCount: DEFAULT_WEEK_COUNT,
                }
              : null,
          )
        }
      />
      {value && (
        <>
          <View style={styles.weekdays}>
            <ChoiceGrid
              role="checkbox"
              columnCount={WEEKDAY_OPTIONS.length}
              options={WEEKDAY_OPTIONS}
              selectedValues={value.weekdays}
              onPress={weekday =>
                onChange({
                  ...value,
                  weekdays: value.weekdays.includes(weekday)
                    ? value.weekdays.filter(other => other !== weekday)
                    : [...value.weekdays, weekday],
                })
              }
            />
            {error && <FieldMessage message={error} />}
          </View>
          <Divider />
          <ListRow
            title={text.weekCount}
            style={styles.weekCount}
            trailing={
              <Stepper
                value={value.weekCount}
                onChange={weekCount => onChange({ ...value, weekCount })}
                minimum={1}
                maximum={MAX_SERIES_WEEK_COUNT}
                formatValue={text.formatWeeks}
                decreaseLabel={text.fewerWeeks}
                increaseLabel={text.moreWeeks}
              />
            }
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
  weekCount: { paddingVertical: 10 },
});
