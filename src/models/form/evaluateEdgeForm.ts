import type { SizingMethod } from '../../constants/options';
import { calculateEdgeResult, type EdgeResult } from '../sizing/calculateEdgeResult';
import type { EdgeForm } from './edgeForm';
import { parseEdgeForm, type ParsedEdgeForm } from './parseEdgeForm';

export interface EdgeEvaluation extends ParsedEdgeForm {
  /** The result of `previewEdge`. Its fills mean something only when `edge` is set. */
  result?: EdgeResult;
}

const evaluationCaches: Record<SizingMethod, WeakMap<EdgeForm, EdgeEvaluation>> = {
  capacityTable: new WeakMap(),
  flowBased: new WeakMap(),
};

/** Parses and sizes `form` once, however many parts of the screen ask for it. */
export function evaluateEdgeForm(form: EdgeForm, sizingMethod: SizingMethod): EdgeEvaluation {
  const cachedEvaluation = evaluationCaches[sizingMethod].get(form);
  if (cachedEvaluation) return cachedEvaluation;

  const parsedForm = parseEdgeForm(form);
  const result =
    parsedForm.previewEdge && calculateEdgeResult(parsedForm.previewEdge, sizingMethod);
  const evaluation = { ...parsedForm, result };
  evaluationCaches[sizingMethod].set(form, evaluation);
  return evaluation;
}
