import { readSvgFixture, readArtworks, uniteArtwork } from '../../../../test/support/svg';
import { createTestFont } from '../../../../test/support/fonts';
import { formatCodePoint } from '../../characters/production-names';
import { IDENTITY_TRANSFORM } from '../../geometry/transform';
import { createArtworkLayers } from './artwork-layers';
import { findTargetGlyph } from './targets';

const ERROR_MESSAGES = { no_outlines: /live text/, invalid_svg: /damaged or incomplete/ };

const font = createTestFont({ characterSets: ['latin', 'thai', 'kana'] });
const samples = Object.entries(JSON.parse(readSvgFixture('expected.json')).samples);

function describeArtwork(artwork) {
  const { target, bounds } = artwork;
  return {
    slot: target?.name ?? null,
    code_point: target?.codePoint ? formatCodePoint(target.codePoint) : null,
    contour_count: uniteArtwork(artwork).length,
    bounds: [bounds.xMin, bounds.yMin, bounds.xMax, bounds.yMax],
    is_duplicate: artwork.isDuplicate,
    creates_glyph: target !== null && !findTargetGlyph(font, target),
    layer_colours: createArtworkLayers(artwork, IDENTITY_TRANSFORM, 1).map(({ color }) => color),
  };
}

it.each(samples.filter(([, sample]) => !sample.expected_error))('reads %s', (fileName, sample) => {
  expect(readArtworks(readSvgFixture(fileName), font).map(describeArtwork)).toEqual(
    sample.outlines.map((outline) => ({
      is_duplicate: false,
      creates_glyph: false,
      layer_colours: [null],
      ...outline,
      bounds: outline.bounds.map((value) => expect.closeTo(value, 0)),
    })),
  );
});

it.each(samples.filter(([, sample]) => sample.expected_error))('refuses %s', (fileName, sample) => {
  expect(() => readArtworks(readSvgFixture(fileName))).toThrow(
    ERROR_MESSAGES[sample.expected_error],
  );
});
