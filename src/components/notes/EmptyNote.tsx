import FileText from 'lucide-react-native/icons/file-text';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { skipNote } from '../../actions/notes/noteActions';
import { TEXT } from '../../constant/text';
import { isNoteExpected } from '../../domain/notes/note';
import type { Visit } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../navigation/routes';
import ActionBar from '../ActionBar';
import Button from '../Button';
import EmptyState from '../EmptyState';
import { showToast } from '../Toast';

interface EmptyNoteProps {
  visit: Visit;
  isAuthor: boolean;
  onType(): void;
}

export default function EmptyNote({ visit, isAuthor, onType }: EmptyNoteProps) {
  const navigation = useAppNavigation();
  const session = useSession();
  const runGated = useSubscriptionGate();
  // The note of a visit under way needs no subscription.
  const startNote = (action: () => void) =>
    visit.phase === 'done' ? runGated(action) : action();
  const [skip] = useAsyncAction(async () => {
    await skipNote(session, visit.id);
    showToast({ message: TEXT.notes.skipped });
    navigation.goBack();
  });
  const { title, message, colleagueMessage } = TEXT.notes.empty;
  return (
    <>
      <EmptyState
        icon={FileText}
        tone="documenting"
        title={title}
        message={isAuthor ? message : colleagueMessage}
      />
      {isAuthor && (
        <ActionBar>
          <Button
            label={TEXT.notes.record}
            icon={Mic}
            onPress={() =>
              startNote(() =>
                navigation.navigate('Recorder', { visitId: visit.id }),
              )
            }
          />
          <Button
            label={TEXT.notes.typeNote}
            icon={KeyboardIcon}
            variant="secondary"
            onPress={() => startNote(onType)}
          />
          {isNoteExpected(visit) && (
            <Button
              label={TEXT.notes.skip}
              variant="text"
              size="compact"
              onPress={skip}
            />
          )}
        </ActionBar>
      )}
    </>
  );
}
