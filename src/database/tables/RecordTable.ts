import type { SqlValue } from '../../services/sqlite';

export interface RecordTable<Payload> {
  name: string;
  /** Computes each query column of the table from the record. */
  columns: Record<string, (record: Payload) => SqlValue>;
}
