import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../domain/records';

interface AuthState {
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  user: User | null;
}

const initialState: AuthState = { status: 'restoring', user: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<User>) => ({
      status: 'signedIn' as const,
      user,
    }),
    userChanged(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    signedOut: () => ({ status: 'signedOut' as const, user: null }),
    restoreFailed(state) {
      state.status = 'restoreFailed';
    },
  },
});

export const { signedIn, userChanged, signedOut, restoreFailed } =
  authSlice.actions;
