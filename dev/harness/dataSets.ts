import { SAMPLE_HOUSE } from '../../src/constants/defaults';
import { FINISHES, PITCH_BANDS } from '../../src/constants/options';
import { createIndexes } from '../../src/models/arithmetic';
import type { Edge } from '../../src/models/edge';
import { createEdge } from '../../test/factories';
import type { StoredJob } from '../../test/storedData';

export const LONG_NAME = 'Northwest corner of the barn 2';

const STREETS = ['Maple Street', 'Harbor Road', 'Cedar Lane', 'Mill Avenue', 'Orchard Way'];

export function createHouseEdges(): Edge[] {
  return SAMPLE_HOUSE.map((sample) => createEdge(sample));
}

/** Edges of ordinary sizes that vary without a pattern a cache could use. */
export function createVariedEdges(edgeCount: number): Edge[] {
  return createIndexes(edgeCount).map((index) => {
    const lengthFt = 12 + ((index * 37) % 61) + (index % 4) / 4;
    return createEdge({
      name: `Edge ${index + 1}`,
      lengthFt,
      roofAreaSqFt: Math.round(lengthFt * (8 + ((index * 7) % 11))),
      pitchBand: PITCH_BANDS[index % PITCH_BANDS.length],
      finish: FINISHES[Math.floor(index / 3) % FINISHES.length],
      gutterChoice: index % 7 === 6 ? 'autoHalfRound' : 'auto',
    });
  });
}

export function createVariedJobs(jobCount: number, edgeCount: number): StoredJob[] {
  return createIndexes(jobCount).map((index) => ({
    job: {
      name: `Job ${index + 1}`,
      address: `${12 + index * 7} ${STREETS[index % STREETS.length]}`,
    },
    edges: createVariedEdges(edgeCount),
  }));
}

/** A house with every warning that a saved edge can carry. */
export function createProblemEdges(): Edge[] {
  return [
    createEdge({ name: 'Front', lengthFt: 42, roofAreaSqFt: 650, isSample: true }),
    createEdge({
      name: 'Garage',
      lengthFt: 22,
      roofAreaSqFt: 300,
      downspoutCountChoice: 1,
      rightEnd: 'outsideCorner',
    }),
    createEdge({ name: LONG_NAME, lengthFt: 131.5, roofAreaSqFt: 1300, leftEnd: 'outsideCorner' }),
    createEdge({ name: 'Dormer', lengthFt: 8, roofAreaSqFt: 900 }),
  ];
}
