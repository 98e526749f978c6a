import type { RunProfile } from '../sizing/runProfile';

export interface Point {
  x: number;
  y: number;
}

/** The area that the center line of the gutter spans, in drawing units. */
export interface RunFrame {
  left: number;
  right: number;
  top: number;
  /** The drawn depth of the largest drop, which is exaggerated. */
  dropHeight: number;
}

export interface RunShape {
  /** The ends of the slopes, from left to right. */
  vertices: readonly Point[];
  outlets: readonly Point[];
  highPoints: readonly Point[];
}

export function scalePosition(frame: RunFrame, lengthFt: number, positionFt: number): number {
  return frame.left + ((frame.right - frame.left) * positionFt) / lengthFt;
}

/** The point of the gutter at `positionFt`, on the straight line of the slope that holds it. */
export function locatePosition(
  profile: RunProfile,
  lengthFt: number,
  frame: RunFrame,
  positionFt: number,
): Point {
  const slope = profile.slopes.find(
    ({ highFt, lowFt }) =>
      positionFt >= Math.min(highFt, lowFt) && positionFt <= Math.max(highFt, lowFt),
  );
  const riseIn = slope
    ? (slope.dropIn * (slope.lowFt - positionFt)) / (slope.lowFt - slope.highFt)
    : 0;
  return {
    x: scalePosition(frame, lengthFt, positionFt),
    y: frame.top + frame.dropHeight * (1 - riseIn / profile.dropIn),
  };
}

/** Horizontal positions are to scale. */
export function buildRunShape(profile: RunProfile, lengthFt: number, frame: RunFrame): RunShape {
  const locatePoint = (positionFt: number) => locatePosition(profile, lengthFt, frame, positionFt);
  const slopeEndsFt = new Set(profile.slopes.flatMap(({ highFt, lowFt }) => [highFt, lowFt]));
  return {
    vertices: [...slopeEndsFt].map(locatePoint).sort((first, second) => first.x - second.x),
    outlets: profile.outletPositionsFt.map(locatePoint),
    highPoints: [...new Set(profile.slopes.map(({ highFt }) => highFt))].map(locatePoint),
  };
}
