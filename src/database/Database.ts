import type {
  SqliteConnection,
  SqlStatement,
  SqlValue,
} from '../services/sqlite';
import { createEmitter, type Unsubscribe } from '../utils/emitter';

/** One user's SQLite database. It tells subscribers which tables a write changed. */
export class Database {
  private readonly changes = createEmitter<readonly string[]>();

  constructor(private readonly connection: SqliteConnection) {}

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.connection.query<Row>(sql, parameters);
  }

  /** Runs a query that selects a `payload` column, and parses it. */
  async queryPayloads<Payload>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Payload[]> {
    const rows = await this.query<{ payload: string }>(sql, parameters);
    return rows.map(row => JSON.parse(row.payload));
  }

  /** For tables that stay on the phone. Synchronized records go through RecordStore. */
  async write(
    statements: SqlStatement[],
    changedTables: readonly string[],
  ): Promise<void> {
    if (statements.length > 0) {
      await this.connection.executeBatch(statements);
      this.changes.emit(changedTables);
    }
  }

  subscribe(tables: readonly string[], listener: () => void): Unsubscribe {
    return this.changes.subscribe(changedTables => {
      if (changedTables.some(table => tables.includes(table))) {
        listener();
      }
    });
  }

  close(): Promise<void> {
    return this.connection.close();
  }
}
