import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import {
  discardMessage,
  restoreMessage,
  retryMessage,
} from '../../actions/messages/messageActions';
import { AppText, Avatar, Icon, LinkButton, showToast } from '../../components';
import { TEXT } from '../../constant/text';
import type { ThreadMessage } from '../../domain/messages';
import type { Member } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { formatTime } from '../../utils/format';
import { createStyles, spacing } from '../../utils/theme';
import { getFullName } from './threadLabels';

const AVATAR_SIZE = 32;
const text = TEXT.messages.thread;

interface MessageBubbleProps {
  message: ThreadMessage;
  sender: Member | undefined;
  isOwn: boolean;
  isGroup: boolean;
  isLastOfRun: boolean;
}

function FailureActions({ message }: { message: ThreadMessage }) {
  const styles = useStyles();
  const session = useSession();
  const [retry] = useAsyncAction(() => retryMessage(session, message));
  const [restore] = useAsyncAction(() => restoreMessage(session, message));
  const [discard] = useAsyncAction(async () => {
    await discardMessage(session, message);
    showToast({
      message: text.deleted,
      action: { label: TEXT.common.undo, onPress: restore },
    });
  });
  return (
    <View style={styles.actions}>
      <View style={styles.status} role="alert">
        <Icon source={CircleAlert} color="danger" size={14} />
        <AppText variant="caption" color="danger">
          {text.notSent}
        </AppText>
      </View>
      <LinkButton label={text.delete} icon={Trash} onPress={discard} />
      <LinkButton label={text.retry} icon={RotateCw} onPress={retry} />
    </View>
  );
}

function OwnMessage({ message, isLastOfRun }: MessageBubbleProps) {
  const styles = useStyles();
  const isFailed = message.status === 'failed';
  const isQueued = message.status === 'queued';
  const time = formatTime(message.sentAt);
  return (
    <View style={[styles.message, styles.ownMessage]}>
      <View style={[styles.bubble, styles.own, isFailed && styles.failed]}>
        <AppText selectable color={isFailed ? 'textPrimary' : 'onPrimary'}>
          {message.body}
        </AppText>
      </View>
      {isFailed && <FailureActions message={message} />}
      {!isFailed && isLastOfRun && (
        <View style={[styles.status, styles.caption]}>
          <Icon source={isQueued ? Clock : Check} size={13} />
          <AppText
            variant="captionSmall"
            weight="medium"
            color="textSecondary"
            aria-label={isQueued ? undefined : text.formatSent(time)}
          >
            {isQueued ? text.sending : time}
          </AppText>
        </View>
      )}
    </View>
  );
}

function IncomingMessage({
  message,
  sender,
  isGroup,
  isLastOfRun,
}: MessageBubbleProps) {
  const styles = useStyles();
  const name = getFullName(sender);
  const time = formatTime(message.sentAt);
  const signature =
    sender && sender.discipline !== 'other'
      ? `${name}, ${sender.discipline}`
      : name;
  return (
    <View style={styles.message}>
      <View style={styles.incomingRow}>
        {isGroup && (
          <View style={styles.avatar}>
            {isLastOfRun && <Avatar name={name} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.bubble, styles.incoming]}>
          <AppText
            selectable
            aria-label={TEXT.messages.formatPreview(name, message.body)}
          >
            {message.body}
          </AppText>
        </View>
      </View>
      {isLastOfRun && (
        <AppText
          variant="captionSmall"
          weight="medium"
          color="textSecondary"
          style={[styles.caption, isGroup && styles.indented]}
        >
          {isGroup ? `${signature} · ${time}` : time}
        </AppText>
      )}
    </View>
  );
}

export default function MessageBubble(props: MessageBubbleProps) {
  return props.isOwn ? (
    <OwnMessage {...props} />
  ) : (
    <IncomingMessage {...props} />
  );
}

const useStyles = createStyles(colors => ({
  message: { paddingBottom: spacing.xs },
  ownMessage: { alignItems: 'flex-end', paddingLeft: spacing.xxl },
  incomingRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    flexShrink: 1,
    maxWidth: 272,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 18,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: 6,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  incoming: {
    borderBottomLeftRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { margin: spacing.xs, marginBottom: 6 },
  indented: { marginLeft: AVATAR_SIZE + spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingRight: spacing.xs,
  },
}));
