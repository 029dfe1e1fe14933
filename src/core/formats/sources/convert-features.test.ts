import { completeTask } from '../../runtime/task';
import { convertFeatures } from './convert-features';

const NAMES = 'a b c f i f_f f_i f_f_i a.alt b.alt c.alt a.alt2 a-cy'.split(' ');

/** Each glyph's ID is its name. */
function convertCode(code) {
  const notes = new Map();
  const glyphs = new Map(NAMES.map((name) => [name, { id: name }]));
  const features = completeTask(convertFeatures(code, glyphs, notes));
  return { ...features, omitted: [...(notes.get('featureCode') ?? [])] };
}

const listLigatures = (code) =>
  convertCode(code).ligatures.map((one) => `${one.componentIds.join(' ')} > ${one.glyphId}`);

it.each([
  ['a plain rule', 'feature liga { sub f i by f_i; } liga;'],
  ['the long keyword and escapes', 'feature liga{substitute \\f \\i by \\f_i;}liga;'],
  ['comments', 'feature liga { # sub f f by f_f; }\n sub f # ;\n i by f_i; } liga;'],
  [
    'a lookup in the feature',
    'feature liga { lookup x { lookupflag 0; sub f i by f_i; } x; } liga;',
  ],
  [
    'a referenced lookup',
    'lookup x useExtension { sub f i by f_i; } x; feature liga { lookup x; } liga;',
  ],
  ['required ligatures', 'feature rlig { script latn; language dflt; sub f i by f_i; } rlig;'],
  [
    'a rule in two features',
    'feature liga { sub f i by f_i; } liga; feature clig { sub f i by f_i; } clig;',
  ],
])('reads a ligature from %s', (_, code) => {
  expect([listLigatures(code), convertCode(code).omitted]).toEqual([['f i > f_i'], []]);
});

it('expands the classes of a ligature', () => {
  expect(listLigatures('@F = [f a-cy]; feature liga { sub @F i by f_i; } liga;')).toEqual([
    'f i > f_i',
    'a-cy i > f_i',
  ]);
});

it('spells out a ligature that builds on another', () => {
  expect(listLigatures('feature liga { sub f f by f_f; sub f_f i by f_f_i; } liga;')).toEqual([
    'f f > f_f',
    'f f i > f_f_i',
  ]);
});

it('merges the single and alternate substitutions of salt', () => {
  expect(
    convertCode('feature salt { sub a by a.alt; sub a from [a.alt a.alt2]; } salt;').alternates,
  ).toEqual([{ baseId: 'a', alternateIds: ['a.alt', 'a.alt2'] }]);
});

it('reads a stylistic set with ranges and its name', () => {
  const code = `feature ss03 {
    featureNames { name 1 "Mac"; name 3 1 0x409 "Caf\\00e9; #1"; };
    sub [a-c] by [a.alt - c.alt];
  } ss03;`;
  expect(convertCode(code).stylisticSets).toEqual([
    { number: 3, label: 'Café; #1', substitutions: { a: 'a.alt', b: 'b.alt', c: 'c.alt' } },
  ]);
});

it.each([
  ['a contextual rule', "sub a f' i' by f_i;"],
  ['a rule for one language', 'script latn; language TRK; sub f i by f_i;'],
  ['a missing glyph', 'sub f i by missing;'],
  ['an undefined class', 'sub @missing i by f_i;'],
  ['a one-to-many rule', 'sub f_i by f i;'],
  ['nine components', 'sub a a a a a a a a a by f_i;'],
])('reports %s as a part of liga that is left out', (_, rule) => {
  const { ligatures, omitted } = convertCode(`feature liga { sub f f by f_f; ${rule} } liga;`);
  expect([ligatures.length, omitted]).toEqual([1, ['part of liga']]);
});

it('reports features that the model cannot express', () => {
  const code = 'feature dlig { sub f i by f_i; } dlig; feature kern { pos a b -5; } kern;';
  expect(convertCode(code)).toMatchObject({ ligatures: [], omitted: ['dlig', 'kern'] });
});

it('refuses classes that double each other', () => {
  const classes = Array.from({ length: 40 }, () => '@x = [@x @x];');
  expect(() => convertCode(`@x = [a]; ${classes.join('')}`)).toThrow('too many rules');
});
