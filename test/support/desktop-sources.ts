/** Small desktop sources, written as text so that they do not depend on the app's own writer. */
import { strToU8, zipSync } from 'fflate';

import { openFontFile, readSourceMasters } from '@/core/formats/read-file';
import { completeTask } from '@/core/runtime/task';

import { TEST_TIMESTAMP } from './fonts';

function formatPlistValue(value) {
  if (typeof value === 'string') return `<string>${value}</string>`;
  if (typeof value === 'boolean') return `<${value}/>`;
  if (typeof value === 'number') {
    return Number.isInteger(value) ? `<integer>${value}</integer>` : `<real>${value}</real>`;
  }
  if (Array.isArray(value)) return `<array>\n${value.map(formatPlistValue).join('\n')}\n</array>`;
  const entries = Object.entries(value).map(
    ([key, item]) => `<key>${key}</key>\n${formatPlistValue(item)}`,
  );
  return `<dict>\n${entries.join('\n')}\n</dict>`;
}

export function formatPlist(value) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0">\n${formatPlistValue(value)}\n</plist>\n`;
}

/** `points` is a list such as `0 0 line, 5 5, 9 0 qcurve smooth`. */
export function formatContour(points) {
  const elements = points.split(', ').map((point) => {
    const [x, y, type, smooth] = point.split(' ');
    return `<point x="${x}" y="${y}"${type ? ` type="${type}"` : ''}${smooth ? ' smooth="yes"' : ''}/>`;
  });
  return `<contour>\n${elements.join('\n')}\n</contour>`;
}

/** The content of a `glyph` element. `outline` holds contours and components as XML. */
export function formatGlyph({ character = '', width = 500, outline = '', extra = '' }) {
  const unicodes = Array.from(
    character,
    (one) => `<unicode hex="${one.codePointAt(0).toString(16).padStart(4, '0')}"/>`,
  );
  return `<advance width="${width}"/>\n${unicodes.join('')}${extra}\n<outline>\n${outline}\n</outline>`;
}

export const SQUARE = formatContour('0 0 line, 100 0 line, 100 100 line, 0 100 line');

/** Returns the files of a UFO by path. `glyphs` holds results of `formatGlyph` by glyph name. */
export function createUfoFiles({
  directory = 'Test.ufo/',
  version = 3,
  fontInfo = {},
  glyphs = { A: formatGlyph({ character: 'A', outline: SQUARE }) },
  files = {},
} = {}) {
  const names = Object.keys(glyphs);
  const ufoFiles = {
    'metainfo.plist': formatPlist({ creator: 'test', formatVersion: version }),
    'fontinfo.plist': formatPlist({ familyName: 'Test', styleName: 'Regular', ...fontInfo }),
    'glyphs/contents.plist': formatPlist(
      Object.fromEntries(names.map((name, index) => [name, `glyph${index}.glif`])),
    ),
    ...Object.fromEntries(
      names.map((name, index) => [
        `glyphs/glyph${index}.glif`,
        `<?xml version="1.0" encoding="UTF-8"?>\n<glyph name="${name}" format="${version === 2 ? 1 : 2}">\n${glyphs[name]}\n</glyph>\n`,
      ]),
    ),
    ...files,
  };
  return Object.fromEntries(
    Object.entries(ufoFiles).map(([path, text]) => [directory + path, text]),
  );
}

