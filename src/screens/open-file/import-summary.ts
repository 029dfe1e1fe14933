/** Words for what an import brings over, leaves out and changes. */
import { countKerningPairs } from '@/core/font/kerning-lookup';
import type { Font } from '@/core/font/types';
import type { ImportNoteKind, ImportNotes } from '@/core/formats/sources/import-notes';
import { capitalizeText, formatCount, formatList } from '@/ui/format';

export interface SummaryItem {
  readonly title: string;
  readonly detail: string;
}

export interface ImportSummary {
  readonly imported: readonly SummaryItem[];
  readonly omitted: readonly SummaryItem[];
  readonly changed: readonly SummaryItem[];
}

/** `describe` receives the note's subjects as a readable list. */
type NoteWording = readonly [title: string, describe: (subjects: string) => string];

const MAX_LISTED_SUBJECT_COUNT = 4;
/** A designer wants to see each feature that is left out. */
const MAX_LISTED_FEATURE_COUNT = 30;

const FEATURE_NAMES: ReadonlyMap<string, string> = new Map([
  ['calt', 'contextual alternates'],
  ['case', 'forms for capitals'],
  ['ccmp', 'composition rules'],
  ['dlig', 'optional ligatures'],
  ['frac', 'fractions'],
  ['kern', 'kerning written as code'],
  ['locl', 'local forms'],
  ['mark', 'mark positions written as code'],
  ['ordn', 'ordinals'],
  ['smcp', 'small capitals'],
  ['subs', 'subscripts'],
  ['sups', 'superscripts'],
  ['swsh', 'swashes'],
]);

/** The well-known features come first, in words. */
function formatFeatures(tags: readonly string[]): string {
  const known = tags.filter((tag) => FEATURE_NAMES.has(tag));
  const others = tags.filter((tag) => !FEATURE_NAMES.has(tag));
  const names = known.map((tag) => `${FEATURE_NAMES.get(tag)} (${tag})`);
  return formatList(
    [...names.map((name, index) => (index === 0 ? capitalizeText(name) : name)), ...others],
    MAX_LISTED_FEATURE_COUNT,
  );
}

const OMISSIONS = {
  featureCode: ['Other feature code', (names) => `${names}.`],
  interpolation: [
    'Interpolation',
    () => 'Each master is edited on its own. Axes and instances return in Share as UFO.',
  ],
  layers: [
    'Background and other layers',
    (names) => (names ? `Left out: ${names}.` : 'Only the main layer is used.'),
  ],
  colorLayers: ['Colour layers', () => 'Only the plain outlines are used.'],
  smartComponents: [
    'Smart component settings',
    (names) => `The default shape is used in ${names}.`,
  ],
  pathEffects: [
    'Corner components and strokes',
    (names) => `The plain paths are used in ${names}.`,
  ],
  hints: ['Hints', () => 'Alignment zones, stems and TrueType instructions.'],
  directionalKerning: [
    'Right-to-left and vertical kerning',
    () => 'The app sets text left to right.',
  ],
  otherGroups: ['Groups that are not for kerning', (names) => names],
  fontInfo: [
    'Other font info',
    () => 'Such as vendor, line spacing overrides and export settings.',
  ],
  editorData: ['Editor extras', () => 'Guides, notes, images, colour labels and plug-in data.'],
  missingFiles: ['Files that are not included', (names) => names],
  missingComponents: ['Components without a glyph', (names) => `In ${names}.`],
  missingLayers: ['Glyphs that a master lacks', (names) => `${names} will be empty there.`],
  unusedKerning: ['Kerning of missing or doubly grouped glyphs', (names) => names],
  duplicateCodePoints: ['Repeated or invalid Unicode values', (names) => `In ${names}.`],
  duplicateAnchors: ['Unnamed or repeated anchors', (names) => `In ${names}.`],
} satisfies Partial<Record<ImportNoteKind, NoteWording>>;

const CHANGES = {
  renamedGlyphs: [
    'Some glyphs get production names',
    (names) => `${names}. Share as UFO restores their names.`,
  ],
  skippedGlyphs: [
    'Non-exporting glyphs have no character',
    (names) => `${names}. They stay available as components.`,
  ],
  decomposedGlyphs: ['Components that cut holes are decomposed', (names) => `In ${names}.`],
  adjustedValues: ['Values are rounded or brought into range', (names) => `Affects ${names}.`],
} satisfies Record<Exclude<ImportNoteKind, keyof typeof OMISSIONS>, NoteWording>;

function formatSubjects(subjects: readonly string[]): string {
  return formatList(subjects, MAX_LISTED_SUBJECT_COUNT);
}

function describeNotes(wordings: Record<string, NoteWording>, notes: ImportNotes): SummaryItem[] {
  return Object.entries(wordings).flatMap(([kind, [title, describe]]) => {
    const subjects = notes.get(kind as ImportNoteKind);
    if (!subjects) return [];
    const format = kind === 'featureCode' ? formatFeatures : formatSubjects;
    return { title, detail: describe(format([...subjects])) };
  });
}

function describeContent(fonts: readonly Font[]): SummaryItem[] {
  /** `null` when no style has any. */
  function formatLargest(count: (font: Font) => number, singular: string): string | null {
    const counts = fonts.map(count);
    const largest = Math.max(...counts);
    if (largest === 0) return null;
    return `${counts.every((one) => one === largest) ? '' : 'up to '}${formatCount(largest, singular)}`;
  }
  const perStyle = fonts.length > 1 ? ' per style' : '';
  const glyphs = formatLargest((font) => Object.keys(font.glyphs).length, 'glyph');
  const pairs = formatLargest(countKerningPairs, 'kerning pair');
  const features = [
    formatLargest((font) => font.features.ligatures.length, 'ligature'),
    formatLargest(
      (font) => font.features.alternates.flatMap((one) => one.alternateIds).length,
      'alternate',
    ),
    formatLargest((font) => font.features.stylisticSets.length, 'stylistic set'),
  ].filter((text) => text !== null);

  const items = [
    glyphs && {
      title: capitalizeText(glyphs) + perStyle,
      detail: 'Outlines with their nodes, components, anchors and widths.',
    },
    pairs && { title: capitalizeText(pairs) + perStyle, detail: 'With groups and exceptions.' },
    features.length > 0 && {
      title: 'Features',
      detail: `${capitalizeText(formatList(features))}.`,
    },
    { title: 'Names, metrics and credits', detail: 'Version, designer, copyright and licence.' },
  ];
  return items.flatMap((item) => item || []);
}

export function summarizeImport(fonts: readonly Font[], notes: ImportNotes): ImportSummary {
  return {
    imported: describeContent(fonts),
    omitted: describeNotes(OMISSIONS, notes),
    changed: describeNotes(CHANGES, notes),
  };
}
