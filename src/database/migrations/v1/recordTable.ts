/**
 * A record is stored whole in `payload`; `columns` repeat the fields that queries filter by.
 * `version` is null until the server has acknowledged the record.
 */
export function buildRecordTableSql(
  table: string,
  columns: string[] = [],
): string {
  const commonColumns = [
    'id TEXT PRIMARY KEY',
    'version INTEGER',
    'scope_id TEXT',
  ];
  return `CREATE TABLE ${table} (${[
    ...commonColumns,
    ...columns,
    'payload TEXT NOT NULL',
  ].join(', ')})`;
}
