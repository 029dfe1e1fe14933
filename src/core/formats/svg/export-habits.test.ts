/** Combines the naming, drawing and framing habits of vector apps, which must not affect each other. */
import { summarizeSvg } from '../../../../test/support/svg';
import { escapeXml } from '../xml';

const LETTERS = [
  { character: 'o', name: 'o' },
  { character: '1', name: 'one' },
  { character: '&', name: 'ampersand' },
  { character: 'é', name: 'eacute' },
  { character: 'ก', name: 'uni0E01' },
];

const formatHex = (character) => character.codePointAt(0).toString(16).toUpperCase();

/** Each returns a group for `character` around `content`. */
const NAMING_HABITS = {
  'Illustrator data-name': (character, content, index) =>
    `<g id="${'abcde'[index]}" data-name="${escapeXml(character)}">${content}</g>`,
  'Illustrator escaped id': (character, content) =>
    `<g id="_x${formatHex(character)}__1_">${content}</g>`,
  'Figma byte references': (character, content) =>
    `<g id="${[...Buffer.from(character)].map((byte) => `&#${byte};`).join('')}">${content}</g>`,
  'Inkscape label': (character, content, index) =>
    `<g id="g${index}" inkscape:label="${escapeXml(character)}">${content}</g>`,
  'Affinity serif:id': (character, content, index) =>
    `<g id="_${index}" serif:id="${escapeXml(character)}">${content}</g>`,
  'decomposed title': (character, content) =>
    `<g><title> ${escapeXml(character.normalize('NFD'))} </title>${content}</g>`,
  'symbol id': (character, content) => {
    const id = `uni${formatHex(character).padStart(4, '0')}`;
    return `<symbol id="${id}" overflow="visible">${content}</symbol><use xlink:href="#${id}"/>`;
  },
};

/** Each draws a ring with the bounds (x, 30)..(x + 50, 80). */
const DRAWING_HABITS = {
  'opposite directions': (x) => `<path fill="#231f20" d="M${x} 30h50v50h-50zm10 10v30h30v-30z"/>`,
  'even-odd class': (x) => `<path class="x cls-1" d="M${x} 30h50v50h-50zm10 10h30v30h-30z"/>`,
  'white counter': (x) =>
    `<circle cx="${x + 25}" cy="55" r="25" fill="black"/><circle cx="${x + 25}" cy="55" r="15" fill="#FFF"/>`,
  'scaled stroke': (x) =>
    `<circle transform="translate(${x + 25} 55) scale(10)" r="2" style="fill:none;stroke:#000;stroke-width:1px"/>`,
  'unmerged parts': (x) =>
    `<g fill="#000"><path id="stem" d="M${x} 30h50v10h-40v40h-10z"/><path id="Vector_2" d="M${x + 50} 80h-50v-10h40v-40h10z"/></g>`,
  'inside stroke': (x) =>
    `<mask id="m${x}" fill="white"><rect x="${x}" y="30" width="50" height="50"/></mask>` +
    `<rect x="${x}" y="30" width="50" height="50" fill="none" stroke="black" stroke-width="20" mask="url(#m${x})"/>`,
};

const STYLE = '<style>/* export */ .cls-0, .cls-1 { fill: #101010; fill-rule: evenodd }</style>';
const FRAMING_HABITS = {
  'no frame': (content) => `<svg viewBox="0 0 600 100">${STYLE}${content}</svg>`,
  'clipped frame on a grey canvas': (content) =>
    `<svg width="600" height="100" fill="none"><rect width="600" height="100" fill="#E5E5E5"/>` +
    `<g id="Frame 1" clip-path="url(#clip0)"><rect x="5" y="5" width="590" height="90" fill="white"/>${content}</g>` +
    `<defs>${STYLE}<clipPath id="clip0"><rect x="5" y="5" width="590" height="90"/></clipPath></defs></svg>`,
  'named layers with a hidden template': (content) =>
    `\uFEFF<?xml version="1.0"?>\r\n<!DOCTYPE svg [<!ENTITY hidden "display:none">]>\r\n` +
    `<svg id="z" viewBox="0 0 600 100">${STYLE}<g style="&hidden;"><rect id="x" width="9" height="9"/></g>` +
    `<g id="Alphabet" transform="scale(-2 2)"><g transform="matrix(-.5,0,0,.5,0,0)">${content}</g></g></svg>`,
};

const getLeftEdge = (index) => 20 + index * 100;

describe.each(Object.entries(NAMING_HABITS))('%s', (_, formatGroup) => {
  it.each(Object.entries(DRAWING_HABITS))('with %s, in each framing', (_, formatRing) => {
    const content = LETTERS.map(({ character }, index) =>
      formatGroup(character, formatRing(getLeftEdge(index)), index),
    );
    const expected = LETTERS.map(({ name }, index) => ({
      name,
      contourCount: 2,
      bounds: [getLeftEdge(index), 30, getLeftEdge(index) + 50, 80],
    }));
    for (const formatDocument of Object.values(FRAMING_HABITS)) {
      expect(summarizeSvg(formatDocument(content.reverse().join('')))).toEqual(expected);
    }
  });
});
