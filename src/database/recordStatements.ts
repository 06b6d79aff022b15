import type { Entity, RecordsByEntity } from '../domain/records';
import type { SqlStatement } from '../services/sqlite';
import { RECORD_TABLES } from './tables';

export function buildUpsertStatement<E extends Entity>(
  entity: E,
  record: RecordsByEntity[E],
  version: number | null,
): SqlStatement {
  const { name, columns } = RECORD_TABLES[entity];
  const columnNames = ['id', 'version', 'payload', ...Object.keys(columns)];
  return [
    `INSERT OR REPLACE INTO ${name} (${columnNames.join(
      ', ',
    )}) VALUES (${columnNames.map(() => '?').join(', ')})`,
    [
      record.id,
      version,
      JSON.stringify(record),
      ...Object.values(columns).map(getValue => getValue(record)),
    ],
  ];
}

export function buildDeleteStatement(entity: Entity, id: string): SqlStatement {
  return [`DELETE FROM ${RECORD_TABLES[entity].name} WHERE id = ?`, [id]];
}
