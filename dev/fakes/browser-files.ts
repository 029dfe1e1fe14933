import type { FilePicker, ShareSheet } from '@/services/files';

import type { MemoryFileSystem } from './memory-file-system';

export function downloadFile(fileName: string, mimeType: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createDownloadShareSheet(fileSystem: MemoryFileSystem): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      const { name, bytes } = fileSystem.getFile(uri);
      downloadFile(name, mimeType, bytes);
    },
  };
}

export function createInputFilePicker(fileSystem: MemoryFileSystem): FilePicker {
  return {
    async pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      const file = await new Promise<File | undefined>((resolve) => {
        input.onchange = () => resolve(input.files?.[0]);
        input.oncancel = () => resolve(undefined);
        input.click();
      });
      return file ? fileSystem.addFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
    },
  };
}
