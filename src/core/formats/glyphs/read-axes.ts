/** Derives a designspace from the axes, masters and instances of a Glyphs file. */
import type { DesignAxis, DesignLocation, Designspace } from '../../font/source-types';
import { inferWeightClass } from '../../font/style-names';
import { checkDesignspaceSize, convertToUser } from '../sources/axes';
import {
  getArray,
  getDictionary,
  getNumber,
  getString,
  listDictionaries,
  requireNumber,
  type Dictionary,
} from '../sources/plist-values';
import { removeExtension } from '../sources/source-files';
import { findParameter, findText, type GlyphsDocument } from './document';

type AxisName = Pick<DesignAxis, 'name' | 'tag'>;
type MapPair = DesignAxis['map'][number];

/** Format 2 stores coordinates under fixed keys, of a master or of an instance, with defaults. */
const FORMAT_2_COORDINATES = [
  ['weightValue', 'interpolationWeight', 100],
  ['widthValue', 'interpolationWidth', 100],
  ['customValue', 'interpolationCustom', 0],
  ['customValue1', 'interpolationCustom1', 0],
  ['customValue2', 'interpolationCustom2', 0],
  ['customValue3', 'interpolationCustom3', 0],
] as const;

const DEFAULT_AXES: readonly AxisName[] = [
  { name: 'Weight', tag: 'wght' },
  { name: 'Width', tag: 'wdth' },
  { name: 'Custom', tag: 'XXXX' },
];

function listDeclaredAxes({ root }: GlyphsDocument): AxisName[] {
  return listDictionaries(root.axes ?? findParameter(root, 'Axes')).map((axis, index) => ({
    name: getString(axis.name ?? axis.Name) ?? `Axis ${index + 1}`,
    tag: getString(axis.tag ?? axis.Tag) ?? 'XXXX',
  }));
}

/** `owner` is a master or an instance. */
function readCoordinate(document: GlyphsDocument, owner: Dictionary, axisIndex: number): number {
  const [masterKey = '', instanceKey = '', defaultValue = 0] =
    FORMAT_2_COORDINATES[axisIndex] ?? [];
  const value = getArray(owner.axesValues)[axisIndex] ?? owner[masterKey] ?? owner[instanceKey];
  return getNumber(value, document.fileName) ?? defaultValue;
}

function listInstances({ root }: GlyphsDocument): Dictionary[] {
  return listDictionaries(root.instances).filter(
    ({ type, exports }) => type !== 'variable' && exports !== '0',
  );
}

/** Format 3 stores a number, and format 2 a name such as `SemiBold`. */
function readWeightClass(instance: Dictionary): number {
  const text = getString(findParameter(instance, 'weightClass') ?? instance.weightClass) ?? '';
  return Number(text) || inferWeightClass(text);
}

/** The pairs without repeats, or none when a larger user value has a smaller design value. */
function normalizeMap(pairs: readonly MapPair[]): MapPair[] {
  const sorted = [...new Map(pairs)].sort((first, second) => first[0] - second[0]);
  const isIncreasing = sorted.every(
    (pair, index) => index === 0 || pair[1] > sorted[index - 1]![1],
  );
  return isIncreasing && sorted.length > 1 ? sorted : [];
}

/** From the first that gives one: Axis Mappings, Axis Location, the instances' weight classes. */
function readAxisMap(document: GlyphsDocument, axis: AxisName, axisIndex: number): MapPair[] {
  const { root, fileName } = document;
  const instances = listInstances(document);
  const readDesignValue = (owner: Dictionary) => readCoordinate(document, owner, axisIndex);
  const mappings = getDictionary(getDictionary(findParameter(root, 'Axis Mappings'))[axis.tag]);
  const candidates: MapPair[][] = [
    Object.keys(mappings).map((user) => [
      requireNumber(user, fileName),
      requireNumber(mappings[user], fileName),
    ]),
    [...instances, ...listDictionaries(root.fontMaster)].flatMap((owner) =>
      listDictionaries(findParameter(owner, 'Axis Location'))
        .filter((entry) => entry.Axis === axis.name)
        .map((entry): MapPair => [requireNumber(entry.Location, fileName), readDesignValue(owner)]),
    ),
    axis.tag === 'wght' ? instances.map((one) => [readWeightClass(one), readDesignValue(one)]) : [],
  ];
  return candidates.map(normalizeMap).find((map) => map.length > 0) ?? [];
}

function createAxis(
  document: GlyphsDocument,
  axis: AxisName,
  axisIndex: number,
  origin: Dictionary,
): DesignAxis {
  const storedMap = readAxisMap(document, axis, axisIndex);
  const createPair = (master: Dictionary): MapPair => {
    const designValue = readCoordinate(document, master, axisIndex);
    return [convertToUser(storedMap, designValue), designValue];
  };
  const masterPairs = listDictionaries(document.root.fontMaster).map(createPair);
  const minimum = Math.min(...masterPairs.map(([user]) => user));
  const maximum = Math.max(...masterPairs.map(([user]) => user));
  const innerPairs = storedMap.filter(([user]) => user >= minimum && user <= maximum);
  const map = normalizeMap([...innerPairs, ...masterPairs]);
  const isIdentity = map.every(([user, design]) => user === design);
  return { ...axis, minimum, default: createPair(origin)[0], maximum, map: isIdentity ? [] : map };
}

export interface GlyphsDesignspace {
  readonly designspace: Designspace;
  readonly readLocation: (master: Dictionary) => DesignLocation;
}

/** Leaves out the axes on which all masters agree. `origin` is the default master. */
export function deriveDesignspace(document: GlyphsDocument, origin: Dictionary): GlyphsDesignspace {
  const declaredAxes = listDeclaredAxes(document);
  checkDesignspaceSize(document.fileName, declaredAxes.length, listInstances(document).length);
  const indexedAxes = (declaredAxes.length > 0 ? declaredAxes : DEFAULT_AXES)
    .map((axis, index) => ({ axis: createAxis(document, axis, index, origin), index }))
    .filter(({ axis }) => axis.minimum < axis.maximum);
  const readLocation = (owner: Dictionary) =>
    Object.fromEntries(
      indexedAxes.map(({ axis, index }) => [axis.name, readCoordinate(document, owner, index)]),
    );

  // An instance of its own family, such as "Sans Condensed", keeps those words in its style name.
  const familyName = getString(document.root.familyName) ?? '';
  const instances = listInstances(document).map((instance) => {
    const prefix = (findText(instance, 'familyName') ?? '').replace(familyName, '');
    const styleName = `${prefix} ${getString(instance.name) ?? 'Regular'}`.trim();
    return { styleName, location: readLocation(instance) };
  });
  const axes = indexedAxes.map(({ axis }) => axis);
  const name = removeExtension(document.fileName);
  return { designspace: { name, axes, instances, rules: [] }, readLocation };
}
