import type { ReactNode } from 'react';
import { TEXT } from '../../constant/text';
import type { NoteContent } from '../../domain/notes/note';
import type { TextSpan } from '../../domain/notes/tokens';
import { formatTimer } from '../../utils/format';
import BottomSheet from '../BottomSheet';
import TranscriptPassage from './TranscriptPassage';

interface TranscriptSheetProps {
  note: NoteContent;
  isOpen: boolean;
  onClose(): void;
  /** The passage to highlight. Null when one was looked for and none was found. */
  highlight?: TextSpan | null;
  children?: ReactNode;
}

function getSubtitle({
  note,
  highlight,
}: Pick<TranscriptSheetProps, 'note' | 'highlight'>) {
  if (highlight !== undefined) {
    return highlight
      ? TEXT.notes.transcript.highlighted
      : TEXT.notes.transcript.notFound;
  }
  return note.recordedSec > 0
    ? TEXT.notes.transcript.formatLength(formatTimer(note.recordedSec))
    : undefined;
}

export default function TranscriptSheet({
  note,
  isOpen,
  onClose,
  highlight,
  children,
}: TranscriptSheetProps) {
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={TEXT.notes.transcript.title}
      subtitle={getSubtitle({ note, highlight })}
    >
      <TranscriptPassage transcript={note.transcript} highlight={highlight} />
      {children}
    </BottomSheet>
  );
}
