import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import moment from 'moment';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { AppText, IconButton, VirtualList } from '../../components';
import { TEXT } from '../../constant/text';
import {
  buildMessageListItems,
  type MessageListItem,
  type ThreadMessage,
} from '../../domain/messages';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useUser } from '../../hooks/useSession';
import { formatRelativeDate } from '../../utils/format';
import { createStyles, radius, shadow, spacing } from '../../utils/theme';
import MessageBubble from './MessageBubble';
import type { MembersByUserId } from './threadLabels';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.5;

interface MessageListProps {
  messages: ThreadMessage[];
  members: MembersByUserId;
  isGroup: boolean;
  onStartReached(): void;
}

function isNearEnd(event: NativeScrollEvent): boolean {
  const { height } = event.layoutMeasurement;
  const distance = event.contentSize.height - event.contentOffset.y - height;
  return distance <= height * END_THRESHOLD;
}

export default function MessageList({
  messages,
  members,
  isGroup,
  onStartReached,
}: MessageListProps) {
  const styles = useStyles();
  const { id: userId } = useUser();
  const animated = !useReduceMotion();
  const currentDayMs = moment(useCurrentDate()).valueOf();
  const listRef = useRef<FlashListRef<MessageListItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const items = useMemo(() => buildMessageListItems(messages), [messages]);

  const lastMessage = messages.at(-1);
  const queuedId = lastMessage?.status === 'queued' ? lastMessage.id : null;
  useEffect(() => {
    if (queuedId) {
      listRef.current?.scrollToEnd({ animated });
    }
  }, [animated, queuedId]);

  // A new message pushes the oldest off the loaded page, and FlashList's offset correction for
  // that cancels an animated scroll, including its own autoscroll.
  const lastId = lastMessage?.id;
  const [initialLastId] = useState(lastId);
  const followLastMessage = useEffectEvent(() => {
    if (isAtEnd && !queuedId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  });
  useEffect(() => {
    if (lastId !== initialLastId) {
      followLastMessage();
    }
  }, [initialLastId, lastId]);

  return (
    // The keyboard and a growing composer shorten the list, which would hide its last messages.
    <View
      style={styles.container}
      onLayout={() =>
        isAtEnd && listRef.current?.scrollToEnd({ animated: false })
      }
    >
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={item => item.message.id}
        getItemType={item => (item.message.senderId === userId ? 0 : 1)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: END_THRESHOLD,
          animateAutoScrollToBottom: animated,
        }}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <>
            {item.isFirstOfDay && (
              <View style={styles.date}>
                <AppText
                  role="heading"
                  variant="captionSmall"
                  color="textSecondary"
                >
                  {formatRelativeDate(item.message.sentAt, currentDayMs)}
                </AppText>
              </View>
            )}
            <MessageBubble
              message={item.message}
              sender={members.get(item.message.senderId)}
              isOwn={item.message.senderId === userId}
              isGroup={isGroup}
              isLastOfRun={item.isLastOfRun}
            />
          </>
        )}
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon={ArrowDown}
            label={TEXT.messages.thread.jumpToLatest}
            onPress={() => listRef.current?.scrollToEnd({ animated })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  date: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.full,
    ...shadow.floating,
  },
}));
