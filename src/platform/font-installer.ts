import { Platform } from 'react-native';

import type { FontInstaller } from '@/services/font-installer';

import { requireFontInstallerModule } from '../../modules/font-installer';

export function createDeviceFontInstaller(
  nativeModule = requireFontInstallerModule(),
): FontInstaller {
  const method = Platform.OS === 'ios' ? 'profile' : 'file';
  return {
    getInstallMethod: () => method,

    install: ({ fileName, mimeType, bytes }) => nativeModule.saveFile(fileName, mimeType, bytes),

    async getInstallStatus({ postScriptName, uniqueId }) {
      if (method === 'file') return 'notInstalled';
      const installedUniqueId = await nativeModule.getInstalledUniqueId(postScriptName);
      if (typeof installedUniqueId !== 'string') return 'notInstalled';
      return installedUniqueId === uniqueId ? 'installed' : 'outdated';
    },
  };
}
