import type { Font } from '@/core/font/types';
import {
  PROFILE_FILE_EXTENSION,
  PROFILE_MIME_TYPE,
  writeFontProfile,
} from '@/core/formats/font-profile';
import type { InstallFile } from '@/services/font-installer';
import type { Services } from '@/services/services';

import { buildFontFile } from './export-font';
import type { RunTaskOptions } from './run-task';

/** TTF is the format that both systems, and the most apps on them, accept. */
export const INSTALL_SETTINGS = { format: 'ttf', includesColor: true } as const;

/** Builds what the device's install method needs: a profile that holds the font, or the font. */
export async function buildInstallFile(
  services: Services,
  font: Font,
  options: RunTaskOptions,
): Promise<InstallFile> {
  const compiledFont = await buildFontFile(services, font, INSTALL_SETTINGS, options);
  if (services.fontInstaller.getInstallMethod() === 'file') return compiledFont;
  return {
    fileName: `${compiledFont.postScriptName}.${PROFILE_FILE_EXTENSION}`,
    mimeType: PROFILE_MIME_TYPE,
    bytes: writeFontProfile(compiledFont, () => services.idGenerator.createId()),
  };
}
