import FileText from 'lucide-react-native/icons/file-text';
import { TEXT } from '../../constant/text';
import { countUncheckedItems } from '../../domain/notes/flags';
import type { Note } from '../../domain/records';
import { useVisitNote } from '../../hooks/useVisitNote';
import { useAppNavigation } from '../../navigation/routes';
import Card from '../Card';
import ListRow from '../ListRow';
import { NoteStatusBadge } from '../StatusBadges';

interface VisitNoteCardProps {
  visitId: string;
}

function describeNote(note: Note): string {
  const uncheckedCount =
    note.status === 'draft' ? countUncheckedItems(note) : 0;
  return uncheckedCount > 0
    ? TEXT.notes.formatCheckCount(uncheckedCount)
    : TEXT.notes.cardHints[note.status];
}

/** Shows the state of the visit's note, and opens it. */
export default function VisitNoteCard({ visitId }: VisitNoteCardProps) {
  const navigation = useAppNavigation();
  const { data } = useVisitNote(visitId);
  if (!data) {
    return null;
  }
  const { note } = data;
  return (
    <Card isPadded={false}>
      <ListRow
        icon={FileText}
        tone="documenting"
        title={TEXT.notes.soapNote}
        subtitle={note ? describeNote(note) : TEXT.notes.notStarted}
        trailing={note && <NoteStatusBadge status={note.status} />}
        hasChevron
        onPress={() => navigation.navigate('Note', { visitId })}
      />
    </Card>
  );
}
