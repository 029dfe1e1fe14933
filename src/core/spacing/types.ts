import type { CharacterCategory, Script } from '../characters/types';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { SideBearings } from '../font/side-bearings';
import type { AutoSpacingSettings } from '../font/types';
import type { Bounds } from '../geometry/types';

export interface CharacterTraits {
  readonly category: CharacterCategory;
  readonly script: Script;
}

/** A glyph with an outline that automatic spacing applies to. */
export interface SpacedGlyph extends Pick<
  ResolvedGlyph,
  'id' | 'status' | 'advanceWidth' | 'outline'
> {
  readonly bounds: Bounds;
  /** The sides differ only in a ligature, which takes them from its first and last component. */
  readonly traits: { readonly left: CharacterTraits; readonly right: CharacterTraits };
}

/** The space inside a glyph's advance on each side, per band; `Infinity` in an empty band. */
export interface KerningProfile {
  readonly advanceWidth: number;
  /** The range of bands that contain outline. `firstBand` exceeds `lastBand` when none does. */
  readonly firstBand: number;
  readonly lastBand: number;
  readonly leftSpaces: readonly number[];
  readonly rightSpaces: readonly number[];
}

/**
 * One method, bound to one font. It caches what does not depend on the settings, so that a slider
 * step repeats only the arithmetic. Results are in font units and not rounded.
 */
export interface SpacingMethod {
  /** How much each side bearing must grow. */
  computeSideBearingChange(glyph: SpacedGlyph, settings: AutoSpacingSettings): SideBearings;
  measureKerningProfile(glyph: SpacedGlyph): KerningProfile;
  /** `gap` is the smallest distance between the two profiles without kerning. */
  computeKerning(gap: number, smallerAdvanceWidth: number, settings: AutoSpacingSettings): number;
}
