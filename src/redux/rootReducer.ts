import { combineSlices } from '@reduxjs/toolkit';
import { subscriptionSlice } from '../actions/account/subscriptionSlice';
import { authSlice, signedOut } from '../actions/auth/authSlice';
import { settingsSlice } from '../actions/settings/settingsSlice';
import { syncSlice } from '../actions/sync/syncSlice';

const combinedReducer = combineSlices(
  authSlice,
  settingsSlice,
  subscriptionSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const rootReducer = (
  ...[state, action]: Parameters<typeof combinedReducer>
): RootState =>
  combinedReducer(signedOut.match(action) ? undefined : state, action);
