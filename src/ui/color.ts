/** Conversions for colors written as `#RRGGBBAA` in upper case. */

/** Each component is in 0..1. */
export interface Hsva {
  readonly hue: number;
  readonly saturation: number;
  readonly value: number;
  readonly alpha: number;
}

/** Parses 3, 4, 6 or 8 hex digits, with or without `#`. Returns `null` for any other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i.exec(text.trim())?.[1];
  if (!digits) return null;
  const longDigits = digits.length <= 4 ? digits.replace(/./g, '$&$&') : digits;
  return `#${longDigits.padEnd(8, 'F').toUpperCase()}`;
}

/** Leaves out the alpha of an opaque color. */
export function formatHexColor(color: string): string {
  return color.endsWith('FF') ? color.slice(0, 7) : color;
}

export function convertToHsva(color: string): Hsva {
  const readChannel = (index: number) =>
    parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
  const [red, green, blue] = [readChannel(0), readChannel(1), readChannel(2)];
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  let sector = 0;
  if (chroma > 0 && value === red) sector = (6 + (green - blue) / chroma) % 6;
  else if (chroma > 0 && value === green) sector = 2 + (blue - red) / chroma;
  else if (chroma > 0) sector = 4 + (red - green) / chroma;
  return { hue: sector / 6, saturation: value && chroma / value, value, alpha: readChannel(3) };
}

export function convertToHex({ hue, saturation, value, alpha }: Hsva): string {
  const getChannel = (sectorOffset: number) => {
    const sector = (sectorOffset + hue * 6) % 6;
    return value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
  };
  const digits = [getChannel(5), getChannel(3), getChannel(1), alpha].map((channel) =>
    Math.round(channel * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}
