import { MIN_BUILDABLE_DOWNSPOUT_GAP_FT } from '../../constants/installation';
import { AREA_RANGE_SQ_FT, MAX_EDGE_NAME_LENGTH } from '../../constants/limits';
import { convertToFeet, convertToInches, createIndexes } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { appendNameSuffix } from '../names';

/** Each run has a downspout, so shorter runs would put downspouts too close together. */
export function getMaxRunCount(edge: EdgeInput): number {
  return Math.floor(
    Math.min(
      edge.lengthFt / MIN_BUILDABLE_DOWNSPOUT_GAP_FT,
      edge.roofAreaSqFt / AREA_RANGE_SQ_FT.min,
    ),
  );
}

/** One of `runCount` equal runs with Auto downspouts. Its length and area are rounded up. */
export function buildEqualRun(edge: EdgeInput, runCount: number): EdgeInput {
  return {
    ...edge,
    lengthFt: convertToFeet(Math.ceil(convertToInches(edge.lengthFt) / runCount)),
    roofAreaSqFt: Math.ceil(Math.round(edge.roofAreaSqFt) / runCount),
    downspoutCountChoice: 'auto',
    outletPositionsFt: undefined,
    roofSections: undefined,
  };
}

/** All the runs, left to right. The outer ends keep their type and the first run takes the miters. */
export function splitEdge(edge: EdgeInput, runCount: number): EdgeInput[] {
  const run = buildEqualRun(edge, runCount);
  return createIndexes(runCount).map((index) => ({
    ...run,
    name: appendNameSuffix(edge.name, `(${index + 1} of ${runCount})`, MAX_EDGE_NAME_LENGTH),
    leftEnd: index === 0 ? edge.leftEnd : 'cap',
    rightEnd: index === runCount - 1 ? edge.rightEnd : 'cap',
    insideMiters: index === 0 ? edge.insideMiters : 0,
    outsideMiters: index === 0 ? edge.outsideMiters : 0,
  }));
}
