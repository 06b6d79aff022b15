import type { AppThunk } from '../../redux/types';
import { updateProfile } from '../account/profileActions';
import type { Settings } from './settingsSlice';
import { storeSettings } from './settingsStorage';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState) => {
    const { settings } = getState();
    const {
      navigationApp = settings.navigationApp,
      lockTimeoutMinutes = settings.lockTimeoutMinutes,
      ...profileChanges
    } = changes;
    await Promise.all([
      dispatch(storeSettings({ navigationApp, lockTimeoutMinutes })),
      Object.keys(profileChanges).length > 0 &&
        dispatch(updateProfile(profileChanges)),
    ]);
  };
}
