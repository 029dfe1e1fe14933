import { compileFont } from '@/core/compiler/compile-font';
import { getFontNames } from '@/core/compiler/font-names';
import { FONT_FORMATS } from '@/core/compiler/types';
import { copyProject } from '@/core/font/family';
import type { Font } from '@/core/font/types';
import { PROJECT_FILE_EXTENSION } from '@/core/formats/project/layout';
import { writeProjectFile } from '@/core/formats/project/write-project-file';
import type { ImportContext } from '@/core/formats/sources/open-source';
import { completeTask } from '@/core/runtime/task';
import { UserError } from '@/core/runtime/user-error';
import { autoKernFont } from '@/core/spacing/auto-kern';
import { autoSpaceFont } from '@/core/spacing/auto-space';
import { deriveStyle, type DerivedStyle } from '@/core/styling/derive-style';

export interface BuildOptions {
  readonly autoSpaces: boolean;
  readonly autoKerns: boolean;
  readonly derivedStyles: readonly DerivedStyle[];
}

export interface OutputFile {
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

function applySpacing(font: Font, { autoSpaces, autoKerns }: BuildOptions): Font {
  const spacedFont = autoSpaces ? completeTask(autoSpaceFont(font)) : font;
  return autoKerns ? completeTask(autoKernFont(spacedFont)) : spacedFont;
}

/** Derived styles start from the Regular, or else from the first style. */
function deriveStyles(fonts: readonly Font[], options: BuildOptions, context: ImportContext) {
  const source = fonts.find((font) => getFontNames(font).styleName === 'Regular') ?? fonts[0]!;
  return options.derivedStyles.map((style) =>
    copyProject(completeTask(deriveStyle(source, style)), context.createId(), context.timestamp),
  );
}

function refuseRepeatedStyle(fonts: readonly Font[]): void {
  const fullNames = fonts.map((font) => getFontNames(font).fullName);
  const repeatedName = fullNames.find((name, index) => fullNames.indexOf(name) < index);
  if (repeatedName) throw new UserError(`This family already has ${repeatedName}`);
}

/** Each style in all four formats, and one project file with all styles. */
export function buildFiles(
  inputFonts: readonly Font[],
  options: BuildOptions,
  context: ImportContext,
): OutputFile[] {
  const spacedFonts = inputFonts.map((font) => applySpacing(font, options));
  const fonts = [...spacedFonts, ...deriveStyles(spacedFonts, options, context)];
  refuseRepeatedStyle(fonts);
  const { timestamp } = context;
  const fontFiles = fonts.flatMap((font) =>
    FONT_FORMATS.map((format) =>
      completeTask(compileFont(font, { format, includesColor: true, timestamp })),
    ),
  );
  const [familyPart] = getFontNames(fonts[0]!).postScriptName.split('-');
  const projectFile = {
    fileName: `${familyPart}.${PROJECT_FILE_EXTENSION}`,
    bytes: completeTask(writeProjectFile(fonts)),
  };
  return [...fontFiles, projectFile];
}
