import * as v from 'valibot';

import { MAX_CODE_POINT } from '../../characters/code-points';
import { MAX_COORDINATE } from './limits';

export function createNumberSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(createNumberSchema(min, max), v.integer());
}

export const coordinateSchema = createNumberSchema(-MAX_COORDINATE, MAX_COORDINATE);
export const pointSchema = v.object({ x: coordinateSchema, y: coordinateSchema });
export const codePointSchema = createIntegerSchema(0, MAX_CODE_POINT);
export const glyphIdSchema = v.pipe(v.string(), v.regex(/^g\d{1,9}$/));
export const originSchema = v.picklist(['manual', 'automatic']);
