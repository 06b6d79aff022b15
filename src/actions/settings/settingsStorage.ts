import type { AppThunk } from '../../redux/types';
import { getSettingsKey } from '../account/storageKeys';
import { settingsChanged, type SettingsState } from './settingsSlice';

export function loadSettings(userId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const stored = await services.storage.getItem(getSettingsKey(userId));
    dispatch(settingsChanged(JSON.parse(stored ?? '{}')));
  };
}

/** Applies `changes` at once, and stores the settings that are not part of the profile. */
export function storeSettings(changes: Partial<SettingsState>): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { user } = getState().auth;
    if (!user) {
      return;
    }
    dispatch(settingsChanged(changes));
    const { navigationApp, lockTimeoutMinutes, pendingProfileChanges } =
      getState().settings;
    await services.storage.setItem(
      getSettingsKey(user.id),
      JSON.stringify({
        navigationApp,
        lockTimeoutMinutes,
        pendingProfileChanges,
      }),
    );
  };
}
