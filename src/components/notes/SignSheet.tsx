import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { signNote } from '../../actions/notes/noteActions';
import { TEXT } from '../../constant/text';
import { countUncheckedItems } from '../../domain/notes/flags';
import {
  formatSigner,
  getSigner,
  type NoteContent,
} from '../../domain/notes/note';
import { useSession, useUser } from '../../hooks/useSession';
import Banner from '../Banner';
import ConfirmSheet from '../ConfirmSheet';
import { showToast } from '../Toast';

interface SignSheetProps {
  /** The note as it was when the user tapped Sign. The sheet is open while this is set. */
  note: NoteContent | null;
  onClose(): void;
  onSigned(): void;
}

export default function SignSheet({ note, onClose, onSigned }: SignSheetProps) {
  const session = useSession();
  const user = useUser();
  const labels = TEXT.notes.sign;
  const uncheckedCount = note ? countUncheckedItems(note) : 0;

  async function sign() {
    if (note && (await signNote(session, user, note.visitId, note))) {
      session.services.haptics.trigger('notificationSuccess');
      showToast({ message: labels.done });
      onSigned();
    } else {
      showToast({ message: labels.changed, isError: true });
    }
  }

  return (
    <ConfirmSheet
      isOpen={note !== null}
      onClose={onClose}
      icon={PenLine}
      isDestructive={false}
      title={labels.title}
      message={labels.formatMessage(formatSigner(getSigner(user)))}
      confirmLabel={labels.confirm}
      cancelLabel={labels.cancel}
      onConfirm={sign}
    >
      {uncheckedCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={labels.formatUnchecked(uncheckedCount)}
        />
      )}
      {note?.status !== 'draft' && (
        <Banner tone="warning" icon={TriangleAlert} title={labels.undrafted} />
      )}
    </ConfirmSheet>
  );
}
