import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqliteService, SqlValue } from '../../../src/services/sqlite';
import { createSerialTask } from '../../../src/utils/serialTask';
import { bindLikeAndroid } from './binding';

/** sql.js, copied to IndexedDB after each commit so that a page reload acts as an app kill. */
export function createBrowserSqlite(): SqliteService {
  const sqlJs = initSqlJs({ locateFile: () => wasmUrl });
  return {
    async open(name) {
      const database = new (await sqlJs).Database(await get<Uint8Array>(name));
      const persist = createSerialTask(() => set(name, database.export()));
      return {
        async query<Row>(sql: string, parameters?: SqlValue[]) {
          const rows: Row[] = [];
          database.each(
            sql,
            bindLikeAndroid(sql, parameters),
            row => rows.push(row as Row),
            () => {},
          );
          return rows;
        },
        async executeBatch(statements) {
          database.run('BEGIN');
          try {
            statements.forEach(([sql, parameters]) =>
              database.run(sql, bindLikeAndroid(sql, parameters)),
            );
            database.run('COMMIT');
          } catch (error) {
            database.run('ROLLBACK');
            throw error;
          }
          await persist();
        },
        async close() {
          await persist();
          database.close();
        },
      };
    },
    remove: del,
  };
}
