import { createSqlDatabase } from '@/services/sql-database';

import { createFakeClipboard } from '../../dev/fakes/clipboard';
import { createFakeFontInstaller } from '../../dev/fakes/font-installer';
import { createMemoryFileSystem } from '../../dev/fakes/memory-file-system';
import { buildDatabaseBytes, createTestConnection, TEST_CLOCK } from './database';

/** Fake services whose database holds `fonts`, with `controls` to drive and inspect them. */
export async function createTestServices(fonts = []) {
  const connection = await createTestConnection(await buildDatabaseBytes(fonts));
  const fileSystem = createMemoryFileSystem();
  const sharedFiles = [];
  const hapticFeedbacks = [];
  let pickedFile = null;
  let idCount = 0;

  const services = {
    database: createSqlDatabase(connection),
    fileSystem,
    filePicker: { pickFile: async () => pickedFile },
    shareSheet: {
      async shareFile(uri, mimeType) {
        sharedFiles.push({ ...fileSystem.getFile(uri), mimeType });
      },
    },
    clipboard: createFakeClipboard(),
    fontInstaller: createFakeFontInstaller(),
    viewCapture: { capturePng: async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47) },
    haptics: { playFeedback: (feedback) => void hapticFeedbacks.push(feedback) },
    clock: TEST_CLOCK,
    idGenerator: {
      createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    },
  };

  const controls = {
    connection,
    /** `{ name, bytes, mimeType }` of each shared file. */
    sharedFiles,
    hapticFeedbacks,
    setPickedFile(name, bytes) {
      pickedFile = fileSystem.addFile(name, bytes);
    },
    setDiskFull(isDiskFull) {
      connection.setDiskFull(isDiskFull);
      fileSystem.setDiskFull(isDiskFull);
    },
    setLoadFailing: connection.setLoadFailing,
  };

  return { services, controls };
}
