import {
  LIP_CLEARANCE_IN,
  METAL_ROOF_LIP_CLEARANCE_IN,
  MIN_END_HANGER_INSET_IN,
} from '../../constants/installation';
import { convertToFeet, convertToInches, createIndexes } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { formatInches } from '../format';
import type { EdgeResult } from './calculateEdgeResult';
import type { RunMark } from './runProfile';

export const MARK_LABELS: Record<RunMark['kind'], string> = {
  highPoint: 'High point',
  outlet: 'Outlet',
};

/**
 * Hanger distances from the left end in feet, to the nearest inch. The end hangers are inset by the
 * larger of 3 in and half of what the spacing leaves over, and the rest are evenly spaced.
 */
export function calculateHangerPositions(edge: EdgeInput, result: EdgeResult): number[] {
  const lengthIn = convertToInches(edge.lengthFt);
  const gapCount = result.hangerCount - 1;
  const leftoverIn = lengthIn - gapCount * result.hangerSpacingIn;
  const insetIn = Math.max(MIN_END_HANGER_INSET_IN, leftoverIn / 2);
  const spanIn = lengthIn - 2 * insetIn;
  return createIndexes(result.hangerCount).map((index) =>
    convertToFeet(Math.round(insetIn + (index * spanIn) / gapCount)),
  );
}

/** Depth of the front lip below the line of the roof at the high point, in inches. */
export function getLipClearance(edge: EdgeInput): number {
  return edge.roofCover === 'metal'
    ? METAL_ROOF_LIP_CLEARANCE_IN
    : LIP_CLEARANCE_IN[edge.pitchBand];
}

export function collectHangingNotes(edge: EdgeInput): string[] {
  const clearance = formatInches(getLipClearance(edge));
  const notes = [`At the high point, keep the front lip ${clearance} below the line of the roof.`];
  if (edge.leftEnd !== 'cap' || edge.rightEnd !== 'cap') {
    notes.push('At a corner end, the two runs must meet at one height.');
  }
  return notes;
}
