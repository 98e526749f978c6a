import * as v from 'valibot';

import { DEFAULT_EDGE_CHOICES, SAMPLE_HOUSE } from '../constants/defaults';
import {
  AREA_RANGE_SQ_FT,
  DOWNSPOUT_COUNT_RANGE,
  EAVE_HEIGHT_RANGE_FT,
  LENGTH_RANGE_FT,
  MAX_EDGE_NAME_LENGTH,
  MAX_ROOF_SECTIONS,
  MITER_COUNT_RANGE,
} from '../constants/limits';
import {
  DOWNSPOUT_CHOICES,
  END_TYPES,
  FINISHES,
  GUTTER_CHOICES,
  OUTLET_ENDS,
  PITCH_BANDS,
  ROOF_COVERS,
} from '../constants/options';
import { roofSectionSchema } from './roofSection';
import {
  createIntegerSchema,
  createNameSchema,
  createNumberSchema,
  idSchema,
  rainSchema,
  timestampSchema,
} from './schemas';
import { findOutletErrors } from './sizing/placedOutlets';

/** The fields that a form holds as they are stored, with no text to parse. */
export const edgeChoiceSchemas = {
  pitchBand: v.picklist(PITCH_BANDS),
  rainInHr: rainSchema,
  snowIce: v.boolean(),
  finish: v.picklist(FINISHES),
  roofCover: v.picklist(ROOF_COVERS),
  gutterChoice: v.picklist(GUTTER_CHOICES),
  downspoutChoice: v.picklist(DOWNSPOUT_CHOICES),
  downspoutCountChoice: v.union([v.literal('auto'), createIntegerSchema(DOWNSPOUT_COUNT_RANGE)]),
  outletEnd: v.picklist(OUTLET_ENDS),
  leftEnd: v.picklist(END_TYPES),
  rightEnd: v.picklist(END_TYPES),
  insideMiters: createIntegerSchema(MITER_COUNT_RANGE),
  outsideMiters: createIntegerSchema(MITER_COUNT_RANGE),
};

export const edgeSchema = v.pipe(
  v.object({
    id: idSchema,
    name: createNameSchema(MAX_EDGE_NAME_LENGTH),
    lengthFt: createNumberSchema(LENGTH_RANGE_FT),
    roofAreaSqFt: createNumberSchema(AREA_RANGE_SQ_FT),
    eaveHeightFt: createNumberSchema(EAVE_HEIGHT_RANGE_FT),
    ...edgeChoiceSchemas,
    outletPositionsFt: v.optional(
      v.pipe(v.array(v.number()), v.nonEmpty(), v.maxLength(DOWNSPOUT_COUNT_RANGE.max)),
    ),
    roofSections: v.optional(v.pipe(v.array(roofSectionSchema), v.maxLength(MAX_ROOF_SECTIONS))),
    includeInOrder: v.boolean(),
    isSample: v.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(({ outletPositionsFt = [], lengthFt }) =>
    findOutletErrors(outletPositionsFt, lengthFt).every((error) => error === undefined),
  ),
);

export type Edge = v.InferOutput<typeof edgeSchema>;

/** What the user describes about an edge. */
export type EdgeInput = Omit<
  Edge,
  'id' | 'includeInOrder' | 'isSample' | 'createdAt' | 'updatedAt'
>;

export function buildEdge(input: EdgeInput, id: string, timestamp: string): Edge {
  return {
    ...input,
    id,
    includeInOrder: true,
    isSample: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function buildSampleEdges(createId: () => string, timestamp: string): Edge[] {
  return SAMPLE_HOUSE.map((sample) => ({
    ...buildEdge({ ...DEFAULT_EDGE_CHOICES, ...sample }, createId(), timestamp),
    isSample: true,
  }));
}

export function findLastSavedEdge(edges: readonly Edge[]): Edge | undefined {
  let lastSavedEdge: Edge | undefined;
  for (const edge of edges) {
    if (!edge.isSample && (!lastSavedEdge || edge.updatedAt >= lastSavedEdge.updatedAt)) {
      lastSavedEdge = edge;
    }
  }
  return lastSavedEdge;
}

/** The number of sample edges in a job that also has the user's own; otherwise 0. */
export function countMixedSamples(edges: readonly Edge[]): number {
  const sampleCount = edges.filter((edge) => edge.isSample).length;
  return sampleCount < edges.length ? sampleCount : 0;
}
