import type { ApiError } from '../../api/ApiError';
import { createApiClient } from '../../api/client';
import { getDatabaseName, openDatabase } from '../../database/openDatabase';
import type { User } from '../../domain/records';
import type { AppThunk, Runtime } from '../../redux/types';
import type { DeviceServices } from '../../services';
import { openSession } from '../../session/openSession';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import { getLocks } from '../account/locks';
import { STORAGE_KEYS } from '../account/storageKeys';
import { loadSubscription } from '../account/subscriptionActions';
import { loadSettings } from '../settings/settingsStorage';
import {
  restoreFailed,
  signedIn,
  signedOut,
  type SignOutNotice,
} from './authSlice';
import {
  clearSignIn,
  getUnsyncedWork,
  hasUnsyncedWork,
  runScheduledErasure,
  scheduleErasure,
} from './localData';

type EraseReason = 'revoked' | 'deleted';

/** The only 401 codes that erase data. Any other keeps it for the next sign-in. */
const ERASE_REASONS: Partial<Record<string, EraseReason>> = {
  device_revoked: 'revoked',
  account_deleted: 'deleted',
};

function withSessionLock(thunk: AppThunk): AppThunk {
  return (dispatch, _getState, runtime) =>
    getLocks(runtime).session.runExclusive(() => dispatch(thunk));
}

/** For a token that is no longer the session's, whose 401 must not end another session. */
function createDetachedClient({ services }: Runtime, token: string | null) {
  return createApiClient({
    baseUrl: services.config.apiUrl,
    adapter: services.httpAdapter,
    getToken: () => token,
    onUnauthorized() {},
  });
}

async function readStoredUser({ storage }: DeviceServices) {
  const stored = await storage.getItem(STORAGE_KEYS.user);
  return stored ? (JSON.parse(stored) as User) : null;
}

function startSession(token: string, user: User): AppThunk {
  return async (dispatch, getState, runtime) => {
    const { services, api } = runtime;
    await dispatch(loadSettings(user.id));
    await dispatch(loadSubscription(user));
    runtime.session = await openSession({
      userId: user.id,
      services,
      api,
      dispatch,
      getState,
      getToken: () => runtime.token,
    });
    runtime.token = token;
    dispatch(
      signedIn({ ...user, ...getState().settings.pendingProfileChanges }),
    );
    runtime.session.start();
  };
}

function closeSession(notice?: SignOutNotice): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const { session, services } = runtime;
    runtime.token = null;
    runtime.session = null;
    dispatch(signedOut(notice));
    await session?.close().catch(error => services.crashReporter.report(error));
  };
}

function eraseSession(userId: string, reason?: EraseReason): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // Closing can wait for a request, and an app kill meanwhile must not cancel the erasure.
    await scheduleErasure(services, { userId, includesSettings: !!reason });
    await dispatch(closeSession(reason && { reason }));
    await runScheduledErasure(services);
  };
}

/** A phone whose sign-in has expired still holds data, so it asks whether it was revoked since. */
export function checkExpiredSession(): AppThunk {
  return async (dispatch, getState, runtime) => {
    const { services } = runtime;
    const token = await services.keychain.readToken();
    const user = await readStoredUser(services);
    if (!token || !user) {
      return;
    }
    const reason = await createDetachedClient(runtime, token)
      .get('/me')
      .then(
        () => undefined,
        (error: ApiError) => ERASE_REASONS[error.code],
      );
    await dispatch(
      withSessionLock(async () => {
        if (reason && getState().auth.notice?.reason === 'expired') {
          await dispatch(eraseSession(user.id, reason));
        }
      }),
    );
  };
}

export function restoreSession(): AppThunk {
  return withSessionLock(async (dispatch, _getState, runtime) => {
    const { services } = runtime;
    if (runtime.session) {
      return;
    }
    try {
      await runScheduledErasure(services);
      const [isExpired, token, user] = await Promise.all([
        services.storage.getItem(STORAGE_KEYS.isSessionExpired),
        services.keychain.readToken(),
        readStoredUser(services),
      ]);
      if (!user) {
        // iOS keeps a keychain item when the app is uninstalled.
        await services.keychain.clearToken();
        dispatch(signedOut());
      } else if (!token || isExpired) {
        dispatch(signedOut({ reason: 'expired', email: user.email }));
      } else {
        await dispatch(startSession(token, user));
      }
    } catch (error) {
      services.crashReporter.report(error);
      dispatch(restoreFailed());
    }
  });
}

export function completeSignIn(token: string, user: User): AppThunk {
  return withSessionLock(async (dispatch, _getState, runtime) => {
    const { services } = runtime;
    if (runtime.session) {
      await dispatch(closeSession());
    }
    // An unfinished erasure would otherwise run at the next launch, and remove new work.
    await runScheduledErasure(services);
    // In this order, no app kill can pair one user's token with another user's database.
    await clearSignIn(services);
    await services.keychain.writeToken(token);
    await services.storage.setItem(STORAGE_KEYS.user, JSON.stringify(user));
    await dispatch(startSession(token, user));
  });
}

async function hasStoredWork({ sqlite }: DeviceServices, userId: string) {
  const database = await openDatabase(sqlite, getDatabaseName(userId));
  try {
    return hasUnsyncedWork(await getUnsyncedWork(database, userId));
  } finally {
    await database.close();
  }
}

/** Erases the user's data from the phone, unless it holds unsynced work that is not discarded. */
export function signOut({ shouldDiscardWork = false } = {}): AppThunk {
  return withSessionLock(async (dispatch, getState, runtime) => {
    const { services, token } = runtime;
    const { user } = getState().auth;
    if (!user) {
      return;
    }
    createDetachedClient(runtime, token)
      .delete('/me/session')
      .catch(error => reportUnexpectedError(services, error));
    if (shouldDiscardWork) {
      return dispatch(eraseSession(user.id));
    }
    await clearSignIn(services);
    await dispatch(closeSession());
    // Counted after closing, because a worker may save work as it stops.
    if (await hasStoredWork(services, user.id)) {
      await services.share.removeSharedFiles();
      dispatch(signedOut({ reason: 'workKept', email: user.email }));
    } else {
      await scheduleErasure(services, {
        userId: user.id,
        includesSettings: false,
      });
      await runScheduledErasure(services);
    }
  });
}

/** Ends the session for `reason`, unless it has ended already. */
export function endSession(reason: EraseReason | 'expired'): AppThunk {
  return (dispatch, getState, runtime) => {
    const { session, services } = runtime;
    return dispatch(
      withSessionLock(async () => {
        const { user } = getState().auth;
        if (!user || runtime.session !== session) {
          return;
        }
        if (reason === 'expired') {
          await dispatch(closeSession({ reason, email: user.email }));
          await services.storage.setItem(STORAGE_KEYS.isSessionExpired, 'true');
        } else {
          await dispatch(eraseSession(user.id, reason));
        }
      }),
    );
  };
}

export function handleUnauthorized({ code }: ApiError): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(endSession(ERASE_REASONS[code] ?? 'expired')).catch(error =>
      services.crashReporter.report(error),
    );
}
