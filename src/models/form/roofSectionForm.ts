import { SECTION_DIMENSION_RANGE_FT } from '../../constants/limits';
import { formatCount } from '../format';
import { getErrorMessage, getParsedValue } from '../parseNumber';
import { calculateRoofArea, type RoofSection, type RoofShape } from '../roofSection';
import type { EdgeForm } from './edgeForm';
import {
  EMPTY_LENGTH_TEXT,
  formatLengthText,
  isBlank,
  parseLengthText,
  type LengthText,
} from './lengthText';
import { AREA_RANGE_MESSAGE, isAreaInRange, parseArea } from './parseArea';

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

function buildSectionForm(shape: RoofShape, eave: LengthText): RoofSectionForm {
  return { shape, eave, ridge: EMPTY_LENGTH_TEXT, depth: EMPTY_LENGTH_TEXT, area: '' };
}

function buildFormFromSection(section: RoofSection): RoofSectionForm {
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

export function buildSectionForms(edgeForm: EdgeForm): RoofSectionForm[] {
  return edgeForm.roofSections.map(buildFormFromSection);
}

/** An empty section whose eave starts as the run length. */
export function buildNewSectionForm(shape: RoofShape, edgeForm: EdgeForm): RoofSectionForm {
  return buildSectionForm(shape, shape === 'upperRoof' ? EMPTY_LENGTH_TEXT : edgeForm.length);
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

export interface SectionSum {
  /** The area of the sections that are complete. */
  areaSqFt: number;
  /** Set when every section is complete and the area is in range. */
  sections?: RoofSection[];
  status: string;
  error?: string;
}

export function sumSectionForms(forms: readonly RoofSectionForm[]): SectionSum {
  const parsedSections = forms.map((form) => parseSectionForm(form).section);
  const sections = parsedSections.filter((section) => section !== undefined);
  const areaSqFt = calculateRoofArea(sections);
  if (forms.length === 0) return { areaSqFt, status: 'Add a section to begin' };
  if (sections.length < forms.length) {
    return { areaSqFt, status: `Finish section ${parsedSections.indexOf(undefined) + 1}` };
  }
  const status = formatCount(sections.length, 'section');
  return isAreaInRange(areaSqFt)
    ? { areaSqFt, status, sections }
    : { areaSqFt, status, error: AREA_RANGE_MESSAGE };
}

/** The changes to `edgeForm`: the sections, their area, and the first eave for an empty run length. */
export function applySections(edgeForm: EdgeForm, roofSections: RoofSection[]): Partial<EdgeForm> {
  const eaveFt = roofSections.find((section) => section.shape !== 'upperRoof')?.eaveFt;
  const hasLength = !isBlank(edgeForm.length.feet + edgeForm.length.inches);
  const length = hasLength || eaveFt === undefined ? edgeForm.length : formatLengthText(eaveFt);
  return { roofSections, area: String(calculateRoofArea(roofSections)), length };
}
