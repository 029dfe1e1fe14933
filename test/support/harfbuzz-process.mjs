/** Reads shaping jobs as JSON on stdin, and writes HarfBuzz's glyphs for each of their runs. */
import { Buffer } from 'node:buffer';
import { json } from 'node:stream/consumers';

import * as harfbuzz from 'harfbuzzjs';

function shapeRun(font, { text, switches = {} }) {
  const buffer = new harfbuzz.Buffer();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  const features = Object.entries(switches).map(
    ([tag, isOn]) => new harfbuzz.Feature(tag, Number(isOn)),
  );
  harfbuzz.shape(font, buffer, features);
  const positions = buffer.getGlyphPositions();
  return buffer.getGlyphInfos().map(({ codepoint, cluster }, index) => {
    const { xAdvance, xOffset, yOffset } = positions[index];
    return { glyphIndex: codepoint, cluster, xAdvance, xOffset, yOffset };
  });
}

const results = (await json(process.stdin)).map(({ fontBase64, runs }) => {
  const blob = new harfbuzz.Blob(Buffer.from(fontBase64, 'base64'));
  const font = new harfbuzz.Font(new harfbuzz.Face(blob));
  return runs.map((run) => shapeRun(font, run));
});
process.stdout.write(JSON.stringify(results));
