/** Keeps the SQLite file in IndexedDB, so that the preview's projects survive a reload. */

const STORE_NAME = 'files';
const FILE_KEY = 'projects.db';

export interface DatabaseFile {
  read(): Promise<Uint8Array | undefined>;
  write(bytes: Uint8Array): Promise<void>;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBrowserDatabaseFile(): Promise<DatabaseFile> {
  const request = indexedDB.open('font-creation-studio');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const storage = await waitForResult(request);
  return {
    read: () =>
      waitForResult(storage.transaction(STORE_NAME).objectStore(STORE_NAME).get(FILE_KEY)),
    write: (bytes) =>
      new Promise((resolve, reject) => {
        const transaction = storage.transaction(STORE_NAME, 'readwrite');
        transaction.objectStore(STORE_NAME).put(bytes, FILE_KEY);
        transaction.oncomplete = () => resolve();
        transaction.onabort = () => reject(transaction.error);
        transaction.commit();
      }),
  };
}
