import type { Entity } from '../domain/records';
import type { AnyRecord, RecordReference } from '../domain/syncRules';
import type { SqlStatement } from '../services/sqlite';
import { RECORD_TABLES } from './tables';
import type { RecordTable } from './tables/RecordTable';

export const ENTITIES = Object.keys(RECORD_TABLES) as Entity[];

/** Adds a statement, and the table that it changes, to a batch. */
export interface StatementSink {
  execute(table: string, statement: SqlStatement): void;
}

export interface ServerPosition {
  version: number | null;
  scopeId: string | null;
}

const UPSERTS = new Map(
  ENTITIES.map(entity => {
    const { name, columns } = RECORD_TABLES[entity] as RecordTable<AnyRecord>;
    const names = [
      'id',
      'version',
      'scope_id',
      'payload',
      ...Object.keys(columns),
    ];
    const placeholders = names.map(() => '?').join(', ');
    const sql = `INSERT OR REPLACE INTO ${name} (${names.join(
      ', ',
    )}) VALUES (${placeholders})`;
    return [entity, { sql, getters: Object.values(columns) }];
  }),
);

export function writeRow(
  sink: StatementSink,
  entity: Entity,
  record: AnyRecord,
  { version, scopeId }: ServerPosition,
): void {
  const { sql, getters } = UPSERTS.get(entity)!;
  sink.execute(RECORD_TABLES[entity].name, [
    sql,
    [
      record.id,
      version,
      scopeId,
      JSON.stringify(record),
      ...getters.map(getValue => getValue(record)),
    ],
  ]);
}

export function writeRowPosition(
  sink: StatementSink,
  { entity, recordId }: RecordReference,
  { version, scopeId }: ServerPosition,
): void {
  const table = RECORD_TABLES[entity].name;
  sink.execute(table, [
    `UPDATE ${table} SET version = ?, scope_id = ? WHERE id = ?`,
    [version, scopeId, recordId],
  ]);
}

export function deleteRow(
  sink: StatementSink,
  { entity, recordId }: RecordReference,
): void {
  const table = RECORD_TABLES[entity].name;
  sink.execute(table, [`DELETE FROM ${table} WHERE id = ?`, [recordId]]);
}
