import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import type { NoteContent } from '../../domain/notes/note';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Banner from '../Banner';
import Icon from '../Icon';
import DraftProgressBanner from './DraftProgressBanner';

interface DraftSummaryProps {
  note: NoteContent;
  uncheckedCount: number;
}

/** The top of the editor: where the text came from, and how much of it needs a look. */
export default function DraftSummary({
  note,
  uncheckedCount,
}: DraftSummaryProps) {
  if (note.status !== 'draft') {
    return <DraftProgressBanner note={note} />;
  }
  if (note.isDraftMalformed) {
    return (
      <Banner tone="warning" icon={TriangleAlert} {...TEXT.notes.malformed} />
    );
  }
  return note.draftedLength > 0 ? (
    <View style={styles.row}>
      <Icon source={Sparkles} size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {TEXT.notes.aiDraft}
      </AppText>
      {uncheckedCount > 0 && (
        <Badge
          label={TEXT.notes.formatCheckCount(uncheckedCount)}
          tone="warning"
        />
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.xs,
  },
  text: { flex: 1 },
});
