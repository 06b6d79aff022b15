import { Mutex } from 'async-mutex';
import type { Entity, RecordsByEntity, Unstamped } from '../domain/records';
import { getDeclaredOrgId, getRecordKey, readField } from '../domain/syncRules';
import type { Clock } from '../services/platform';
import type { SqlStatement } from '../services/sqlite';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import type { Database } from './Database';
import { loadRows, writeLocalEdits, type LocalEdit } from './localEdits';
import { loadServerCopies, storeServerCopies } from './serverCopyRepository';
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
  private readonly editEmitter = createEmitter();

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
      const edits = new Map<string, LocalEdit>();
      const statements: SqlStatement[] = [];
      const tables = new Set<string>();
      const addEdit = (edit: LocalEdit) => edits.set(getRecordKey(edit), edit);
      const transaction: Transaction = {
        save: (entity, record) =>
          addEdit({
            entity,
            recordId: String(readField(record, 'id')),
            record,
          }),
        remove: (entity, recordId) =>
          addEdit({ entity, recordId, record: null }),
        execute(table, statement) {
          tables.add(table);
          statements.push(statement);
        },
      };
      const result = await build(transaction);
      await writeLocalEdits(
        this.database,
        transaction,
        [...edits.values()],
        this.clock.getTime(),
      );
      await this.database.write(statements, [...tables]);
      if (edits.size > 0) {
        this.editEmitter.emit();
      }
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

  /** Stores a record that arrived outside pull, unless the phone has a later version. */
  applyServerRecord<E extends Entity>(
    entity: E,
    payload: RecordsByEntity[E],
    version: number,
  ): Promise<void> {
    return this.transact(async transaction => {
      const reference = { entity, recordId: payload.id };
      const key = getRecordKey(reference);
      const row = (await loadRows(this.database, [reference])).get(key);
      const copies = await loadServerCopies(this.database, [payload.id]);
      const latest = copies.get(key) ?? row;
      if (version >= (latest?.version ?? 0)) {
        const scopeId =
          getDeclaredOrgId(entity, payload) ?? latest?.scopeId ?? null;
        await storeServerCopies(this.database, transaction, [
          { ...reference, version, scopeId, payload, deletedAt: null },
        ]);
      }
    });
  }

  /** Calls `listener` after each batch that added to the Outbox. */
  onEdit(listener: () => void): Unsubscribe {
    return this.editEmitter.subscribe(listener);
  }
}
