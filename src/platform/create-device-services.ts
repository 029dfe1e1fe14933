import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';
import { createSqlDatabase } from '@/services/sql-database';

import { createDeviceClipboard } from './clipboard';
import { createDeviceFilePicker, createDeviceFileSystem, createDeviceShareSheet } from './files';
import { createDeviceFontInstaller } from './font-installer';
import { createDeviceHaptics } from './haptics';
import { createSqliteConnection } from './sqlite-connection';
import { createDeviceViewCapture } from './view-capture';

export function createDeviceServices(): Services {
  return {
    database: createSqlDatabase(createSqliteConnection()),
    fileSystem: createDeviceFileSystem(),
    filePicker: createDeviceFilePicker(),
    shareSheet: createDeviceShareSheet(),
    clipboard: createDeviceClipboard(),
    fontInstaller: createDeviceFontInstaller(),
    viewCapture: createDeviceViewCapture(),
    haptics: createDeviceHaptics(),
    clock: { getTimestamp: Date.now },
    idGenerator: { createId: randomUUID },
  };
}
