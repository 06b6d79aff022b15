import { createContext, useContext } from 'react';
import type { Settings } from '../actions/settings/settingsSlice';
import type { User } from '../domain/records';
import { useAppSelector } from '../redux/hooks';
import type { Session } from '../session/openSession';

export const SignedInContext = createContext<{
  session: Session;
  user: User;
} | null>(null);

function useSignedInContext() {
  const value = useContext(SignedInContext);
  if (!value) {
    throw new Error('SignedInContext is missing: no user is signed in');
  }
  return value;
}

export function useSession(): Session {
  return useSignedInContext().session;
}

export function useUser(): User {
  return useSignedInContext().user;
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useAppSelector(state => state.settings[name]);
}
