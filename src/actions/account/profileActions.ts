import { shallowEqual } from 'react-redux';
import { ApiError } from '../../api/ApiError';
import type { User } from '../../domain/records';
import type { AppThunk } from '../../redux/types';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import { userChanged } from '../auth/authSlice';
import type { ProfileChanges } from '../settings/settingsSlice';
import { storeSettings } from '../settings/settingsStorage';
import { getLocks } from './locks';
import { STORAGE_KEYS } from './storageKeys';

/** Stores a profile from the server, with this phone's unsent changes applied over it. */
export function storeUser(serverUser: User): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { auth, settings } = getState();
    const user = { ...serverUser, ...settings.pendingProfileChanges };
    // A reply can arrive after its user has signed out.
    if (auth.user?.id === user.id && !shallowEqual(auth.user, user)) {
      dispatch(userChanged(user));
      await services.storage.setItem(STORAGE_KEYS.user, JSON.stringify(user));
    }
  };
}

function sendProfileChanges(changes: ProfileChanges): AppThunk<User> {
  return async (dispatch, getState, { api }) => {
    const user = await api.patch('/me', { body: changes }).catch(error => {
      // Invalid changes are dropped: a retry cannot succeed, and would block later changes.
      if (error instanceof ApiError && error.code === 'invalid_input') {
        return api.get('/me');
      }
      throw error;
    });
    // A change made during the request replaced the object, and is sent by the next one.
    if (getState().settings.pendingProfileChanges === changes) {
      await dispatch(storeSettings({ pendingProfileChanges: {} }));
    }
    return user;
  };
}

/** Sends unsent profile changes and reloads the profile, as after a change of membership. */
export function refreshUser(): AppThunk {
  return (dispatch, getState, runtime) =>
    getLocks(runtime).profile.runExclusive(async () => {
      const changes = getState().settings.pendingProfileChanges;
      const user =
        Object.keys(changes).length > 0
          ? await dispatch(sendProfileChanges(changes))
          : await runtime.api.get('/me');
      await dispatch(storeUser(user));
    });
}

/** Takes effect at once, also offline. The account monitor retries a failed upload. */
export function updateProfile(changes: ProfileChanges): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { auth, settings } = getState();
    if (!auth.user) {
      return;
    }
    const pendingProfileChanges = {
      ...settings.pendingProfileChanges,
      ...changes,
    };
    await Promise.all([
      dispatch(storeSettings({ pendingProfileChanges })),
      dispatch(storeUser(auth.user)),
    ]);
    dispatch(refreshUser()).catch(error =>
      reportUnexpectedError(services, error),
    );
  };
}
