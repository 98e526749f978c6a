import * as v from 'valibot';

import {
  PRICE_RANGE_CENTS,
  RAIN_RANGE_IN_HR,
  RAIN_STEP_IN_HR,
  type NumberRange,
} from '../constants/limits';

export function createNumberSchema({ min, max }: NumberRange) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range: NumberRange) {
  return v.pipe(createNumberSchema(range), v.integer());
}

export function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.maxLength(maxLength));
}

export function createNameSchema(maxLength: number) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty());
}

/** Identifiers become part of storage keys, so their alphabet is restricted. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const itemKeySchema = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const priceCentsSchema = createIntegerSchema(PRICE_RANGE_CENTS);
export const rainSchema = v.pipe(
  createNumberSchema(RAIN_RANGE_IN_HR),
  v.multipleOf(RAIN_STEP_IN_HR),
);
