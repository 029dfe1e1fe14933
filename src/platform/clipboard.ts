import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/clipboard';

import { requireFontInstallerModule } from '../../modules/font-installer';

export function createDeviceClipboard(): Clipboard {
  const nativeModule = requireFontInstallerModule();
  return {
    readText: async () => (await nativeModule.readClipboardSvg()) ?? getStringAsync(),
  };
}
