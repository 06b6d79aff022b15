import type { Database } from './Database';

const IDS_PER_QUERY = 500;

/** Runs `sql`, whose `:ids` stands for a list of ids, within SQLite's limit of 999 parameters. */
export async function queryByIds<Row>(
  database: Database,
  sql: string,
  ids: readonly string[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let offset = 0; offset < ids.length; offset += IDS_PER_QUERY) {
    const chunk = ids.slice(offset, offset + IDS_PER_QUERY);
    const placeholders = chunk.map(() => '?').join(', ');
    rows.push(
      ...(await database.query<Row>(sql.replace(':ids', placeholders), chunk)),
    );
  }
  return rows;
}
