/** The entry point for every file that Open file accepts. */
import { strFromU8 } from 'fflate';

import { DEFAULT_STYLE_NAME } from '../font/create-font';
import { assignNewIds } from '../font/family';
import type { Font } from '../font/types';
import { clamp } from '../runtime/clamp';
import { scaleProgress, type Task } from '../runtime/task';
import { UserError } from '../runtime/user-error';
import { identifyFile, type FileType } from './identify-file';
import { MAX_FILE_BYTE_COUNT } from './limits';
import { CANNOT_OPEN_MESSAGE } from './project/project-errors';
import { isProjectArchive, readProjectFile } from './project/read-project-file';
import { formatFamilyName } from './sources/master-names';
import {
  importMasters,
  openGlyphsFile,
  openSourceArchive,
  type DesktopSource,
  type ImportContext,
  type SourceImport,
} from './sources/open-source';
import { removeExtension } from './sources/source-files';
import type { SourceMaster } from './sources/types';
import { createFontFromSvg } from './svg/create-font-from-svg';
import { openZip, ZipError, type ZipArchive } from './zip';

export { CANNOT_OPEN_MESSAGE };

export interface InputFile {
  /** Only for messages and as a fallback name; the content decides how the file is read. */
  readonly name: string;
  readonly bytes: Uint8Array;
}

export type OpenedFile =
  | { readonly type: 'project'; readonly fonts: readonly Font[] }
  | { readonly type: 'drawing'; readonly fonts: readonly [Font] }
  | { readonly type: 'source'; readonly source: DesktopSource };

const ACCEPTED_FILES = 'Choose a .fontstudio project, a Glyphs file, or a zip with UFO fonts.';
const COMPILED_FONT_CAUSE =
  'This is a finished font, and the app edits a font’s source. Open the project, UFO or Glyphs file that it was made from.';

export const FILE_TOO_LARGE_CAUSE = `It is larger than the app can open (${MAX_FILE_BYTE_COUNT / 2 ** 20} MB). Zip only the font sources, or fewer of them.`;

const CAUSES_BY_FILE_TYPE: Record<Exclude<FileType, 'zip' | 'glyphs' | 'svg'>, string> = {
  compiledFont: COMPILED_FONT_CAUSE,
  designspace: 'A designspace only lists its fonts. Zip it together with its UFO folders.',
  ufoPart: 'This is one file from inside a UFO. Zip the whole .ufo folder and open the zip.',
  otherEditor: 'This is a FontLab or FontForge file. Export it as UFO there, then zip the UFO.',
  otherArchive: 'This kind of archive is not supported. Compress the fonts as a zip instead.',
  utf16Text: 'This file was saved as UTF-16. Save or export it again with the UTF-8 encoding.',
  empty: 'The file is empty. If it is in cloud storage, download it first.',
  unknown: `The file is damaged, or is not a font project. ${ACCEPTED_FILES}`,
};

const CAUSES_BY_ZIP_ERROR: Record<ZipError['reason'], string> = {
  corrupt: 'The file is damaged or incomplete. Copy or share it again, and open the new file.',
  tooLarge:
    'It unpacks to more than the app can open. Zip only the font sources, or fewer of them.',
  encrypted: 'The zip is protected by a password. Zip the fonts again without one.',
  unsupportedCompression:
    'The zip uses an unusual compression. Zip it again with the standard one.',
};

function refuseFile(cause: string): never {
  throw new UserError(CANNOT_OPEN_MESSAGE, cause);
}

/** Gives each refusal of `task` the one headline, and keeps its progress from going back. */
function* runReader<Result>(task: Task<Result>): Task<Result> {
  try {
    let progress = 0;
    let step = task.next();
    while (!step.done) {
      progress = clamp(step.value, progress, 1);
      yield progress;
      step = task.next();
    }
    return step.value;
  } catch (error) {
    if (error instanceof ZipError) refuseFile(CAUSES_BY_ZIP_ERROR[error.reason]);
    if (!(error instanceof UserError) || error.message === CANNOT_OPEN_MESSAGE) throw error;
    return refuseFile(`${error.message}. ${error.advice ?? ''}`.trim());
  }
}

function describeZipWithoutSources({ entries }: ZipArchive): string {
  const hasFile = (pattern: RegExp) => entries.some(({ name }) => pattern.test(name));
  if (hasFile(/\.designspace$/i)) return CAUSES_BY_FILE_TYPE.designspace;
  if (hasFile(/\.(otf|ttf|woff2?)$/i)) return COMPILED_FONT_CAUSE;
  if (hasFile(/\.(fontstudio|zip)$/i))
    return 'Unpack this zip first, then open the file inside it.';
  return `This zip holds no font source. ${ACCEPTED_FILES}`;
}

function openDrawing({ name, bytes }: InputFile, context: ImportContext): Task<Font> {
  return createFontFromSvg(strFromU8(bytes), {
    id: context.createId(),
    familyName: formatFamilyName(removeExtension(name)),
    styleName: DEFAULT_STYLE_NAME,
    characterSets: ['latin'],
    timestamp: context.timestamp,
  });
}

function* openContent({ name, bytes }: InputFile, context: ImportContext): Task<OpenedFile> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) refuseFile(FILE_TOO_LARGE_CAUSE);
  const type = identifyFile(bytes);
  if (type === 'glyphs') return { type: 'source', source: yield* openGlyphsFile(bytes, name) };
  if (type === 'svg')
    return { type: 'drawing', fonts: [yield* openDrawing({ name, bytes }, context)] };
  if (type !== 'zip') refuseFile(CAUSES_BY_FILE_TYPE[type]);

  const zip = openZip(bytes);
  yield 0;
  if (isProjectArchive(zip)) {
    return {
      type: 'project',
      fonts: assignNewIds(yield* readProjectFile(bytes), context.createId),
    };
  }
  const source = yield* openSourceArchive(zip, name);
  if (source.masters.length === 0) refuseFile(describeZipWithoutSources(zip));
  return { type: 'source', source };
}

/**
 * Reads a project file or an SVG drawing whole, or lists the masters of a desktop source. Every
 * refusal is a `UserError` with `CANNOT_OPEN_MESSAGE`, whose advice names the cause.
 */
export function openFontFile(file: InputFile, context: ImportContext): Task<OpenedFile> {
  return runReader(openContent(file, context));
}

/** Reads `masters` of `source`. Refuses as `openFontFile` does. */
export function readSourceMasters(
  source: DesktopSource,
  masters: readonly SourceMaster[],
  context: ImportContext,
): Task<SourceImport> {
  return runReader(importMasters(source, masters, context));
}

/** Reads every style of `file`, with new IDs. */
export function* readFontFile(file: InputFile, context: ImportContext): Task<Font[]> {
  const opened = yield* scaleProgress(openFontFile(file, context), 0, 0.3);
  if (opened.type !== 'source') return [...opened.fonts];
  const task = readSourceMasters(opened.source, opened.source.masters, context);
  return [...(yield* scaleProgress(task, 0.3, 1)).fonts];
}
