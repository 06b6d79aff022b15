import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { Button, FormSheet, useSheetDiscardGuard } from '..';
import { markNotSeen } from '../../actions/visit/visitActions';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { buildTextSchema } from '../mileage/fieldSchemas';
import SuggestedTextField from '../mileage/SuggestedTextField';
import type { VisitSheetProps } from './VisitSheetProps';

const LABELS = TEXT.visit.notSeen;
const SCHEMA = z.object({
  reason: buildTextSchema(LIMITS.Visit.notSeenReason.maxLength).min(
    1,
    LABELS.reasonRequired,
  ),
});

function NotSeenForm({ visit, onClose }: VisitSheetProps) {
  const session = useSession();
  const { control, handleSubmit, formState } = useAppForm({
    resolver: zodResolver(SCHEMA),
    defaultValues: { reason: '' },
  });
  useSheetDiscardGuard(formState.isDirty);
  const [submit, isSaving] = useAsyncAction(
    handleSubmit(async ({ reason }) => {
      await markNotSeen(session, visit, reason);
      onClose();
    }),
  );
  return (
    <>
      <SuggestedTextField
        control={control}
        name="reason"
        label={TEXT.mileage.trip.reason}
        suggestions={LABELS.reasons}
      />
      <Button label={LABELS.submit} isLoading={isSaving} onPress={submit} />
    </>
  );
}

export default function NotSeenSheet(props: VisitSheetProps) {
  return (
    <FormSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={LABELS.title}
      subtitle={LABELS.subtitle}
    >
      <NotSeenForm {...props} />
    </FormSheet>
  );
}
