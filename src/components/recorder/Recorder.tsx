import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Dictation } from '../../actions/notes/Dictation';
import { requestDraft } from '../../actions/notes/noteActions';
import { TEXT } from '../../constant/text';
import type { VisitNote } from '../../database/noteRepository';
import type { NoteContent } from '../../domain/notes/note';
import { useAppLockSuspension } from '../../hooks/useAppLockSuspension';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import Banner from '../Banner';
import IconButton from '../IconButton';
import { formatNoteSubtitle } from '../notes/NoteHeader';
import ScreenHeader from '../ScreenHeader';
import { showToast } from '../Toast';
import BlockedRecorder from './BlockedRecorder';
import LiveTranscript from './LiveTranscript';
import RecorderControls from './RecorderControls';

interface RecorderProps {
  visitNote: VisitNote;
  note: NoteContent;
}

/** Starts recording when it mounts. Leaving in any way keeps what was said. */
export default function Recorder({ visitNote, note }: RecorderProps) {
  const navigation = useAppNavigation();
  const session = useSession();
  const [dictation] = useState(() => new Dictation(session, note));
  const state = useSyncExternalStore(
    dictation.stateChanges.subscribe,
    dictation.getState,
  );
  useAppLockSuspension(state.status === 'recording');

  useEffect(() => {
    dictation.start();
    return () => {
      dictation.pause();
    };
  }, [dictation]);

  const [close] = useAsyncAction(async () => {
    if (await dictation.pause()) {
      navigation.goBack();
    }
  });
  const [finish, isFinishing] = useAsyncAction(async (isTyping: boolean) => {
    if (
      !(await dictation.pause(state.status === 'blocked' ? state : undefined))
    ) {
      return;
    }
    const isQueued = await requestDraft(session, note.visitId);
    if (!isQueued && !isTyping) {
      showToast({ message: TEXT.recorder.nothingHeard, isError: true });
    }
    navigation.popTo('Note', { visitId: note.visitId, isTyping });
  });

  return (
    <>
      <ScreenHeader
        title={TEXT.recorder.title}
        subtitle={formatNoteSubtitle(visitNote)}
        backKind="close"
        onBack={close}
        trailing={
          state.status !== 'blocked' && (
            <IconButton
              icon={KeyboardIcon}
              label={TEXT.recorder.typeInstead}
              onPress={() => finish(true)}
            />
          )
        }
      />
      {state.status === 'blocked' ? (
        <BlockedRecorder
          dictation={dictation}
          reason={state.reason}
          onType={() => finish(true)}
        />
      ) : (
        <>
          <LiveTranscript
            dictation={dictation}
            isRecording={state.status === 'recording'}
          >
            {state.status === 'paused' && state.reason && (
              <Banner
                tone="warning"
                icon={CircleAlert}
                {...TEXT.recorder.pauses[state.reason]}
              />
            )}
          </LiveTranscript>
          <RecorderControls
            dictation={dictation}
            state={state}
            isStopping={isFinishing}
            onStop={() => finish(false)}
          />
        </>
      )}
    </>
  );
}
