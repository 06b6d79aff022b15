import PenLine from 'lucide-react-native/icons/pen-line';
import { TEXT } from '../../constant/text';
import { formatPatientName } from '../../domain/names';
import { useUnsignedNotes } from '../../hooks/useUnsignedNotes';
import { useAppNavigation } from '../../navigation/routes';
import Card from '../Card';
import ListRow from '../ListRow';

/** Leads from the note of `visitId` to the oldest other note to sign. Null when there is none. */
export default function NextNoteCard({ visitId }: { visitId: string }) {
  const navigation = useAppNavigation();
  const notes = useUnsignedNotes().filter(note => note.visitId !== visitId);
  const [nextNote] = notes;
  const labels = TEXT.notes.unsigned;
  return nextNote ? (
    <Card isPadded={false}>
      <ListRow
        icon={PenLine}
        tone="warning"
        title={labels.formatNext(formatPatientName(nextNote.patient))}
        subtitle={labels.formatCount(notes.length)}
        hasChevron
        onPress={() =>
          navigation.replace('Note', { visitId: nextNote.visitId })
        }
      />
    </Card>
  ) : null;
}
