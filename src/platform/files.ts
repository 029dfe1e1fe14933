import { fromByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { classifyWriteError } from '@/services/disk-full-error';
import {
  FileTooLargeError,
  type FilePicker,
  type FileSystem,
  type ShareSheet,
} from '@/services/files';

/** iOS copies each file opened from another app to the app's Inbox, and never deletes the copy. */
function deleteInboxCopy(file: File): void {
  if (Platform.OS !== 'ios' || !file.uri.includes('/Documents/Inbox/')) return;
  try {
    file.delete();
  } catch {
    // A remaining copy only takes up space, so the read still succeeds.
  }
}

export function createDeviceFileSystem(): FileSystem {
  return {
    async writeTemporaryFile(fileName, bytes) {
      const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
      try {
        await BlobUtil.fs.writeFile(path, fromByteArray(bytes), 'base64');
      } catch (error) {
        throw classifyWriteError(error);
      }
      return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    },
    // blob-util cannot read these URIs: it neither percent-decodes a `file:` URI nor accepts one on
    // iOS, and it maps a `content:` URI to a path that Android's scoped storage denies.
    async readFile(uri, maxByteCount) {
      const file = new File(uri);
      try {
        if (file.size > maxByteCount) throw new FileTooLargeError(file.size, maxByteCount);
        return await file.bytes();
      } finally {
        deleteInboxCopy(file);
      }
    },
  };
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Desktop font sources have no registered MIME type, so the picker offers every file.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return file && { uri: file.uri, name: file.name };
    },
  };
}

export function createDeviceShareSheet(): ShareSheet {
  return {
    // iOS takes the type from the extension. Given a MIME type, expo-sharing appends that type's
    // preferred extension when it differs.
    shareFile: (uri, mimeType) => shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {}),
  };
}
