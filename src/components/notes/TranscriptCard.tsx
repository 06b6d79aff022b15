import { TEXT } from '../../constant/text';
import type { Note } from '../../domain/records';
import { formatTimer } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeader from '../SectionHeader';

/** Null when the note has no transcript. */
export default function TranscriptCard({ note }: { note: Note }) {
  return note.transcript ? (
    <>
      <SectionHeader
        title={TEXT.notes.transcript.title}
        value={formatTimer(note.recordedSec)}
      />
      <Card>
        <AppText selectable>{note.transcript}</AppText>
      </Card>
    </>
  ) : null;
}
