import type { InitSqlJsStatic } from 'sql.js';

import type { Services } from '@/services/services';
import { createSqlDatabase } from '@/services/sql-database';

import { openBrowserDatabaseFile } from './browser-database-file';
import { createDownloadShareSheet, createInputFilePicker, downloadFile } from './browser-files';
import { createBrowserClipboard } from './clipboard';
import { createFakeFontInstaller, type FakeFontInstaller } from './font-installer';
import { createMemoryFileSystem } from './memory-file-system';
import { createSqlJsConnection } from './sql-js-connection';
import { createBrowserViewCapture } from './view-capture';

/** Defined by the script tag for /runtime/sql-wasm.js. */
declare const initSqlJs: InitSqlJsStatic;

export interface DevControls {
  /** While on, saving and writing files fail as on a full disk. */
  setDiskFull(isDiskFull: boolean): void;
  /** While on, reading the project list or a project fails. */
  setLoadFailing(isLoadFailing: boolean): void;
  /** Replaces the text of the computer's clipboard. */
  setClipboardText(text: string): Promise<void>;
  readonly fontInstaller: FakeFontInstaller;
}

export interface DevServicesOptions {
  /** The SQLite file to start with. It is ignored once the browser has stored a database. */
  readonly initialDatabaseBytes?: Uint8Array;
}

export async function createDevServices({
  initialDatabaseBytes,
}: DevServicesOptions = {}): Promise<{
  services: Services;
  controls: DevControls;
}> {
  const sqlJs = await initSqlJs({ locateFile: () => '/runtime/sql-wasm.wasm' });
  const databaseFile = await openBrowserDatabaseFile();
  const database = new sqlJs.Database((await databaseFile.read()) ?? initialDatabaseBytes);
  const connection = createSqlJsConnection(database, () => databaseFile.write(database.export()));
  const fileSystem = createMemoryFileSystem();
  const fontInstaller = createFakeFontInstaller((file) =>
    downloadFile(file.fileName, file.mimeType, file.bytes),
  );

  return {
    services: {
      database: createSqlDatabase(connection),
      fileSystem,
      filePicker: createInputFilePicker(fileSystem),
      shareSheet: createDownloadShareSheet(fileSystem),
      clipboard: createBrowserClipboard(),
      fontInstaller,
      viewCapture: createBrowserViewCapture(),
      haptics: { playFeedback: () => undefined },
      clock: { getTimestamp: () => Date.now() },
      idGenerator: { createId: () => crypto.randomUUID() },
    },
    controls: {
      setDiskFull(isDiskFull) {
        connection.setDiskFull(isDiskFull);
        fileSystem.setDiskFull(isDiskFull);
      },
      setLoadFailing: connection.setLoadFailing,
      setClipboardText: (text) => navigator.clipboard.writeText(text),
      fontInstaller,
    },
  };
}
