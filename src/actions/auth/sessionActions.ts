import type { ApiError } from '../../api/ApiError';
import type { User } from '../../domain/records';
import type { AppThunk } from '../../redux/types';
import { openSession } from '../../session/openSession';
import { loadSettings } from '../settings/settingsStorage';
import { restoreFailed, signedIn, signedOut } from './authSlice';

export { refreshUser, storeUser } from '../account/profileActions';

export const USER_STORAGE_KEY = 'user';

function startSession(token: string, user: User): AppThunk {
  return async (dispatch, getState, runtime) => {
    const { services, api } = runtime;
    await dispatch(loadSettings(user.id));
    runtime.token = token;
    runtime.session = await openSession({
      userId: user.id,
      services,
      api,
      dispatch,
      getState,
      getToken: () => runtime.token,
    });
    dispatch(signedIn(user));
    runtime.session.start();
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      const [token, storedUser] = await Promise.all([
        services.keychain.readToken(),
        services.storage.getItem(USER_STORAGE_KEY),
      ]);
      if (token && storedUser) {
        await dispatch(startSession(token, JSON.parse(storedUser)));
      } else {
        dispatch(signedOut());
      }
    } catch (error) {
      services.crashReporter.report(error);
      dispatch(restoreFailed());
    }
  };
}

export function completeSignIn(token: string, user: User): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.keychain.writeToken(token);
    await services.storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    await dispatch(startSession(token, user));
  };
}

/** Ends the session and keeps the user's database, Outbox included. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const { session, services } = runtime;
    runtime.token = null;
    runtime.session = null;
    dispatch(signedOut());
    await services.keychain.clearToken();
    await session?.close();
  };
}

export function handleUnauthorized(_error: ApiError): AppThunk {
  return endSession();
}
