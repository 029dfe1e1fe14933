import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { SqlConnection, SqlStatement } from '@/services/sql-database';

const DATABASE_NAME = 'projects.db';

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  if (Platform.OS === 'ios') {
    // blob-util prefixes "file://" and parses the result as a URL, so the path must be encoded.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(defaultDatabaseDirectory));
  }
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
