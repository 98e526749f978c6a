import { DEFAULT_EDGE_CHOICES } from '../../constants/defaults';
import {
  EAVE_HEIGHT_RANGE_FT,
  LENGTH_RANGE_FT,
  MAX_EDGE_NAME_LENGTH,
} from '../../constants/limits';
import { sortAscending } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { formatList } from '../format';
import { getTextLengthError, normalizeName } from '../names';
import { getErrorMessage, getParsedValue, rejectValue } from '../parseNumber';
import { calculateRoofArea } from '../roofSection';
import { findOutletErrors } from '../sizing/placedOutlets';
import type { EdgeForm } from './edgeForm';
import { parseLengthText, type LengthText } from './lengthText';
import { parseArea } from './parseArea';

const OUTLET_POSITION_RANGE_FT = { min: 0, max: LENGTH_RANGE_FT.max };

export interface EdgeFormErrors {
  name?: string;
  length?: string;
  area?: string;
  eaveHeight?: string;
  /** One entry for each placed outlet, undefined where it is valid. */
  outlets: (string | undefined)[];
}

export interface ParsedEdgeForm {
  errors: EdgeFormErrors;
  /** The position of each placed outlet in the order of the form, undefined where it is invalid. */
  outletPositionsFt: (number | undefined)[];
  /**
   * Set once the length is valid, so that the layout can be drawn. It leaves out invalid outlets,
   * and has an area of 0 and the default eave height in place of invalid ones.
   */
  previewEdge?: EdgeInput;
  /** Set when the whole form is valid. Its name may be empty. */
  edge?: EdgeInput;
  /** Says what to enter or correct while `edge` is undefined. */
  validationMessage?: string;
}

function parseOutlets(outlets: readonly LengthText[], lengthFt: number | undefined) {
  const results = outlets.map(
    (outlet) =>
      parseLengthText(outlet, OUTLET_POSITION_RANGE_FT) ??
      rejectValue('Enter a distance from the left end.'),
  );
  // NaN compares false, so an unreadable distance raises no error on another outlet.
  const positionsFt = results.map((result) => getParsedValue(result) ?? NaN);
  const positionErrors = findOutletErrors(positionsFt, lengthFt ?? LENGTH_RANGE_FT.max);
  const errors = results.map((result, index) => getErrorMessage(result) ?? positionErrors[index]);
  return {
    errors,
    positionsFt: positionsFt.map((positionFt, index) => (errors[index] ? undefined : positionFt)),
  };
}

function buildValidationMessage(
  errors: EdgeFormErrors,
  missingFields: string[],
): string | undefined {
  const invalidFields = [
    errors.length && 'run length',
    errors.area && 'roof area',
    errors.name && 'name',
    errors.eaveHeight && 'eave height',
    errors.outlets.some(Boolean) && 'outlets',
  ].filter((field) => typeof field === 'string');
  const steps = [
    ...(invalidFields.length > 0 ? [`fix the ${formatList(invalidFields)}`] : []),
    ...(missingFields.length > 0 ? [`enter the ${formatList(missingFields)}`] : []),
  ];
  return steps.length > 0 ? `To save, ${steps.join(', then ')}.` : undefined;
}

export function parseEdgeForm(form: EdgeForm): ParsedEdgeForm {
  const name = normalizeName(form.name);
  const length = parseLengthText(form.length, LENGTH_RANGE_FT);
  const area = parseArea(form.area);
  const eaveHeight =
    parseLengthText(form.eaveHeight, EAVE_HEIGHT_RANGE_FT) ?? rejectValue('Enter the eave height.');
  const lengthFt = getParsedValue(length);
  const outlets = parseOutlets(form.outlets, lengthFt);

  const errors = {
    name: getTextLengthError(name, MAX_EDGE_NAME_LENGTH),
    length: getErrorMessage(length),
    area: getErrorMessage(area),
    eaveHeight: getErrorMessage(eaveHeight),
    outlets: outlets.errors,
  };
  const missingFields = [...(length ? [] : ['run length']), ...(area ? [] : ['roof area'])];
  const validationMessage = buildValidationMessage(errors, missingFields);
  const parsedForm = { errors, outletPositionsFt: outlets.positionsFt, validationMessage };
  if (lengthFt === undefined) return parsedForm;

  const roofAreaSqFt = getParsedValue(area) ?? 0;
  const validPositionsFt = outlets.positionsFt.filter((positionFt) => positionFt !== undefined);
  // An area typed over the sum of the sections replaces them.
  const hasSections = roofAreaSqFt > 0 && calculateRoofArea(form.roofSections) === roofAreaSqFt;
  const previewEdge: EdgeInput = {
    name,
    lengthFt,
    roofAreaSqFt,
    eaveHeightFt: getParsedValue(eaveHeight) ?? DEFAULT_EDGE_CHOICES.eaveHeightFt,
    ...form.choices,
    ...(validPositionsFt.length > 0 && { outletPositionsFt: sortAscending(validPositionsFt) }),
    ...(hasSections && { roofSections: form.roofSections }),
  };
  return { ...parsedForm, previewEdge, edge: validationMessage ? undefined : previewEdge };
}
