import type { Font, FontEdit, GlyphId } from '@/core/font/types';

/** The removal of a rule. Output glyphs that nothing else leads to are deleted with it. */
export interface RuleRemoval {
  /** Such as "the f_i ligature". */
  readonly subject: string;
  readonly removeRule: FontEdit;
  readonly outputIds: readonly GlyphId[];
}

/** The one open sheet of the Features screen. */
export type FeatureSheet =
  | { readonly type: 'newLigature' | 'newAlternate' }
  | { readonly type: 'ligature'; readonly ligatureIndex: number }
  | { readonly type: 'alternates'; readonly baseId: GlyphId }
  | { readonly type: 'stylisticSet' | 'newSetLetter'; readonly number: number }
  | { readonly type: 'drawOffer'; readonly glyphId: GlyphId }
  | { readonly type: 'removal'; readonly removal: RuleRemoval };

export interface FeatureSheetProps {
  readonly font: Font;
  readonly sheet: FeatureSheet | null;
  readonly setSheet: (sheet: FeatureSheet | null) => void;
}
