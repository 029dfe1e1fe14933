/** Everything in a source that an import leaves out or changes. */

export type ImportNoteKind =
  | 'featureCode'
  | 'layers'
  | 'interpolation'
  | 'hints'
  | 'editorData'
  | 'fontInfo'
  | 'colorLayers'
  | 'smartComponents'
  | 'pathEffects'
  | 'directionalKerning'
  | 'otherGroups'
  | 'missingFiles'
  | 'missingComponents'
  | 'missingLayers'
  | 'unusedKerning'
  | 'duplicateCodePoints'
  | 'duplicateAnchors'
  | 'renamedGlyphs'
  | 'decomposedGlyphs'
  | 'skippedGlyphs'
  | 'adjustedValues';

/** For each kind that occurred, the names of the affected glyphs, features, layers or fields. */
export type ImportNotes = Map<ImportNoteKind, Set<string>>;

export function addNote(notes: ImportNotes, kind: ImportNoteKind, subject?: string): void {
  const subjects = notes.get(kind) ?? new Set<string>();
  notes.set(kind, subjects);
  if (subject !== undefined) subjects.add(subject);
}

export function copyNotes(notes: ImportNotes): ImportNotes {
  return new Map(Array.from(notes, ([kind, subjects]) => [kind, new Set(subjects)]));
}
