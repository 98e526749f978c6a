import * as v from 'valibot';

import { sumBy } from '../arithmetic';
import { formatCount, formatNumber, formatPrice } from '../format';
import { itemKeySchema, priceCentsSchema } from '../schemas';
import { getCustomItemKey, type CustomLine } from './customLine';
import type { MaterialLine } from './materialLine';

export const unitPriceSchema = v.object({ priceKey: itemKeySchema, cents: priceCentsSchema });

export type UnitPrice = v.InferOutput<typeof unitPriceSchema>;

export interface OrderLine extends MaterialLine {
  /** Null until the user enters a price. */
  unitPriceCents: number | null;
  customLineId?: string;
}

export interface OrderTotal {
  totalCents: number;
  pricedCount: number;
  unpricedCount: number;
}

function convertCustomLine(line: CustomLine): OrderLine {
  return {
    itemKey: getCustomItemKey(line),
    priceKey: getCustomItemKey(line),
    group: 'Your own lines',
    name: line.name,
    description: line.name,
    quantity: line.quantity,
    unit: line.unit,
    priceUnit: line.unit,
    unitPriceCents: line.unitPriceCents,
    customLineId: line.id,
  };
}

/** The materials with their remembered prices, followed by the user's own lines. */
export function buildOrderLines(
  materialLines: readonly MaterialLine[],
  customLines: readonly CustomLine[],
  unitPrices: readonly UnitPrice[],
): OrderLine[] {
  const centsByKey = new Map(unitPrices.map(({ priceKey, cents }) => [priceKey, cents]));
  return [
    ...materialLines.map((line) => ({
      ...line,
      unitPriceCents: centsByKey.get(line.priceKey) ?? null,
    })),
    ...customLines.map(convertCustomLine),
  ];
}

/** Quantity × unit price, half up to the cent. A quantity has at most two decimals. */
export function calculateLineTotal(quantity: number, unitPriceCents: number): number {
  return Math.round((Math.round(quantity * 100) * unitPriceCents) / 100);
}

export function calculateOrderTotal(lines: readonly OrderLine[]): OrderTotal {
  const pricedCount = lines.filter((line) => line.unitPriceCents !== null).length;
  return {
    totalCents: sumBy(lines, (line) => calculateLineTotal(line.quantity, line.unitPriceCents ?? 0)),
    pricedCount,
    unpricedCount: lines.length - pricedCount,
  };
}

/** Consecutive lines with the same heading. */
export function groupLines<T extends { group: string }>(lines: readonly T[]) {
  const groups: { title: string; lines: T[] }[] = [];
  for (const line of lines) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === line.group) lastGroup.lines.push(line);
    else groups.push({ title: line.group, lines: [line] });
  }
  return groups;
}

/** "150 ft". */
export function formatQuantity(line: Pick<MaterialLine, 'quantity' | 'unit'>): string {
  return `${formatNumber(line.quantity)} ${line.unit}`;
}

/** "× $1.20 = $180.00". */
export function formatLinePrice(quantity: number, unitPriceCents: number): string {
  const totalCents = calculateLineTotal(quantity, unitPriceCents);
  return `× ${formatPrice(unitPriceCents)} = ${formatPrice(totalCents)}`;
}

export function describeUnpricedLines({ unpricedCount }: OrderTotal): string {
  if (unpricedCount === 0) return 'Every line has a price';
  return `${formatCount(unpricedCount, 'line has', 'lines have')} no price yet`;
}
