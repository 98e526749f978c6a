import {
  CUSTOM_QUANTITY_RANGE,
  MAX_CUSTOM_LINE_NAME_LENGTH,
  MAX_CUSTOM_LINE_UNIT_LENGTH,
} from '../../constants/limits';
import { formatNumber } from '../format';
import type { CustomLine } from '../materials/customLine';
import { getTextLengthError, normalizeName } from '../names';
import { acceptValue, getErrorMessage, rejectValue, type ParseResult } from '../parseNumber';
import { parseHundredths, parsePrice } from './parsePrice';
import { formatPriceText } from './priceForm';

export const DEFAULT_CUSTOM_UNIT = 'each';

export type CustomLineForm = Record<'name' | 'quantity' | 'unit' | 'price', string>;

export interface ParsedCustomLineForm {
  errors: Partial<CustomLineForm>;
  /** Undefined while the name is empty or a field is invalid. */
  values?: Omit<CustomLine, 'id'>;
}

export function buildCustomLineForm(line: CustomLine | undefined): CustomLineForm {
  if (!line) return { name: '', quantity: '1', unit: '', price: '' };
  const price = formatPriceText(line.unitPriceCents);
  return { name: line.name, quantity: String(line.quantity), unit: line.unit, price };
}

function parseQuantity(text: string): ParseResult {
  const hundredths = parseHundredths(text);
  if (!hundredths.isValid) return hundredths;
  const quantity = hundredths.value / 100;
  const { min, max } = CUSTOM_QUANTITY_RANGE;
  return quantity >= min && quantity <= max
    ? acceptValue(quantity)
    : rejectValue(`Enter ${min} to ${formatNumber(max)}.`);
}

export function parseCustomLineForm(form: CustomLineForm): ParsedCustomLineForm {
  const name = normalizeName(form.name);
  const unit = normalizeName(form.unit) || DEFAULT_CUSTOM_UNIT;
  const quantity = parseQuantity(form.quantity);
  const price = parsePrice(form.price);
  const errors = {
    name: getTextLengthError(name, MAX_CUSTOM_LINE_NAME_LENGTH),
    unit: getTextLengthError(unit, MAX_CUSTOM_LINE_UNIT_LENGTH),
    quantity: getErrorMessage(quantity),
    price: getErrorMessage(price),
  };
  if (name === '' || errors.name || errors.unit || !quantity.isValid || !price.isValid) {
    return { errors };
  }
  return { errors, values: { name, unit, quantity: quantity.value, unitPriceCents: price.value } };
}
