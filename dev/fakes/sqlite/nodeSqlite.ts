import BetterSqlite from 'better-sqlite3';
import { appendFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type {
  SqliteConnection,
  SqliteService,
  SqlStatement,
  SqlValue,
} from '../../../src/services/sqlite';
import { bindLikeAndroid } from './binding';

function connect(
  database: BetterSqlite.Database,
  onClose: () => void,
): SqliteConnection {
  const statements = new Map<string, BetterSqlite.Statement>();
  let isClosed = false;

  function prepareStatement(sql: string): BetterSqlite.Statement {
    if (isClosed) {
      throw new Error('the SQLite connection is closed');
    }
    let statement = statements.get(sql);
    if (!statement) {
      statement = database.prepare(sql);
      statements.set(sql, statement);
      // check:sqlite replays this log on the oldest supported SQLite.
      if (process.env.CURBNOTE_SQL_LOG) {
        appendFileSync(
          process.env.CURBNOTE_SQL_LOG,
          `${JSON.stringify(sql)}\n`,
        );
      }
    }
    return statement;
  }

  const runBatch = database.transaction((batch: SqlStatement[]) => {
    for (const [sql, parameters] of batch) {
      prepareStatement(sql).run(bindLikeAndroid(sql, parameters));
    }
  });

  return {
    query: async <Row>(sql: string, parameters?: SqlValue[]) =>
      prepareStatement(sql).all(bindLikeAndroid(sql, parameters)) as Row[],
    executeBatch: async batch => runBatch(batch),
    async close() {
      isClosed = true;
      onClose();
    },
  };
}

/** Databases are files in `directory`, or else stay in memory for the life of the service. */
export function createNodeSqlite(directory?: string): SqliteService {
  const memoryDatabases = new Map<string, BetterSqlite.Database>();
  return {
    async open(name) {
      if (directory) {
        const database = new BetterSqlite(join(directory, name));
        database.pragma('journal_mode = WAL');
        return connect(database, () => database.close());
      }
      const database =
        memoryDatabases.get(name) ?? new BetterSqlite(':memory:');
      memoryDatabases.set(name, database);
      return connect(database, () => {});
    },
    async remove(name) {
      memoryDatabases.delete(name);
      if (directory) {
        rmSync(join(directory, name), { force: true });
      }
    },
  };
}
