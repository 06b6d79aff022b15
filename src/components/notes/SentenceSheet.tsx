import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { TEXT } from '../../constant/text';
import {
  SECTIONS,
  type NoteContent,
  type Section,
} from '../../domain/notes/note';
import {
  findSource,
  moveSentence,
  type Sentence,
} from '../../domain/notes/sentences';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import { showToast } from '../Toast';
import type { ChangeNote, EditTarget } from './editorTypes';
import { SectionLetter } from './SectionHeading';
import TranscriptSheet from './TranscriptSheet';

interface SentenceSheetProps {
  note: NoteContent;
  section: Section;
  /** The sheet is open while this is set. */
  sentence: Sentence | null;
  onClose(): void;
  onChange: ChangeNote;
  onEdit(target: EditTarget): void;
}

export default function SentenceSheet({
  note,
  section,
  sentence,
  onClose,
  onChange,
  onEdit,
}: SentenceSheetProps) {
  const [sourceOf, setSourceOf] = useState<Sentence | null>(null);
  const labels = TEXT.notes;

  function move(moved: Sentence, target: Section) {
    onClose();
    onChange(stored => moveSentence(stored, moved, section, target));
    showToast({
      message: labels.sentence.formatMoved(labels.sections[target]),
    });
  }

  return (
    <>
      <BottomSheet
        isOpen={sentence !== null}
        onClose={onClose}
        title={labels.sections[section]}
      >
        {sentence && (
          <>
            <AppText numberOfLines={4}>{sentence.text}</AppText>
            <ListGroup>
              {SECTIONS.filter(target => target !== section).map(target => (
                <ListRow
                  key={target}
                  leading={<SectionLetter section={target} />}
                  title={labels.sentence.formatMove(labels.sections[target])}
                  onPress={() => move(sentence, target)}
                />
              ))}
            </ListGroup>
            <ListGroup>
              <ListRow
                icon={ScrollText}
                title={labels.transcript.show}
                onPress={() => {
                  onClose();
                  setSourceOf(sentence);
                }}
              />
              <ListRow
                icon={Pencil}
                title={labels.sentence.edit}
                onPress={() => {
                  onClose();
                  onEdit({
                    section,
                    selection: { start: sentence.end, end: sentence.end },
                  });
                }}
              />
            </ListGroup>
          </>
        )}
      </BottomSheet>
      <TranscriptSheet
        note={note}
        isOpen={sourceOf !== null}
        onClose={() => setSourceOf(null)}
        highlight={sourceOf && findSource(note, sourceOf.text)}
      />
    </>
  );
}
