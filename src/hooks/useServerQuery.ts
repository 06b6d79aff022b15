import { useCallback, useEffect, useState } from 'react';
import type { Session } from '../session/openSession';
import { reportUnexpectedError } from '../utils/reportUnexpectedError';
import { useSession } from './useSession';

export type ServerQueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; error: unknown }
  | { status: 'success'; data: Data };

/** For data that is not on the phone. `load` must be stable. It reloads on reconnect. */
export function useServerQuery<Data>(
  load: (session: Session) => Promise<Data>,
): ServerQueryState<Data> & { reload(): void } {
  const session = useSession();
  const [state, setState] = useState<ServerQueryState<Data>>({
    status: 'loading',
  });
  const [requestCount, setRequestCount] = useState(0);
  const reload = useCallback(() => {
    setState(previous =>
      previous.status === 'error' ? { status: 'loading' } : previous,
    );
    setRequestCount(count => count + 1);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    load(session).then(
      data => isCurrent && setState({ status: 'success', data }),
      error => {
        reportUnexpectedError(session.services, error);
        return isCurrent && setState({ status: 'error', error });
      },
    );
    const unsubscribe = session.services.connectivity.subscribe(
      isOnline => isOnline && reload(),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [load, reload, requestCount, session]);

  return { ...state, reload };
}
