import type { AppThunk } from '../../redux/types';
import type { SessionContext, SessionWorker } from '../../session/types';
import type { Unsubscribe } from '../../utils/emitter';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import { renewToken } from '../auth/tokenActions';
import { refreshUser } from './profileActions';
import { refreshSubscription } from './subscriptionActions';

const REFRESH_INTERVAL_MS = 5 * 60_000;
const RENEWAL_INTERVAL_MS = 60 * 60_000;

/** Keeps the profile, the subscription status and the token current. */
export function createAccountMonitor({
  dispatch,
  getState,
  services,
  sync,
}: SessionContext): SessionWorker {
  const { appState, billing, clock, connectivity } = services;
  let subscriptions: Unsubscribe[] = [];
  let refreshedAt = 0;
  let renewedAt = 0;

  const runThunk = (thunk: AppThunk<unknown>) =>
    dispatch(thunk).catch(error => reportUnexpectedError(services, error));

  const hasElapsed = (sinceMs: number, intervalMs: number) =>
    Math.abs(clock.getTime() - sinceMs) >= intervalMs;

  function refreshAccount() {
    if (!connectivity.isOnline()) {
      return;
    }
    refreshedAt = clock.getTime();
    runThunk(refreshUser());
    runThunk(refreshSubscription());
    if (hasElapsed(renewedAt, RENEWAL_INTERVAL_MS)) {
      runThunk(async () => {
        await dispatch(renewToken());
        renewedAt = clock.getTime();
      });
    }
  }

  function refreshAfterSync() {
    const { pendingProfileChanges } = getState().settings;
    if (hasElapsed(refreshedAt, REFRESH_INTERVAL_MS)) {
      refreshAccount();
    } else if (Object.keys(pendingProfileChanges).length > 0) {
      runThunk(refreshUser());
    }
  }

  return {
    start() {
      const interval = setInterval(refreshAccount, REFRESH_INTERVAL_MS);
      subscriptions = [
        () => clearInterval(interval),
        appState.subscribe(status => status === 'active' && refreshAccount()),
        connectivity.subscribe(refreshAccount),
        sync.onSynced(refreshAfterSync),
        billing.subscribe(() => runThunk(refreshSubscription())),
      ];
      refreshAccount();
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
