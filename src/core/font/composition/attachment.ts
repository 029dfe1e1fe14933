/** How a mark finds its position. Composites, previews and GPOS all follow these rules. */
import { getCombiningClass } from '../../characters/normalization';
import { LOWER_MARKS, UPPER_MARKS } from '../../characters/thai';
import { subtractPoints } from '../../geometry/point-arithmetic';
import type { Point } from '../../geometry/types';
import type { Anchors } from '../resolved-types';

const DEFAULT_ANCHOR_NAMES = [
  'top',
  'bottom',
  'center',
  'cedilla',
  'ogonek',
  'horn',
  'voicing',
] as const;

export type DefaultAnchorName = (typeof DEFAULT_ANCHOR_NAMES)[number];

const OGONEK = 0x0328;
const ANCHOR_NAME_BY_COMBINING_CLASS: Readonly<Record<number, DefaultAnchorName>> = {
  1: 'center',
  7: 'bottom',
  8: 'voicing',
  9: 'bottom',
  202: 'cedilla',
  216: 'horn',
  220: 'bottom',
  230: 'top',
  232: 'top',
  233: 'bottom',
  234: 'top',
  240: 'bottom',
};

export interface Attachment {
  readonly anchorName: string;
  /** The mark's origin relative to the target's. */
  readonly offset: Point;
}

/** The base anchor that a combining character attaches to; `null` when Unicode does not say. */
export function findMarkAnchorName(codePoint: number): DefaultAnchorName | null {
  if (codePoint === OGONEK) return 'ogonek';
  if (UPPER_MARKS.includes(codePoint)) return 'top';
  if (LOWER_MARKS.includes(codePoint)) return 'bottom';
  return ANCHOR_NAME_BY_COMBINING_CLASS[getCombiningClass(codePoint)] ?? null;
}

/** Whether `name` is a default anchor of a base, like `top`, or of a mark, like `_top`. */
export function isDefaultAnchorName(name: string): boolean {
  return DEFAULT_ANCHOR_NAMES.some((candidate) => name === candidate || name === `_${candidate}`);
}

/** In ascending priority: an imported name such as `topUC` overrides the default names. */
export function sortAnchorNames(names: readonly string[]): string[] {
  return [
    ...DEFAULT_ANCHOR_NAMES.filter((name) => names.includes(name)),
    ...names.filter((name) => !isDefaultAnchorName(name)).sort(),
  ];
}

/** The base anchors that a mark can attach to: `top` for its `_top`. In ascending priority. */
export function listAttachingNames(markAnchors: Anchors): string[] {
  const names = Object.keys(markAnchors).filter((name) => name.startsWith('_'));
  return sortAnchorNames(names.map((name) => name.slice(1)));
}

/** Aligns the mark's `_name` anchor with the target's `name` anchor. */
export function findAttachment(targetAnchors: Anchors, markAnchors: Anchors): Attachment | null {
  const anchorName = listAttachingNames(markAnchors)
    .reverse()
    .find((name) => targetAnchors[name]);
  if (anchorName === undefined) return null;
  const offset = subtractPoints(targetAnchors[anchorName]!, markAnchors[`_${anchorName}`]!);
  return { anchorName, offset };
}
