/** Where each character usually lies between the guides. SVG records neither baseline nor em. */
import { getCategory, getScript } from '../../characters/properties';
import { getKanaFrame, getThaiConsonantHeight } from '../../font/composition/guides';
import type { FontMetrics } from '../../font/types';

/** Font units with y up. The weights say how reliable the height and the bottom are. */
export interface LetterExtent {
  readonly bottom: number;
  readonly top: number;
  readonly heightWeight: number;
  readonly bottomWeight: number;
}

/** One exact sample outweighs any realistic number of samples of the next lower weight. */
const EXACT = 1;
const APPROXIMATE = 1e-3;
const UNKNOWN = 1e-6;

/** Fractions of the em. */
const OVERSHOOT = 0.01;
const ACCENT_HEIGHT = 0.22;

const COMBINING_BELOW = /[\u0323-\u0333]/;
const THAI_LOWER_VOWELS = /[\u0E38-\u0E3A]/;
const THAI_FLAT_CONSONANTS = /[กขฃคฅฆงจฉฑฒณดตถทธนบผพภมยรลวหอะาเแ]/;

type ExtentRow = readonly [characters: string, bottom: number, top: number, weight: number];

function listLatinExtents({ unitsPerEm, xHeight, capHeight, descender }: FontMetrics): ExtentRow[] {
  const overshoot = OVERSHOOT * unitsPerEm;
  return [
    ['imnruvwxz', 0, xHeight, EXACT],
    ['aceos', -overshoot, xHeight + overshoot, EXACT],
    ['ABDEFHIKLMNPRTUVWXYZ1247', 0, capHeight, EXACT],
    ['CGOS035689', -overshoot, capHeight + overshoot, EXACT],
    ['gpqy', descender, xHeight, APPROXIMATE],
    ['jQ()[]{}|', descender * 0.75, capHeight, APPROXIMATE],
    ['.…', 0, xHeight * 0.24, APPROXIMATE],
    [',', descender * 0.7, xHeight * 0.24, APPROXIMATE],
    [':', 0, xHeight, APPROXIMATE],
    [';', descender * 0.7, xHeight, APPROXIMATE],
    ['¡¿', descender, xHeight, APPROXIMATE],
    ['\'"‘’“”`´^*°', capHeight * 0.64, capHeight, APPROXIMATE],
    ['-–—~·', xHeight * 0.47, xHeight * 0.63, APPROXIMATE],
    ['_', descender * 0.7, descender * 0.35, APPROXIMATE],
    ['+<>=×÷«»', xHeight * 0.2, xHeight, APPROXIMATE],
  ];
}

function createExtent(bottom: number, top: number, weight: number): LetterExtent {
  return { bottom, top, heightWeight: weight, bottomWeight: weight };
}

function getLatinExtent(character: string, metrics: FontMetrics): LetterExtent {
  // The dot of "i" counts as an accent on an x-height stem.
  const [base = '', ...marks] = character === 'i' ? 'i\u0307' : character.normalize('NFD');
  const row = listLatinExtents(metrics).find(([characters]) => characters.includes(base));
  const extent = row
    ? createExtent(row[1], row[2], row[3])
    : {
        ...createExtent(0, metrics.capHeight, APPROXIMATE),
        bottomWeight: /[bdfhklt]/.test(base) ? EXACT : APPROXIMATE,
      };
  const accentHeight = ACCENT_HEIGHT * metrics.unitsPerEm;
  return marks.reduce(
    (accented, mark) =>
      COMBINING_BELOW.test(mark)
        ? createExtent(accented.bottom - accentHeight, accented.top, APPROXIMATE)
        : { ...accented, top: accented.top + accentHeight, heightWeight: APPROXIMATE },
    extent,
  );
}

/** `codePoint` is `null` for a drawing that stands for no known character. */
export function getLetterExtent(codePoint: number | null, metrics: FontMetrics): LetterExtent {
  if (codePoint === null) return createExtent(0, metrics.capHeight, UNKNOWN);
  const character = String.fromCodePoint(codePoint);
  const script = getScript(codePoint);
  const bodyHeight = script === 'thai' ? getThaiConsonantHeight(metrics) : metrics.xHeight;

  if (getCategory(codePoint) === 'mark') {
    const accentHeight = ACCENT_HEIGHT * metrics.unitsPerEm;
    return COMBINING_BELOW.test(character) || THAI_LOWER_VOWELS.test(character)
      ? createExtent(-accentHeight, -accentHeight / 4, UNKNOWN)
      : createExtent(bodyHeight + accentHeight / 4, bodyHeight + accentHeight, UNKNOWN);
  }
  if (script === 'thai') {
    return THAI_FLAT_CONSONANTS.test(character)
      ? createExtent(0, bodyHeight, EXACT)
      : createExtent(0, metrics.capHeight, APPROXIMATE);
  }
  if (script === 'kana') {
    const { inner } = getKanaFrame(metrics);
    return createExtent(inner.yMin, inner.yMax, APPROXIMATE);
  }
  return getLatinExtent(character, metrics);
}
