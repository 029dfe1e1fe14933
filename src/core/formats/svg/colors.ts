import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';

import type { Color } from '../../font/types';

extend([namesPlugin]);

export const BLACK: Color = '#000000FF';
export const WHITE: Color = '#FFFFFFFF';

/** Covers print blacks such as #231F20, and the #333333 of interface kits. */
const MAX_BLACK_CHANNEL = 0x40;
const MIN_WHITE_CHANNEL = 0xf0;
const MIN_LIGHT_GRAY_CHANNEL = 0xd0;

/** The red, green, blue and alpha values in 0..255. */
function getChannels(color: Color): number[] {
  return [1, 3, 5, 7].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Returns `null` if the result is fully transparent. An invalid color is black, as in browsers. */
export function parseColor(text: string, opacity: number): Color | null {
  const { r, g, b, a } = colord(text.toLowerCase()).toRgb();
  const alpha = Math.round(a * opacity * 255);
  if (alpha === 0) return null;
  const digits = [r, g, b, alpha].map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

export function isBlack(color: Color): boolean {
  const [red = 0, green = 0, blue = 0, alpha] = getChannels(color);
  const brightest = Math.max(red, green, blue);
  const isNeutral = brightest - Math.min(red, green, blue) <= MAX_BLACK_CHANNEL / 2;
  return alpha === 255 && isNeutral && brightest <= MAX_BLACK_CHANNEL;
}

export function isWhite(color: Color): boolean {
  return Math.min(...getChannels(color)) >= MIN_WHITE_CHANNEL;
}

export function isLightGray(color: Color): boolean {
  return Math.min(...getChannels(color)) >= MIN_LIGHT_GRAY_CHANNEL;
}

export function isDark(color: Color): boolean {
  return colord(color).isDark();
}
