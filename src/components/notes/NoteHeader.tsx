import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { TEXT } from '../../constant/text';
import type { VisitNote } from '../../database/noteRepository';
import { formatPatientName } from '../../domain/names';
import { formatShortDate } from '../../utils/format';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';
import TranscriptSheet from './TranscriptSheet';

/** "Walter Okafor · Oct 20" */
export function formatNoteSubtitle({
  patient,
  visit,
  appointment,
}: VisitNote): string {
  return `${formatPatientName(patient)} · ${formatShortDate(
    visit.arrivedAt ?? appointment.start,
  )}`;
}

export default function NoteHeader({ visitNote }: { visitNote: VisitNote }) {
  const { note } = visitNote;
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const kind =
    note?.status === 'signed' || note?.status === 'draft'
      ? note.status
      : 'note';
  return (
    <>
      <ScreenHeader
        title={TEXT.notes.titles[kind]}
        subtitle={formatNoteSubtitle(visitNote)}
        trailing={
          note?.transcript ? (
            <IconButton
              icon={ScrollText}
              label={TEXT.notes.transcript.open}
              onPress={() => setIsTranscriptOpen(true)}
            />
          ) : null
        }
      />
      {note && (
        <TranscriptSheet
          note={note}
          isOpen={isTranscriptOpen}
          onClose={() => setIsTranscriptOpen(false)}
        />
      )}
    </>
  );
}
