import { useCallback } from 'react';
import type { Database } from '../../database/Database';
import {
  listRecentCodes,
  RECENT_CODE_TABLE,
} from '../../database/recentCodeRepository';
import type { BillingCode, CodeSystem } from '../../domain/billingCodes';
import { useLocalQuery } from '../../hooks/useLocalQuery';

export function useRecentCodes(system: CodeSystem): BillingCode[] {
  const load = useCallback(
    (database: Database) => listRecentCodes(database, system),
    [system],
  );
  return useLocalQuery([RECENT_CODE_TABLE], load).data ?? [];
}
