import { END_TYPE_LABELS } from '../../constants/labels';
import type { EndType } from '../../constants/options';
import { clampNumber, getAdjacentPairs } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { formatCount, formatInches, formatLength, formatList } from '../format';
import type { EdgeResult } from '../sizing/calculateEdgeResult';
import { calculateHangerPositions } from '../sizing/hangingPlan';
import { layOutLabels, type DiagramLabel } from './diagramLabels';
import { formatPoint } from './paths';
import {
  buildRunShape,
  locatePosition,
  scalePosition,
  type Point,
  type RunFrame,
  type RunShape,
} from './runShape';

/** Vertical positions and stroke widths of the pitch diagram, in drawing units. */
export const DIAGRAM_METRICS = {
  height: 160,
  margin: 26,
  labelBaseline: 34,
  levelLine: 50,
  gutterTop: 55,
  dropHeight: 13,
  gutterWidth: 8,
  arrowLine: 88,
  pipeBottom: 102,
  dropletTop: 106,
  cornerBaseline: 131,
  dimensionLine: 141,
} as const;

const MAX_PIPE_WIDTH = 7;
const MIN_DROPLET_GAP = 10;
const MIN_HANGER_GAP = 6;
const ARROW_LENGTH = 24;
const DIMENSION_CHARACTER_WIDTH = 8;
const MAX_SPOKEN_POSITIONS = 6;

/** Everything needed to draw one run, on a screen or in the job sheet. */
export interface Diagram {
  width: number;
  frame: RunFrame;
  shape: RunShape;
  pipeWidth: number;
  hasDroplets: boolean;
  levelPath: string;
  hangerPath: string;
  arrowPath: string;
  cornerPath: string;
  dimensionPath: string;
  labels: DiagramLabel[];
  lengthLabel: string;
  leftCornerLabel?: string;
  rightCornerLabel?: string;
  /** The text alternative. */
  description: string;
}

export function buildDiagramFrame(width: number): RunFrame {
  const { margin, gutterTop, dropHeight } = DIAGRAM_METRICS;
  return { left: margin, right: width - margin, top: gutterTop, dropHeight };
}

function buildHangerPath(edge: EdgeInput, result: EdgeResult, frame: RunFrame): string {
  if ((frame.right - frame.left) / result.hangerCount < MIN_HANGER_GAP) return '';
  const { gutterWidth } = DIAGRAM_METRICS;
  return calculateHangerPositions(edge, result)
    .map((positionFt) => locatePosition(result, edge.lengthFt, frame, positionFt))
    .map(({ x, y }) => `M${formatPoint(x, y - gutterWidth / 2)}v${gutterWidth}`)
    .join('');
}

/** An arrow from each high point toward the first outlet downhill, where there is room for one. */
function buildArrowPath(edge: EdgeInput, result: EdgeResult, frame: RunFrame): string {
  return getAdjacentPairs(result.marks)
    .filter(([left, right]) => left.kind !== right.kind)
    .map(([left, right]) => {
      const leftX = scalePosition(frame, edge.lengthFt, left.positionFt);
      const rightX = scalePosition(frame, edge.lengthFt, right.positionFt);
      if (rightX - leftX < 1.75 * ARROW_LENGTH) return '';
      const direction = left.kind === 'highPoint' ? 1 : -1;
      const tailX = (leftX + rightX - direction * ARROW_LENGTH) / 2;
      const head = `m${-5 * direction} -4l${5 * direction} 4l${-5 * direction} 4`;
      return `M${formatPoint(tailX, DIAGRAM_METRICS.arrowLine)}h${direction * ARROW_LENGTH}${head}`;
    })
    .join('');
}

/** An outside corner turns away from the viewer, drawn upward; an inside corner turns toward them. */
function buildCornerPath(endType: EndType, end: Point | undefined, direction: 1 | -1): string {
  if (endType === 'cap' || !end) return '';
  const rise = endType === 'outsideCorner' ? -10 : 10;
  return `M${formatPoint(end.x - 3 * direction, end.y)}h${4 * direction}l${12 * direction} ${rise}`;
}

