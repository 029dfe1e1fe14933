import { strFromU8 } from 'fflate';

import { completeTask, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { addNote, type ImportNotes } from './import-notes';
import { MAX_FEATURE_CODE_LENGTH, MAX_INCLUDE_COUNT } from './limits';
import { getDirectory, resolvePath, type SourceFiles } from './source-files';

/** Comments and strings are matched too, so that an `include` inside one is passed over. */
const INCLUDE_PATTERN = /#[^\r\n]*|"[^"]*"|\binclude\s*\(([^()]*)\)\s*;?/g;

/**
 * Replaces each `include(path)` with that file. A path is relative to the first of `directories`
 * that has it, or else to the including file. `files` is `null` for a source that is not in a zip.
 */
export function expandIncludes(
  featureCode: string,
  files: SourceFiles | null,
  directories: readonly string[],
  notes: ImportNotes,
): string {
  let includeCount = 0;
  let totalLength = featureCode.length;

  function expandCode(code: string, ownDirectories: readonly string[]): string {
    if (!code.includes('include')) return code;
    return code.replace(INCLUDE_PATTERN, (match, relativePath: string | undefined) => {
      if (relativePath === undefined) return match;
      const path = [...directories, ...ownDirectories]
        .map((directory) => resolvePath(directory, relativePath.trim()))
        .find((candidate) => files?.hasFile(candidate));
      if (!files || path === undefined) {
        addNote(notes, 'missingFiles', relativePath.trim());
        return '';
      }
      const includedCode = completeTask(readFeatureFile(files, path));
      totalLength += includedCode.length;
      if (++includeCount > MAX_INCLUDE_COUNT || totalLength > MAX_FEATURE_CODE_LENGTH) {
        throw new UserError('The feature code includes itself, or too many other files');
      }
      return `${expandCode(includedCode, [getDirectory(path)])}\n`;
    });
  }

  return expandCode(featureCode, []);
}

/** Not strict about UTF-8: the syntax is ASCII, and older editors wrote comments in other encodings. */
export function* readFeatureFile(files: SourceFiles, path: string): Task<string> {
  return strFromU8(yield* files.readBytes(path));
}
