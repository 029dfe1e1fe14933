/** Converts the contours and components of every glyph, and checks them against the limits. */
import { MAX_COMPONENT_DEPTH, MAX_EXPANDED_COMPONENT_COUNT } from '../../font/check-references';
import { getPointBounds } from '../../geometry/bounds';
import { getDeterminant, transformOutline, transformPoint } from '../../geometry/transform';
import type { Bounds, Contour, Transform } from '../../geometry/types';
import { UserError } from '../../runtime/user-error';
import { containsBounds } from '../svg/extents';
import { importContour, type ImportedContour } from './contours';
import { addNote, type ImportNotes } from './import-notes';
import {
  MAX_CONTOUR_COUNT,
  MAX_COORDINATE,
  MAX_GLYPH_CONTOUR_COUNT,
  MAX_GLYPH_POINT_COUNT,
} from './limits';
import { getContourExtent, type ContourExtent } from './shapes';
import type { SourceComponent, SourceGlyph } from './types';

export interface ImportedOutline {
  readonly contours: readonly ImportedContour[];
  readonly components: readonly SourceComponent[];
  /** Of every contour, with components expanded. */
  readonly extents: readonly ContourExtent[];
  /** With components expanded. */
  readonly pointCount: number;
  /** Including those of its components. */
  readonly componentCount: number;
  /** The number of component levels below the glyph. */
  readonly componentDepth: number;
}

const GLYPH_ADVICE = 'Fix or remove that glyph in the editor that made it, and retry.';

function refuseGlyph(glyphName: string, reason: string): never {
  throw new UserError(`Glyph “${glyphName}” ${reason}`, GLYPH_ADVICE);
}

/** A mirrored component keeps its direction, as in `transformOutline`. */
function transformExtent({ bounds, area }: ContourExtent, transform: Transform): ContourExtent {
  const corners = [
    { x: bounds.xMin, y: bounds.yMin },
    { x: bounds.xMin, y: bounds.yMax },
    { x: bounds.xMax, y: bounds.yMin },
    { x: bounds.xMax, y: bounds.yMax },
  ].map((corner) => transformPoint(corner, transform));
  const areaScale = Math.abs(getDeterminant(transform));
  return { bounds: getPointBounds(corners)!, area: area * areaScale };
}

const COORDINATE_BOUNDS: Bounds = {
  xMin: -MAX_COORDINATE,
  yMin: -MAX_COORDINATE,
  xMax: MAX_COORDINATE,
  yMax: MAX_COORDINATE,
};

function isCounterOf(inner: ContourExtent, outer: ContourExtent): boolean {
  return inner.area * outer.area < 0 && containsBounds(outer.bounds, inner.bounds);
}

/**
 * Whether an outer contour of one part (the glyph's own contours, or one component) cuts a counter
 * into another part, as the digit of ❶ does. Uniting the parts would fill that counter.
 */
function hasCounterAcrossParts(parts: readonly (readonly ContourExtent[])[]): boolean {
  if (parts.length < 2) return false;
  const outerParts = parts.map((part) =>
    part.filter((inner) => !part.some((outer) => isCounterOf(inner, outer))),
  );
  return outerParts.some((part) =>
    part.some((inner) =>
      outerParts.some((other) => other !== part && other.some((one) => isCounterOf(inner, one))),
    ),
  );
}

/** Returns a function that converts the named glyph, once, after the glyphs that it refers to. */
export function createOutlineImporter(
  glyphsByName: ReadonlyMap<string, SourceGlyph>,
  notes: ImportNotes,
): (glyphName: string) => ImportedOutline {
  const outlines = new Map<string, ImportedOutline>();
  const pendingNames = new Set<string>();
  let totalContourCount = 0;

  function expandComponent({ baseName, transform }: SourceComponent): Contour[] {
    const base = importOutline(baseName);
    const contours = base.contours.map(({ contour }) => contour);
    return transformOutline([...contours, ...base.components.flatMap(expandComponent)], transform);
  }

  function convertOutline(glyph: SourceGlyph): ImportedOutline {
    const contours = glyph.contours
      .filter((points) => points.length > 0)
      .map((points) => importContour(points, glyph.name));
    const components = glyph.components.filter(({ baseName }) => glyphsByName.has(baseName));
    if (components.length < glyph.components.length) {
      addNote(notes, 'missingComponents', glyph.name);
    }

    const bases = components.map(({ baseName }) => importOutline(baseName));
    let pointCount = contours.reduce((sum, { contour }) => sum + contour.points.length, 0);
    let contourCount = contours.length;
    let componentCount = 0;
    let componentDepth = 0;
    for (const base of bases) {
      pointCount += base.pointCount;
      componentCount += base.componentCount + 1;
      contourCount += base.extents.length;
      componentDepth = Math.max(componentDepth, base.componentDepth + 1);
    }
    if (componentDepth > MAX_COMPONENT_DEPTH) refuseGlyph(glyph.name, 'is nested too deeply');
    if (componentCount > MAX_EXPANDED_COMPONENT_COUNT)
      refuseGlyph(glyph.name, 'has too many components');
    if (pointCount > MAX_GLYPH_POINT_COUNT || contourCount > MAX_GLYPH_CONTOUR_COUNT) {
      refuseGlyph(glyph.name, 'has too many points');
    }

    totalContourCount += contourCount;
    if (totalContourCount > MAX_CONTOUR_COUNT)
      throw new UserError('This font has too many contours');

    const parts = [
      contours.map(({ contour }) => getContourExtent(contour)),
      ...bases.map((base, index) =>
        base.extents.map((extent) => transformExtent(extent, components[index]!.transform)),
      ),
    ].filter((part) => part.length > 0);
    const extents = parts.flat();
    const isInRange =
      extents.every(({ bounds }) => containsBounds(COORDINATE_BOUNDS, bounds)) &&
      components.every(({ transform }) =>
        transform.every((one) => Math.abs(one) <= MAX_COORDINATE),
      );
    if (!isInRange) {
      refuseGlyph(glyph.name, 'has points too far from the baseline for a font');
    }
    const outline = { contours, components, extents, pointCount, componentCount, componentDepth };
    if (!hasCounterAcrossParts(parts)) return outline;

    addNote(notes, 'decomposedGlyphs', glyph.name);
    const expanded = components.flatMap(expandComponent).map((contour) => ({ contour, source: 0 }));
    return { ...outline, contours: [...contours, ...expanded], components: [] };
  }

  function importOutline(glyphName: string): ImportedOutline {
    const knownOutline = outlines.get(glyphName);
    if (knownOutline) return knownOutline;
    if (pendingNames.has(glyphName)) refuseGlyph(glyphName, 'contains itself as a component');
    if (pendingNames.size > MAX_COMPONENT_DEPTH) refuseGlyph(glyphName, 'is nested too deeply');
    pendingNames.add(glyphName);
    const outline = convertOutline(glyphsByName.get(glyphName)!);
    pendingNames.delete(glyphName);
    outlines.set(glyphName, outline);
    return outline;
  }

  return importOutline;
}
