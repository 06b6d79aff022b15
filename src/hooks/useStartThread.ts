import { startThread } from '../actions/messages/messageActions';
import { useAppNavigation } from '../navigation/routes';
import { useAsyncAction } from './useAsyncAction';
import { useSession, useUser } from './useSession';
import { useSubscriptionGate } from './useSubscriptionGate';

/** Returns a function that opens the conversation with `colleagueIds`. */
export function useStartThread(): (
  colleagueIds: string[],
  title?: string,
) => void {
  const session = useSession();
  const { orgId } = useUser();
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const [openThread] = useAsyncAction(
    async (colleagueIds: string[], title?: string) => {
      if (orgId) {
        const newThread = { orgId, colleagueIds, title };
        const threadId = await startThread(session, newThread);
        navigation.navigate('Thread', { threadId });
      }
    },
  );
  return (colleagueIds, title) =>
    runGated(() => openThread(colleagueIds, title));
}
