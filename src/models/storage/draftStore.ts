import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Edge } from '../edge';
import { hasChanges, type EdgeDraft } from '../form/edgeDraft';
import {
  buildDefaultForm,
  buildFormFromEdge,
  buildNextForm,
  type EdgeChoices,
  type EdgeForm,
} from '../form/edgeForm';
import { getActiveJob, type AppData } from './appData';

/** Holds the Sizer's form. Unlike the data it changes at once, and `persistDraft` stores it after. */
export function createDraftStore(
  dataStore: StoreApi<AppData>,
  storedDraft: EdgeDraft | null,
  createId: () => string,
) {
  function buildDraft(form: EdgeForm, edgeId?: string): EdgeDraft {
    const jobId = dataStore.getState().activeJobId;
    return { jobId, edgeId: edgeId ?? createId(), isNew: !edgeId, form, initialForm: form };
  }

  function buildNextDraft(): EdgeDraft {
    const data = dataStore.getState();
    return buildDraft(buildNextForm(data.settings, getActiveJob(data), data.edges));
  }

  const state = createStore<EdgeDraft>(() => storedDraft ?? buildNextDraft());

  /** A form without changes follows the data; one with changes is left alone within its job. */
  function followData(data: AppData): void {
    const draft = state.getState();
    if (draft.jobId !== data.activeJobId) return state.setState(buildNextDraft());
    if (hasChanges(draft)) return;

    const openEdge = data.edges.find((edge) => edge.id === draft.edgeId);
    if (!openEdge && !draft.isNew) return;
    const next = openEdge ? buildDraft(buildFormFromEdge(openEdge), openEdge.id) : buildNextDraft();
    if (!dequal(next.form, draft.form)) state.setState(next);
  }

  dataStore.subscribe((data, previous) => {
    const isRelevant =
      data.edges !== previous.edges ||
      data.jobs !== previous.jobs ||
      data.settings !== previous.settings;
    if (isRelevant) followData(data);
  });

  function updateForm(changes: Partial<EdgeForm>): void {
    state.setState(({ form }) => ({ form: { ...form, ...changes } }));
  }

  return {
    state,
    updateForm,
    updateChoices(changes: Partial<EdgeChoices>): void {
      updateForm({ choices: { ...state.getState().form.choices, ...changes } });
    },
    openEdge(edge: Edge): void {
      state.setState(buildDraft(buildFormFromEdge(edge), edge.id));
    },
    openNextEdge(): void {
      state.setState(buildNextDraft());
    },
    resetToDefaults(): void {
      const data = dataStore.getState();
      state.setState(buildDraft(buildDefaultForm(data.settings, getActiveJob(data))));
    },
    discardChanges(): void {
      state.setState(({ initialForm }) => ({ form: initialForm }));
      followData(dataStore.getState());
    },
    /** Reopens `draft` unless that would replace other changes or cross into another job. */
    reopenDraft(draft: EdgeDraft): boolean {
      const current = state.getState();
      const canReopen = !hasChanges(current) && current.jobId === draft.jobId;
      if (canReopen) state.setState(draft);
      return canReopen;
    },
  };
}
