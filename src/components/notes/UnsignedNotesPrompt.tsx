import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { TEXT } from '../../constant/text';
import type { UnsignedNote } from '../../database/noteRepository';
import { formatPatientName } from '../../domain/names';
import { useRenderTime } from '../../hooks/useCurrentTime';
import { useUnsignedNotes } from '../../hooks/useUnsignedNotes';
import { useAppNavigation } from '../../navigation/routes';
import { formatRelativeDate, formatTime } from '../../utils/format';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Icon from '../Icon';
import ListCell from '../ListCell';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import { NoteStatusBadge } from '../StatusBadges';
import Touchable from '../Touchable';
import VirtualList from '../VirtualList';

// A longer list fills the screen and is virtualized.
const MAX_SHORT_LIST_LENGTH = 5;

function PendingWorkBadge({ status }: Pick<UnsignedNote, 'status'>) {
  switch (status) {
    case null:
      return <Badge label={TEXT.notes.unsigned.missing} tone="danger" />;
    case 'signed':
      return <Badge label={TEXT.notes.addendum.title} tone="warning" />;
    default:
      return <NoteStatusBadge status={status} />;
  }
}

export default function UnsignedNotesPrompt() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const currentTimeMs = useRenderTime();
  const [isOpen, setIsOpen] = useState(false);
  const notes = useUnsignedNotes();
  if (notes.length === 0) {
    return null;
  }
  const title = TEXT.notes.unsigned.formatCount(notes.length);
  const isLongList = notes.length > MAX_SHORT_LIST_LENGTH;

  function openNote({ visitId }: UnsignedNote) {
    setIsOpen(false);
    navigation.navigate('Note', { visitId });
  }

  function renderRow(note: UnsignedNote) {
    const name = formatPatientName(note.patient);
    const date = formatRelativeDate(note.start, currentTimeMs);
    return (
      <ListRow
        key={note.visitId}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${date}, ${formatTime(note.start).replace(' ', '\u00a0')}`}
        trailing={<PendingWorkBadge status={note.status} />}
        hasChevron
        onPress={() => openNote(note)}
      />
    );
  }

  return (
    <>
      <Touchable
        aria-label={title}
        onPress={() => setIsOpen(true)}
        style={styles.prompt}
        pressedStyle={styles.pressed}
      >
        <Icon source={PenLine} color="warning" />
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" color="warning">
          {TEXT.notes.unsigned.review}
        </AppText>
        <Icon source={ChevronRight} color="warning" size={16} />
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        isFullHeight={isLongList}
      >
        {isLongList ? (
          <VirtualList
            data={notes}
            keyExtractor={note => note.visitId}
            renderItem={({ item, index }) => (
              <ListCell
                isFirst={index === 0}
                isLast={index === notes.length - 1}
              >
                {renderRow(item)}
              </ListCell>
            )}
          />
        ) : (
          <ListGroup>{notes.map(renderRow)}</ListGroup>
        )}
        <Button
          label={TEXT.notes.unsigned.reviewOldest}
          onPress={() => openNote(notes[0])}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(colors => ({
  prompt: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningTint,
  },
  pressed: { opacity: 0.8 },
  title: { flex: 1, marginLeft: spacing.sm },
}));
