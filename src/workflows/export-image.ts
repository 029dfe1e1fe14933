import { strToU8 } from 'fflate';
import { Skia } from 'react-native-skia';

import { listPaintedLayers } from '@/core/font/layer-resolution';
import type { Font } from '@/core/font/types';
import { getUnitScale } from '@/core/font/units';
import type { PlacedGlyph, TextImage } from '@/core/formats/text-image/layout-text-image';
import { writeTextSvg, type TextImageColors } from '@/core/formats/text-image/write-text-svg';
import { formatSvgPath } from '@/core/geometry/svg-path';
import type { Bounds } from '@/core/geometry/types';
import type { Task } from '@/core/runtime/task';
import { UserError } from '@/core/runtime/user-error';
import type { Services } from '@/services/services';
import type { CapturedView } from '@/services/view-capture';

import { runTask, type RunTaskOptions } from './run-task';
import { createFileName, shareBytes } from './share-bytes';

/** The longer side of a PNG file, in pixels. */
const PNG_SIZE = 2048;
const MIME_TYPES = { png: 'image/png', svg: 'image/svg+xml' };

export type ImageFormat = keyof typeof MIME_TYPES;

type SharingServices = Pick<Services, 'fileSystem' | 'shareSheet'>;

/** Draws off screen, so the resolution does not depend on the device's. */
function* renderTextPng(
  glyphs: readonly PlacedGlyph[],
  { xMin, yMin, xMax, yMax }: Bounds,
  { textColor, backgroundColor }: TextImageColors,
): Task<Uint8Array> {
  const scale = PNG_SIZE / Math.max(xMax - xMin, yMax - yMin);
  const width = Math.round((xMax - xMin) * scale);
  const height = Math.round((yMax - yMin) * scale);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a surface of ${width} x ${height} pixels`);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  canvas.clear(Skia.Color(backgroundColor ?? 'transparent'));
  for (const [index, { glyph, x, y }] of glyphs.entries()) {
    canvas.save();
    canvas.scale(scale, -scale);
    canvas.translate(x - xMin, y - yMax);
    for (const { color, outline } of listPaintedLayers(glyph)) {
      const path = Skia.Path.MakeFromSVGString(formatSvgPath(outline));
      paint.setColor(Skia.Color(color ?? textColor));
      if (path) canvas.drawPath(path, paint);
    }
    canvas.restore();
    yield index / glyphs.length;
  }
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return bytes;
}

/** Progress is 1 while the share sheet is open. */
export async function shareTextImage(
  services: SharingServices,
  font: Font,
  { glyphs, frame }: TextImage,
  colors: TextImageColors,
  format: ImageFormat,
  options: RunTaskOptions = {},
): Promise<void> {
  if (!frame) {
    throw new UserError(
      'There is nothing to show',
      'Type a message with letters that you have drawn.',
    );
  }
  const bytes =
    format === 'png'
      ? await runTask(renderTextPng(glyphs, frame, colors), options)
      : strToU8(
          await runTask(writeTextSvg(glyphs, frame, colors, getUnitScale(font.metrics)), options),
        );
  options.onProgress?.(1);
  const fileName = createFileName(`${font.familyName} text`, format);
  await shareBytes(services, { fileName, mimeType: MIME_TYPES[format], bytes });
}

export async function shareSpecimen(
  services: SharingServices & Pick<Services, 'viewCapture'>,
  font: Font,
  card: CapturedView,
): Promise<void> {
  const bytes = await services.viewCapture.capturePng(card);
  const fileName = createFileName(`${font.familyName} specimen`, 'png');
  await shareBytes(services, { fileName, mimeType: MIME_TYPES.png, bytes });
}
