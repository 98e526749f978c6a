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

export function getTickedQuantity(ticks: readonly Tick[], itemKey: string): number | undefined {
  return ticks.find((tick) => tick.itemKey === itemKey)?.quantity;
}

/** `lines` need only the two fields that a tick has. */
export function countTickedLines(lines: readonly Tick[], ticks: readonly Tick[]): number {
  const quantities = new Map(ticks.map((tick) => [tick.itemKey, tick.quantity]));
  return lines.filter((line) => isTickCurrent(quantities.get(line.itemKey), line.quantity)).length;
}
