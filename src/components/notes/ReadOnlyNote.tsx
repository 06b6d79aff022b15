import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AddendumInput } from '../../actions/notes/addendumActions';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { listAddenda } from '../../database/noteRepository';
import { createId } from '../../domain/ids';
import {
  formatSigner,
  hasSectionText,
  SECTIONS,
} from '../../domain/notes/note';
import type { Addendum, Note } from '../../domain/records';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNoteSharing } from '../../hooks/useNoteSharing';
import { useSession } from '../../hooks/useSession';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { formatLongDate, formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import ActionBar from '../ActionBar';
import AppText from '../AppText';
import Banner from '../Banner';
import NoteBillingCodes from '../billing/NoteBillingCodes';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import QueryView from '../QueryView';
import ScreenScroll from '../ScreenScroll';
import AddendumCard from './AddendumCard';
import AddendumSheet from './AddendumSheet';
import NextNoteCard from './NextNoteCard';
import NoteSkeleton from './NoteSkeleton';
import SectionHeading from './SectionHeading';
import TranscriptCard from './TranscriptCard';

interface ReadOnlyNoteProps {
  note: Note;
  isAuthor: boolean;
  /** Whether the note was signed while this screen was open. */
  isJustSigned: boolean;
}

function SignatureBanner({ note }: { note: Note }) {
  const { sign, readOnly } = TEXT.notes;
  return note.signedAt ? (
    <Banner
      tone="success"
      icon={Lock}
      title={sign.formatSignedBy(formatSigner(note))}
      message={sign.formatTime(
        formatLongDate(note.signedAt),
        formatTime(note.signedAt),
      )}
    />
  ) : (
    <Banner tone="primary" icon={Eye} {...readOnly} />
  );
}

/** A signed note, or a colleague's unsigned one. Addenda that need review come first. */
export default function ReadOnlyNote({
  note,
  isAuthor,
  isJustSigned,
}: ReadOnlyNoteProps) {
  const { userId } = useSession();
  const runGated = useSubscriptionGate();
  const { copyNote, sharePdf, isSharing } = useNoteSharing(note.visitId);
  const [editedAddendum, setEditedAddendum] = useState<AddendumInput | null>(
    null,
  );
  const load = useCallback(
    (database: Database) => listAddenda(database, note.id, userId),
    [note.id, userId],
  );
  const addendaQuery = useLocalQuery(['addenda'], load);

  const editAddendum = (id: string, body: string) =>
    setEditedAddendum({ id, noteId: note.id, body });
  const renderAddenda = (addenda: Addendum[], status: Addendum['status']) =>
    addenda
      .filter(addendum => addendum.status === status)
      .map(addendum => (
        <AddendumCard
          key={addendum.id}
          addendum={addendum}
          onReview={() => editAddendum(addendum.id, addendum.body)}
        />
      ));

  return (
    <>
      <QueryView query={addendaQuery} skeleton={<NoteSkeleton />}>
        {addenda => (
          <ScreenScroll>
            <SignatureBanner note={note} />
            {isJustSigned && <NextNoteCard visitId={note.visitId} />}
            {renderAddenda(addenda, 'draft')}
            {!hasSectionText(note) && <TranscriptCard note={note} />}
            <Card style={styles.sections}>
              {SECTIONS.map(section => (
                <View key={section}>
                  <SectionHeading
                    section={section}
                    copiedText={note[section]}
                  />
                  <AppText
                    selectable
                    color={note[section] ? 'textPrimary' : 'textSecondary'}
                  >
                    {note[section] || TEXT.notes.nothingWritten}
                  </AppText>
                </View>
              ))}
            </Card>
            <NoteBillingCodes note={note} isEditable={false} />
            {renderAddenda(addenda, 'signed')}
            <Button
              label={TEXT.notes.copyNote}
              icon={Copy}
              variant="outline"
              size="small"
              onPress={copyNote}
            />
          </ScreenScroll>
        )}
      </QueryView>
      {note.status === 'signed' && (
        <ActionBar>
          <ButtonRow>
            {isAuthor && (
              <Button
                label={TEXT.notes.addendum.add}
                icon={Plus}
                variant="secondary"
                isFlexible
                onPress={() => runGated(() => editAddendum(createId(), ''))}
              />
            )}
            <Button
              label={TEXT.notes.sharePdf}
              icon={Share}
              isFlexible
              isLoading={isSharing}
              onPress={sharePdf}
            />
          </ButtonRow>
        </ActionBar>
      )}
      <AddendumSheet
        addendum={editedAddendum}
        onClose={() => setEditedAddendum(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingTop: spacing.xs, gap: spacing.xs },
});
