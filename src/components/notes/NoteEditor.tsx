import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  changeNote,
  loadOwnNote,
  saveTyping,
} from '../../actions/notes/noteActions';
import { TEXT } from '../../constant/text';
import type { VisitNote } from '../../database/noteRepository';
import { listOpenFlags, type OpenFlag } from '../../domain/notes/flags';
import {
  buildEmptyNote,
  hasSectionText,
  listEmptySections,
  SECTIONS,
  type NoteContent,
  type Section,
} from '../../domain/notes/note';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAutosave } from '../../hooks/useAutosave';
import { useIsOpenedFromVisit } from '../../hooks/useIsOpenedFromVisit';
import { useNoteSharing } from '../../hooks/useNoteSharing';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import ActionBar from '../ActionBar';
import AppText from '../AppText';
import Banner from '../Banner';
import NoteBillingCodes from '../billing/NoteBillingCodes';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Deferred from '../Deferred';
import ScreenScroll from '../ScreenScroll';
import { showToast } from '../Toast';
import DraftSummary from './DraftSummary';
import EditableSection from './EditableSection';
import type { EditTarget } from './editorTypes';
import FlagNotice from './FlagNotice';
import SignSheet from './SignSheet';
import SuggestionNotice from './SuggestionNotice';

export default function NoteEditor({ visitNote }: { visitNote: VisitNote }) {
  const { visit, note: storedNote } = visitNote;
  const navigation = useAppNavigation();
  const session = useSession();
  const isOpenedFromVisit = useIsOpenedFromVisit();
  const autosave = useAutosave<Section>((section, typedText) =>
    saveTyping(session, visit.id, section, typedText),
  );
  const { copyNote } = useNoteSharing(visit.id, autosave.flush);
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const [noteToSign, setNoteToSign] = useState<NoteContent | null>(null);
  const [isSigningBlocked, setIsSigningBlocked] = useState(false);
  const { scrollRef, sectionLayouts, scrollToSection } = useSectionScroll(
    editTarget?.section,
  );

  async function finishTyping() {
    Keyboard.dismiss();
    await autosave.flush();
  }

  const [applyChange] = useAsyncAction(
    async (change: (stored: NoteContent) => NoteContent) => {
      await finishTyping();
      await changeNote(session, visit.id, change);
    },
  );
  const [saveDraft] = useAsyncAction(async () => {
    await finishTyping();
    showToast({ message: TEXT.notes.draftSaved });
    navigation.goBack();
  });
  const [dictateMore] = useAsyncAction(async () => {
    await finishTyping();
    navigation.navigate('Recorder', { visitId: visit.id });
  });
  const [requestSignature] = useAsyncAction(async () => {
    await finishTyping();
    const latestNote = await loadOwnNote(session, visit.id);
    const [emptySection] = listEmptySections(latestNote);
    if (emptySection) {
      session.services.haptics.trigger('notificationError');
      setIsSigningBlocked(true);
      scrollToSection(emptySection);
    } else {
      setNoteToSign(latestNote);
    }
  });

  const note = useMemo(
    () => storedNote ?? buildEmptyNote(visit),
    [storedNote, visit],
  );
  const openFlags = useMemo(() => listOpenFlags(note), [note]);
  const missingValueFlags = openFlags.filter(({ location }) => !location);
  const invalidSections = isSigningBlocked ? listEmptySections(note) : [];
  const invalidNames = invalidSections.map(
    section => TEXT.notes.sections[section],
  );

  function renderFlag(openFlag: OpenFlag) {
    return (
      <FlagNotice
        key={note.reviewFlags.indexOf(openFlag.flag)}
        note={note}
        openFlag={openFlag}
        onChange={applyChange}
        onEdit={setEditTarget}
      />
    );
  }

  function renderSection(section: Section) {
    const flags = openFlags.filter(
      ({ location }) => location?.section === section,
    );
    return (
      <View
        key={section}
        style={styles.section}
        onLayout={event =>
          sectionLayouts.set(section, event.nativeEvent.layout)
        }
      >
        <EditableSection
          note={note}
          section={section}
          highlights={flags.flatMap(({ location }) => location ?? [])}
          isInvalid={invalidSections.includes(section)}
          autosave={autosave}
          editTarget={editTarget?.section === section ? editTarget : null}
          onEdit={setEditTarget}
          onBlur={() =>
            setEditTarget(target =>
              target?.section === section ? null : target,
            )
          }
          onChange={applyChange}
        >
          {flags.map(renderFlag)}
          {note.suggestions
            .filter(suggestion => suggestion.section === section)
            .map((suggestion, index) => (
              <SuggestionNotice
                key={index}
                suggestion={suggestion}
                onChange={applyChange}
              />
            ))}
        </EditableSection>
        {section === invalidSections[0] && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={TEXT.notes.sign.formatEmptyTitle(invalidNames)}
            message={TEXT.notes.sign.formatEmptyMessage(invalidNames)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <DraftSummary
          note={note}
          uncheckedCount={openFlags.length + note.suggestions.length}
        />
        {missingValueFlags.length > 0 && (
          <Card isPadded={false}>{missingValueFlags.map(renderFlag)}</Card>
        )}
        {SECTIONS.map(renderSection)}
        {note.draftedLength > 0 && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {TEXT.notes.sentenceHint}
          </AppText>
        )}
        <Deferred>
          {' '}
          {storedNote && <NoteBillingCodes note={storedNote} isEditable />}
          <ButtonRow>
            <Button
              label={
                note.transcript ? TEXT.notes.addDictation : TEXT.notes.dictate
              }
              icon={Mic}
              variant="outline"
              size="small"
              isFlexible
              onPress={dictateMore}
            />
            {hasSectionText(note) && (
              <Button
                label={TEXT.notes.copyNote}
                icon={Copy}
                variant="outline"
                size="small"
                isFlexible
                onPress={copyNote}
              />
            )}
          </ButtonRow>
        </Deferred>
      </ScreenScroll>
      <ActionBar>
        <ButtonRow>
          <Button
            label={TEXT.notes.saveDraft}
            variant="secondary"
            isFlexible
            onPress={saveDraft}
          />
          <Button
            label={TEXT.notes.sign.button}
            icon={PenLine}
            isFlexible
            onPress={requestSignature}
            style={styles.sign}
          />
        </ButtonRow>
      </ActionBar>
      <SignSheet
        note={noteToSign}
        onClose={() => setNoteToSign(null)}
        onSigned={() => isOpenedFromVisit && navigation.goBack()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  sign: { flexGrow: 20 },
});
