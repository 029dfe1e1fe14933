import type { AutoSpacingSettings, Font } from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';
import { createClassicMethod } from './classic';
import { createOpticalMethod } from './optical';
import type { SpacingMethod } from './types';

type MethodName = AutoSpacingSettings['method'];

export const DEFAULT_KERNING_STRENGTHS: Readonly<Record<MethodName, number>> = {
  optical: 0.7,
  classic: 0.5,
};

const METHOD_FACTORIES = {
  optical: memoizeByIdentity(createOpticalMethod),
  classic: memoizeByIdentity(createClassicMethod),
};

/** Returns the same object, with its cached measurements, for the same `font`. */
export function getSpacingMethod(font: Font, methodName: MethodName): SpacingMethod {
  return METHOD_FACTORIES[methodName](font);
}
