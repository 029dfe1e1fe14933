/** Chooses the text in which the editor shows a glyph among its neighbors. */
import { listCodePoints } from '../characters/code-points';
import { getCategory, getScript } from '../characters/properties';
import { listDepictedCodePoints } from '../font/composition/base-character';
import type { Font, Glyph } from '../font/types';

/** For a to z. */
const LOWERCASE_PHRASES = (
  'banana salad,bubble bath,cocoa circle,hidden pond,eleven geese,fifty waffles,hanging garden,' +
  'high thatch,mini violin,major enjoy,kayak skill,little llama,summer memo,nine onions,' +
  'noon moon,paper poppy,quiet square,river mirror,season socks,kitten treat,unusual duet,' +
  'vivid valve,willow wren,extra boxes,sunny yarn,lazy zigzag'
).split(',');
const CAPITALIZED_WORDS = (
  'Amber,Bridge,Cedar,Dune,Ember,Forest,Garden,Harbour,Island,Juniper,Kettle,Lemon,Meadow,' +
  'North,Ocean,Pebble,Quince,River,Stone,Timber,Umber,Valley,Willow,Xenon,Yarrow,Zebra'
).split(',');
const FIRST_LOWERCASE = 0x61;
const FIRST_UPPERCASE = 0x41;
const BRACKET_PAIRS = ['()', '[]', '{}', '“”', '‘’', '«»', '‹›', '¿?', '¡!', '「」'];

/** Type designers judge a glyph between a straight and a round letter. */
function surroundWithControls(text: string, codePoint: number): string {
  const script = getScript(codePoint);
  if (script === 'thai') return `นก${text}บอ${text}า`;
  if (script === 'kana') return `の${text}あ${text}ト`;
  switch (getCategory(codePoint)) {
    case 'uppercase':
      return `H${text}O ${text}non`;
    case 'digit':
      return `10${text}0 ${text}${text}`;
    case 'punctuation':
    case 'space':
      return `on${text}no${text}on`;
    default:
      return `n${text}n o${text}o`;
  }
}

/** Returns `null` for a glyph that no text can show. */
export function getSampleWord(font: Font, glyph: Glyph): string | null {
  const text = String.fromCodePoint(...listDepictedCodePoints(font, glyph));
  const [codePoint, secondCodePoint] = listCodePoints(text);
  if (codePoint === undefined) return null;
  if (secondCodePoint !== undefined) return surroundWithControls(text, codePoint);
  const brackets = BRACKET_PAIRS.find((pair) => pair.includes(text));
  if (brackets) return `${brackets[0]}hello${brackets[1]}`;
  const word = CAPITALIZED_WORDS[codePoint - FIRST_UPPERCASE];
  if (word) return `${word} ${word.toUpperCase()}`;
  return LOWERCASE_PHRASES[codePoint - FIRST_LOWERCASE] ?? surroundWithControls(text, codePoint);
}
