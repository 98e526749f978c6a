import { dequal } from 'dequal/lite';

import { useSizingMethod } from '../../../hooks/store/useActiveJob';
import { useAppStore } from '../../../hooks/store/useAppStore';
import { evaluateEdgeForm } from '../../../models/form/evaluateEdgeForm';
import type { LengthText } from '../../../models/form/lengthText';
import {
  addOutlet,
  getEditableOutlets,
  moveOutlet,
  replaceOutlet,
  type EditableOutlets,
} from '../../../models/form/outletForm';

/** Edits the draft's outlets. Each action reads the latest draft, so its identity never changes. */
export function useOutletActions() {
  const { draft } = useAppStore();
  const sizingMethod = useSizingMethod();

  function editOutlets(
    edit: (outlets: EditableOutlets, lengthFt: number) => LengthText[] | undefined,
  ) {
    const { form } = draft.state.getState();
    const evaluation = evaluateEdgeForm(form, sizingMethod);
    const outlets = getEditableOutlets(form, evaluation);
    const texts = edit(outlets, evaluation.previewEdge?.lengthFt ?? 0);
    if (texts && !dequal(texts, outlets.texts)) draft.updateForm({ outlets: texts });
  }

  return {
    addOutlet: () => editOutlets(addOutlet),
    moveOutlet: (index: number, targetFt: number) =>
      editOutlets((outlets, lengthFt) => moveOutlet(outlets, index, targetFt, lengthFt)),
    typeOutlet: (index: number, text: LengthText) =>
      editOutlets(({ texts }) => replaceOutlet(texts, index, text)),
    removeOutlet: (index: number) =>
      editOutlets(({ texts }) => texts.filter((_text, otherIndex) => otherIndex !== index)),
    restoreAutomaticOutlets: () => draft.updateForm({ outlets: [] }),
  };
}
