import { deleteUnsentThreadData } from '../../database/threadRepository';
import { SIGNAL_INTERVAL_MS } from '../../domain/syncRules';
import type { VersionedMessage } from '../../services/sockets';
import type { SessionContext, SessionWorker } from '../../session/types';
import type { Unsubscribe } from '../../utils/emitter';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import { createSerialTask } from '../../utils/serialTask';
import { refreshUser } from '../account/profileActions';
import { createMembershipMonitor } from '../organization/membershipMonitor';
import { MessageChannel } from './MessageChannel';
import { sendQueuedMessages, storeServerMessage } from './messageQueue';

/** Owns the socket: sends queued messages, stores incoming ones, and syncs when signalled. */
export function createMessenger(context: SessionContext) {
  const { database, dispatch, records, services, sync } = context;
  const membershipMonitor = createMembershipMonitor(context);
  const runningTasks = new Set<Promise<unknown>>();
  let subscriptions: Unsubscribe[] = [];
  let signalTimeout: ReturnType<typeof setTimeout> | undefined;
  let isSignalPending = false;

  // A failed request is tried again after the next sync or connection.
  function runTask(task: () => Promise<unknown>): void {
    const promise = task()
      .catch(error => reportUnexpectedError(services, error))
      .finally(() => runningTasks.delete(promise));
    runningTasks.add(promise);
  }

  function handleSyncSignal(): void {
    isSignalPending = signalTimeout !== undefined;
    if (!isSignalPending) {
      sync.syncNow();
      signalTimeout = setTimeout(() => {
        signalTimeout = undefined;
        if (isSignalPending) {
          handleSyncSignal();
        }
      }, SIGNAL_INTERVAL_MS);
    }
  }

  async function receiveMessage(message: VersionedMessage): Promise<void> {
    await storeServerMessage(context, message);
    if (!(await records.get('thread', message.threadId))) {
      sync.syncNow();
    }
  }

  const flushQueue = createSerialTask(() =>
    sendQueuedMessages(context, channel),
  );

  const channel: MessageChannel = new MessageChannel(services.sockets, {
    url: services.config.apiUrl,
    getToken: context.getToken,
    onConnect() {
      runTask(flushQueue);
      // Fetches whatever was sent or signalled while the socket was closed.
      sync.syncNow();
    },
    // If the token is no longer valid, this request's 401 leads to sign-in.
    onRefusal: () => runTask(() => dispatch(refreshUser())),
    onMessage: message => runTask(() => receiveMessage(message)),
    onSyncChanged: handleSyncSignal,
  });

  function updateConnection(): void {
    if (!services.connectivity.isOnline()) {
      channel.close();
    } else if (!channel.isConnected) {
      channel.open();
    }
  }

  // A message that the user has just written does not wait out the reconnection delay.
  function handleQueueChange(): void {
    updateConnection();
    runTask(flushQueue);
  }

  function handleSynced(): void {
    if (!channel.isOpen) {
      updateConnection();
    }
    runTask(flushQueue);
    runTask(membershipMonitor.checkMembership);
  }

  return {
    start() {
      subscriptions = [
        services.connectivity.subscribe(updateConnection),
        services.appState.subscribe(
          status => status === 'active' && updateConnection(),
        ),
        database.subscribe(['unsent_messages'], handleQueueChange),
        sync.onSynced(handleSynced),
        sync.onScopeRevoked(() => runTask(membershipMonitor.handleRevocation)),
        sync.onScopePurged(orgId =>
          runTask(() => deleteUnsentThreadData(database, orgId)),
        ),
      ];
      updateConnection();
    },
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(signalTimeout);
      channel.close();
      await Promise.all(runningTasks);
    },
  } satisfies SessionWorker;
}
