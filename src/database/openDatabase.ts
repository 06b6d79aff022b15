import type { SqliteService, SqlStatement } from '../services/sqlite';
import { Database } from './Database';
import { MIGRATIONS } from './migrations';

export function getDatabaseName(userId: string): string {
  return `curbnote-${userId}.db`;
}

/** Opens a database and applies its pending migrations, each in one transaction. */
export async function openDatabase(
  sqlite: SqliteService,
  name: string,
  migrations: string[][] = MIGRATIONS,
): Promise<Database> {
  const connection = await sqlite.open(name);
  try {
    const [{ user_version: version }] = await connection.query<{
      user_version: number;
    }>('PRAGMA user_version');
    if (version > migrations.length) {
      throw new Error(
        `database version=${version} is newer than the app's version=${migrations.length}`,
      );
    }
    for (let index = version; index < migrations.length; index += 1) {
      const statements = [
        ...migrations[index],
        `PRAGMA user_version = ${index + 1}`,
      ];
      await connection.executeBatch(
        statements.map((sql): SqlStatement => [sql]),
      );
    }
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new Database(connection);
}
