import Users from 'lucide-react-native/icons/users';
import moment from 'moment';
import { View } from 'react-native';
import { AppText, Avatar, IconCircle, TouchableRow } from '../../components';
import { TEXT } from '../../constant/text';
import { UNREAD_COUNT_LIMIT } from '../../database/threadRepository';
import { addDays, toLocalDate } from '../../domain/dates';
import {
  getActivityTime,
  isDirectThread,
  type ThreadSummary,
} from '../../domain/messages';
import { formatRelativeDate, formatTime } from '../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
} from '../../utils/theme';
import {
  getShortName,
  getThreadTitle,
  listOtherMembers,
  type MembersByUserId,
} from './threadLabels';

const PREVIEW_LENGTH = 200;
const text = TEXT.messages;

interface ThreadRowProps {
  summary: ThreadSummary;
  members: MembersByUserId;
  userId: string;
  currentDate: string;
  onPress(): void;
}

/** "9:38 AM", "Yesterday", "Fri", "Oct 14" */
function formatActivityTime(instant: string, currentDate: string): string {
  const date = toLocalDate(instant);
  if (date === currentDate) {
    return formatTime(instant);
  }
  return date < addDays(currentDate, -1) && date > addDays(currentDate, -7)
    ? moment(instant).format('ddd')
    : formatRelativeDate(instant, moment(currentDate).valueOf());
}

function getPreview({ summary, members, userId }: ThreadRowProps): string {
  const { thread, lastMessage } = summary;
  if (!lastMessage) {
    return text.noMessages;
  }
  const colleagueName = isDirectThread(thread)
    ? null
    : getShortName(members.get(lastMessage.senderId));
  return text.formatPreview(
    lastMessage.senderId === userId ? text.you : colleagueName,
    lastMessage.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' '),
  );
}

export default function ThreadRow(props: ThreadRowProps) {
  const { summary, members, userId, currentDate, onPress } = props;
  const { thread, lastMessage, unreadCount } = summary;
  const styles = useStyles();
  const title = getThreadTitle(
    thread,
    listOtherMembers(thread, members, userId),
  );
  const preview = getPreview(props);
  const status = lastMessage?.status ?? 'sent';
  const timeLabel = {
    sent: formatActivityTime(getActivityTime(summary), currentDate),
    queued: text.thread.sending,
    failed: text.thread.notSent,
  }[status];
  const isUnread = unreadCount > 0;
  const countLabel =
    unreadCount < UNREAD_COUNT_LIMIT
      ? String(unreadCount)
      : `${UNREAD_COUNT_LIMIT - 1}+`;
  const color = isUnread ? 'textPrimary' : 'textSecondary';
  return (
    <TouchableRow
      onPress={onPress}
      aria-label={[
        title,
        isUnread && text.formatUnread(countLabel),
        preview,
        timeLabel,
      ]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      {isDirectThread(thread) ? (
        <Avatar name={title} />
      ) : (
        <IconCircle icon={Users} size={44} />
      )}
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            weight={isUnread ? 'semibold' : undefined}
            color={status === 'failed' ? 'danger' : color}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.time}
          >
            {timeLabel}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="subhead"
            color={color}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </AppText>
          {isUnread && (
            <View style={styles.count}>
              <AppText
                variant="captionSmall"
                color="onPrimary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {countLabel}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </TouchableRow>
  );
}

const useStyles = createStyles(colors => ({
  row: { paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
  time: { paddingTop: spacing.xxs },
  count: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
