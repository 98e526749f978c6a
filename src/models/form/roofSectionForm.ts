import { SECTION_DIMENSION_RANGE_FT } from '../../constants/limits';
import { getErrorMessage, getParsedValue } from '../parseNumber';
import type { RoofSection, RoofShape } from '../roofSection';
import {
  EMPTY_LENGTH_TEXT,
  formatLengthText,
  parseLengthText,
  type LengthText,
} from './lengthText';
import { parseArea } from './parseArea';

export type SectionDimension = 'eave' | 'ridge' | 'depth';

/** A section as it is typed. Each shape uses only some of the fields. */
export interface RoofSectionForm extends Record<SectionDimension, LengthText> {
  shape: RoofShape;
  area: string;
  sourceEdgeName?: string;
}

export interface ParsedSectionForm {
  errors: Partial<Record<SectionDimension | 'area', string>>;
  /** Undefined while a field of the shape is empty or invalid. */
  section?: RoofSection;
}

export function buildSectionForm(shape: RoofShape, eave: LengthText): RoofSectionForm {
  return { shape, eave, ridge: EMPTY_LENGTH_TEXT, depth: EMPTY_LENGTH_TEXT, area: '' };
}

export function buildFormFromSection(section: RoofSection): RoofSectionForm {
  const form = buildSectionForm(section.shape, EMPTY_LENGTH_TEXT);
  if (section.shape === 'upperRoof') {
    return { ...form, area: String(section.areaSqFt), sourceEdgeName: section.sourceEdgeName };
  }
  return {
    ...form,
    eave: formatLengthText(section.eaveFt),
    depth: formatLengthText(section.depthFt),
    ridge: section.shape === 'trapezoid' ? formatLengthText(section.ridgeFt) : EMPTY_LENGTH_TEXT,
  };
}

function parseUpperRoof({ area, sourceEdgeName }: RoofSectionForm): ParsedSectionForm {
  const result = parseArea(area);
  if (!result?.isValid) return { errors: { area: getErrorMessage(result) } };
  const source = sourceEdgeName === undefined ? {} : { sourceEdgeName };
  return { errors: {}, section: { shape: 'upperRoof', areaSqFt: result.value, ...source } };
}

export function parseSectionForm(form: RoofSectionForm): ParsedSectionForm {
  const { shape } = form;
  if (shape === 'upperRoof') return parseUpperRoof(form);

  const eave = parseLengthText(form.eave, SECTION_DIMENSION_RANGE_FT);
  const ridge = parseLengthText(form.ridge, SECTION_DIMENSION_RANGE_FT);
  const depth = parseLengthText(form.depth, SECTION_DIMENSION_RANGE_FT);
  const errors = {
    eave: getErrorMessage(eave),
    ridge: getErrorMessage(ridge),
    depth: getErrorMessage(depth),
  };
  const [eaveFt, ridgeFt, depthFt] = [eave, ridge, depth].map(getParsedValue);
  if (eaveFt === undefined || depthFt === undefined) return { errors };
  if (shape !== 'trapezoid') return { errors, section: { shape, eaveFt, depthFt } };
  return {
    errors,
    section: ridgeFt === undefined ? undefined : { shape, eaveFt, ridgeFt, depthFt },
  };
}
