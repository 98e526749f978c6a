import { INCHES_PER_FOOT } from '../constants/installation';
import { convertToInches } from './arithmetic';

const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const COUNT_WORDS = [
  'Zero',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
];

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1,200.5": grouped thousands and at most `maxDecimals` decimals, the same in every locale. */
export function formatNumber(value: number, maxDecimals = 2): string {
  const [whole = '', decimals] = String(Number(value.toFixed(maxDecimals))).split('.');
  return decimals ? `${groupThousands(whole)}.${decimals}` : groupThousands(whole);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 edge", "1,200 edges". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** "Three" up to nine, then digits. */
export function formatCountWord(count: number): string {
  return COUNT_WORDS[count] ?? formatNumber(count);
}

export interface Measure {
  value: string;
  unit: string;
}

export function splitLength(lengthFt: number): { feet: number; inches: number } {
  const lengthIn = convertToInches(lengthFt);
  return { feet: Math.floor(lengthIn / INCHES_PER_FOOT), inches: lengthIn % INCHES_PER_FOOT };
}

/** The parts of a length to the nearest inch, leaving out a part that is zero. */
export function getLengthMeasures(lengthFt: number): Measure[] {
  const { feet, inches } = splitLength(lengthFt);
  const feetMeasure = { value: formatNumber(feet), unit: 'ft' };
  const inchesMeasure = { value: String(inches), unit: 'in' };
  if (inches === 0) return [feetMeasure];
  return feet === 0 ? [inchesMeasure] : [feetMeasure, inchesMeasure];
}

/** "42 ft", "31 ft 6 in", "3 in". */
export function formatLength(lengthFt: number): string {
  return getLengthMeasures(lengthFt)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

/** "⅝ in", "1¼ in", "0 in", to the nearest eighth. */
export function formatInches(inches: number): string {
  const eighths = Math.round(inches * 8);
  const whole = Math.floor(eighths / 8);
  const fraction = EIGHTH_GLYPHS[eighths % 8] ?? '';
  return `${whole === 0 && fraction ? '' : whole}${fraction} in`;
}

export function formatArea(areaSqFt: number): string {
  return `${formatNumber(areaSqFt)} sq ft`;
}

export function formatRain(rainInHr: number): string {
  return `${formatNumber(rainInHr)} in/hr`;
}

/** "1,234.50". */
export function formatCents(cents: number): string {
  const dollars = groupThousands(String(Math.floor(cents / 100)));
  return `${dollars}.${String(cents % 100).padStart(2, '0')}`;
}

/** "$1,234.50". */
export function formatPrice(cents: number): string {
  return `$${formatCents(cents)}`;
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "January 10, 2027", in the phone's time zone. */
export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString('en-US', {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
