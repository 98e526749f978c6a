import { MIN_PLACED_OUTLET_GAP_FT } from '../../constants/limits';
import {
  clampNumber,
  convertToFeet,
  convertToInches,
  getAdjacentPairs,
  sortAscending,
} from '../arithmetic';
import { formatLength } from '../format';

const MIN_GAP_IN = convertToInches(MIN_PLACED_OUTLET_GAP_FT);

/** The error message for each of `positionsFt`, or undefined at the index of a valid one. */
export function findOutletErrors(
  positionsFt: readonly number[],
  lengthFt: number,
): (string | undefined)[] {
  const positionsIn = positionsFt.map(convertToInches);
  return positionsIn.map((positionIn, index) => {
    if (positionIn < 0 || positionIn > convertToInches(lengthFt)) {
      return `The outlet at ${formatLength(convertToFeet(positionIn))} is past the end of the run.`;
    }
    const isTooClose = positionsIn
      .slice(0, index)
      .some((otherIn) => Math.abs(otherIn - positionIn) < MIN_GAP_IN);
    return isTooClose ? `Keep outlets at least ${MIN_PLACED_OUTLET_GAP_FT} ft apart.` : undefined;
  });
}

export interface OpenPosition {
  positionFt: number;
  /** The distance to the nearest existing outlet. */
  clearanceFt: number;
}

/** The position that is furthest from every outlet, or undefined when none has the minimum gap. */
export function findOpenPosition(
  positionsFt: readonly number[],
  lengthFt: number,
): OpenPosition | undefined {
  const lengthIn = convertToInches(lengthFt);
  const positionsIn = sortAscending(positionsFt.map(convertToInches));
  const candidates = [
    { positionIn: 0, clearanceIn: positionsIn[0] ?? lengthIn },
    { positionIn: lengthIn, clearanceIn: lengthIn - (positionsIn.at(-1) ?? 0) },
    ...getAdjacentPairs(positionsIn).map(([leftIn, rightIn]) => {
      const clearanceIn = Math.floor((rightIn - leftIn) / 2);
      return { positionIn: leftIn + clearanceIn, clearanceIn };
    }),
  ];
  const best = candidates.reduce((first, second) =>
    second.clearanceIn > first.clearanceIn ? second : first,
  );
  if (best.clearanceIn < MIN_GAP_IN) return undefined;
  return {
    positionFt: convertToFeet(best.positionIn),
    clearanceFt: convertToFeet(best.clearanceIn),
  };
}

/** `targetFt` to the nearest inch, kept inside the run and clear of the outlet's neighbours. */
export function constrainOutletPosition(
  positionsFt: readonly number[],
  index: number,
  targetFt: number,
  lengthFt: number,
): number {
  const positionsIn = positionsFt.map(convertToInches);
  const currentIn = positionsIn[index] ?? 0;
  const leftLimitsIn = positionsIn.filter((otherIn) => otherIn < currentIn);
  const rightLimitsIn = positionsIn.filter((otherIn) => otherIn > currentIn);
  const minIn = Math.max(0, Math.max(...leftLimitsIn) + MIN_GAP_IN);
  const maxIn = Math.min(convertToInches(lengthFt), Math.min(...rightLimitsIn) - MIN_GAP_IN);
  return convertToFeet(clampNumber(convertToInches(targetFt), minIn, maxIn));
}
