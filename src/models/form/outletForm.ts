import { DOWNSPOUT_COUNT_RANGE } from '../../constants/limits';
import {
  constrainOutletPosition,
  findOpenPosition,
  findOutletErrors,
} from '../sizing/placedOutlets';
import type { EdgeForm } from './edgeForm';
import type { EdgeEvaluation } from './evaluateEdgeForm';
import { formatLengthText, type LengthText } from './lengthText';

/** The outlets as the editor shows them. */
export interface EditableOutlets {
  texts: LengthText[];
  /** Undefined at the index of an outlet with an error. */
  positionsFt: (number | undefined)[];
}

/**
 * The placed outlets, or else the automatic ones, so that the first edit starts from what is drawn.
 * Automatic outlets that are too many or too close to be placed give one outlet at the right end.
 */
export function getEditableOutlets(form: EdgeForm, evaluation: EdgeEvaluation): EditableOutlets {
  const { previewEdge, result } = evaluation;
  if (form.outlets.length > 0 || !previewEdge || !result) {
    return { texts: form.outlets, positionsFt: evaluation.outletPositionsFt };
  }
  const isPlaceable =
    result.downspoutCount <= DOWNSPOUT_COUNT_RANGE.max &&
    !findOutletErrors(result.outletPositionsFt, previewEdge.lengthFt).some(Boolean);
  const positionsFt = isPlaceable ? result.outletPositionsFt : [previewEdge.lengthFt];
  return { texts: positionsFt.map(formatLengthText), positionsFt };
}

export function replaceOutlet(
  texts: readonly LengthText[],
  index: number,
  text: LengthText,
): LengthText[] {
  return texts.map((other, otherIndex) => (otherIndex === index ? text : other));
}

/** Moves the outlet at `index` as near to `targetFt` as its neighbours and the run allow. */
export function moveOutlet(
  outlets: EditableOutlets,
  index: number,
  targetFt: number,
  lengthFt: number,
): LengthText[] {
  // NaN compares false, so an outlet with an error limits nothing.
  const positionsFt = outlets.positionsFt.map((positionFt) => positionFt ?? NaN);
  const positionFt = constrainOutletPosition(positionsFt, index, targetFt, lengthFt);
  return replaceOutlet(outlets.texts, index, formatLengthText(positionFt));
}

/** Inserts an outlet, in left-to-right order, where there is most room. Undefined when there is none. */
export function addOutlet(
  { texts, positionsFt }: EditableOutlets,
  lengthFt: number,
): LengthText[] | undefined {
  const validPositionsFt = positionsFt.filter((positionFt) => positionFt !== undefined);
  const open = findOpenPosition(validPositionsFt, lengthFt);
  if (!open || texts.length >= DOWNSPOUT_COUNT_RANGE.max) return undefined;
  const nextIndex = positionsFt.findIndex((positionFt) => (positionFt ?? -1) > open.positionFt);
  const index = nextIndex === -1 ? texts.length : nextIndex;
  return [...texts.slice(0, index), formatLengthText(open.positionFt), ...texts.slice(index)];
}