export function zipFiles(files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

function createHarbourGlyphs(stem) {
  const [left, right] = [300 - stem / 2, 300 + stem / 2];
  const [inner, outer] = [60 + stem, 540 - stem];
  return {
    space: formatGlyph({ character: ' \u00A0', width: 260 }),
    A: formatGlyph({
      character: 'A',
      width: 600,
      extra: '<anchor x="300" y="700" name="top"/>',
      outline:
        formatContour(
          `20 0 line, ${20 + stem} 0 line, 300 ${700 - stem * 1.4} line, ${580 - stem} 0 line, 580 0 line, ${right} 700 line, ${left} 700 line`,
        ) + formatContour('130 170 line, 470 170 line, 470 240 line, 130 240 line'),
    }),
    V: formatGlyph({
      character: 'V',
      width: 600,
      outline: formatContour(
        `${left} 0 line, ${right} 0 line, 580 700 line, ${580 - stem} 700 line, 300 ${stem * 1.4} line, ${20 + stem} 700 line, 20 700 line`,
      ),
    }),
    O: formatGlyph({
      character: 'O',
      width: 600,
      outline:
        formatContour(
          '60 120, 150 -10, 300 -10 curve smooth, 450 -10, 540 120, 540 350 curve smooth, 540 580, 450 710, 300 710 curve smooth, 150 710, 60 580, 60 350 curve smooth',
        ) +
        formatContour(
          `300 60 qcurve smooth, ${inner} 60, ${inner} 640, 300 640 qcurve smooth, ${outer} 640, ${outer} 60`,
        ),
    }),
    acutecomb: formatGlyph({
      character: '\u0301',
      width: 0,
      extra: '<anchor x="0" y="700" name="_top"/>',
      outline: formatContour('-40 750 line, 20 750 line, 140 890 line, 50 890 line'),
    }),
    Aacute: formatGlyph({
      character: 'Á',
      width: 600,
      outline: '<component base="A"/><component base="acutecomb" xOffset="300"/>',
    }),
    'A_V-latin': formatGlyph({
      width: 1080,
      outline: '<component base="A"/><component base="V" xOffset="480"/>',
    }),
    'O.alt': formatGlyph({ width: 480, outline: '<component base="O" xScale="0.8"/>' }),
  };
}

const HARBOUR_FEATURES = `languagesystem DFLT dflt;
feature liga { sub A V V by A_V-latin; } liga;
feature ss01 { featureNames { name "Narrow O"; }; sub O by O.alt; } ss01;
feature calt { sub O O' by O.alt; } calt;
`;

/** The files of a family with one UFO 3 per style, and a designspace with a weight axis. */
export function createUfoFamilyFiles(weightsByStyle = { Regular: 400, Bold: 700 }) {
  const styles = Object.entries(weightsByStyle);
  const formatLocation = (weight) =>
    `<location><dimension name="Weight" xvalue="${weight}"/></location>`;
  const sources = styles.map(
    ([styleName, weight]) =>
      `<source filename="Harbour-${styleName}.ufo">${formatLocation(weight)}</source>`,
  );
  const designspace = `<?xml version="1.0" encoding="UTF-8"?>
<designspace format="4.1">
<axes><axis tag="wght" name="Weight" minimum="100" default="400" maximum="900"/></axes>
<rules><rule name="narrow"><conditionset><condition name="Weight" minimum="650"/></conditionset><sub name="O" with="O.alt"/></rule></rules>
<sources>${sources.join('\n')}</sources>
<instances><instance stylename="Medium">${formatLocation(500)}</instance></instances>
</designspace>`;
  const ufos = styles.map(([styleName, weight]) =>
    createUfoFiles({
      directory: `Harbour-${styleName}.ufo/`,
      fontInfo: {
        familyName: 'Harbour',
        styleName,
        unitsPerEm: 1000,
        ascender: 780,
        descender: -220,
        xHeight: 510,
        capHeight: 700,
        versionMajor: 2,
        versionMinor: 5,
        copyright: 'Copyright © Harbour &amp; Co',
        postscriptBlueValues: [-10, 0],
      },
      glyphs: createHarbourGlyphs(weight / 5),
      files: {
        'groups.plist': formatPlist({ 'public.kern1.A': ['A', 'Aacute'], 'public.kern2.V': ['V'] }),
        'kerning.plist': formatPlist({
          'public.kern1.A': { 'public.kern2.V': -60 },
          Aacute: { V: 0 },
        }),
        'features.fea': HARBOUR_FEATURES,
      },
    }),
  );
  return Object.assign({ 'Harbour.designspace': designspace }, ...ufos);
}

export const GLYPHS_2_SOURCE = `{
.appVersion = "1350";
copyright = "Line one\\012Line \\"two\\" \\U00A9";
familyName = Quay;
features = (
{
code = "sub A by A.ss01;";
name = ss01;
notes = "Name: Round A";
}
);
fontMaster = (
{ ascender = 760; capHeight = 690; descender = -240; id = m1; weightValue = 80; xHeight = 505; },
{ ascender = 760; id = m2; italicAngle = 10; weight = Bold; weightValue = 160; width = Condensed; }
);
glyphs = (
{
glyphname = A;
layers = (
{
anchors = ( { name = top; position = "{250, 690}"; } );
layerId = m1;
paths = ( { closed = 1; nodes = ( "400 0 LINE", "400 300 OFFCURVE", "300 690 OFFCURVE", "250 690 CURVE SMOOTH", "100 0 LINE" ); } );
width = 500;
},
{ layerId = m2; width = 520; }
);
leftKerningGroup = Aleft;
rightKerningGroup = Aright;
unicode = "0041,0061";
},
{
glyphname = A.ss01;
layers = ( { components = ( { name = A; transform = "{-1, 0, 0, 1, 500, 0}"; } ); layerId = m1; width = 500; } );
},
{ glyphname = Aringbelow; layers = ( { layerId = m1; width = 500; } ); unicode = 1E00; }
);
kerning = { m1 = { "@MMK_L_Aright" = { "@MMK_R_Aleft" = 15; }; }; };
unitsPerEm = 1000;
versionMajor = 1;
versionMinor = 20;
}
`;

export const GLYPHS_3_GLYPHS = {
  A: `{
glyphname = A;
kernRight = A;
layers = (
{
anchors = ( { name = top; pos = (250,690); } );
background = { };
layerId = m1;
shapes = ( { closed = 1; nodes = ( (400,0,l), (400,300,o), (300,690,o), (250,690,cs), (100,0,l,{ name = start; }) ); } );
width = 500;
},
{ layerId = m2; shapes = ( { closed = 0; nodes = ( (0,0,l), (9,9,l) ); } ); width = 560; },
{ associatedMasterId = m2; attr = { coordinates = (120); }; layerId = brace; width = 530; }
);
unicode = 65;
}`,
  acutecomb: `{
glyphname = acutecomb;
layers = (
{
anchors = ( { name = _top; pos = (100,500); }, { name = top; pos = (100,700); } );
layerId = m1;
shapes = ( { closed = 1; nodes = ( (120,550,l), (180,700,l), (80,550,l) ); } );
width = 300;
},
{ layerId = m2; width = 300; }
);
unicode = 769;
}`,
  Aacute: `{
glyphname = Aacute;
layers = (
{ layerId = m1; shapes = ( { ref = A; }, { pos = (150,190); ref = acutecomb; } ); width = 500; },
{ layerId = m2; shapes = ( { angle = 90; ref = A; scale = (2,1); } ); width = 560; }
);
unicode = (193,225);
}`,
};

/** Without `glyphs`, this is the fontinfo.plist of a .glyphspackage. */
export function formatGlyphs3Source(glyphs = Object.values(GLYPHS_3_GLYPHS)) {
  return `{
.appVersion = "3300";
.formatVersion = 3;
axes = ( { name = Weight; tag = wght; } );
classes = ( { code = "A Aacute"; name = Capitals; } );
familyName = "Quay Sans";
features = ( { code = "sub A @Capitals by Aacute;"; disabled = 1; tag = liga; }, { code = "sub @Capitals by Aacute;"; labels = ( { language = dflt; value = "With \\"acute\\""; } ); tag = ss02; } );
fontMaster = (
{ axesValues = (80); id = m1; metricValues = ( { pos = 760; }, { pos = 690; }, { pos = 505; }, { }, { pos = -240; } ); name = Regular; },
{ axesValues = (160); id = m2; metricValues = ( { pos = 770; }, { pos = 690; }, { pos = 515; }, { }, { pos = -230; } ); name = Bold; }
);
${glyphs.length > 0 ? `glyphs = (\n${glyphs.join(',\n')}\n);` : ''}
instances = ( { axesValues = (80); name = Regular; }, { axesValues = (160); name = Bold; weightClass = 700; } );
kerningLTR = { m2 = { "@MMK_L_A" = { Aacute = -25; }; }; };
metrics = ( { type = ascender; }, { type = "cap height"; }, { type = "x-height"; }, { type = baseline; }, { type = descender; } );
properties = ( { key = designers; values = ( { language = DEU; value = Gestalter; }, { language = dflt; value = Designer; } ); }, { key = licenseURL; value = "https://example.com/licence"; } );
unitsPerEm = 1000;
}
`;
}

/** Imports every master of `content`: files by path, the text of a Glyphs file, or bytes. */
export function importSource(content, name = 'Source.zip') {
  const isFileRecord = typeof content === 'object' && !ArrayBuffer.isView(content);
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  let idCount = 0;
  const context = { createId: () => `id-${(idCount += 1)}`, timestamp: TEST_TIMESTAMP };
  const file = { name, bytes: isFileRecord ? zipFiles(content) : bytes };
  const { source } = completeTask(openFontFile(file, context));
  const { fonts, notes } = completeTask(readSourceMasters(source, source.masters, context));
  const subjectsByKind = Array.from(notes, ([kind, subjects]) => [kind, [...subjects]]);
  return { fonts, font: fonts[0], notes: Object.fromEntries(subjectsByKind) };
}

/** Returns the cause that is shown under "Can't open this project", or `null` if `content` opens. */
export function getRefusalCause(content, name?) {
  try {
    importSource(content, name);
    return null;
  } catch (error) {
    if (error.message !== "Can't open this project") throw error;
    return error.advice;
  }
}

export function findSourceGlyph(font, sourceName) {
  return Object.values(font.glyphs).find((glyph) => glyph.source?.name === sourceName);
}
