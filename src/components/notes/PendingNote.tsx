import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { requestDraft } from '../../actions/notes/noteActions';
import { TEXT } from '../../constant/text';
import type { Note } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraftStatus } from '../../hooks/useDraftStatus';
import { useIsOpenedFromVisit } from '../../hooks/useIsOpenedFromVisit';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import ActionBar from '../ActionBar';
import Banner from '../Banner';
import Button from '../Button';
import ScreenScroll from '../ScreenScroll';
import AwaitingCard from './AwaitingCard';
import NoteSkeleton from './NoteSkeleton';
import TranscriptCard from './TranscriptCard';

interface PendingNoteProps {
  note: Note;
  onType(): void;
}

/** A note that has a transcript and no section text yet. */
export default function PendingNote({ note, onType }: PendingNoteProps) {
  const navigation = useAppNavigation();
  const session = useSession();
  const draftStatus = useDraftStatus(note.id);
  const isOpenedFromVisit = useIsOpenedFromVisit();
  const [writeDraft] = useAsyncAction(() =>
    requestDraft(session, note.visitId),
  );
  const { awaiting, drafting, paused } = TEXT.notes;
  const isPaused = note.status === 'recording';
  const isDrafting = !isPaused && draftStatus === 'drafting';
  const canRequestDraft = isPaused || draftStatus === 'other_device';
  const backLabel = isOpenedFromVisit
    ? TEXT.notes.backToVisit
    : TEXT.common.done;

  return (
    <>
      {isDrafting ? (
        <NoteSkeleton>
          <Banner tone="documenting" icon={Sparkles} {...drafting} />
        </NoteSkeleton>
      ) : (
        <ScreenScroll>
          {isPaused || draftStatus === 'drafting' ? (
            <Banner
              tone="documenting"
              icon={Mic}
              title={paused.title}
              message={paused.message}
            />
          ) : (
            <AwaitingCard status={draftStatus} savedAt={note.updatedAt} />
          )}
          <TranscriptCard note={note} />
          <Button
            label={isPaused ? paused.resume : TEXT.notes.addDictation}
            icon={Mic}
            variant="secondary"
            size="compact"
            onPress={() =>
              navigation.navigate('Recorder', { visitId: note.visitId })
            }
          />
        </ScreenScroll>
      )}
      <ActionBar>
        {canRequestDraft && note.transcript ? (
          <Button
            label={isPaused ? paused.writeDraft : awaiting.writeHere}
            icon={Sparkles}
            onPress={writeDraft}
          />
        ) : (
          <Button
            label={backLabel}
            variant={isDrafting ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        )}
        <Button
          label={awaiting.writeMyself}
          variant="text"
          size="compact"
          onPress={onType}
        />
      </ActionBar>
    </>
  );
}
