import type { BillingCode, CodeSystem } from '../domain/billingCodes';
import type { SqlStatement } from '../services/sqlite';
import type { Database } from './Database';

export const RECENT_CODE_TABLE = 'recent_codes';
const MAX_RECENT_CODE_COUNT = 200;

/** Most recently used first: replacing a row gives it the highest rowid. */
export function listRecentCodes(
  database: Database,
  system: CodeSystem,
): Promise<BillingCode[]> {
  return database.query(
    'SELECT code, description FROM recent_codes WHERE system = ? ORDER BY rowid DESC LIMIT ?',
    [system, MAX_RECENT_CODE_COUNT],
  );
}

export function buildRecentCodeStatement(
  system: CodeSystem,
  { code, description }: BillingCode,
): SqlStatement {
  return [
    'INSERT OR REPLACE INTO recent_codes (system, code, description) VALUES (?, ?, ?)',
    [system, code, description],
  ];
}
