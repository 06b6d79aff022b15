import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  AppText,
  BottomSheet,
  Button,
  Field,
  PickerField,
  SegmentedControl,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatTime } from '../../../utils/format';
import ChoiceGrid from './ChoiceGrid';

const text = TEXT.schedule.form;
const padNumber = (value: number) => String(value).padStart(2, '0');

const HOUR_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
  accessibilityLabel: `${text.hour} ${index + 1}`,
}));
const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: padNumber(index * 5),
  accessibilityLabel: `${text.minute} ${padNumber(index * 5)}`,
}));
const MERIDIEM_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

interface TimeFieldProps {
  /** `HH:mm` */
  value: string;
  onChange(time: string): void;
  style?: StyleProp<ViewStyle>;
}

export default function TimeField({ value, onChange, style }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = value.split(':').map(Number);
  const meridiemOffset = hour - (hour % 12);
  const label = formatTime(moment.utc({ hour, minute }));
  const setTime = (nextHour: number, nextMinute: number) =>
    onChange(`${padNumber(nextHour)}:${padNumber(nextMinute)}`);
  return (
    <>
      <PickerField
        label={text.startTime}
        icon={Clock}
        value={label}
        style={style}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={text.startTime}
      >
        <View style={styles.summary}>
          <AppText variant="display" aria-live="polite" style={styles.time}>
            {label}
          </AppText>
          <SegmentedControl
            label={text.meridiem}
            options={MERIDIEM_OPTIONS}
            value={meridiemOffset}
            onChange={offset => setTime((hour % 12) + offset, minute)}
            style={styles.meridiem}
          />
        </View>
        <Field label={text.hour}>
          <ChoiceGrid
            role="radio"
            columnCount={6}
            options={HOUR_OPTIONS}
            selectedValues={[hour % 12]}
            onPress={nextHour => setTime(nextHour + meridiemOffset, minute)}
          />
        </Field>
        <Field label={text.minute}>
          <ChoiceGrid
            role="radio"
            columnCount={6}
            options={MINUTE_OPTIONS}
            selectedValues={[minute]}
            onPress={nextMinute => setTime(hour, nextMinute)}
          />
        </Field>
        <Button label={TEXT.common.done} onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  time: { flexGrow: 1 },
  meridiem: { width: 116 },
});
