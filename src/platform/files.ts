import { fromByteArray, toByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import { classifyWriteError } from '@/services/disk-full-error';
import {
  FileTooLargeError,
  type FilePicker,
  type FileSystem,
  type ShareSheet,
} from '@/services/files';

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
    async readFile(uri, maxByteCount) {
      const { size } = new File(uri);
      if (size > maxByteCount) throw new FileTooLargeError(size, maxByteCount);
      return toByteArray(await BlobUtil.fs.readFile(uri, 'base64'));
    },
  };
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      const { result: file } = await File.pickFileAsync();
      return file && { uri: file.uri, name: file.name };
    },
  };
}

export function createDeviceShareSheet(): ShareSheet {
  return { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) };
}
