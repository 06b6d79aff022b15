import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import {
  ActionBar,
  AppText,
  BottomSheet,
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import MemberList, {
  isLongMemberList,
} from '../../components/organization/MemberList';
import {
  describeMember,
  getMemberRowProps,
} from '../../components/organization/memberRowProps';
import SyncBanner from '../../components/sync/SyncBanner';
import { TEXT } from '../../constant/text';
import { isDirectThread } from '../../domain/messages';
import type { Member, Thread } from '../../domain/records';
import { useMembers } from '../../hooks/useOrganization';
import { useUser } from '../../hooks/useSession';
import { useRouteParams } from '../../navigation/routes';
import MessageComposer from './MessageComposer';
import MessageList from './MessageList';
import {
  getShortName,
  getThreadTitle,
  indexMembers,
  listOtherMembers,
} from './threadLabels';
import { useThreadContent } from './useThreadContent';

const text = TEXT.messages.thread;

interface ThreadHeaderProps {
  thread: Thread;
  otherMembers: Member[];
}

function ThreadHeader({ thread, otherMembers }: ThreadHeaderProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getThreadTitle(thread, otherMembers);
  const colleagues = otherMembers.filter(member => member.isActive);
  if (isDirectThread(thread) || colleagues.length === 0) {
    const colleague = isDirectThread(thread) ? otherMembers[0] : undefined;
    return (
      <ScreenHeader
        title={title}
        subtitle={colleague && describeMember(colleague)}
      />
    );
  }
  const participants = TEXT.messages.formatParticipants(
    colleagues.map(getShortName),
  );
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={
          thread.title
            ? participants
            : text.formatPeopleCount(colleagues.length + 1)
        }
        trailing={
          <IconButton
            icon={Users}
            label={text.people}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={text.peopleTitle}
        subtitle={participants}
        isFullHeight={isLongMemberList(colleagues)}
      >
        <MemberList
          members={colleagues}
          renderRow={member => <ListRow {...getMemberRowProps(member)} />}
        />
      </BottomSheet>
    </>
  );
}

export default function ThreadScreen() {
  const { threadId } = useRouteParams<'Thread'>();
  const user = useUser();
  const { query, loadOlderMessages } = useThreadContent(threadId);
  const members = useMembers().data;
  const membersByUserId = useMemo(() => indexMembers(members), [members]);
  const thread = query.data?.thread;
  const otherMembers = thread
    ? listOtherMembers(thread, membersByUserId, user.id)
    : [];
  const isClosed =
    otherMembers.length > 0 && otherMembers.every(member => !member.isActive);

  return (
    <ScreenLayout>
      {thread && members ? (
        <ThreadHeader thread={thread} otherMembers={otherMembers} />
      ) : (
        <ScreenHeader />
      )}
      <SyncBanner offlineText={text.offline} />
      <Divider />
      <QueryView query={query} skeleton={null}>
        {({ messages, draft }) =>
          thread ? (
            <>
              {messages.length > 0 ? (
                <MessageList
                  messages={messages}
                  members={membersByUserId}
                  isGroup={!isDirectThread(thread)}
                  onStartReached={loadOlderMessages}
                />
              ) : (
                <EmptyState
                  icon={MessagesSquare}
                  title={TEXT.messages.noMessages}
                  message={text.emptyMessage}
                />
              )}
              <ActionBar>
                {isClosed ? (
                  <AppText variant="subhead" color="textSecondary" isCentered>
                    {text.closed}
                  </AppText>
                ) : (
                  <MessageComposer
                    key={thread.id}
                    threadId={thread.id}
                    initialText={draft}
                  />
                )}
              </ActionBar>
            </>
          ) : (
            <EmptyState icon={MessagesSquare} {...text.unavailable} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
