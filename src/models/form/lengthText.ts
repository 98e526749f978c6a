import * as v from 'valibot';

import { INCHES_PER_FOOT } from '../../constants/installation';
import type { NumberRange } from '../../constants/limits';
import { roundToInch } from '../arithmetic';
import { splitLength } from '../format';
import { INCHES_RANGE_MESSAGE, matchFeetAndInches, parseMeasurement } from '../parseMeasurement';
import { acceptValue, rejectValue, type ParseResult } from '../parseNumber';

/** A length as it is typed, in two fields. */
export const lengthTextSchema = v.object({ feet: v.string(), inches: v.string() });

export type LengthText = v.InferOutput<typeof lengthTextSchema>;

export const EMPTY_LENGTH_TEXT: LengthText = { feet: '', inches: '' };

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function formatLengthText(lengthFt: number): LengthText {
  const { feet, inches } = splitLength(lengthFt);
  return { feet: String(feet), inches: inches === 0 ? '' : String(inches) };
}

/** The two fields after the feet field changes to `feet`. A whole `42' 6"` fills both. */
export function applyFeetText(feet: string, inches: string): LengthText {
  const match = matchFeetAndInches(feet);
  return match?.hasInchMark && parseMeasurement(feet, 'ft').isValid
    ? { feet: match.feetText.trim(), inches: match.inchesText.trim() }
    : { feet, inches };
}

/** The length in feet to the nearest inch, or undefined while both fields are empty. */
export function parseLengthText(text: LengthText, range: NumberRange): ParseResult | undefined {
  if (isBlank(text.feet) && isBlank(text.inches)) return undefined;

  const feet = isBlank(text.feet) ? acceptValue(0) : parseMeasurement(text.feet, 'ft');
  if (!feet.isValid) return feet;
  const inches = isBlank(text.inches) ? acceptValue(0) : parseMeasurement(text.inches, 'in');
  if (!inches.isValid) return inches;
  if (inches.value >= INCHES_PER_FOOT) return rejectValue(INCHES_RANGE_MESSAGE);
  if (inches.value > 0 && matchFeetAndInches(text.feet)) {
    return rejectValue('Inches are entered twice. Keep them in one field.');
  }

  const lengthFt = roundToInch(feet.value + inches.value / INCHES_PER_FOOT);
  return lengthFt >= range.min && lengthFt <= range.max
    ? acceptValue(lengthFt)
    : rejectValue(`Enter ${range.min} to ${range.max} ft.`);
}
