import { Mutex } from 'async-mutex';
import { createId } from '../domain/ids';
import type { Entity, RecordsByEntity, Unstamped } from '../domain/records';
import type { Clock } from '../services/platform';
import type { SqlStatement } from '../services/sqlite';
import type { Database } from './Database';
import { buildDeleteStatement, buildUpsertStatement } from './recordStatements';
import { RECORD_TABLES } from './tables';

/** Collects writes. They commit as one batch when the callback of `transact` returns. */
export interface Transaction {
  save<E extends Entity>(
    entity: E,
    record: Unstamped<RecordsByEntity[E]>,
  ): void;
  remove(entity: Entity, id: string): void;
  /** Adds a statement on a table that stays on the phone. */
  execute(table: string, statement: SqlStatement): void;
}

/** Writes synchronized records, each in one batch with its Outbox item. */
export class RecordStore {
  private readonly mutex = new Mutex();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async get<E extends Entity>(
    entity: E,
    id: string,
  ): Promise<RecordsByEntity[E] | null> {
    const [record] = await this.database.queryPayloads<RecordsByEntity[E]>(
      `SELECT payload FROM ${RECORD_TABLES[entity].name} WHERE id = ?`,
      [id],
    );
    return record ?? null;
  }

  /**
   * Runs a read-modify-write sequence with no other record write in between. Reads do not see
   * the transaction's own writes. Not reentrant: `build` must not call another write method.
   */
  transact<Result>(
    build: (transaction: Transaction) => Promise<Result> | Result,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const edits: { entity: Entity; id: string; record: object | null }[] = [];
      const statements: SqlStatement[] = [];
      const tables: string[] = [];
      const result = await build({
        save: (entity, record) =>
          edits.push({
            entity,
            id: (record as unknown as { id: string }).id,
            record,
          }),
        remove: (entity, id) => edits.push({ entity, id, record: null }),
        execute(table, statement) {
          tables.push(table);
          statements.push(statement);
        },
      });
      for (const { entity, id, record } of edits) {
        const previous = await this.get(entity, id);
        const timeMs = Math.max(
          this.clock.getTime(),
          previous ? Date.parse(previous.updatedAt) + 1 : 0,
        );
        const stamped =
          record &&
          ({
            ...record,
            updatedAt: new Date(timeMs).toISOString(),
          } as RecordsByEntity[Entity]);
        statements.push(
          stamped
            ? buildUpsertStatement(entity, stamped, null)
            : buildDeleteStatement(entity, id),
          [
            'INSERT INTO outbox (id, entity, record_id, op, payload) VALUES (?, ?, ?, ?, ?)',
            [
              createId(),
              entity,
              id,
              stamped ? 'upsert' : 'delete',
              JSON.stringify(stamped),
            ],
          ],
        );
        tables.push(RECORD_TABLES[entity].name, 'outbox');
      }
      await this.database.write(statements, tables);
      return result;
    });
  }

  save<E extends Entity>(
    entity: E,
    record: Unstamped<RecordsByEntity[E]>,
  ): Promise<void> {
    return this.transact(transaction => transaction.save(entity, record));
  }

  /** Applies `changes` to the stored record, so that fields changed by sync meanwhile are kept. */
  update<E extends Entity>(
    entity: E,
    id: string,
    changes: Partial<RecordsByEntity[E]>,
  ): Promise<void> {
    return this.transact(async transaction => {
      const record = await this.get(entity, id);
      if (!record) {
        throw new Error(`entity=${entity} id=${id} does not exist`);
      }
      transaction.save(entity, { ...record, ...changes });
    });
  }

  remove(entity: Entity, id: string): Promise<void> {
    return this.transact(transaction => transaction.remove(entity, id));
  }
}
