export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters?: SqlValue[]];

/** SQL must run on SQLite 3.9, with at most 999 parameters and one statement per string. */
export interface SqliteConnection {
  /** Android binds a query's parameters as text: write `IS NULL` and `CAST(? AS INTEGER)`. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits all statements or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteService {
  open(name: string): Promise<SqliteConnection>;
  /** Close the connection first. */
  remove(name: string): Promise<void>;
}
