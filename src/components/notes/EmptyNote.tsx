import FileText from 'lucide-react-native/icons/file-text';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { TEXT } from '../../constant/text';
import type { Visit } from '../../domain/records';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../navigation/routes';
import ActionBar from '../ActionBar';
import Button from '../Button';
import EmptyState from '../EmptyState';

interface EmptyNoteProps {
  visit: Visit;
  isAuthor: boolean;
  onType(): void;
}

export default function EmptyNote({ visit, isAuthor, onType }: EmptyNoteProps) {
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  // The note of a visit under way needs no subscription.
  const startNote = (action: () => void) =>
    visit.phase === 'done' ? runGated(action) : action();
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
        </ActionBar>
      )}
    </>
  );
}
