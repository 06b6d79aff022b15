import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { requestDraft } from '../../actions/notes/noteActions';
import { TEXT } from '../../constant/text';
import type { NoteContent } from '../../domain/notes/note';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraftStatus } from '../../hooks/useDraftStatus';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import Banner from '../Banner';

/** For a note that is "recording" or "awaiting_ai": where its undrafted dictation stands. */
export default function DraftProgressBanner({ note }: { note: NoteContent }) {
  const navigation = useAppNavigation();
  const session = useSession();
  const draftStatus = useDraftStatus(note.id);
  const [writeDraft] = useAsyncAction(() =>
    requestDraft(session, note.visitId),
  );
  const { awaiting, drafting, paused } = TEXT.notes;

  if (note.status === 'recording') {
    return (
      <Banner
        tone="documenting"
        icon={Mic}
        title={paused.title}
        message={paused.message}
        links={[
          {
            label: paused.resume,
            onPress: () =>
              navigation.navigate('Recorder', { visitId: note.visitId }),
          },
          { label: paused.writeDraft, onPress: writeDraft },
        ]}
      />
    );
  }
  return draftStatus === 'drafting' ? (
    <Banner
      tone="documenting"
      icon={Sparkles}
      title={drafting.title}
      message={awaiting.typingIsKept}
    />
  ) : (
    <Banner
      tone="documenting"
      icon={Clock}
      title={awaiting.title}
      message={`${awaiting.waitingSteps[draftStatus]}. ${awaiting.typingIsKept}`}
      links={
        draftStatus === 'other_device'
          ? [{ label: awaiting.writeHere, onPress: writeDraft }]
          : []
      }
    />
  );
}
