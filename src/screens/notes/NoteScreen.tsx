import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import {
  EmptyState,
  QueryView,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import EmptyNote from '../../components/notes/EmptyNote';
import NoteEditor from '../../components/notes/NoteEditor';
import NoteHeader from '../../components/notes/NoteHeader';
import NoteSkeleton from '../../components/notes/NoteSkeleton';
import PendingNote from '../../components/notes/PendingNote';
import ReadOnlyNote from '../../components/notes/ReadOnlyNote';
import SyncBanner from '../../components/sync/SyncBanner';
import { TEXT } from '../../constant/text';
import type { VisitNote } from '../../database/noteRepository';
import { hasSectionText } from '../../domain/notes/note';
import { useSession } from '../../hooks/useSession';
import { useVisitNote } from '../../hooks/useVisitNote';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';

function NoteBody({ visitNote }: { visitNote: VisitNote }) {
  const navigation = useAppNavigation();
  const { isTyping } = useRouteParams<'Note'>();
  const { userId } = useSession();
  const { note, visit } = visitNote;
  const isAuthor = (note?.authorId ?? visit.clinicianId) === userId;
  const startTyping = () => navigation.setParams({ isTyping: true });

  const [wasSigned] = useState(note?.status === 'signed');

  // Once shown, the editor stays, even if the user deletes all the text.
  const [isEditorShown, setIsEditorShown] = useState(false);
  const needsEditor =
    isTyping || (note && (note.status === 'draft' || hasSectionText(note)));
  if (needsEditor && !isEditorShown) {
    setIsEditorShown(true);
  }

  if (note && (note.status === 'signed' || !isAuthor)) {
    return (
      <ReadOnlyNote
        note={note}
        isAuthor={isAuthor}
        isJustSigned={isAuthor && !wasSigned}
      />
    );
  }
  if (isAuthor && isEditorShown) {
    return <NoteEditor visitNote={visitNote} />;
  }
  return note ? (
    <PendingNote note={note} onType={startTyping} />
  ) : (
    <EmptyNote visit={visit} isAuthor={isAuthor} onType={startTyping} />
  );
}

export default function NoteScreen() {
  const { visitId } = useRouteParams<'Note'>();
  const query = useVisitNote(visitId);
  return (
    <ScreenLayout>
      {query.data ? (
        <NoteHeader visitNote={query.data} />
      ) : (
        <ScreenHeader title={TEXT.notes.titles.note} />
      )}
      <SyncBanner />
      <QueryView query={query} skeleton={<NoteSkeleton />}>
        {visitNote =>
          visitNote ? (
            <NoteBody key={visitNote.visit.id} visitNote={visitNote} />
          ) : (
            <EmptyState icon={FileX} {...TEXT.notes.unavailable} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
