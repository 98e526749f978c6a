import * as v from 'valibot';

import { DEFAULT_EDGE_CHOICES } from '../../constants/defaults';
import { edgeChoiceSchemas, findLastSavedEdge, type Edge, type EdgeInput } from '../edge';
import type { Job } from '../job';
import { roofSectionSchema } from '../roofSection';
import type { Settings } from '../settings';
import { EMPTY_LENGTH_TEXT, formatLengthText, lengthTextSchema } from './lengthText';

/** The Sizer's inputs. Typed values stay text, so that nothing typed is lost or rewritten. */
export const edgeFormSchema = v.object({
  name: v.string(),
  length: lengthTextSchema,
  area: v.string(),
  eaveHeight: lengthTextSchema,
  /** Empty while the outlets are laid out automatically. */
  outlets: v.array(lengthTextSchema),
  roofSections: v.array(roofSectionSchema),
  choices: v.object(edgeChoiceSchemas),
});

export type EdgeForm = v.InferOutput<typeof edgeFormSchema>;
export type EdgeChoices = EdgeForm['choices'];

/** Parsing keeps only the keys of the schema. */
function pickChoices(source: EdgeChoices): EdgeChoices {
  return v.parse(edgeFormSchema.entries.choices, source);
}

export function buildFormFromEdge(edge: EdgeInput): EdgeForm {
  return {
    name: edge.name,
    length: formatLengthText(edge.lengthFt),
    area: String(edge.roofAreaSqFt),
    eaveHeight: formatLengthText(edge.eaveHeightFt),
    outlets: edge.outletPositionsFt?.map(formatLengthText) ?? [],
    roofSections: edge.roofSections ?? [],
    choices: pickChoices(edge),
  };
}

/** The first-run defaults with the rain and snow of the settings, or the job's own storm rate. */
export function buildDefaultForm(settings: Settings, job: Job): EdgeForm {
  return {
    name: '',
    length: EMPTY_LENGTH_TEXT,
    area: '',
    eaveHeight: formatLengthText(DEFAULT_EDGE_CHOICES.eaveHeightFt),
    outlets: [],
    roofSections: [],
    choices: pickChoices({
      ...DEFAULT_EDGE_CHOICES,
      rainInHr: job.stormRainInHr ?? settings.defaultRainInHr,
      snowIce: settings.defaultSnowIce,
    }),
  };
}

/** A blank form that carries over what the edges of one house share from the one saved last. */
export function buildNextForm(settings: Settings, job: Job, edges: readonly Edge[]): EdgeForm {
  const form = buildDefaultForm(settings, job);
  const lastEdge = findLastSavedEdge(edges);
  if (!lastEdge) return form;

  const { pitchBand, rainInHr, snowIce, finish, roofCover, gutterChoice } = lastEdge;
  return {
    ...form,
    eaveHeight: formatLengthText(lastEdge.eaveHeightFt),
    choices: { ...form.choices, pitchBand, rainInHr, snowIce, finish, roofCover, gutterChoice },
  };
}

/** The name that an edge with an empty name is saved under: "Edge 5" for the fifth. */
export function getPlaceholderName(edges: readonly Edge[], edgeId: string): string {
  const index = edges.findIndex((edge) => edge.id === edgeId);
  return `Edge ${(index === -1 ? edges.length : index) + 1}`;
}
