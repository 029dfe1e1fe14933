import { compileFont } from '@/core/compiler/compile-font';
import type { CompiledFont, CompileOptions } from '@/core/compiler/types';
import type { Font } from '@/core/font/types';
import type { Services } from '@/services/services';

import { runTask, type RunTaskOptions } from './run-task';
import { shareBytes } from './share-bytes';

export type ExportSettings = Omit<CompileOptions, 'timestamp'>;

export const DEFAULT_EXPORT_SETTINGS: ExportSettings = { format: 'otf', includesColor: true };

export function buildFontFile(
  { clock }: Pick<Services, 'clock'>,
  font: Font,
  settings: ExportSettings,
  options?: RunTaskOptions,
): Promise<CompiledFont> {
  return runTask(compileFont(font, { ...settings, timestamp: clock.getTimestamp() }), options);
}

/** Compiles `font` and presents the share sheet. Progress is 1 while that sheet is open. */
export async function shareFont(
  services: Pick<Services, 'clock' | 'fileSystem' | 'shareSheet'>,
  font: Font,
  settings: ExportSettings,
  options: RunTaskOptions = {},
): Promise<CompiledFont> {
  const compiledFont = await buildFontFile(services, font, settings, options);
  options.onProgress?.(1);
  await shareBytes(services, compiledFont);
  return compiledFont;
}
