/** Reads a designspace document, formats 3 to 5. */
import type { DesignAxis, DesignLocation, DesignRule, Designspace } from '../../font/source-types';
import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { checkDesignspaceSize, convertToDesign } from '../sources/axes';
import {
  getDictionary,
  getNumber,
  listStrings,
  requireNumber,
  SAVE_AGAIN_ADVICE,
} from '../sources/plist-values';
import { removeExtension } from '../sources/source-files';
import type { XmlElement } from '../xml';
import { LIB_KEYS } from './lib-keys';
import { findChild, listChildren, readSourceXml } from './plain-xml';
import { convertPlistElement } from './plist';

const MAX_FORMAT_VERSION = 5;

export interface DesignspaceSource {
  /** Relative to the designspace file. */
  readonly path: string;
  readonly styleName: string | undefined;
  readonly location: DesignLocation;
}

export interface DesignspaceDocument {
  readonly designspace: Designspace;
  /** Without the sources that are a layer of a UFO. */
  readonly sources: readonly DesignspaceSource[];
  readonly skippedGlyphNames: ReadonlySet<string>;
}

function readAxis(element: XmlElement, fileName: string): DesignAxis {
  const { attributes } = element;
  const readNumber = (value: unknown) => requireNumber(value, fileName);
  const values = attributes.values?.trim().split(/\s+/).map(readNumber);
  const sortedValues = values && [...values].sort((first, second) => first - second);
  return {
    name: attributes.name ?? attributes.tag ?? '',
    tag: attributes.tag ?? '',
    minimum: readNumber(sortedValues?.[0] ?? attributes.minimum),
    default: readNumber(attributes.default),
    maximum: readNumber(sortedValues?.[sortedValues.length - 1] ?? attributes.maximum),
    ...(values && { values }),
    map: listChildren(element, 'map').map((pair) => [
      readNumber(pair.attributes.input),
      readNumber(pair.attributes.output),
    ]),
  };
}

/** An axis that `owner` leaves out is at its default. */
function readLocation(owner: XmlElement, axes: DesignAxis[], fileName: string): DesignLocation {
  const dimensions = listChildren(findChild(owner, 'location'), 'dimension');
  const entries = axes.map((axis): [string, number] => {
    const values = dimensions.find(({ attributes }) => attributes.name === axis.name)?.attributes;
    const userValue = getNumber(values?.uservalue, fileName) ?? axis.default;
    return [axis.name, getNumber(values?.xvalue, fileName) ?? convertToDesign(axis.map, userValue)];
  });
  return Object.fromEntries(entries);
}

function readRule(element: XmlElement, fileName: string): DesignRule {
  const hasBareConditions = findChild(element, 'condition') !== undefined;
  const sets = [...(hasBareConditions ? [element] : []), ...listChildren(element, 'conditionset')];
  return {
    name: element.attributes.name ?? '',
    conditionSets: sets.map((set) =>
      listChildren(set, 'condition').map(({ attributes }) => ({
        axisName: attributes.name ?? '',
        minimum: getNumber(attributes.minimum, fileName) ?? null,
        maximum: getNumber(attributes.maximum, fileName) ?? null,
      })),
    ),
    substitutions: listChildren(element, 'sub').map(({ attributes }) => [
      attributes.name ?? '',
      attributes.with ?? '',
    ]),
  };
}

export function* readDesignspace(text: string, fileName: string): Task<DesignspaceDocument> {
  const root = yield* readSourceXml(text, fileName);
  if (root.name !== 'designspace') {
    throw new UserError(`${fileName} is not a designspace`, SAVE_AGAIN_ADVICE);
  }
  const { format = '3' } = root.attributes;
  if (Math.floor(requireNumber(format, fileName)) > MAX_FORMAT_VERSION) {
    throw new UserError(
      `${fileName} uses designspace version ${format}`,
      `This app opens versions up to ${MAX_FORMAT_VERSION}. Zip the UFOs without it and retry.`,
    );
  }
  const listItems = (parentName: string, name: string) =>
    listChildren(findChild(root, parentName), name);
  const locationCount =
    listItems('sources', 'source').length + listItems('instances', 'instance').length;
  checkDesignspaceSize(fileName, listItems('axes', 'axis').length, locationCount);
  const axes = listItems('axes', 'axis').map((axis) => readAxis(axis, fileName));
  const libElement = findChild(root, 'lib')?.children[0];
  const lib = getDictionary(libElement && convertPlistElement(libElement, fileName));
  return {
    designspace: {
      name: removeExtension(fileName),
      axes,
      instances: listItems('instances', 'instance').map((instance) => ({
        styleName: instance.attributes.stylename ?? instance.attributes.name ?? '',
        location: readLocation(instance, axes, fileName),
      })),
      rules: listItems('rules', 'rule').map((rule) => readRule(rule, fileName)),
    },
    sources: listItems('sources', 'source')
      .filter(({ attributes }) => !attributes.layer || attributes.layer === 'public.default')
      .map((source) => ({
        path: source.attributes.filename ?? '',
        styleName: source.attributes.stylename || undefined,
        location: readLocation(source, axes, fileName),
      })),
    skippedGlyphNames: new Set(listStrings(lib[LIB_KEYS.skippedGlyphs])),
  };
}
