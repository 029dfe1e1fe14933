import { DEFAULT_STYLE_NAME } from '../../font/create-font';
import { isItalicStyleName } from '../../font/style-names';
import { UserError } from '../../runtime/user-error';
import { addNote, type ImportNotes } from '../sources/import-notes';
import { MAX_MASTER_COUNT } from '../sources/limits';
import {
  getString,
  listDictionaries,
  SAVE_AGAIN_ADVICE,
  type Dictionary,
} from '../sources/plist-values';
import { removeExtension } from '../sources/source-files';
import type { SourceMaster } from '../sources/types';
import { findParameter, type GlyphsDocument } from './document';
import { deriveDesignspace } from './read-axes';
import { readItalicAngle, readMaster, type DocumentLocation } from './read-master';

/** Format 2 builds a master's name from its width, weight and custom name. */
function readStyleName(document: GlyphsDocument, master: Dictionary): string {
  const parts = [master.width, master.weight, master.custom].filter(
    (part) => getString(part) && part !== DEFAULT_STYLE_NAME,
  );
  const name =
    getString(findParameter(master, 'Master Name')) ??
    getString(master.name) ??
    (parts.join(' ') || DEFAULT_STYLE_NAME);
  if (readItalicAngle(document, master) === 0 || isItalicStyleName(name)) return name;
  return name === DEFAULT_STYLE_NAME ? 'Italic' : `${name} Italic`;
}

export function listGlyphsMasters(
  document: GlyphsDocument,
  location: DocumentLocation,
  notes: ImportNotes,
): SourceMaster[] {
  const { root, fileName } = document;
  const masters = listDictionaries(root.fontMaster);
  if (!masters[0]) throw new UserError(`${fileName} has no masters`, SAVE_AGAIN_ADVICE);
  if (masters.length > MAX_MASTER_COUNT) {
    throw new UserError(`${fileName} has more than ${MAX_MASTER_COUNT} masters`);
  }

  const originId = findParameter(root, 'Variable Font Origin');
  const origin =
    masters.find(({ id }) => id === originId) ??
    masters.find((master) => readStyleName(document, master) === DEFAULT_STYLE_NAME) ??
    masters[0];
  const { designspace, readLocation } = deriveDesignspace(document, origin);
  const isInterpolated = designspace.axes.length > 0;
  if (isInterpolated) addNote(notes, 'interpolation');

  return masters.map((master) => ({
    familyName: getString(root.familyName) ?? removeExtension(fileName),
    styleName: readStyleName(document, master),
    fileName,
    glyphCount: document.glyphs.length,
    source: isInterpolated ? { designspace, location: readLocation(master) } : undefined,
    readFont: (masterNotes) => readMaster(document, master, location, masterNotes),
  }));
}
