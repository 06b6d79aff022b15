import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TEXT } from '../../constant/text';
import {
  dismissFlag,
  findFlagSource,
  type OpenFlag,
} from '../../domain/notes/flags';
import type { NoteContent } from '../../domain/notes/note';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ListRow from '../ListRow';
import type { ChangeNote, EditTarget } from './editorTypes';
import SectionNotice from './SectionNotice';
import TranscriptSheet from './TranscriptSheet';

interface FlagNoticeProps {
  note: NoteContent;
  openFlag: OpenFlag;
  onChange: ChangeNote;
  onEdit(target: EditTarget): void;
}

export default function FlagNotice({
  note,
  openFlag: { flag, location },
  onChange,
  onEdit,
}: FlagNoticeProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { flags, transcript } = TEXT.notes;

  function dismiss() {
    setIsSheetOpen(false);
    onChange(stored => dismissFlag(stored, flag));
  }

  return (
    <>
      <SectionNotice
        tone="warning"
        icon={TriangleAlert}
        title={flags.formatTitle(flag.text)}
        message={flags.reasons[flag.reason]}
        links={[
          { label: transcript.show, onPress: () => setIsSheetOpen(true) },
          { label: flags.dismiss, onPress: dismiss },
        ]}
      />
      <TranscriptSheet
        note={note}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        highlight={isSheetOpen ? findFlagSource(note, flag) : null}
      >
        <ListRow
          icon={TriangleAlert}
          tone="warning"
          title={
            location
              ? flags.formatDraftSays(flag.text)
              : flags.formatYouSaid(flag.text)
          }
          subtitle={flags.reasons[flag.reason]}
          style={styles.summary}
        />
        <ButtonRow>
          <Button
            label={flags.dismiss}
            variant="secondary"
            isFlexible
            onPress={dismiss}
          />
          {location && (
            <Button
              label={flags.edit}
              icon={Pencil}
              isFlexible
              onPress={() => {
                setIsSheetOpen(false);
                onEdit({ section: location.section, selection: location });
              }}
            />
          )}
        </ButtonRow>
      </TranscriptSheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
