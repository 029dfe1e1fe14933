/** Writes an imported designspace again, for the masters that are in the export. */
import type { DesignAxis, DesignLocation, DesignRule, Designspace } from '../../font/source-types';
import { convertToDesign, convertToUser } from '../sources/axes';
import { formatDocument, formatElement } from './format-xml';

export interface ExportedMaster {
  readonly fileName: string;
  readonly familyName: string;
  readonly styleName: string;
  readonly location: DesignLocation;
  readonly glyphNames: ReadonlySet<string>;
}

function getCoordinate(location: DesignLocation, axis: DesignAxis): number {
  const value = location[axis.name];
  return typeof value === 'number' ? value : convertToDesign(axis.map, axis.default);
}

/** A compiler needs a master at the default location, and the user may not have imported that one. */
function moveDefaults(
  axes: readonly DesignAxis[],
  masters: readonly ExportedMaster[],
): DesignAxis[] {
  const measureOffset = ({ location }: ExportedMaster) =>
    axes.reduce((sum, axis) => {
      const userValue = convertToUser(axis.map, getCoordinate(location, axis));
      return sum + Math.abs(userValue - axis.default) / (axis.maximum - axis.minimum || 1);
    }, 0);
  const { location } = masters.reduce((nearest, master) =>
    measureOffset(master) < measureOffset(nearest) ? master : nearest,
  );
  return axes.map((axis) => ({
    ...axis,
    default: convertToUser(axis.map, getCoordinate(location, axis)),
  }));
}

function formatAxis(axis: DesignAxis): string[] {
  const { tag, name, minimum, maximum, values } = axis;
  const range = values ? { values: values.join(' ') } : { minimum, maximum };
  return formatElement(
    'axis',
    { tag, name, ...range, default: axis.default },
    axis.map.flatMap(([input, output]) => formatElement('map', { input, output })),
  );
}

function formatRule(rule: DesignRule, masters: readonly ExportedMaster[]): string[] {
  const substitutions = rule.substitutions.filter((names) =>
    masters.some(({ glyphNames }) => names.every((name) => glyphNames.has(name))),
  );
  if (substitutions.length === 0) return [];
  return formatElement('rule', { name: rule.name }, [
    ...rule.conditionSets.flatMap((conditions) =>
      formatElement(
        'conditionset',
        {},
        conditions.flatMap(({ axisName, minimum, maximum }) =>
          formatElement('condition', { name: axisName, minimum, maximum }),
        ),
      ),
    ),
    ...substitutions.flatMap(([name, other]) => formatElement('sub', { name, with: other })),
  ]);
}

/** `masters` must not be empty. */
export function writeDesignspace(
  { axes, instances, rules }: Designspace,
  masters: readonly ExportedMaster[],
): string {
  const formatLocation = (location: DesignLocation) =>
    formatElement(
      'location',
      {},
      axes.flatMap((axis) =>
        formatElement('dimension', { name: axis.name, xvalue: getCoordinate(location, axis) }),
      ),
    );
  const formatList = (name: string, lines: string[]) =>
    lines.length > 0 ? formatElement(name, {}, lines) : [];
  const familyname = masters[0]!.familyName;
  const sourceLines = masters.flatMap(({ fileName, styleName, location }) =>
    formatElement(
      'source',
      { filename: fileName, name: fileName, familyname, stylename: styleName },
      formatLocation(location),
    ),
  );
  const instanceLines = instances.flatMap(({ styleName, location }) =>
    formatElement(
      'instance',
      { name: `${familyname} ${styleName}`, familyname, stylename: styleName },
      formatLocation(location),
    ),
  );
  const format = axes.some((axis) => axis.values) ? '5.0' : '4.1';
  return formatDocument(
    formatElement('designspace', { format }, [
      ...formatList('axes', moveDefaults(axes, masters).flatMap(formatAxis)),
      ...formatList(
        'rules',
        rules.flatMap((rule) => formatRule(rule, masters)),
      ),
      ...formatList('sources', sourceLines),
      ...formatList('instances', instanceLines),
    ]),
  );
}
