import { NativeModules } from 'react-native';
import { openDatabase } from '../../../src/database/openDatabase';
import { createNativeSqliteService } from '../../../src/services/native/sqlite';
import { scriptSqliteModule } from '../../support/nativeModules';

const sqlite = createNativeSqliteService();
let connection;

beforeEach(async () => {
  scriptSqliteModule();
  connection = await sqlite.open(`${expect.getState().currentTestName}.db`);
  await connection.executeBatch([
    ['CREATE TABLE items (id INTEGER PRIMARY KEY)'],
  ]);
});

afterEach(() => jest.useRealTimers());

const insertItem = id => ['INSERT INTO items VALUES (?)', [id]];

test('a batch commits every statement', async () => {
  await connection.executeBatch([insertItem(1), insertItem(2)]);

  expect(
    await connection.query('SELECT id FROM items WHERE id > ?', [0]),
  ).toEqual([{ id: 1 }, { id: 2 }]);
});

test('a batch with a failing statement rolls back', async () => {
  await expect(
    connection.executeBatch([insertItem(1), insertItem(1)]),
  ).rejects.toThrow('UNIQUE');

  expect(await connection.query('SELECT id FROM items')).toEqual([]);
});

test('a batch-level native error rejects and leaves the connection usable', async () => {
  jest
    .spyOn(NativeModules.SQLite, 'backgroundExecuteSqlBatch')
    .mockImplementationOnce((_options, _onSuccess, onError) =>
      onError('native failure'),
    );

  await expect(connection.executeBatch([insertItem(1)])).rejects.toThrow(
    'SQLite failed',
  );

  expect(await connection.query('SELECT id FROM items')).toEqual([]);
});

test('an invalid query rejects', async () => {
  await expect(connection.query('SELECT missing FROM items')).rejects.toThrow(
    'no such column',
  );
});

test('close waits for a running batch', async () => {
  const results = await Promise.allSettled([
    connection.executeBatch([insertItem(1)]),
    connection.close(),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'fulfilled',
  ]);
});

test('a query after close rejects', async () => {
  await connection.close();

  await expect(connection.query('SELECT 1')).rejects.toThrow('closed');
});

test('open times out when the native module never answers', async () => {
  jest.useFakeTimers();
  NativeModules.SQLite.open = () => {};

  const opening = sqlite.open('silent.db');
  jest.advanceTimersByTime(15_000);

  await expect(opening).rejects.toThrow('timed out');
});

test('removing a database that does not exist succeeds', async () => {
  await sqlite.remove('absent.db');

  expect(NativeModules.SQLite.files.has('absent.db')).toBe(false);
});

test('the migrations run through the library', async () => {
  const database = await openDatabase(sqlite, 'migrated.db');

  expect(await database.query('SELECT id FROM patients')).toEqual([]);
});
