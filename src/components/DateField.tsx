import CalendarIcon from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCurrentDate } from '../hooks/useCurrentTime';
import { formatLongDate, formatWeekdayDate } from '../utils/format';
import BottomSheet from './BottomSheet';
import Calendar from './Calendar';
import type { FieldProps } from './Field';
import PickerField from './PickerField';

interface DateFieldProps extends FieldProps {
  value: string;
  onChange(date: string): void;
  minDate?: string;
  maxDate?: string;
  /** Shows the year even in the current year, so that both ends of a period read alike. */
  hasYear?: boolean;
}

export default function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  hasYear = false,
  ...fieldProps
}: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isCurrentYear = moment(value).isSame(useCurrentDate(), 'year');
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarIcon}
        value={
          isCurrentYear && !hasYear
            ? formatWeekdayDate(value)
            : formatLongDate(value)
        }
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
      >
        <Calendar
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
