/** Builds the `mark` and `mkmk` lookups: one of each per anchor name. */
import { listAttachingNames, sortAnchorNames } from '../font/composition/attachment';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { GlyphId } from '../font/types';
import type { Point } from '../geometry/types';
import type { AttachmentLookup } from './types';

function collectAnchors(glyphs: readonly ResolvedGlyph[], name: string): Map<GlyphId, Point> {
  const anchors = new Map<GlyphId, Point>();
  for (const glyph of glyphs) {
    const anchor = glyph.anchors[name];
    if (anchor) anchors.set(glyph.id, anchor);
  }
  return anchors;
}

export function buildAttachmentLookups(glyphs: readonly ResolvedGlyph[]): AttachmentLookup[] {
  const marks = glyphs.filter(({ isMark, bounds }) => isMark && bounds);
  const bases = glyphs.filter(({ isMark, bounds }) => !isMark && bounds);
  const names = sortAnchorNames([
    ...new Set(marks.flatMap(({ anchors }) => listAttachingNames(anchors))),
  ]);
  const baseLookups: AttachmentLookup[] = [];
  const stackLookups: AttachmentLookup[] = [];
  for (const name of names) {
    const markAnchors = collectAnchors(marks, `_${name}`);
    baseLookups.push({ feature: 'mark', markAnchors, targetAnchors: collectAnchors(bases, name) });
    // The filter lets a top mark reach the top mark before it across a bottom mark.
    const targetAnchors = collectAnchors(marks, name);
    const markFilter = new Set([...markAnchors.keys(), ...targetAnchors.keys()]);
    stackLookups.push({ feature: 'mkmk', markAnchors, targetAnchors, markFilter });
  }
  return [...baseLookups, ...stackLookups].filter(({ targetAnchors }) => targetAnchors.size > 0);
}
