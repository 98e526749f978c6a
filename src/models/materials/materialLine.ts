import { capitalizeFirst, pluralizeNoun } from '../format';

export interface MaterialLine {
  /** Identifies the line for ticks. */
  itemKey: string;
  /** Identifies the product for prices. Seamless cuts of one size and finish share it. */
  priceKey: string;
  /** The heading that the line is listed under, such as "5″ K-style · Aluminum". */
  group: string;
  /** The short name under its heading, such as "Hangers". */
  name: string;
  detail?: string;
  /** The name that stands alone, such as "5″ K-style aluminum hangers". */
  description: string;
  quantity: number;
  /** Singular or plural to agree with `quantity`. */
  unit: string;
  /** The singular unit, which a price applies to. */
  priceUnit: string;
}

export interface LineGroup {
  title: string;
  /** Appended to an item's name to form its key, such as "aluminum_k5". */
  keySuffix: string;
  /** Put before an item's name to form its description, such as "5″ K-style aluminum". */
  descriptionPrefix: string;
}

/** The line for a part that is counted in pieces. */
export function buildPieceLine(
  group: LineGroup,
  item: string,
  singularName: string,
  quantity: number,
): MaterialLine {
  const name = pluralizeNoun(quantity, singularName);
  const itemKey = `${item}_${group.keySuffix}`;
  return {
    itemKey,
    priceKey: itemKey,
    group: group.title,
    name: capitalizeFirst(name),
    description: `${group.descriptionPrefix} ${name}`,
    quantity,
    unit: pluralizeNoun(quantity, 'pc'),
    priceUnit: 'pc',
  };
}

/** The line for a product that is ordered by the foot. `note` joins the description in brackets. */
export function buildFootageLine(
  group: LineGroup,
  item: 'gutter' | 'pipe',
  quantityFt: number,
  note: string,
): MaterialLine {
  const itemKey = `${item}_${group.keySuffix}`;
  return {
    itemKey,
    priceKey: itemKey,
    group: group.title,
    name: capitalizeFirst(item),
    detail: note,
    description: `${group.descriptionPrefix} ${item} (${note})`,
    quantity: quantityFt,
    unit: 'ft',
    priceUnit: 'ft',
  };
}
