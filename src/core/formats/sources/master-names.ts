/** Gives the masters of one file the names of linked styles. */
import { DEFAULT_STYLE_NAME } from '../../font/create-font';
import { makeUniqueName } from '../../font/family';
import { MAX_NAME_LENGTH } from '../../font/validation';
import type { SourceMaster } from './types';

function splitName(name: string): string[] {
  return name.split(/[\s\p{Cc}]+/u).filter(Boolean);
}

function joinName(words: readonly string[]): string {
  return Array.from(words.join(' ')).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Turns any text into a valid family name. */
export function formatFamilyName(text: string): string {
  return joinName(splitName(text)) || 'Untitled';
}

function countSharedWords(names: readonly string[][]): number {
  const [first = []] = names;
  const index = first.findIndex((word, at) => names.some((name) => name[at] !== word));
  return index < 0 ? first.length : index;
}

/**
 * Older sources put the weight into the family name. So the words that all family names start with
 * become the family name, and the rest moves to the style name: "Sans Black, Regular" beside
 * "Sans Inline, Italic" become "Black" and "Inline Italic" of "Sans". Family names without a shared
 * first word stay as they are.
 */
export function unifyMasterNames(masters: readonly SourceMaster[]): SourceMaster[] {
  const sharedWordCount = countSharedWords(masters.map(({ familyName }) => splitName(familyName)));
  const styleNamesByFamily = new Map<string, string[]>();
  return masters.map((master) => {
    const familyWords = splitName(master.familyName);
    const movedWords = sharedWordCount > 0 ? familyWords.splice(sharedWordCount) : [];
    const styleWords = splitName(master.styleName).filter(
      (word) => movedWords.length === 0 || ![DEFAULT_STYLE_NAME, ...movedWords].includes(word),
    );
    const familyName = formatFamilyName(familyWords.join(' '));
    const usedNames = styleNamesByFamily.get(familyName) ?? [];
    const baseName = joinName([...movedWords, ...styleWords]) || DEFAULT_STYLE_NAME;
    const styleName = makeUniqueName(baseName, usedNames);
    styleNamesByFamily.set(familyName, [...usedNames, styleName]);
    return { ...master, familyName, styleName };
  });
}
