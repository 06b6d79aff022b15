import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { TEXT } from '../../constant/text';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSession';
import { useAppSelector } from '../../redux/hooks';

const CHECK_INTERVAL_MS = 5000;

/** "checking" lasts until the phone has said whether it has a passcode to unlock with. */
type LockState = 'unlocked' | 'checking' | 'locked';

/** Locks at launch and after inactivity. A sign-in counts as unlocking. */
export function useAppLock() {
  const { appState, biometrics, clock } = useServices();
  const authStatus = useAppSelector(rootState => rootState.auth.status);
  const timeoutMs = useSetting('lockTimeoutMinutes') * 60_000;
  const [state, setState] = useState<LockState>('checking');
  const lastActivityAt = useRef(0);
  const isSignedIn = authStatus === 'signedIn';
  if (authStatus === 'signedOut' && state !== 'unlocked') {
    setState('unlocked');
  }

  const recordActivity = useCallback(() => {
    if (appState.getStatus() === 'active') {
      lastActivityAt.current = clock.getTime();
    }
  }, [appState, clock]);

  // A failed query counts as a passcode, so that the system's prompt decides.
  const hasPasscode = useCallback(
    () => biometrics.hasPasscode().catch(() => true),
    [biometrics],
  );

  useEffect(() => {
    if (isSignedIn && state === 'checking') {
      hasPasscode().then(isSet => setState(isSet ? 'locked' : 'unlocked'));
    }
  }, [hasPasscode, isSignedIn, state]);

  useEffect(() => {
    if (!isSignedIn || state !== 'unlocked') {
      return;
    }
    lastActivityAt.current = clock.getTime();
    // A clock that was set back counts as elapsed time.
    const isInactive = () =>
      Math.abs(clock.getTime() - lastActivityAt.current) >= timeoutMs;
    const interval = setInterval(async () => {
      // Skips "checking", whose cover would flash on a phone that cannot lock.
      if (isInactive() && (await hasPasscode())) {
        setState('locked');
      } else if (Keyboard.isVisible()) {
        // Key presses do not reach the app as touches.
        recordActivity();
      }
    }, CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(
      () => isInactive() && setState('checking'),
    );
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [
    appState,
    clock,
    hasPasscode,
    isSignedIn,
    recordActivity,
    state,
    timeoutMs,
  ]);

  async function unlock() {
    // The passcode may have been removed while the app was locked.
    if (
      !(await hasPasscode()) ||
      (await biometrics.authenticate(TEXT.security.lock.prompt))
    ) {
      setState('unlocked');
    }
  }

  return {
    isSignedIn,
    state: isSignedIn ? state : 'unlocked',
    recordActivity,
    unlock,
  };
}
