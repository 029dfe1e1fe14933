import { createUfoFamilyFiles, importSource } from '../../../test/support/desktop-sources';
import { summarizeImport } from './import-summary';

const { fonts } = importSource(createUfoFamilyFiles());

it('counts what comes over', () => {
  expect(summarizeImport(fonts, new Map()).imported).toMatchObject([
    { title: '8 glyphs per style' },
    { title: '2 kerning pairs per style' },
    { title: 'Features', detail: '1 ligature and 1 stylistic set.' },
    { title: 'Names, metrics and credits' },
  ]);
});

it('gives the largest count when the styles differ', () => {
  const styles = [fonts[0], { ...fonts[1], glyphs: {} }];
  expect(summarizeImport(styles, new Map()).imported[0].title).toBe('Up to 8 glyphs per style');
});

it('shortens a long list of glyph names', () => {
  const notes = new Map([['missingComponents', new Set('abcdef')]]);
  expect(summarizeImport(fonts, notes).omitted).toEqual([
    { title: 'Components without a glyph', detail: 'In a, b, c and 3 more.' },
  ]);
});

it('names the features that are left out in words', () => {
  const notes = new Map([['featureCode', new Set(['aalt', 'frac', 'smcp'])]]);
  expect(summarizeImport(fonts, notes).omitted[0].detail).toBe(
    'Fractions (frac), small capitals (smcp) and aalt.',
  );
});
