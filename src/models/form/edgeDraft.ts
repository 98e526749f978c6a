import { dequal } from 'dequal/lite';
import * as v from 'valibot';

import { idSchema } from '../schemas';
import { edgeFormSchema } from './edgeForm';

export const edgeDraftSchema = v.object({
  jobId: idSchema,
  /** Assigned when the form opens, so that saving twice writes one edge. */
  edgeId: idSchema,
  isNew: v.boolean(),
  form: edgeFormSchema,
  initialForm: edgeFormSchema,
});

export type EdgeDraft = v.InferOutput<typeof edgeDraftSchema>;

export function hasChanges(draft: EdgeDraft): boolean {
  return !dequal(draft.form, draft.initialForm);
}
