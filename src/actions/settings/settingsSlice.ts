import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../domain/records';

export interface Settings
  extends Pick<User, 'theme' | 'units' | 'billingEnabled'> {
  /** "system" is Apple Maps on iOS and Google Maps on Android. */
  navigationApp: 'system' | 'google' | 'waze';
  isFirstDriveCommute: boolean;
}

const initialState: Settings = {
  theme: 'system',
  units: 'mi',
  billingEnabled: false,
  navigationApp: 'system',
  isFirstDriveCommute: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
