import {
  buildNotePdf,
  buildNoteText,
  type ExportedNote,
} from '../actions/notes/noteExport';
import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import { getVisitNote, listAddenda } from '../database/noteRepository';
import { useAsyncAction } from './useAsyncAction';
import { useSession, useSetting } from './useSession';

interface NoteSharing {
  copyNote(): void;
  sharePdf(): void;
  isSharing: boolean;
}

/** Exports the stored note. `saveTyping` runs first, so that the export has the latest keystrokes. */
export function useNoteSharing(
  visitId: string,
  saveTyping?: () => Promise<void>,
): NoteSharing {
  const { database, services, userId } = useSession();
  const isBillingEnabled = useSetting('billingEnabled');

  async function loadExportedNote(): Promise<ExportedNote> {
    await saveTyping?.();
    const visitNote = await getVisitNote(database, visitId);
    if (!visitNote?.note) {
      throw new Error(`visitId=${visitId} has no note to export`);
    }
    const addenda = await listAddenda(database, visitNote.note.id, userId);
    return { ...visitNote, note: visitNote.note, addenda, isBillingEnabled };
  }

  const [copyNote] = useAsyncAction(async () => {
    services.clipboard.writeText(buildNoteText(await loadExportedNote()));
    showToast({ message: TEXT.notes.formatCopied(TEXT.notes.titles.note) });
  });
  const [sharePdf, isSharing] = useAsyncAction(async () =>
    services.share.sharePdf(buildNotePdf(await loadExportedNote())),
  );
  return { copyNote, sharePdf, isSharing };
}
