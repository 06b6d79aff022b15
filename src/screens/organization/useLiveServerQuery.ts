import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import type { Session } from '../../session/openSession';

/** Also reloads on return to the screen and after each sync, as when a colleague joins. */
export function useLiveServerQuery<Data>(
  load: (session: Session) => Promise<Data>,
) {
  const { sync } = useSession();
  const query = useServerQuery(load);
  const { reload } = query;
  const wasFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) {
        reload();
      }
      wasFocused.current = true;
      return sync.onSynced(reload);
    }, [reload, sync]),
  );
  return query;
}
