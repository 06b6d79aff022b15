import { Controller, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../api/generated/limits';
import {
  ButtonRow,
  Chip,
  DateField,
  Field,
  FormTextField,
  ListGroup,
  ListRow,
  SelectionRow,
} from '../../../components';
import PatientPicker from '../../../components/patients/PatientPicker';
import { TEXT } from '../../../constant/text';
import { spacing } from '../../../utils/theme';
import { VISIT_TYPES, type AppointmentValues } from './appointmentSchema';
import OverlapNotice from './OverlapNotice';
import PatientSummary from './PatientSummary';
import RecurrenceFields from './RecurrenceFields';
import Stepper from './Stepper';
import TimeField from './TimeField';

const DURATION_STEP_MIN = 15;

interface AppointmentFieldsProps {
  control: Control<AppointmentValues>;
  editedId: string | undefined;
}

export default function AppointmentFields({
  control,
  editedId,
}: AppointmentFieldsProps) {
  const text = TEXT.schedule.form;
  const { minimum, maximum } = LIMITS.Appointment.durationMin;
  const [date, time, durationMin] = useWatch({
    control,
    name: ['date', 'time', 'durationMin'],
  });
  return (
    <>
      <Controller
        control={control}
        name="patientId"
        render={({ field, fieldState }) =>
          editedId ? (
            <PatientSummary patientId={field.value} />
          ) : (
            <PatientPicker
              patientId={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )
        }
      />
      <View style={styles.start}>
        <View style={styles.startFields}>
          <Controller
            control={control}
            name="date"
            render={({ field }) => (
              <DateField
                label={text.date}
                value={field.value}
                onChange={field.onChange}
                style={styles.startField}
              />
            )}
          />
          <Controller
            control={control}
            name="time"
            render={({ field }) => (
              <TimeField
                value={field.value}
                onChange={field.onChange}
                style={styles.startField}
              />
            )}
          />
        </View>
        <OverlapNotice
          date={date}
          time={time}
          durationMin={durationMin}
          editedId={editedId}
        />
      </View>
      <ListGroup>
        <Controller
          control={control}
          name="durationMin"
          render={({ field }) => (
            <ListRow
              title={text.duration}
              subtitle={text.formatDurationRange(minimum, maximum)}
              trailing={
                <Stepper
                  value={field.value}
                  onChange={field.onChange}
                  minimum={minimum}
                  maximum={maximum}
                  step={DURATION_STEP_MIN}
                  formatValue={text.formatMinutes}
                  decreaseLabel={text.shorten}
                  increaseLabel={text.lengthen}
                />
              }
            />
          )}
        />
        <Controller
          control={control}
          name="fixedTime"
          render={({ field }) => (
            <SelectionRow
              kind="switch"
              title={TEXT.schedule.fixedTime}
              subtitle={text.fixedTimeHelp}
              isSelected={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {editedId === undefined && (
          <Controller
            control={control}
            name="recurrence"
            render={({ field, fieldState }) => (
              <RecurrenceFields
                firstDate={date}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
      </ListGroup>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field label={text.type}>
            <ButtonRow>
              {VISIT_TYPES.map(type => (
                <Chip
                  key={type}
                  label={TEXT.common.visitTypes[type]}
                  isSelected={type === field.value}
                  onPress={() => field.onChange(type)}
                />
              ))}
            </ButtonRow>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label={text.notes}
        placeholder={text.notesPlaceholder}
        isOptional
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  start: { gap: 6 },
  startFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  startField: { flexGrow: 1, minWidth: '44%' },
});
