import type { Color } from '@/core/font/types';
import type { TextImageColors } from '@/core/formats/text-image/write-text-svg';

export interface Swatch<Value extends Color | null = Color | null> {
  readonly name: string;
  readonly color: Value;
}

const BLACK = '#121218FF';
const WHITE = '#FFFFFFFF';
const CREAM = '#FFF4DEFF';
const BLUE = '#3A3AF4FF';

export const DEFAULT_COLORS: TextImageColors = { textColor: BLACK, backgroundColor: CREAM };

export const TEXT_SWATCHES: readonly Swatch<Color>[] = [
  { name: 'Black', color: BLACK },
  { name: 'White', color: WHITE },
  { name: 'Cream', color: CREAM },
  { name: 'Blue', color: BLUE },
  { name: 'Red', color: '#D62839FF' },
  { name: 'Green', color: '#0B6B4BFF' },
  { name: 'Yellow', color: '#FFD23FFF' },
  { name: 'Pink', color: '#FFB8D2FF' },
  { name: 'Purple', color: '#6D28B5FF' },
  { name: 'Orange', color: '#F47B20FF' },
  { name: 'Sky blue', color: '#BFE3FFFF' },
];

export const BACKGROUND_SWATCHES: readonly Swatch[] = [
  { name: 'Transparent', color: null },
  ...TEXT_SWATCHES,
];

export function isLightColor(color: Color): boolean {
  const getChannel = (start: number) => parseInt(color.slice(start, start + 2), 16) / 255;
  return 0.299 * getChannel(1) + 0.587 * getChannel(3) + 0.114 * getChannel(5) > 0.6;
}

function getContrastingColor(color: Color): Color {
  return isLightColor(color) ? BLACK : WHITE;
}

/** Text never takes the color of its background: the other one changes with it. */
export function setTextColor(
  { backgroundColor }: TextImageColors,
  textColor: Color,
): TextImageColors {
  const isHidden = backgroundColor === textColor;
  return {
    textColor,
    backgroundColor: isHidden ? getContrastingColor(textColor) : backgroundColor,
  };
}

export function setBackgroundColor(
  { textColor }: TextImageColors,
  backgroundColor: Color | null,
): TextImageColors {
  const isHidden = backgroundColor === textColor;
  return { textColor: isHidden ? getContrastingColor(textColor) : textColor, backgroundColor };
}
