import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { TEXT } from '../../constant/text';
import type { DraftStatus } from '../../hooks/useDraftStatus';
import { formatTime } from '../../utils/format';
import { COMPACT_FONT_SCALE, createStyles, spacing } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconCircle from '../IconCircle';

const STEP_SIZE = 32;
const WAITING_ICONS = {
  offline: CloudOff,
  retrying: RefreshCw,
  other_device: Smartphone,
};

interface AwaitingCardProps {
  status: Exclude<DraftStatus, 'drafting'>;
  savedAt: string;
}

export default function AwaitingCard({ status, savedAt }: AwaitingCardProps) {
  const styles = useStyles();
  const { awaiting } = TEXT.notes;
  return (
    <Card>
      <AppText role="heading" variant="title">
        {awaiting.title}
      </AppText>
      <AppText variant="subhead" color="textSecondary" style={styles.message}>
        {awaiting.messages[status]}
      </AppText>
      <View style={styles.step}>
        <IconCircle icon={Check} tone="success" size={STEP_SIZE} />
        <AppText variant="bodyStrong" style={styles.label}>
          {awaiting.transcriptSaved}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          color="textSecondary"
        >
          {formatTime(savedAt)}
        </AppText>
      </View>
      <View style={styles.connector} />
      <View style={styles.step}>
        <IconCircle
          icon={WAITING_ICONS[status]}
          tone="warning"
          size={STEP_SIZE}
        />
        <AppText variant="bodyStrong" style={styles.label}>
          {awaiting.waitingSteps[status]}
        </AppText>
      </View>
      <View style={styles.connector} />
      <View style={styles.step}>
        <IconCircle icon={FileText} tone="neutral" size={STEP_SIZE} />
        <AppText color="textSecondary" style={styles.label}>
          {awaiting.draftReady}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  message: { marginTop: spacing.xs, marginBottom: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  connector: {
    width: 2,
    height: spacing.md,
    marginVertical: spacing.xxs,
    marginLeft: STEP_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
}));
