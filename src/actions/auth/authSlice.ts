import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../domain/records';

/** What the sign-in screen tells the user about the previous session. */
export interface SignOutNotice {
  reason: 'expired' | 'workKept' | 'revoked' | 'deleted';
  /** The account whose data is still on this phone. */
  email?: string;
}

interface AuthState {
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  user: User | null;
  notice?: SignOutNotice;
}

const initialState: AuthState = { status: 'restoring', user: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<User>): AuthState => ({
      status: 'signedIn',
      user,
    }),
    userChanged(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    signedOut: (
      _state,
      { payload: notice }: PayloadAction<SignOutNotice | undefined>,
    ): AuthState => ({ status: 'signedOut', user: null, notice }),
    restoreFailed(state) {
      state.status = 'restoreFailed';
    },
  },
});

export const { signedIn, userChanged, signedOut, restoreFailed } =
  authSlice.actions;
