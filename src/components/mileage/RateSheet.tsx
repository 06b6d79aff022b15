import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  DateField,
  FormSheet,
  FormTextField,
  SelectionRow,
  SheetScroll,
  useSheetDiscardGuard,
} from '..';
import {
  saveYearRates,
  type RateInput,
} from '../../actions/mileage/rateActions';
import { TEXT } from '../../constant/text';
import { getRateStartDate } from '../../domain/deduction';
import type { MileageRate } from '../../domain/records';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { RATE_SCHEMA } from './fieldSchemas';

const LABELS = TEXT.mileage.rates;
const BASE_SCHEMA = z.object({ rate: RATE_SCHEMA, changeDate: z.string() });
const SCHEMA = z.discriminatedUnion('hasChange', [
  BASE_SCHEMA.extend({ hasChange: z.literal(false), changedRate: z.string() }),
  BASE_SCHEMA.extend({ hasChange: z.literal(true), changedRate: RATE_SCHEMA }),
]);

interface RateSheetProps {
  year: number;
  rates: MileageRate[];
  isOpen: boolean;
  onClose(): void;
}

function RateForm({ year, rates, onClose }: RateSheetProps) {
  const session = useSession();
  const yearRates = rates.filter(rate => rate.year === year);
  const isBase = (rate: MileageRate) =>
    getRateStartDate(rate).endsWith('01-01');
  const change = yearRates.find(rate => !isBase(rate));
  const { control, handleSubmit, formState } = useAppForm({
    resolver: zodResolver(SCHEMA),
    defaultValues: {
      rate: String(yearRates.find(isBase)?.centsPerMile ?? ''),
      hasChange: change !== undefined,
      changeDate: change?.effectiveDate ?? `${year}-07-01`,
      changedRate: String(change?.centsPerMile ?? ''),
    },
  });
  const hasChange = useWatch({ control, name: 'hasChange' });
  useSheetDiscardGuard(formState.isDirty);
  const [submit, isSaving] = useAsyncAction(
    handleSubmit(async values => {
      const inputs: RateInput[] = [
        { centsPerMile: values.rate, effectiveDate: null },
      ];
      if (values.hasChange) {
        inputs.push({
          centsPerMile: values.changedRate,
          effectiveDate: values.changeDate,
        });
      }
      await saveYearRates(session, year, inputs);
      onClose();
    }),
  );
  const rateProps = {
    control,
    suffix: LABELS.unit,
    keyboardType: 'decimal-pad',
  } as const;
  return (
    <>
      <SheetScroll>
        <FormTextField
          {...rateProps}
          name="rate"
          label={LABELS.formatLabel(year)}
          help={LABELS.help}
        />
        <Controller
          control={control}
          name="hasChange"
          render={({ field }) => (
            <SelectionRow
              kind="switch"
              title={LABELS.hasChange}
              isSelected={field.value}
              onChange={field.onChange}
              style={styles.switchRow}
            />
          )}
        />
        {hasChange && (
          <>
            <Controller
              control={control}
              name="changeDate"
              render={({ field }) => (
                <DateField
                  label={LABELS.changeDate}
                  value={field.value}
                  onChange={field.onChange}
                  minDate={`${year}-01-02`}
                  maxDate={`${year}-12-31`}
                />
              )}
            />
            <FormTextField
              {...rateProps}
              name="changedRate"
              label={LABELS.changedRate}
            />
          </>
        )}
      </SheetScroll>
      <Button label={LABELS.save} isLoading={isSaving} onPress={submit} />
    </>
  );
}

export default function RateSheet(props: RateSheetProps) {
  return (
    <FormSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={LABELS.title}
      hasOwnScroll
    >
      <RateForm key={props.year} {...props} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ switchRow: { paddingHorizontal: 0 } });
