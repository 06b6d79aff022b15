import { getMemberName } from '../domain/members';
import type { Member } from '../domain/records';
import type { Database } from './Database';

/** Current and former members, by name. */
export async function listMembers(
  database: Database,
  orgId: string | null,
): Promise<Member[]> {
  const members = await database.queryPayloads<Member>(
    'SELECT payload FROM members WHERE org_id = ?',
    [orgId ?? ''],
  );
  const collator = new Intl.Collator('en');
  return members.sort((first, second) =>
    collator.compare(getMemberName(first), getMemberName(second)),
  );
}

export async function findActiveMembership(
  database: Database,
  userId: string,
): Promise<Member | null> {
  const members = await database.queryPayloads<Member>(
    'SELECT payload FROM members WHERE user_id = ?',
    [userId],
  );
  return members.find(member => member.isActive) ?? null;
}

export async function countSharedPatients(
  database: Database,
  orgId: string | null,
): Promise<number> {
  const [{ count }] = await database.query<{ count: number }>(
    'SELECT COUNT(*) AS count FROM patients WHERE is_deleted = 0 AND scope_id = ?',
    [orgId ?? ''],
  );
  return count;
}
