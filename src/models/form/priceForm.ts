import { formatCents } from '../format';
import type { OrderLine } from '../materials/orderLines';
import { parsePrice } from './parsePrice';

/** One price to enter. All the seamless cuts of a size and finish share one. */
export interface PriceField {
  priceKey: string;
  group: string;
  name: string;
  priceUnit: string;
  initialText: string;
}

export function formatPriceText(cents: number | null): string {
  return cents === null ? '' : formatCents(cents);
}

/** The fields for the materials of `lines`. A line of the user's own holds its price itself. */
export function buildPriceFields(lines: readonly OrderLine[]): PriceField[] {
  const fields = lines
    .filter((line) => line.customLineId === undefined)
    .map(({ itemKey, priceKey, group, name, priceUnit, unitPriceCents }) => ({
      priceKey,
      group,
      name: itemKey === priceKey ? name : 'Seamless gutter',
      priceUnit,
      initialText: formatPriceText(unitPriceCents),
    }));
  return [...new Map(fields.map((field) => [field.priceKey, field])).values()];
}

/** The price in cents for each key of `textByKey`, or undefined while any text is invalid. */
export function parsePriceTexts(
  textByKey: Record<string, string>,
): Map<string, number | null> | undefined {
  const centsByKey = new Map<string, number | null>();
  for (const [priceKey, text] of Object.entries(textByKey)) {
    const price = parsePrice(text);
    if (!price.isValid) return undefined;
    centsByKey.set(priceKey, price.value);
  }
  return centsByKey;
}
