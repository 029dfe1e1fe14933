/**
 * `profile` (iOS): the user saves a configuration profile and installs it in Settings.
 * `file` (Android): the user saves the font file and imports it into each app.
 */
export type InstallMethod = 'profile' | 'file';

export interface InstallFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

/** `ok` means that the system accepted the file. Only `getInstallStatus` confirms an installation. */
export type InstallResult =
  | { readonly type: 'ok' }
  | { readonly type: 'cancelled' }
  | { readonly type: 'error'; readonly message: string };

export interface FontIdentity {
  readonly postScriptName: string;
  /** Name ID 3 of the `name` table, which differs between revisions of a font. */
  readonly uniqueId: string;
}

/** `outdated`: a font with the same PostScript name and another unique ID is installed. */
export type InstallStatus = 'notInstalled' | 'installed' | 'outdated';

export interface FontInstaller {
  getInstallMethod(): InstallMethod;
  /** Presents the system's save dialog for `file`. */
  install(file: InstallFile): Promise<InstallResult>;
  /** Always `notInstalled` with the `file` method, because Android has no user-installed fonts. */
  getInstallStatus(identity: FontIdentity): Promise<InstallStatus>;
}
