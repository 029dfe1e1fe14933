/** Resolves references, styles and transforms into a tree of the visible elements. */
import { composeTransforms, createTranslation, IDENTITY_TRANSFORM } from '../../geometry/transform';
import type { Contour } from '../../geometry/types';
import type { Task } from '../../runtime/task';
import type { XmlElement } from '../xml';
import type { SvgDocument } from './document';
import { readElementName } from './element-names';
import {
  createComplexityError,
  createDamageError,
  MAX_ATTRIBUTE_LENGTH,
  MAX_ELEMENT_COUNT,
  MAX_POINT_COUNT,
  MAX_POINTS_PER_ELEMENT,
  MAX_RENDER_DEPTH,
} from './limits';
import { createPaints, hasPatternFill, type RenderState } from './paints';
import { readShapeContours } from './shapes';
import { computeStyle } from './styles';
import type { Clip, Paint, Scene, SceneNode, UnsupportedContent } from './types';
import {
  getHrefId,
  getSize,
  getTagName,
  getViewBoxTransform,
  parseLength,
  parseOpacity,
  parseTransform,
  parseUrlReference,
  parseViewBox,
} from './values';

const CONTAINER_TAGS = ['svg', 'g', 'a', 'switch', 'use'];
const SHAPE_TAGS = ['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'];
const UNSUPPORTED_CONTENT_BY_TAG = new Map<string, UnsupportedContent>([
  ['text', 'text'],
  ['flowRoot', 'text'],
  ['image', 'image'],
]);
const RENDERED_TAGS = new Set([
  ...CONTAINER_TAGS,
  ...SHAPE_TAGS,
  ...UNSUPPORTED_CONTENT_BY_TAG.keys(),
]);

/** The size that CSS gives a document without one. */
const DEFAULT_VIEWPORT = { width: 300, height: 150 };

interface Traversal {
  readonly svg: SvgDocument;
  readonly unsupportedContent: Set<UnsupportedContent>;
  elementCount: number;
  attributeLength: number;
  pointCount: number;
}

export function listPaints(node: SceneNode): readonly Paint[] {
  return node.children.length === 0 ? node.paints : node.children.flatMap(listPaints);
}

function isRendered(element: XmlElement): boolean {
  return RENDERED_TAGS.has(getTagName(element));
}

function countElement(element: XmlElement, traversal: Traversal): void {
  traversal.elementCount += 1;
  // An embedded picture is a long attribute that is never parsed.
  const values = getTagName(element) === 'image' ? [] : Object.values(element.attributes);
  for (const value of values) traversal.attributeLength += value.length;
  const { elementCount, attributeLength } = traversal;
  if (elementCount > MAX_ELEMENT_COUNT || attributeLength > MAX_ATTRIBUTE_LENGTH) {
    throw createComplexityError();
  }
}

function enterElement(element: XmlElement, parent: RenderState, traversal: Traversal): RenderState {
  if (parent.lineage.includes(element)) throw createDamageError('a shape that contains itself');
  if (parent.lineage.length > MAX_RENDER_DEPTH) throw createComplexityError();
  countElement(element, traversal);
  const lineage = [element, ...parent.lineage];
  const style = computeStyle(lineage, parent.style, traversal.svg.styleSheet);
  const transform = composeTransforms(parseTransform(style.transform), parent.transform);
  const opacity = parent.opacity * parseOpacity(style.opacity);
  return { ...parent, lineage, style, transform, opacity };
}

/** Applies the position of a `use` or nested `svg`, and the view box of an `svg` or `symbol`. */
function enterViewport(state: RenderState): RenderState {
  const [element, parent] = state.lineage;
  if (!element || !parent || !['svg', 'symbol', 'use'].includes(getTagName(element))) return state;
  const { attributes } = element;
  const { width, height } = state.viewport;
  const position = createTranslation(
    parseLength(attributes.x, width) ?? 0,
    parseLength(attributes.y, height) ?? 0,
  );
  const transform = composeTransforms(position, state.transform);
  const viewBox = parseViewBox(attributes.viewBox);
  if (!viewBox) return { ...state, transform };

  const instance = getTagName(parent) === 'use' ? parent.attributes : {};
  const size = {
    width: parseLength(instance.width ?? attributes.width, width) ?? width,
    height: parseLength(instance.height ?? attributes.height, height) ?? height,
  };
  const viewBoxTransform = getViewBoxTransform(viewBox, size, attributes.preserveAspectRatio);
  return {
    ...state,
    transform: composeTransforms(viewBoxTransform, transform),
    viewport: getSize(viewBox),
  };
}

function listRenderedChildren(element: XmlElement, svg: SvgDocument): XmlElement[] {
  if (getTagName(element) === 'use') {
    const target = svg.elementsById.get(getHrefId(element) ?? '');
    return target && (isRendered(target) || getTagName(target) === 'symbol') ? [target] : [];
  }
  const children = element.children.filter(isRendered);
  if (getTagName(element) !== 'switch') return children;
  return children.filter(({ attributes }) => !attributes.requiredExtensions).slice(0, 1);
}

