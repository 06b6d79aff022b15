import { NavigationContext } from '@react-navigation/native';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useCallback, useContext, useEffect, useState } from 'react';
import type { Database } from '../database/Database';
import { RECORD_TABLES } from '../database/tables';
import type { Entity, RecordsByEntity } from '../domain/records';
import { createSerialTask } from '../utils/serialTask';
import { useSession } from './useSession';

export type QueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; retry(): void }
  | { status: 'success'; data: Data };

/**
 * Runs `load`, which must be memoized, and again when it or one of `tables` changes. The previous
 * result stays until the next arrives, and its unchanged parts keep their identity. A screen that
 * is not focused reloads when it gains focus.
 */
export function useLocalQuery<Data>(
  tables: readonly string[],
  load: (database: Database) => Promise<Data>,
): QueryState<Data> {
  const { database, services } = useSession();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const tableList = tables.join();

  useEffect(() => {
    let isCurrent = true;
    let isStale = false;
    const reload = createSerialTask(async () => {
      isStale = false;
      try {
        const data = isCurrent ? await load(database) : undefined;
        if (isCurrent) {
          setState(previous =>
            copyWithStructuralSharing(previous, {
              status: 'success',
              data: data as Data,
            }),
          );
        }
      } catch (error) {
        if (isCurrent) {
          services.crashReporter.report(error);
          setState({ status: 'error', retry: reload });
        }
      }
    });
    const unsubscribeChanges = database.subscribe(tableList.split(','), () => {
      isStale = true;
      if (navigation?.isFocused() ?? true) {
        reload();
      }
    });
    const unsubscribeFocus = navigation?.addListener(
      'focus',
      () => isStale && reload(),
    );
    reload();
    return () => {
      isCurrent = false;
      unsubscribeChanges();
      unsubscribeFocus?.();
    };
  }, [database, load, navigation, services, tableList]);

  return state;
}

/** The record, or null when `id` is undefined or not on this phone. */
export function useRecord<E extends Entity>(
  entity: E,
  id: string | undefined,
): QueryState<RecordsByEntity[E] | null> {
  const { records } = useSession();
  const load = useCallback(
    async () => (id ? records.get(entity, id) : null),
    [records, entity, id],
  );
  return useLocalQuery([RECORD_TABLES[entity].name], load);
}
