import { useEffect } from 'react';
import { checkExpiredSession } from '../../actions/auth/sessionActions';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../redux/hooks';

/** While `isSessionExpired`, checks at launch, on reconnect and on each app state change. */
export function useRevocationCheck(isSessionExpired: boolean): void {
  const dispatch = useAppDispatch();
  const { appState, connectivity, crashReporter } = useServices();
  useEffect(() => {
    if (!isSessionExpired) {
      return;
    }
    const checkSession = () =>
      dispatch(checkExpiredSession()).catch(crashReporter.report);
    const subscriptions = [
      appState.subscribe(checkSession),
      connectivity.subscribe(checkSession),
    ];
    checkSession();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [appState, connectivity, crashReporter, dispatch, isSessionExpired]);
}
