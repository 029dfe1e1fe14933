import { formatCodePoint } from '../../characters/production-names';
import type { SourcePoint } from '../../font/source-types';
import type { SourceComponent, SourceGlyph } from '../sources/types';
import { formatDocument, formatElement } from './format-xml';
import { TRANSFORM_ATTRIBUTES } from './read-glif';

/** Points are most of an export, and need no escaping. */
function formatPoint({ x, y, type, smooth }: SourcePoint): string {
  const typeText = type === 'offcurve' ? '' : ` type="${type}"${smooth ? ' smooth="yes"' : ''}`;
  return `<point x="${x}" y="${y}"${typeText}/>`;
}

function formatComponent({ baseName, transform }: SourceComponent): string[] {
  const attributes: Record<string, string | number> = { base: baseName };
  TRANSFORM_ATTRIBUTES.forEach(([name, defaultValue], index) => {
    if (transform[index] !== defaultValue) attributes[name] = transform[index]!;
  });
  return formatElement('component', attributes);
}

/** Writes one glyph in the Glyph Interchange Format, version 2. */
export function writeGlif(glyph: SourceGlyph): string {
  const outlineLines = [
    ...glyph.contours.flatMap((points) => formatElement('contour', {}, points.map(formatPoint))),
    ...glyph.components.flatMap(formatComponent),
  ];
  return formatDocument(
    formatElement('glyph', { name: glyph.name, format: 2 }, [
      ...formatElement('advance', { width: glyph.advanceWidth }),
      ...glyph.codePoints.flatMap((codePoint) =>
        formatElement('unicode', { hex: formatCodePoint(codePoint).replace('U+', '') }),
      ),
      ...glyph.anchors.flatMap(({ name, x, y }) => formatElement('anchor', { x, y, name })),
      ...formatElement('outline', {}, outlineLines),
    ]),
  );
}
