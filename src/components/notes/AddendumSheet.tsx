import { zodResolver } from '@hookform/resolvers/zod';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { signAddendum } from '../../actions/notes/addendumActions';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import { formatSigner, getSigner } from '../../domain/notes/note';
import type { Addendum } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession, useUser } from '../../hooks/useSession';
import Button from '../Button';
import FormSheet, { useSheetDiscardGuard } from '../FormSheet';
import FormTextField from '../FormTextField';
import { showToast } from '../Toast';

const { maxLength } = LIMITS.Addendum.body;
const ADDENDUM_SCHEMA = z.object({
  body: z
    .string()
    .trim()
    .min(1, TEXT.notes.addendum.required)
    .max(maxLength, TEXT.common.errors.formatTooLong(maxLength)),
});

interface AddendumFormProps {
  noteId: string;
  /** An unsigned addendum to review. Without one, the form starts empty. */
  addendum?: Addendum;
  onClose(): void;
}

function AddendumForm({ noteId, addendum, onClose }: AddendumFormProps) {
  const session = useSession();
  const user = useUser();
  const labels = TEXT.notes.addendum;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(ADDENDUM_SCHEMA),
    defaultValues: { body: addendum?.body ?? '' },
  });
  useSheetDiscardGuard(formState.isDirty);
  const [sign, isSigning] = useAsyncAction(
    handleSubmit(async ({ body }) => {
      await signAddendum(session, user, {
        noteId,
        addendumId: addendum?.id,
        body,
      });
      session.services.haptics.trigger('notificationSuccess');
      onClose();
      showToast({ message: labels.signed });
    }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="body"
        label={labels.field}
        help={labels.formatHelp(formatSigner(getSigner(user)))}
        multiline
        autoFocus={!addendum}
      />
      <Button
        label={labels.sign}
        icon={PenLine}
        isLoading={isSigning}
        onPress={sign}
      />
    </>
  );
}

export default function AddendumSheet({
  isOpen,
  ...formProps
}: AddendumFormProps & { isOpen: boolean }) {
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={TEXT.notes.addendum.title}
    >
      <AddendumForm {...formProps} />
    </FormSheet>
  );
}
