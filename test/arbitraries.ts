import * as fc from 'fast-check';

import {
  DOWNSPOUT_CHOICES,
  END_TYPES,
  FINISHES,
  GUTTER_CHOICES,
  OUTLET_ENDS,
  PITCH_BANDS,
  ROOF_COVERS,
  SIZING_METHODS,
} from '../src/constants/options';
import type { Edge } from '../src/models/edge';
import { createEdge } from './factories';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

export const sizingMethodArbitrary = fc.constantFrom(...SIZING_METHODS);

/** Any valid edge with automatic outlets. Half of the areas are of an ordinary house. */
export const autoLayoutEdgeArbitrary: fc.Arbitrary<Edge> = fc
  .record({
    lengthFt: fc.integer({ min: 12, max: 2400 }).map((lengthIn) => lengthIn / 12),
    roofAreaSqFt: fc.oneof(
      fc.integer({ min: 10, max: 1500 }),
      fc.integer({ min: 10, max: 10_000 }),
    ),
    eaveHeightFt: fc.integer({ min: 72, max: 720 }).map((heightIn) => heightIn / 12),
    rainInHr: fc.integer({ min: 2, max: 40 }).map((stepCount) => stepCount / 2),
    pitchBand: fc.constantFrom(...PITCH_BANDS),
    snowIce: fc.boolean(),
    finish: fc.constantFrom(...FINISHES),
    roofCover: fc.constantFrom(...ROOF_COVERS),
    gutterChoice: fc.constantFrom(...GUTTER_CHOICES),
    downspoutChoice: fc.constantFrom(...DOWNSPOUT_CHOICES),
    downspoutCountChoice: fc.oneof(
      fc.constant('auto' as const),
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 20 }),
    ),
    outletEnd: fc.constantFrom(...OUTLET_ENDS),
    leftEnd: fc.constantFrom(...END_TYPES),
    rightEnd: fc.constantFrom(...END_TYPES),
    insideMiters: fc.integer({ min: 0, max: 10 }),
    outsideMiters: fc.integer({ min: 0, max: 10 }),
  })
  .map(createEdge);

/** Rounds `fractions` of the run to inches, and drops each position within 1 ft of the one before. */
function selectPositions(fractions: number[], lengthFt: number): number[] {
  const sortedIn = fractions
    .map((fraction) => Math.round(fraction * lengthFt * 12))
    .sort((a, b) => a - b);
  const keptIn: number[] = [];
  for (const positionIn of sortedIn) {
    if (positionIn - (keptIn.at(-1) ?? -Infinity) >= 12) keptIn.push(positionIn);
  }
  return keptIn.map((positionIn) => positionIn / 12);
}

const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

export const placedOutletsEdgeArbitrary: fc.Arbitrary<Edge> = fc
  .tuple(
    autoLayoutEdgeArbitrary,
    fc.array(fractionArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
  )
  .map(([edge, fractions]) => ({
    ...edge,
    outletPositionsFt: selectPositions(fractions, edge.lengthFt),
  }));

export const edgeArbitrary = fc.oneof(
  { arbitrary: autoLayoutEdgeArbitrary, weight: 2 },
  { arbitrary: placedOutletsEdgeArbitrary, weight: 1 },
);
