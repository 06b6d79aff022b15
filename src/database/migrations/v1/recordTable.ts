/** A record is stored whole in `payload`; `columns` repeat the fields that queries filter by. */
export function buildRecordTableSql(
  table: string,
  columns: string[] = [],
): string {
  const commonColumns = ['id TEXT PRIMARY KEY', 'version INTEGER'];
  return `CREATE TABLE ${table} (${[
    ...commonColumns,
    ...columns,
    'payload TEXT NOT NULL',
  ].join(', ')})`;
}
