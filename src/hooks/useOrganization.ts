import { useCallback } from 'react';
import type { Database } from '../database/Database';
import { listMembers } from '../database/memberRepository';
import type { Member, Organization } from '../domain/records';
import { useLocalQuery, useRecord, type QueryState } from './useLocalQuery';
import { useUser } from './useSession';

/** Null for a solo user, and until the organization has been pulled. */
export function useOrganization(): Organization | null {
  const { orgId } = useUser();
  const organization = useRecord('organization', orgId ?? undefined).data;
  return organization?.id === orgId ? organization : null;
}

/** Current and former members, by name. */
export function useMembers(): QueryState<Member[]> {
  const { orgId } = useUser();
  const load = useCallback(
    (database: Database) => listMembers(database, orgId),
    [orgId],
  );
  return useLocalQuery(['members'], load);
}