function* readChildren(state: RenderState, traversal: Traversal): Task<SceneNode[]> {
  const nodes: SceneNode[] = [];
  for (const child of listRenderedChildren(state.lineage[0]!, traversal.svg)) {
    const node = yield* readNode(child, state, traversal);
    if (node) nodes.push(node);
  }
  return nodes;
}

function* readClips(state: RenderState, traversal: Traversal): Task<readonly Clip[]> {
  let { clips } = state;
  for (const reference of [state.style['clip-path'], state.style.mask]) {
    const element = traversal.svg.elementsById.get(parseUrlReference(reference) ?? '');
    if (!element || !['clipPath', 'mask'].includes(getTagName(element))) continue;
    const { clipPathUnits, maskContentUnits } = element.attributes;
    if ((clipPathUnits ?? maskContentUnits) === 'objectBoundingBox') continue;
    const isInClipPath = getTagName(element) === 'clipPath';
    // The content inherits its style from the root, not from the element that it clips.
    const rootStyle = computeStyle([traversal.svg.root], {}, traversal.svg.styleSheet);
    const outerState = { ...state, style: rootStyle, opacity: 1, clips: [], isInClipPath };
    const contentState = enterElement(element, outerState, traversal);
    const paints = (yield* readChildren(contentState, traversal)).flatMap(listPaints);
    const usesLuminance = !isInClipPath && contentState.style['mask-type'] !== 'alpha';
    // A clip of unsupported content, such as a picture, is skipped instead of hiding the drawing.
    if (paints.length > 0) clips = [...clips, { paints, usesLuminance }];
  }
  return clips;
}

function countPoints(contours: readonly Contour[], traversal: Traversal): void {
  const count = contours.reduce((sum, { points }) => sum + points.length, 0);
  traversal.pointCount += count;
  if (count > MAX_POINTS_PER_ELEMENT || traversal.pointCount > MAX_POINT_COUNT) {
    throw createComplexityError();
  }
}

function readPaints(element: XmlElement, state: RenderState, traversal: Traversal): Paint[] {
  const { svg, unsupportedContent } = traversal;
  if (state.style.visibility === 'hidden' || state.style.visibility === 'collapse') return [];
  const content = UNSUPPORTED_CONTENT_BY_TAG.get(getTagName(element));
  if (content) unsupportedContent.add(content);
  const contours = readShapeContours(element, state.viewport);
  if (contours.length > 0 && hasPatternFill(state.style, svg)) unsupportedContent.add('image');
  countPoints(contours, traversal);
  const paints = createPaints(contours, state, svg);
  const dashedPaint = paints.find((paint) => paint.contours.length > contours.length);
  if (dashedPaint) countPoints(dashedPaint.contours, traversal);
  return paints;
}

/** Returns `null` for an element that paints nothing. */
function* readNode(
  element: XmlElement,
  parent: RenderState,
  traversal: Traversal,
): Task<SceneNode | null> {
  yield 0;
  const entered = enterElement(element, parent, traversal);
  if (entered.style.display === 'none' || entered.opacity === 0) return null;
  const state = enterViewport({ ...entered, clips: yield* readClips(entered, traversal) });
  const tagName = getTagName(element);
  const isContainer = tagName === 'symbol' || CONTAINER_TAGS.includes(tagName);
  const children = isContainer ? yield* readChildren(state, traversal) : [];
  const paints = isContainer ? [] : readPaints(element, state, traversal);
  if (children.length === 0 && paints.length === 0) return null;
  if (element === traversal.svg.root) return { name: null, paints, children };

  const name = readElementName(element, (id) => traversal.svg.elementsById.has(id));
  if (tagName !== 'use') return { name, paints, children };
  // An instance replaces its target, whose name applies only if the instance has none.
  return { ...children[0]!, name: name ?? children[0]!.name };
}

export function* readScene(svg: SvgDocument): Task<Scene> {
  const traversal: Traversal = {
    svg,
    unsupportedContent: new Set(),
    elementCount: 0,
    attributeLength: 0,
    pointCount: 0,
  };
  const initialState: RenderState = {
    lineage: [],
    style: {},
    transform: IDENTITY_TRANSFORM,
    opacity: 1,
    clips: [],
    viewport: svg.viewBox ? getSize(svg.viewBox) : DEFAULT_VIEWPORT,
    isInClipPath: false,
  };
  const root = yield* readNode(svg.root, initialState, traversal);
  return {
    root: root ?? { name: null, paints: [], children: [] },
    viewBox: svg.viewBox,
    unsupportedContent: [...traversal.unsupportedContent],
  };
}
