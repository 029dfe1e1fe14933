import { Platform } from 'react-native';

import type { FontInstaller } from '@/services/font-installer';

import { type FontInstallerModule, requireFontInstallerModule } from '../../modules/font-installer';

export function createDeviceFontInstaller(
  nativeModule: FontInstallerModule = requireFontInstallerModule(),
): FontInstaller {
  return {
    getInstallMethod: () => (Platform.OS === 'ios' ? 'profile' : 'file'),

    async install({ fileName, mimeType, bytes }) {
      try {
        const isSaved = await nativeModule.saveFile(fileName, mimeType, bytes);
        return { type: isSaved ? 'ok' : 'cancelled' };
      } catch (error) {
        return { type: 'error', message: error instanceof Error ? error.message : String(error) };
      }
    },

    async getInstallStatus({ postScriptName, uniqueId }) {
      const installedUniqueId = await nativeModule.getInstalledUniqueId(postScriptName);
      if (installedUniqueId === null) return 'notInstalled';
      return installedUniqueId === uniqueId ? 'installed' : 'outdated';
    },
  };
}
