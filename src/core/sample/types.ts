/**
 * Stroke center lines by character, as SVG path data with y up. Each subpath is one Brush stroke,
 * and a subpath of zero length is a dot. Center lines rest on y = 0; the x-height is at 430, the
 * cap height at 630, the ascender at 690 and the descender at -205.
 */
export type CenterLines = Readonly<Record<string, string>>;
