import { compileFont } from '@/core/compiler/compile-font';
import type { CompiledFont, CompileOptions, FontFormat } from '@/core/compiler/types';
import type { Font } from '@/core/font/types';
import { writeZip } from '@/core/formats/zip';
import { scaleProgress, type Task } from '@/core/runtime/task';
import { UserError } from '@/core/runtime/user-error';
import type { Services } from '@/services/services';
import type { ProjectLibrary } from '@/store/types';

import { readFamilyFonts } from './families';
import { runTask, type RunTaskOptions } from './run-task';
import { createFileName, shareBytes } from './share-bytes';

/** The share of the progress that compiling takes; zipping takes the rest. */
const COMPILE_PROGRESS = 0.9;

export interface FamilyExport {
  readonly familyId: string;
  readonly format: FontFormat;
  readonly includesColor: boolean;
}

/** Names the style in a refusal, because it may not be the one on screen. */
function* compileStyle(font: Font, options: CompileOptions): Task<CompiledFont> {
  try {
    return yield* compileFont(font, options);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    throw new UserError(`${font.styleName}: ${error.message}`, error.advice);
  }
}

function* buildFamilyArchive(fonts: readonly Font[], options: CompileOptions): Task<Uint8Array> {
  const files = new Map<string, Uint8Array>();
  const progressPerFont = COMPILE_PROGRESS / fonts.length;
  for (const [index, font] of fonts.entries()) {
    const start = index * progressPerFont;
    const { fileName, bytes } = yield* scaleProgress(
      compileStyle(font, options),
      start,
      start + progressPerFont,
    );
    if (files.has(fileName)) {
      throw new UserError(
        `Two styles are named “${font.styleName}”`,
        'Rename one of them in Font info.',
      );
    }
    files.set(fileName, bytes);
  }
  const zipFiles = [...files].map(([name, bytes]) => ({ name, bytes }));
  return yield* scaleProgress(writeZip(zipFiles, zipFiles.length), COMPILE_PROGRESS, 1);
}

/** Shares one zip with a font for each style, because the share sheet takes one file. */
export async function shareFamilyFonts(
  library: ProjectLibrary,
  services: Services,
  { familyId, format, includesColor }: FamilyExport,
  taskOptions: RunTaskOptions,
): Promise<void> {
  const fonts = await readFamilyFonts(library, familyId);
  const options = { format, includesColor, timestamp: services.clock.getTimestamp() };
  const bytes = await runTask(buildFamilyArchive(fonts, options), taskOptions);
  const fileName = createFileName(`${fonts[0]?.familyName} ${format.toUpperCase()}`, 'zip');
  await shareBytes(services, { fileName, mimeType: 'application/zip', bytes });
}
