import { Mutex } from 'async-mutex';
import limitDuration from 'p-timeout';
import SQLite from 'react-native-sqlite-storage';
import type { SqliteConnection, SqliteService, SqlValue } from '../sqlite';

// iOS calls neither callback when opening fails.
const OPEN_TIMEOUT_MS = 15_000;
// On iOS this is Library/LocalDatabase, which is excluded from backups.
const LOCATION = 'default';

/** The library's callback API, which its published types describe only in part. */
interface NativeDatabase {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: { rows: { raw(): unknown[] } }) => void,
    onError: OnError,
  ): void;
  sqlBatch(
    statements: unknown[],
    onSuccess: () => void,
    onError: OnError,
  ): void;
  close(onSuccess: () => void, onError: OnError): void;
}

type OnError = (error?: { message?: string }) => void;

function callNative<Result>(
  call: (onSuccess: (result: Result) => void, onError: OnError) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, error =>
      reject(new Error(`SQLite failed: ${error?.message}`)),
    ),
  );
}

function createConnection(database: NativeDatabase): SqliteConnection {
  // The library refuses to close during a transaction, and never answers a call made after closing.
  const mutex = new Mutex();
  let isClosed = false;

  function callInOrder<Result>(
    call: Parameters<typeof callNative<Result>>[0],
  ): Promise<Result> {
    return mutex.runExclusive(() => {
      if (isClosed) {
        throw new Error('the SQLite connection is closed');
      }
      return callNative(call);
    });
  }

  return {
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      callInOrder<Row[]>((onSuccess, onError) =>
        database.executeSql(
          sql,
          parameters,
          result => onSuccess(result.rows.raw() as Row[]),
          onError,
        ),
      ),
    executeBatch: statements =>
      callInOrder<void>((onSuccess, onError) =>
        database.sqlBatch(statements, onSuccess, onError),
      ),
    close: () =>
      callInOrder<void>((onSuccess, onError) => {
        isClosed = true;
        database.close(onSuccess, onError);
      }),
  };
}

export function createNativeSqliteService(): SqliteService {
  return {
    async open(name) {
      const opening = callNative<unknown>((onSuccess, onError) =>
        SQLite.openDatabase({ name, location: LOCATION }, onSuccess, onError),
      );
      return createConnection(
        (await limitDuration(opening, OPEN_TIMEOUT_MS)) as NativeDatabase,
      );
    },
    async remove(name) {
      // The library reports a missing file as an error, so make sure that there is one.
      await (await this.open(name)).close();
      await callNative<void>((onSuccess, onError) =>
        SQLite.deleteDatabase({ name, location: LOCATION }, onSuccess, onError),
      );
    },
  };
}
