import type { DesignAxis } from '../../font/source-types';
import { UserError } from '../../runtime/user-error';
import { MAX_AXIS_COUNT, MAX_INSTANCE_COUNT } from './limits';

type Mapping = DesignAxis['map'];

/** Each source and each instance holds a coordinate per axis, so the counts multiply. */
export function checkDesignspaceSize(
  fileName: string,
  axisCount: number,
  locationCount: number,
): void {
  if (axisCount > MAX_AXIS_COUNT || locationCount > MAX_INSTANCE_COUNT) {
    throw new UserError(`${fileName} has too many axes or instances`);
  }
}

/** Piecewise linear; beyond its ends, `mapping` continues with slope 1. */
function applyMapping(mapping: Mapping, value: number): number {
  const pairs = [...mapping].sort((first, second) => first[0] - second[0] || first[1] - second[1]);
  const upperIndex = pairs.findIndex(([input]) => input >= value);
  const upper = pairs[upperIndex];
  const lower = pairs[upper ? upperIndex - 1 : pairs.length - 1];
  if (upper && lower && upper[0] !== value) {
    return lower[1] + ((value - lower[0]) / (upper[0] - lower[0])) * (upper[1] - lower[1]);
  }
  const end = upper ?? lower;
  return end ? end[1] + (value - end[0]) : value;
}

export function convertToDesign(mapping: Mapping, userValue: number): number {
  return applyMapping(mapping, userValue);
}

export function convertToUser(mapping: Mapping, designValue: number): number {
  return applyMapping(
    mapping.map(([user, design]) => [design, user]),
    designValue,
  );
}
