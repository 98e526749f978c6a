import * as v from 'valibot';

import { itemKeySchema } from '../schemas';

/** Records the quantity that a line had when it was ticked. */
export const tickSchema = v.object({
  itemKey: itemKeySchema,
  quantity: v.pipe(v.number(), v.finite(), v.minValue(0)),
});

export type Tick = v.InferOutput<typeof tickSchema>;

/** A tick stops counting when the quantity of its line rises above `tickedQuantity`. */
export function isTickCurrent(tickedQuantity: number | undefined, quantity: number): boolean {
  return tickedQuantity !== undefined && tickedQuantity >= quantity;
}
