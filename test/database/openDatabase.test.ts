import { createNodeSqlite } from '../../dev/fakes/sqlite/nodeSqlite';
import { openDatabase } from '../../src/database/openDatabase';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (body TEXT)',
  "INSERT INTO notes VALUES ('kept')",
];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN status TEXT'];

async function createVersionOne() {
  const sqlite = createNodeSqlite();
  await openDatabase(sqlite, 'test', [FIRST_MIGRATION]);
  return sqlite;
}

test('only the pending migrations run, and the data stays', async () => {
  const database = await openDatabase(await createVersionOne(), 'test', [
    FIRST_MIGRATION,
    SECOND_MIGRATION,
  ]);

  expect(await database.query('SELECT * FROM notes')).toEqual([
    { body: 'kept', status: null },
  ]);
});

test('a failed migration leaves the previous version intact', async () => {
  const sqlite = await createVersionOne();
  await expect(
    openDatabase(sqlite, 'test', [
      FIRST_MIGRATION,
      [...SECOND_MIGRATION, 'INVALID'],
    ]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  const database = await openDatabase(sqlite, 'test', [FIRST_MIGRATION]);

  expect(await database.query('SELECT * FROM notes')).toEqual([
    { body: 'kept' },
  ]);
});

test('a database from a newer app is not opened', async () => {
  await expect(
    openDatabase(await createVersionOne(), 'test', []),
  ).rejects.toThrow('newer');
});
