import Sparkles from 'lucide-react-native/icons/sparkles';
import { TEXT } from '../../constant/text';
import { acceptSuggestion, removeSuggestion } from '../../domain/notes/draft';
import type { Suggestion } from '../../domain/notes/note';
import { showToast } from '../Toast';
import type { ChangeNote } from './editorTypes';
import SectionNotice from './SectionNotice';

interface SuggestionNoticeProps {
  suggestion: Suggestion;
  onChange: ChangeNote;
}

export default function SuggestionNotice({
  suggestion,
  onChange,
}: SuggestionNoticeProps) {
  const labels = TEXT.notes.suggestion;

  function dismiss() {
    onChange(note => removeSuggestion(note, suggestion));
    showToast({
      message: labels.dismissed,
      action: {
        label: TEXT.common.undo,
        onPress: () =>
          onChange(note => ({
            ...note,
            suggestions: [...note.suggestions, suggestion],
          })),
      },
    });
  }

  return (
    <SectionNotice
      tone="documenting"
      icon={Sparkles}
      title={labels.title}
      message={suggestion.text}
      links={[
        {
          label: labels.add,
          onPress: () => onChange(note => acceptSuggestion(note, suggestion)),
        },
        { label: labels.dismiss, onPress: dismiss },
      ]}
    />
  );
}
