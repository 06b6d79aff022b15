import { useEffect } from 'react';
import { QueryView, ScreenHeader, ScreenLayout } from '../../components';
import Recorder from '../../components/recorder/Recorder';
import { TEXT } from '../../constant/text';
import { buildEmptyNote } from '../../domain/notes/note';
import { useSession } from '../../hooks/useSession';
import { useVisitNote } from '../../hooks/useVisitNote';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';

export default function RecorderScreen() {
  const navigation = useAppNavigation();
  const { visitId } = useRouteParams<'Recorder'>();
  const { userId } = useSession();
  const query = useVisitNote(visitId);
  const visitNote = query.data;
  const note = visitNote && (visitNote.note ?? buildEmptyNote(visitNote.visit));
  const canRecord = note?.authorId === userId && note.status !== 'signed';

  // The note screen explains a signed, unavailable or colleague's note.
  useEffect(() => {
    if (query.status === 'success' && !canRecord) {
      navigation.popTo('Note', { visitId });
    }
  }, [query.status, canRecord, navigation, visitId]);

  return (
    <ScreenLayout>
      {visitNote && canRecord ? (
        <Recorder visitNote={visitNote} note={note} />
      ) : (
        <>
          <ScreenHeader title={TEXT.recorder.title} backKind="close" />
          <QueryView query={query} skeleton={null}>
            {() => null}
          </QueryView>
        </>
      )}
    </ScreenLayout>
  );
}
