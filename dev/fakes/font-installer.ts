import type {
  FontIdentity,
  FontInstaller,
  InstallFile,
  InstallMethod,
  InstallResult,
  InstallStatus,
} from '@/services/font-installer';

export interface FakeInstallerSettings {
  readonly method: InstallMethod;
  /** The result of each `install` call. */
  readonly result: InstallResult['type'];
  /** The result of each `getInstallStatus` call with the `profile` method. */
  readonly status: InstallStatus;
}

export interface FakeFontInstaller extends FontInstaller {
  getSettings(): FakeInstallerSettings;
  updateSettings(changes: Partial<FakeInstallerSettings>): void;
  /** The files of the `install` calls that returned `ok`. */
  readonly savedFiles: readonly InstallFile[];
  readonly queriedIdentities: readonly FontIdentity[];
}

export const FAKE_INSTALL_ERROR_MESSAGE = 'You don’t have permission to save to this folder.';

/** `onSave` receives each accepted file, so that the dev entry can download it. */
export function createFakeFontInstaller(onSave?: (file: InstallFile) => void): FakeFontInstaller {
  let settings: FakeInstallerSettings = { method: 'profile', result: 'ok', status: 'notInstalled' };
  const savedFiles: InstallFile[] = [];
  const queriedIdentities: FontIdentity[] = [];

  return {
    savedFiles,
    queriedIdentities,
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
    getInstallMethod: () => settings.method,

    async install(file) {
      if (settings.result === 'error')
        return { type: 'error', message: FAKE_INSTALL_ERROR_MESSAGE };
      if (settings.result === 'cancelled') return { type: 'cancelled' };
      savedFiles.push(file);
      onSave?.(file);
      return { type: 'ok' };
    },

    async getInstallStatus(identity) {
      queriedIdentities.push(identity);
      return settings.method === 'profile' ? settings.status : 'notInstalled';
    },
  };
}
