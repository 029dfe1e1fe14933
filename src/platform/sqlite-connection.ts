import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { SqlConnection, SqlStatement } from '@/services/sql-database';

const DATABASE_NAME = 'projects.db';

/** iOS uploads Documents to iCloud. It holds the database and each file opened from another app. */
async function excludeFromBackup(): Promise<void> {
  for (const directory of [defaultDatabaseDirectory, BlobUtil.fs.dirs.DocumentDir]) {
    // blob-util prefixes "file://" and parses the result as a URL, so the path must be encoded.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(directory));
  }
}

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A failure, as on a full disk, must not lock the user out. Each launch sets the flag again.
  if (Platform.OS === 'ios') await excludeFromBackup().catch(() => undefined);
  return database;
}

/** Opens the database on first use, and again on the next use if that failed. */
export function createSqliteConnection(): SqlConnection {
  let database: SQLiteDatabase | undefined;
  return {
    async execute<Row>({ sql, parameters = [] }: SqlStatement) {
      database ??= await openDatabase();
      return database.getAllAsync<Row>(sql, [...parameters]);
    },
  };
}
