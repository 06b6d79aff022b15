import type { Schemas } from '../../domain/records';
import type { AppThunk } from '../../redux/types';
import { completeSignIn } from './sessionActions';

/** Mails a one-time code. It signs in, and also confirms a new password or a deletion. */
export function requestCode(email: string): AppThunk {
  return (_dispatch, _getState, { api }) =>
    api.post('/auth/code', { body: { email } });
}

export function signInWithCode(body: Schemas['VerifyRequest']): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const { token, user } = await api.post('/auth/verify', { body });
    await dispatch(completeSignIn(token, user));
  };
}

export function signInWithPassword(
  body: Schemas['PasswordSignInRequest'],
): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const { token, user } = await api.post('/auth/password', { body });
    await dispatch(completeSignIn(token, user));
  };
}
