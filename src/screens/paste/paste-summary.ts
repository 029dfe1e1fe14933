import { getGlyphLabel } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';
import type { GlyphDefinition } from '@/core/font/create-glyph';
import { listPastedArtworks } from '@/core/formats/svg/paste-artworks';
import { findTargetGlyph } from '@/core/formats/svg/targets';
import { formatCount, formatList } from '@/ui/format';
import type { PastePlan } from '@/workflows/paste';

const MAX_LISTED_GLYPH_COUNT = 6;

const UNSUPPORTED_CONTENT_NOTES = {
  text: 'Live text was left out: convert it to outlines first.',
  image: 'Pictures were left out.',
};

/** Formats `a, b and c`, or `26 glyphs`. */
export function formatGlyphList(glyphs: readonly GlyphDefinition[]): string {
  const labels = [...new Set(glyphs.map(getGlyphLabel))];
  return labels.length > MAX_LISTED_GLYPH_COUNT
    ? formatCount(labels.length, 'glyph')
    : formatList(labels);
}

/** What a paste added to `originalFont`, and everything that it left out. */
export function summarizePaste(originalFont: Font, { artworks, unsupportedContent }: PastePlan) {
  const targets = listPastedArtworks(artworks).map(({ target }) => target);
  const newTargets = targets.filter((target) => !findTargetGlyph(originalFont, target));
  const duplicates = artworks.flatMap(({ target, isDuplicate }) =>
    target && isDuplicate ? [target] : [],
  );
  const unnamedCount = artworks.filter(({ target }) => !target).length;
  const notes = [
    newTargets.length > 0 && `New in this font: ${formatGlyphList(newTargets)}.`,
    duplicates.length > 0 && `Kept the first drawing of ${formatGlyphList(duplicates)}.`,
    unnamedCount > 0 && `Left out ${formatCount(unnamedCount, 'unnamed outline')}.`,
    ...unsupportedContent.map((content) => UNSUPPORTED_CONTENT_NOTES[content]),
  ];
  return { title: `Pasted ${formatGlyphList(targets)}`, detail: notes.filter(Boolean).join(' ') };
}
