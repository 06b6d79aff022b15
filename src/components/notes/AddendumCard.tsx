import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardAddendum } from '../../actions/notes/addendumActions';
import { TEXT } from '../../constant/text';
import { formatSigner } from '../../domain/notes/note';
import type { Addendum } from '../../domain/records';
import { useSession } from '../../hooks/useSession';
import { formatLongDate, formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import IconCircle from '../IconCircle';
import AddendumSheet from './AddendumSheet';
import SectionNotice from './SectionNotice';

export default function AddendumCard({ addendum }: { addendum: Addendum }) {
  const session = useSession();
  const [openSheet, setOpenSheet] = useState<'review' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const labels = TEXT.notes.addendum;
  const isSigned = addendum.status === 'signed';
  const time = addendum.signedAt ?? addendum.updatedAt;
  return (
    <Card isPadded={false}>
      <View style={styles.body}>
        <View style={styles.heading}>
          <IconCircle icon={FilePlus} tone="info" size={26} />
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {labels.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${formatLongDate(time)}, ${formatTime(time)}`}
          </AppText>
        </View>
        <AppText selectable>{addendum.body}</AppText>
        {isSigned && (
          <AppText variant="caption" color="textSecondary">
            {TEXT.notes.sign.formatSignedBy(formatSigner(addendum))}
          </AppText>
        )}
      </View>
      {!isSigned && (
        <SectionNotice
          tone="warning"
          icon={TriangleAlert}
          title={labels.unsigned}
          message={labels.conflict}
          links={[
            { label: labels.review, onPress: () => setOpenSheet('review') },
            { label: labels.discard, onPress: () => setOpenSheet('discard') },
          ]}
        />
      )}
      <AddendumSheet
        isOpen={openSheet === 'review'}
        noteId={addendum.noteId}
        addendum={addendum}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        icon={Trash}
        title={labels.discardTitle}
        message={labels.discardMessage}
        confirmLabel={labels.discardConfirm}
        onConfirm={() => discardAddendum(session, addendum.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
});
