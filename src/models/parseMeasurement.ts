import { INCHES_PER_FOOT } from '../constants/installation';
import {
  acceptValue,
  normalizeNumberText,
  parseNumber,
  rejectValue,
  type ParseResult,
} from './parseNumber';

export type MeasurementUnit = 'ft' | 'in' | 'sqFt';

const FEET_MARK = String.raw`(?:['’‘′]|ft\.?|feet|foot)`;
const INCH_MARK = String.raw`(?:["”“″]|['’′]{2}|in\.?|inch(?:es)?)`;
const AREA_MARK = String.raw`(?:(?:sq\.?|square) ?${FEET_MARK}|ft[2²]|s\.?f\.?)`;
const METRIC_MARK = String.raw`(?:(?:sq\.? ?)?[cm]?m[2²]?|met(?:er|re)s?|yds?|yards?)`;
const NUMBER = String.raw`([\d., ]+?)`;

function createSuffixPattern(mark: string): RegExp {
  return new RegExp(`^${NUMBER} ?${mark}$`, 'i');
}

const UNIT_PATTERNS: Record<MeasurementUnit, RegExp> = {
  ft: createSuffixPattern(FEET_MARK),
  in: createSuffixPattern(INCH_MARK),
  sqFt: createSuffixPattern(AREA_MARK),
};
const ANY_UNIT = createSuffixPattern(`(${AREA_MARK}|${INCH_MARK}|${FEET_MARK}|${METRIC_MARK})`);
const FEET_AND_INCHES = new RegExp(`^${NUMBER} ?${FEET_MARK}[ -]*${NUMBER} ?(${INCH_MARK})?$`, 'i');

const UNIT_NAMES: Record<MeasurementUnit, string> = {
  ft: 'feet',
  in: 'inches',
  sqFt: 'square feet',
};

export const INCHES_RANGE_MESSAGE = 'Inches must be under 12.';

export interface FeetAndInchesMatch {
  feetText: string;
  inchesText: string;
  hasInchMark: boolean;
}

/** Splits text such as `42' 6"` into its two numbers, without validating them. */
export function matchFeetAndInches(text: string): FeetAndInchesMatch | undefined {
  const normalized = normalizeNumberText(text);
  if (!normalized.isValid || UNIT_PATTERNS.ft.test(normalized.value)) return undefined;
  const [, feetText, inchesText, inchMark] = FEET_AND_INCHES.exec(normalized.value) ?? [];
  if (feetText === undefined || inchesText === undefined) return undefined;
  return { feetText, inchesText, hasInchMark: inchMark !== undefined };
}

function parseFeetAndInches({ feetText, inchesText }: FeetAndInchesMatch): ParseResult {
  const feet = parseNumber(feetText);
  if (!feet.isValid) return feet;
  const inches = parseNumber(inchesText);
  if (!inches.isValid) return inches;
  if (inches.value >= INCHES_PER_FOOT) return rejectValue(INCHES_RANGE_MESSAGE);
  return acceptValue(feet.value + inches.value / INCHES_PER_FOOT);
}

/** Reads a number that may carry the field's own `unit`. In feet, `42' 6"` is 42.5. */
export function parseMeasurement(text: string, unit: MeasurementUnit): ParseResult {
  const normalized = normalizeNumberText(text);
  if (!normalized.isValid) return normalized;

  const numberText = UNIT_PATTERNS[unit].exec(normalized.value)?.[1];
  if (numberText !== undefined) return parseNumber(numberText);

  const otherUnit = ANY_UNIT.exec(normalized.value)?.[2];
  if (otherUnit !== undefined) {
    return rejectValue(`Enter this in ${UNIT_NAMES[unit]}, not “${otherUnit}”.`);
  }

  const feetAndInches = unit === 'ft' ? matchFeetAndInches(normalized.value) : undefined;
  return feetAndInches ? parseFeetAndInches(feetAndInches) : parseNumber(normalized.value);
}
