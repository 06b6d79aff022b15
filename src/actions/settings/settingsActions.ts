import type { User } from '../../domain/records';
import type { AppThunk } from '../../redux/types';
import { settingsChanged, type Settings } from './settingsSlice';

const getStorageKey = (userId?: string) => `settings:${userId}`;

export function loadSettings({
  id,
  theme,
  units,
  billingEnabled,
}: User): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const stored = await services.storage.getItem(getStorageKey(id));
    dispatch(
      settingsChanged({
        theme,
        units,
        billingEnabled,
        ...JSON.parse(stored ?? '{}'),
      }),
    );
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(settingsChanged(changes));
    const { auth, settings } = getState();
    await services.storage.setItem(
      getStorageKey(auth.user?.id),
      JSON.stringify(settings),
    );
  };
}
