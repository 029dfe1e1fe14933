import { hasFilledDrawing } from '../font/composition/missing-parts';
import type { Font } from '../font/types';
import { scaleProgress, type Task } from '../runtime/task';
import { UserError } from '../runtime/user-error';
import { buildLayoutRulesInSteps } from '../shaping/layout-rules';
import type { LayoutRules } from '../shaping/types';
import { compileLayoutRules } from './compile-layout-rules';
import { getFontFileName, getFontNames } from './font-names';
import type { CompiledFont, CompileOptions } from './types';

/** The share of a cold export that goes to resolving outlines. */
const RESOLUTION_PROGRESS = 0.6;

function refuseIncompleteFont(font: Font, hasDrawnGlyph: boolean): void {
  const hasFamilyName = font.familyName.trim() !== '';
  if (!hasDrawnGlyph) {
    throw new UserError(
      'Draw at least one glyph',
      hasFamilyName
        ? 'Open Glyphs and tap a letter to draw it.'
        : 'The font also needs a family name, which you can enter in Font info.',
    );
  }
  if (!hasFamilyName) throw new UserError('Give the font a family name', 'Enter one in Font info.');
}

/** The refusals of `compileFont`, as far as they can be told without resolving an outline. */
export function assertExportable(font: Font): void {
  refuseIncompleteFont(font, Object.values(font.glyphs).some(hasFilledDrawing));
}

/** Generated glyphs, such as `.notdef`, do not count. */
export function countVisibleGlyphs(font: Font, rules: LayoutRules): number {
  return rules.glyphs.filter(({ id, bounds }) => id in font.glyphs && bounds !== null).length;
}

/** Throws `UserError` for a font without a drawn glyph or a family name. */
export function* compileFont(font: Font, options: CompileOptions): Task<CompiledFont> {
  const rules = yield* scaleProgress(buildLayoutRulesInSteps(font), 0, RESOLUTION_PROGRESS);
  const hasDrawnGlyph = rules.glyphs.some(
    ({ id, status }) => id in font.glyphs && status === 'drawn',
  );
  refuseIncompleteFont(font, hasDrawnGlyph);
  const bytes = yield* scaleProgress(
    compileLayoutRules(font, rules, options),
    RESOLUTION_PROGRESS,
    1,
  );
  const { postScriptName, fullName, uniqueId } = getFontNames(font);
  return {
    bytes,
    fileName: getFontFileName(font, options.format),
    mimeType: `font/${options.format}`,
    postScriptName,
    fullName,
    uniqueId,
    glyphCount: countVisibleGlyphs(font, rules),
  };
}
