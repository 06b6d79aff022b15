import { useCallback } from 'react';
import type { Database } from '../../../database/Database';
import { listPatientsByIds } from '../../../database/pinRepository';
import type { Patient } from '../../../domain/records';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

export function usePatientsByIds(ids: string[]): Patient[] {
  const idList = ids.join();
  const loadPatients = useCallback(
    (database: Database) => listPatientsByIds(database, idList.split(',')),
    [idList],
  );
  return useLocalQuery(['patients'], loadPatients).data ?? [];
}
