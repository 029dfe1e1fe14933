/** Data kept from an imported desktop source, so that a UFO export matches that source. */

export interface GlyphSource {
  /** The glyph name in the source, which need not be a valid production name. */
  readonly name: string;
}

export interface FontSource {
  /** The master's name in the source. */
  readonly masterName: string;
}
