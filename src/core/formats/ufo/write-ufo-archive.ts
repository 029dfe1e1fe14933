/** Writes a family as a zip with one UFO 3 per style, and the designspaces that it came with. */
import { strToU8 } from 'fflate';

import type { Designspace } from '../../font/source-types';
import type { Font, GlyphId } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import type { SourceGlyph } from '../sources/types';
import { writeZip, type ZipFile } from '../zip';
import { convertToUfoGlyphs } from './convert-to-ufo-glyphs';
import { createFileNamer } from './file-names';
import { writeDesignspace, type ExportedMaster } from './write-designspace';
import { writeUfo, type UfoFile } from './write-ufo';

export interface UfoArchive {
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

interface ExportedStyle {
  readonly font: Font;
  readonly fileName: string;
  readonly glyphs: ReadonlyMap<GlyphId, SourceGlyph>;
  readonly files: readonly UfoFile[];
}

function removeSpaces(name: string): string {
  return name.replace(/\s/g, '');
}

/** Of two styles at one location, the first is the master. */
function groupMasters(styles: readonly ExportedStyle[]) {
  const groups = new Map<string, { designspace: Designspace; masters: ExportedMaster[] }>();
  for (const { font, fileName, glyphs } of styles) {
    if (!font.source || font.source.designspace.axes.length === 0) continue;
    const { designspace, location } = font.source;
    const group = groups.get(designspace.name) ?? { designspace, masters: [] };
    groups.set(designspace.name, group);
    if (group.masters.some((one) => JSON.stringify(one.location) === JSON.stringify(location)))
      continue;
    const glyphNames = new Set(Array.from(glyphs.values(), ({ name }) => name));
    const { familyName, styleName } = font;
    group.masters.push({ fileName, familyName, styleName, location, glyphNames });
  }
  return groups.values();
}

function* listFiles(styles: readonly ExportedStyle[]): Generator<ZipFile> {
  const createFileName = createFileNamer();
  for (const { designspace, masters } of groupMasters(styles)) {
    const name = `${createFileName(designspace.name)}.designspace`;
    yield { name, bytes: strToU8(writeDesignspace(designspace, masters)) };
  }
  for (const { fileName, files } of styles) {
    for (const [path, writeText] of files) {
      yield { name: `${fileName}/${path}`, bytes: strToU8(writeText()) };
    }
  }
}

/** `fonts` are the styles of one family, and must not be empty. */
export function* writeUfoArchive(fonts: readonly Font[]): Task<UfoArchive> {
  const createFileName = createFileNamer();
  const styles: ExportedStyle[] = [];
  for (const font of fonts) {
    const start = (0.2 * styles.length) / fonts.length;
    const middle = start + 0.1 / fonts.length;
    const glyphs = yield* scaleProgress(convertToUfoGlyphs(font), start, middle);
    const files = yield* scaleProgress(writeUfo(font, glyphs), middle, start + 0.2 / fonts.length);
    const stem = createFileName(removeSpaces(`${font.familyName}-${font.styleName}`));
    styles.push({ font, fileName: `${stem}.ufo`, glyphs, files });
  }
  const fileCount = styles.reduce((sum, { files }) => sum + files.length + 1, 0);
  const bytes = yield* scaleProgress(writeZip(listFiles(styles), fileCount), 0.2, 1);
  return { fileName: `${createFileName(removeSpaces(`${fonts[0]!.familyName}-UFO`))}.zip`, bytes };
}
