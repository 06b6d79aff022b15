import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { Button, FormSheet, FormTextField, useSheetDiscardGuard } from '..';
import { setManualMiles } from '../../actions/visit/visitActions';
import { TEXT } from '../../constant/text';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession, useSetting } from '../../hooks/useSession';
import {
  buildMilesSchema,
  formatMilesInput,
  TRIP_REASON_SCHEMA,
} from '../mileage/fieldSchemas';
import SuggestedTextField from '../mileage/SuggestedTextField';
import type { VisitSheetProps } from './VisitSheetProps';

function ManualMilesForm({ visit, onClose }: VisitSheetProps) {
  const session = useSession();
  const units = useSetting('units');
  const { trip: labels, errors } = TEXT.mileage;
  const { control, handleSubmit, formState } = useAppForm({
    resolver: zodResolver(
      z.object({
        miles: buildMilesSchema(units),
        reason: TRIP_REASON_SCHEMA.min(1, errors.reasonRequired),
      }),
    ),
    defaultValues: {
      miles:
        visit.manualMiles === null
          ? ''
          : formatMilesInput(visit.manualMiles, units),
      reason: visit.manualReason ?? '',
    },
  });
  useSheetDiscardGuard(formState.isDirty);
  const [submit, isSaving] = useAsyncAction(
    handleSubmit(async ({ miles, reason }) => {
      await setManualMiles(session, visit.id, miles, reason);
      onClose();
    }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="miles"
        label={labels.distance}
        suffix={units}
        keyboardType="decimal-pad"
      />
      <SuggestedTextField
        control={control}
        name="reason"
        label={labels.reason}
        help={labels.reasonHelp}
        suggestions={labels.reasons}
      />
      <Button label={labels.save} isLoading={isSaving} onPress={submit} />
    </>
  );
}

export default function ManualMilesSheet({
  patientName,
  ...props
}: VisitSheetProps & { patientName: string }) {
  const units = useSetting('units');
  return (
    <FormSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={TEXT.visit.enterMiles[units]}
      subtitle={TEXT.visit.formatTripTo(patientName)}
    >
      <ManualMilesForm {...props} />
    </FormSheet>
  );
}
