import { PRICE_RANGE_CENTS } from '../../constants/limits';
import { formatPrice } from '../format';
import { acceptValue, parseNumber, rejectValue, type ParseResult } from '../parseNumber';
import { isBlank } from './lengthText';

/** Reads a number of at most two decimals, and returns it in hundredths. */
export function parseHundredths(text: string): ParseResult {
  const number = parseNumber(text);
  if (!number.isValid) return number;
  const hundredths = Math.round(number.value * 100);
  return hundredths / 100 === number.value
    ? acceptValue(hundredths)
    : rejectValue('Use at most two decimal places.');
}

/** The price in cents, or null while the field is empty. A dollar sign is allowed. */
export function parsePrice(text: string): ParseResult<number | null> {
  if (isBlank(text)) return acceptValue(null);
  const cents = parseHundredths(text.trim().replace(/^\$|\$$/, ''));
  return cents.isValid && cents.value > PRICE_RANGE_CENTS.max
    ? rejectValue(`Enter a price up to ${formatPrice(PRICE_RANGE_CENTS.max)}.`)
    : cents;
}
