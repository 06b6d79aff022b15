import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import type { Autosave } from '../../actions/notes/autosave';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import type { NoteContent, Section } from '../../domain/notes/note';
import type { TextSpan } from '../../domain/notes/tokens';
import type { Sentence } from '../../domain/notes/sentences';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../utils/theme';
import AppTextInput from '../AppTextInput';
import Card from '../Card';
import type { ChangeNote, EditTarget } from './editorTypes';
import SectionHeading, { SectionAction } from './SectionHeading';
import SentenceSheet from './SentenceSheet';
import SentenceText from './SentenceText';

interface EditableSectionProps {
  note: NoteContent;
  section: Section;
  highlights: TextSpan[];
  isInvalid: boolean;
  autosave: Autosave<Section>;
  /** Null unless this section has the keyboard. */
  editTarget: EditTarget | null;
  onEdit(target: EditTarget): void;
  onBlur(): void;
  onChange: ChangeNote;
  /** Notices for the foot of the card. */
  children: ReactNode;
}

/** Drafted text shows as tappable sentences until it is edited; other text is always an input. */
export default function EditableSection({
  note,
  section,
  highlights,
  isInvalid,
  autosave,
  editTarget,
  onEdit,
  onBlur,
  onChange,
  children,
}: EditableSectionProps) {
  // autosave.isQueued reads mutable state.
  'use no memo';
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [selectedSentence, setSelectedSentence] = useState<Sentence | null>(
    null,
  );
  // The stored text lags behind the keyboard, so the input keeps its own until it is left and saved.
  const [typedText, setTypedText] = useState<string | null>(null);
  if (typedText !== null && !editTarget && !autosave.isQueued(section)) {
    setTypedText(null);
  }
  const text = typedText ?? note[section];
  const name = TEXT.notes.sections[section];
  const isEditing = editTarget !== null;
  const isInput =
    isEditing || typedText !== null || !text.trim() || note.draftedLength === 0;

  useEffect(() => {
    if (isEditing) {
      inputRef.current?.focus();
    }
  }, [isEditing]);

  return (
    <Card isPadded={false}>
      <View style={styles.body}>
        <SectionHeading section={section} copiedText={isEditing ? '' : text}>
          {!isEditing && (
            <SectionAction
              icon={Pencil}
              label={TEXT.notes.formatEdit(name)}
              onPress={() => onEdit({ section })}
            />
          )}
        </SectionHeading>
        {isInput ? (
          <AppTextInput
            ref={inputRef}
            aria-label={name}
            multiline
            scrollEnabled={false}
            maxLength={LIMITS.Note[section].maxLength}
            placeholder={TEXT.notes.placeholders[section]}
            value={text}
            selection={editTarget?.selection}
            onChangeText={changedText => {
              setTypedText(changedText);
              if (editTarget?.selection) {
                onEdit({ section });
              }
              autosave.queue(section, { text: changedText, baseText: text });
            }}
            onFocus={() => onEdit({ section })}
            onBlur={() => {
              autosave.saveNow();
              onBlur();
            }}
            style={styles.input}
          />
        ) : (
          <SentenceText
            text={text}
            highlights={highlights}
            onSelect={setSelectedSentence}
          />
        )}
      </View>
      {children}
      {(isEditing || isInvalid) && (
        <View style={[styles.outline, isInvalid && styles.invalid]} />
      )}
      <SentenceSheet
        note={note}
        section={section}
        sentence={selectedSentence}
        onClose={() => setSelectedSentence(null)}
        onChange={onChange}
        onEdit={onEdit}
      />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  body: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  input: { minHeight: MIN_TOUCH_SIZE },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: radius.lg - 1,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
}));
