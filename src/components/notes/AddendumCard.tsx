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
import SectionNotice from './SectionNotice';

interface AddendumCardProps {
  addendum: Addendum;
  onReview(): void;
}

export default function AddendumCard({
  addendum,
  onReview,
}: AddendumCardProps) {
  const session = useSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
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
          message={labels.unsignedMessages[addendum.source]}
          links={[
            { label: labels.review, onPress: onReview },
            { label: labels.discard, onPress: () => setIsDiscarding(true) },
          ]}
        />
      )}
      <ConfirmSheet
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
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
