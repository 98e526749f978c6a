import { AREA_RANGE_SQ_FT } from '../../constants/limits';
import { formatArea } from '../format';
import { parseMeasurement } from '../parseMeasurement';
import { acceptValue, rejectValue, type ParseResult } from '../parseNumber';
import { isBlank } from './lengthText';

export const AREA_RANGE_MESSAGE = `Enter ${AREA_RANGE_SQ_FT.min} to ${formatArea(AREA_RANGE_SQ_FT.max)}.`;

export function isAreaInRange(areaSqFt: number): boolean {
  return areaSqFt >= AREA_RANGE_SQ_FT.min && areaSqFt <= AREA_RANGE_SQ_FT.max;
}

/** The area to the nearest square foot, or undefined while the field is empty. */
export function parseArea(text: string): ParseResult | undefined {
  if (isBlank(text)) return undefined;
  const area = parseMeasurement(text, 'sqFt');
  if (!area.isValid) return area;
  const areaSqFt = Math.round(area.value);
  return isAreaInRange(areaSqFt) ? acceptValue(areaSqFt) : rejectValue(AREA_RANGE_MESSAGE);
}
