import { INCHES_PER_FOOT } from '../constants/installation';

/** Lengths count to the nearest inch, which lets every later step use integers. */
export function convertToInches(lengthFt: number): number {
  return Math.round(lengthFt * INCHES_PER_FOOT);
}

export function convertToFeet(lengthIn: number): number {
  return lengthIn / INCHES_PER_FOOT;
}

export function roundToInch(lengthFt: number): number {
  return convertToFeet(convertToInches(lengthFt));
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** The integers from 0 to `count` − 1. */
export function createIndexes(count: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < count; index++) indexes.push(index);
  return indexes;
}

/** Each item with its successor: [a, b, c] gives [a, b] and [b, c]. */
export function getAdjacentPairs<T>(items: readonly T[]): [T, T][] {
  const pairs: [T, T][] = [];
  let previous: T | undefined;
  for (const item of items) {
    if (previous !== undefined) pairs.push([previous, item]);
    previous = item;
  }
  return pairs;
}
