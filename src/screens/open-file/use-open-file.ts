import { router } from 'expo-router';

import type { PickedFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { showError } from '@/ui/message-bar';
import { getOpenFilePath } from '@/workflows/open-file-path';

/** Returns a function that shows the system's file picker, and calls `onPick` with the choice. */
export function useFilePicker(onPick: (file: PickedFile) => void): () => void {
  const { filePicker } = useServices();
  return () => {
    filePicker.pickFile().then(
      (file) => file && onPick(file),
      (error: unknown) => showError(error, 'Couldn’t show your files'),
    );
  };
}

/** Returns the action of an Open file button. */
export function useOpenFile(): () => void {
  return useFilePicker((file) => router.push(getOpenFilePath(file)));
}
