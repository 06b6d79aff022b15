import type { SqlStatement, SqlValue } from '../services/sqlite';
import type { Database } from './Database';

const IDS_PER_STATEMENT = 500;

/** Expands the `:ids` of `sql` into statements that are within SQLite's limit of 999 parameters. */
export function buildStatementsByIds(
  sql: string,
  ids: readonly SqlValue[],
): SqlStatement[] {
  const statements: SqlStatement[] = [];
  for (let offset = 0; offset < ids.length; offset += IDS_PER_STATEMENT) {
    const chunk = ids.slice(offset, offset + IDS_PER_STATEMENT);
    const placeholders = chunk.map(() => '?').join(', ');
    statements.push([sql.replace(':ids', placeholders), chunk]);
  }
  return statements;
}

/** Runs `sql`, whose `:ids` stands for a list of ids. */
export async function queryByIds<Row>(
  database: Database,
  sql: string,
  ids: readonly SqlValue[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const [chunkSql, chunk] of buildStatementsByIds(sql, ids)) {
    rows.push(...(await database.query<Row>(chunkSql, chunk)));
  }
  return rows;
}
