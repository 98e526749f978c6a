import { clampNumber } from '../arithmetic';
import { formatInches } from '../format';
import type { RunProfile } from '../sizing/runProfile';
import { scalePosition, type RunFrame } from './runShape';

/** A label in the row above the gutter. It occupies `left` to `left + width`. */
export interface DiagramLabel {
  kind: 'drop' | 'highPoint';
  text: string;
  /** Smaller text after `text`, left out where there is no room. */
  suffix?: string;
  left: number;
  width: number;
  align: 'left' | 'center' | 'right';
}

const LABEL_GAP = 6;
const FRAME_OVERHANG = 8;

/** Upper bounds of the rendered widths, at the font sizes of the screen and the job sheet. */
const HIGH_POINT_WIDTH = 64;
const DROP_SUFFIX_WIDTH = 32;
const DROP_CHARACTER_WIDTH = 9.5;

function createLabel(
  frame: RunFrame,
  label: Omit<DiagramLabel, 'left'>,
  anchorX: number,
): DiagramLabel {
  const offset = { left: 0, center: label.width / 2, right: label.width }[label.align];
  const minLeft = frame.left - FRAME_OVERHANG;
  const maxLeft = frame.right + FRAME_OVERHANG - label.width;
  return { ...label, left: clampNumber(anchorX - offset, minLeft, maxLeft) };
}

/** The drop of one slope at its low end: with the word "drop", then without. */
function createDropCandidates(frame: RunFrame, highX: number, lowX: number, dropIn: number) {
  const text = formatInches(dropIn);
  const width = text.length * DROP_CHARACTER_WIDTH;
  const align = lowX > highX ? 'right' : 'left';
  const isAtEnd = lowX <= frame.left || lowX >= frame.right;
  const anchorX = isAtEnd ? lowX : lowX + (align === 'right' ? -LABEL_GAP : LABEL_GAP);
  const label = { kind: 'drop', text, align } as const;
  return [
    createLabel(frame, { ...label, suffix: 'drop', width: width + DROP_SUFFIX_WIDTH }, anchorX),
    createLabel(frame, { ...label, width }, anchorX),
  ];
}

function createHighPointCandidates(frame: RunFrame, x: number): DiagramLabel[] {
  const label = { kind: 'highPoint', text: 'High point', width: HIGH_POINT_WIDTH } as const;
  return [createLabel(frame, { ...label, align: 'center' }, x)];
}

function isOverlapping(first: DiagramLabel, second: DiagramLabel): boolean {
  return (
    first.left < second.left + second.width + LABEL_GAP &&
    second.left < first.left + first.width + LABEL_GAP
  );
}

/**
 * Lays labels out in order of importance, skipping each that would collide with an earlier one: the
 * largest drop, its high point, the other drops, then the other high points.
 */
export function layOutLabels(
  profile: RunProfile,
  lengthFt: number,
  frame: RunFrame,
): DiagramLabel[] {
  const slopes = [...profile.slopes]
    .sort((first, second) => second.dropIn - first.dropIn)
    .map(({ highFt, lowFt, dropIn }) => ({
      highX: scalePosition(frame, lengthFt, highFt),
      lowX: scalePosition(frame, lengthFt, lowFt),
      dropIn,
    }));
  const drops = slopes.map(({ highX, lowX, dropIn }) => {
    const candidates = createDropCandidates(frame, highX, lowX, dropIn);
    const fitting = candidates.filter(({ width }) => width <= Math.abs(lowX - highX));
    return { candidates, fitting };
  });
  const highPoints = slopes.map(({ highX }) => createHighPointCandidates(frame, highX));

  const labels: DiagramLabel[] = [];
  const addFirstFree = (candidates: DiagramLabel[] = []) => {
    const free = candidates.find((label) => !labels.some((other) => isOverlapping(label, other)));
    if (free) labels.push(free);
  };
  const [largestDrop, ...otherDrops] = drops;
  addFirstFree(largestDrop?.fitting.length ? largestDrop.fitting : largestDrop?.candidates);
  addFirstFree(highPoints[0]);
  otherDrops.forEach(({ fitting }) => addFirstFree(fitting));
  highPoints.slice(1).forEach((candidates) => addFirstFree(candidates));
  return labels;
}
