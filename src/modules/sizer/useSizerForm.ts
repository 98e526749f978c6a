import { useDeferredValue } from 'react';

import { useSizingMethod } from '../../hooks/store/useActiveJob';
import { useAppData, useDraft } from '../../hooks/store/useAppStore';
import { getPlaceholderName, type EdgeChoices } from '../../models/form/edgeForm';
import { evaluateEdgeForm, type EdgeEvaluation } from '../../models/form/evaluateEdgeForm';
import { normalizeName } from '../../models/names';

export function useChoice<Field extends keyof EdgeChoices>(field: Field): EdgeChoices[Field] {
  return useDraft((draft) => draft.form.choices[field]);
}

/** Selects from the errors and result of the draft. A primitive keeps unrelated changes from rendering. */
export function useEvaluation<T>(select: (evaluation: EdgeEvaluation) => T): T {
  const sizingMethod = useSizingMethod();
  return useDraft((draft) => select(evaluateEdgeForm(draft.form, sizingMethod)));
}

export function useWholeEvaluation(): EdgeEvaluation {
  return useEvaluation((evaluation) => evaluation);
}

/**
 * As `useEvaluation`, for what shows a result. The typed character renders first and the results
 * straight after, in a render that the next keystroke or slider step can interrupt.
 */
export function useDeferredEvaluation<T>(select: (evaluation: EdgeEvaluation) => T): T {
  return useDeferredValue(useEvaluation(select));
}

export function usePlaceholderName(): string {
  const edgeId = useDraft((draft) => draft.edgeId);
  return useAppData((data) => getPlaceholderName(data.edges, edgeId));
}

/** The name that the draft would be saved under. */
export function useEdgeName(): string {
  const name = useDraft((draft) => normalizeName(draft.form.name));
  const placeholderName = usePlaceholderName();
  return name || placeholderName;
}
