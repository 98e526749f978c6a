import type { Point } from './runShape';

// The functions marked 'worklet' also run on the UI thread, while the diagram is animating.

export function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function buildPolylinePath(points: readonly Point[]): string {
  'worklet';
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`).join('');
}

/** A vertical line from each of `points` down to `bottom`. */
export function buildPipePath(points: readonly Point[], bottom: number): string {
  'worklet';
  return points.map(({ x, y }) => `M${formatPoint(x, y)}V${bottom}`).join('');
}

/** A drop of water, 7 wide and 10 tall, with its tip at `top` below each of `points`. */
export function buildDropletPath(points: readonly Point[], top: number): string {
  'worklet';
  return points
    .map(({ x }) => `M${formatPoint(x, top)}q3.5 4.5 3.5 6.5a3.5 3.5 0 0 1-7 0q0-2 3.5-6.5z`)
    .join('');
}

/** A triangle that points down at each of `points`. */
export function buildMarkerPath(points: readonly Point[]): string {
  'worklet';
  return points.map(({ x, y }) => `M${formatPoint(x, y - 7)}l-5.5-8h11z`).join('');
}

/** The points at `progress` (0 to 1) between two lists. The shorter list repeats its last point. */
export function interpolatePoints(
  from: readonly Point[],
  to: readonly Point[],
  progress: number,
): readonly Point[] {
  'worklet';
  if (progress >= 1) return to;
  const points: Point[] = [];
  for (let index = 0; index < Math.max(from.length, to.length); index++) {
    const start = from[Math.min(index, from.length - 1)];
    const end = to[Math.min(index, to.length - 1)];
    if (start && end) {
      points.push({
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      });
    }
  }
  return points;
}
