import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqliteService, SqlValue } from '../../../src/services/sqlite';
import { createSerialTask } from '../../../src/utils/serialTask';
import { bindLikeAndroid } from './binding';

const loggedStatements = new Set<string>();

/** Browser tests copy these console lines to the log that check:sqlite replays. */
function bindAndLog(sql: string, parameters?: SqlValue[]): SqlValue[] {
  if (!loggedStatements.has(sql)) {
    loggedStatements.add(sql);
    console.debug(JSON.stringify(sql));
  }
  return bindLikeAndroid(sql, parameters);
}

/** sql.js, copied to IndexedDB after each commit so that a page reload acts as an app kill. */
export function createBrowserSqlite(): SqliteService {
  const sqlJs = initSqlJs({ locateFile: () => wasmUrl });
  return {
    async open(name) {
      // The taps benchmark names a database file to download, and needs no saving or log.
      const url = localStorage.getItem('databaseUrl');
      const database = new (await sqlJs).Database(
        url
          ? new Uint8Array(await (await fetch(url)).arrayBuffer())
          : await get<Uint8Array>(name),
      );
      const bind = url ? bindLikeAndroid : bindAndLog;
      const persist = createSerialTask(async () => {
        if (!url) {
          await set(name, database.export());
        }
      });
      return {
        async query<Row>(sql: string, parameters?: SqlValue[]) {
          const rows: Row[] = [];
          database.each(
            sql,
            bind(sql, parameters),
            row => rows.push(row as Row),
            () => {},
          );
          return rows;
        },
        async executeBatch(statements) {
          database.run('BEGIN');
          try {
            statements.forEach(([sql, parameters]) =>
              database.run(sql, bind(sql, parameters)),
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
