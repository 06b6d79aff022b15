import { zodResolver } from '@hookform/resolvers/zod';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect } from 'react';
import { z } from 'zod';
import {
  saveAddendumDraft,
  signAddendum,
  type AddendumInput,
} from '../../actions/notes/addendumActions';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import { formatSigner, getSigner } from '../../domain/notes/note';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAutosave } from '../../hooks/useAutosave';
import { useSession, useUser } from '../../hooks/useSession';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import FormTextField from '../FormTextField';
import { showToast } from '../Toast';

const { maxLength } = LIMITS.Addendum.body;
const ADDENDUM_SCHEMA = z.object({
  body: z.string().trim().min(1, TEXT.notes.addendum.required),
});

interface AddendumFormProps {
  addendum: AddendumInput;
  onClose(): void;
}

function AddendumForm({ addendum, onClose }: AddendumFormProps) {
  const session = useSession();
  const user = useUser();
  const labels = TEXT.notes.addendum;
  const { control, handleSubmit, subscribe } = useAppForm({
    resolver: zodResolver(ADDENDUM_SCHEMA),
    defaultValues: { body: addendum.body },
  });
  const autosave = useAutosave<'body'>((_field, { text }) =>
    saveAddendumDraft(session, { ...addendum, body: text }),
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          autosave.queue('body', {
            text: values.body,
            baseText: addendum.body,
          }),
      }),
    [addendum.body, autosave, subscribe],
  );
  const [sign, isSigning] = useAsyncAction(
    handleSubmit(async ({ body }) => {
      await autosave.flush();
      await signAddendum(session, user, { ...addendum, body });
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
        maxLength={maxLength}
        autoFocus={!addendum.body}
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

interface AddendumSheetProps {
  /** The sheet is open while this is set. */
  addendum: AddendumInput | null;
  onClose(): void;
}

/** Saves as the user types, so closing the sheet leaves an unsigned addendum. */
export default function AddendumSheet({
  addendum,
  onClose,
}: AddendumSheetProps) {
  return (
    <BottomSheet
      isOpen={addendum !== null}
      onClose={onClose}
      title={TEXT.notes.addendum.title}
    >
      {addendum && (
        <AddendumForm key={addendum.id} addendum={addendum} onClose={onClose} />
      )}
    </BottomSheet>
  );
}
