import * as v from 'valibot';

import {
  CUSTOM_QUANTITY_RANGE,
  MAX_CUSTOM_LINE_NAME_LENGTH,
  MAX_CUSTOM_LINE_UNIT_LENGTH,
} from '../../constants/limits';
import { createNameSchema, createNumberSchema, idSchema, priceCentsSchema } from '../schemas';

/** A line of the user's own, such as labor or leaf guards. */
export const customLineSchema = v.object({
  id: idSchema,
  name: createNameSchema(MAX_CUSTOM_LINE_NAME_LENGTH),
  quantity: createNumberSchema(CUSTOM_QUANTITY_RANGE),
  unit: createNameSchema(MAX_CUSTOM_LINE_UNIT_LENGTH),
  unitPriceCents: v.nullable(priceCentsSchema),
});

export type CustomLine = v.InferOutput<typeof customLineSchema>;

export function getCustomItemKey(line: CustomLine): string {
  return `custom_${line.id}`;
}
