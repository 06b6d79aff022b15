import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
  Icon,
  ListCell,
  QueryView,
  ScreenLayout,
  TabHeader,
  VirtualList,
} from '../../components';
import SoloActions from '../../components/organization/SoloActions';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { listMembers } from '../../database/memberRepository';
import { MESSAGE_TABLES } from '../../database/messageRepository';
import {
  listThreadSummaries,
  THREAD_TABLES,
} from '../../database/threadRepository';
import { listColleagues } from '../../domain/members';
import type { ThreadSummary } from '../../domain/messages';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useOrganization } from '../../hooks/useOrganization';
import { useUser } from '../../hooks/useSession';
import { useStartThread } from '../../hooks/useStartThread';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import NewThreadSheet from './NewThreadSheet';
import { indexMembers } from './threadLabels';
import ThreadRow from './ThreadRow';

const TABLES = [...THREAD_TABLES, ...MESSAGE_TABLES, 'thread_reads', 'members'];
const text = TEXT.messages;

export default function MessagesScreen() {
  const { id, orgId } = useUser();
  const organization = useOrganization();
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const startThread = useStartThread();
  const currentDate = useCurrentDate();
  const [isComposing, setIsComposing] = useState(false);
  const query = useLocalQuery(
    TABLES,
    useCallback(
      async (database: Database) => ({
        summaries: await listThreadSummaries(database, { id, orgId }),
        members: await listMembers(database, orgId),
      }),
      [id, orgId],
    ),
  );
  const members = query.data?.members;
  const membersByUserId = useMemo(() => indexMembers(members), [members]);
  const colleagues = listColleagues(members ?? [], id);
  const primaryAction =
    colleagues.length > 0
      ? {
          label: text.newThread.title,
          icon: SquarePen,
          onPress: () => runGated(() => setIsComposing(true)),
        }
      : {
          label: TEXT.organization.inviteColleagues.title,
          icon: UserPlus,
          onPress: () => navigation.navigate('InviteColleagues'),
        };

  function renderEmptyState() {
    const teamMessage =
      colleagues.length > 0 ? text.empty.withColleagues : text.empty.alone;
    return (
      <>
        <EmptyState
          icon={MessagesSquare}
          title={text.noMessages}
          message={orgId ? teamMessage : text.empty.solo}
        />
        {orgId ? (
          <ActionBar isPlain>
            <Button {...primaryAction} />
          </ActionBar>
        ) : (
          <SoloActions />
        )}
      </>
    );
  }

  function renderList(summaries: ThreadSummary[]) {
    return (
      <View style={styles.fill}>
        <View style={styles.encryption}>
          <Icon source={Lock} size={14} />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fill}
          >
            {text.formatEncryption(organization?.name)}
          </AppText>
        </View>
        <VirtualList
          data={summaries}
          keyExtractor={summary => summary.thread.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <ListCell
              isFirst={index === 0}
              isLast={index === summaries.length - 1}
            >
              <ThreadRow
                summary={item}
                members={membersByUserId}
                userId={id}
                currentDate={currentDate}
                onPress={() =>
                  navigation.navigate('Thread', { threadId: item.thread.id })
                }
              />
            </ListCell>
          )}
        />
        <FloatingActionButton {...primaryAction} />
      </View>
    );
  }

  return (
    <ScreenLayout>
      <TabHeader title={TEXT.common.tabs.Messages} />
      <QueryView query={query}>
        {({ summaries }) =>
          summaries.length > 0 ? renderList(summaries) : renderEmptyState()
        }
      </QueryView>
      <NewThreadSheet
        isOpen={isComposing}
        colleagues={colleagues}
        onClose={() => setIsComposing(false)}
        onStart={(colleagueIds, title) => {
          setIsComposing(false);
          startThread(colleagueIds, title);
        }}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  encryption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  list: {
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
