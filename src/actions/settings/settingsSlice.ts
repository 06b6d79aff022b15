import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas, User } from '../../domain/records';
import { signedIn, userChanged } from '../auth/authSlice';

/** Part of the profile, so they follow the user to other devices. */
export type AccountSettings = Pick<
  User,
  'theme' | 'units' | 'billingEnabled' | 'isFirstDriveCommute'
>;

export interface DeviceSettings {
  /** "system" is Apple Maps on iOS and Google Maps on Android. */
  navigationApp: 'system' | 'google' | 'waze';
  lockTimeoutMinutes: number;
}

export type Settings = AccountSettings & DeviceSettings;

export type ProfileChanges = Partial<Pick<User, keyof Schemas['UserUpdate']>>;

export interface SettingsState extends Settings {
  /** Applied on this phone, and not yet acknowledged by the server. */
  pendingProfileChanges: ProfileChanges;
}

const initialState: SettingsState = {
  theme: 'system',
  units: 'mi',
  billingEnabled: false,
  isFirstDriveCommute: false,
  navigationApp: 'system',
  lockTimeoutMinutes: 5,
  pendingProfileChanges: {},
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<SettingsState>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(signedIn, userChanged),
      (state, { payload: user }) => {
        state.theme = user.theme;
        state.units = user.units;
        state.billingEnabled = user.billingEnabled;
        state.isFirstDriveCommute = user.isFirstDriveCommute;
      },
    ),
});

export const { settingsChanged } = settingsSlice.actions;