function buildDimensionPath({ left, right }: RunFrame, label: string): string {
  const y = DIAGRAM_METRICS.dimensionLine;
  const center = (left + right) / 2;
  const halfGap = (label.length * DIMENSION_CHARACTER_WIDTH) / 2 + 8;
  return `M${left} ${y - 5}v10m0-5H${center - halfGap}M${right} ${y - 5}v10m0-5H${center + halfGap}`;
}

function getCornerLabel(endType: EndType): string | undefined {
  return endType === 'cap' ? undefined : END_TYPE_LABELS[endType];
}

function describeHighPoints(edge: EdgeInput, result: EdgeResult): string {
  const [highPoint, ...otherHighPoints] = result.marks.filter(({ kind }) => kind === 'highPoint');
  const drop = formatInches(result.dropIn);
  if (otherHighPoints.length > 0 || !highPoint) {
    return `${otherHighPoints.length + 1} high points, with drops of up to ${drop}`;
  }
  if (result.slopes.length > 1) {
    const position = result.centerHighPoint ? 'the center' : formatLength(highPoint.positionFt);
    return `High point at ${position}, ${drop} drop on each side`;
  }
  return `High point at the ${highPoint.positionFt < edge.lengthFt / 2 ? 'left' : 'right'} end, ${drop} drop`;
}

function describeRun(edge: EdgeInput, result: EdgeResult): string {
  const outlets = formatCount(result.downspoutCount, 'outlet');
  const positions =
    result.downspoutCount > MAX_SPOKEN_POSITIONS
      ? ''
      : ` at ${formatList(result.outletPositionsFt.map(formatLength))}`;
  return [
    `${formatLength(edge.lengthFt)} run`,
    describeHighPoints(edge, result),
    `${outlets}${positions}`,
    edge.leftEnd !== 'cap' && `${END_TYPE_LABELS[edge.leftEnd]} on the left`,
    edge.rightEnd !== 'cap' && `${END_TYPE_LABELS[edge.rightEnd]} on the right`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function buildDiagram(edge: EdgeInput, result: EdgeResult, width: number): Diagram {
  const frame = buildDiagramFrame(width);
  const shape = buildRunShape(result, edge.lengthFt, frame);
  const outletGap =
    ((frame.right - frame.left) * (result.smallestOutletGapFt ?? edge.lengthFt)) / edge.lengthFt;
  const pipeWidth = Math.min(MAX_PIPE_WIDTH, 0.6 * outletGap);
  const lengthLabel = formatLength(edge.lengthFt);
  // A pipe at an end moves in by half its width, so that it stays under the gutter.
  const outlets = shape.outlets.map(({ x, y }) => ({
    x: clampNumber(x, frame.left + pipeWidth / 2, frame.right - pipeWidth / 2),
    y,
  }));

  return {
    width,
    frame,
    shape: { ...shape, outlets },
    pipeWidth,
    hasDroplets: outletGap >= MIN_DROPLET_GAP,
    levelPath: `M${frame.left} ${DIAGRAM_METRICS.levelLine}H${frame.right}`,
    hangerPath: buildHangerPath(edge, result, frame),
    arrowPath: buildArrowPath(edge, result, frame),
    cornerPath:
      buildCornerPath(edge.leftEnd, shape.vertices[0], -1) +
      buildCornerPath(edge.rightEnd, shape.vertices.at(-1), 1),
    dimensionPath: buildDimensionPath(frame, lengthLabel),
    labels: layOutLabels(result, edge.lengthFt, frame),
    lengthLabel,
    leftCornerLabel: getCornerLabel(edge.leftEnd),
    rightCornerLabel: getCornerLabel(edge.rightEnd),
    description: describeRun(edge, result),
  };
}
