import { GUTTER_PROFILE } from '../../constants/capacities';
import {
  CORNER_ALLOWANCE_FT,
  GUTTER_WASTE_FACTOR_PCT,
  VINYL_JOINT_SPACING_FT,
} from '../../constants/installation';
import { FINISH_INLINE_LABELS, FINISH_LABELS, GUTTER_LABELS } from '../../constants/labels';
import type { Finish, GutterSize, StockLength } from '../../constants/options';
import { convertToFeet, convertToInches, sumBy } from '../arithmetic';
import type { Edge } from '../edge';
import { formatCount, formatLength } from '../format';
import { countEnds } from '../sizing/cornerProblems';
import type { SizedEdge } from '../sizing/sizedEdges';
import {
  buildFootageLine,
  buildPieceLine,
  type LineGroup,
  type MaterialLine,
} from './materialLine';

/** ceil((length + 1 ft for each miter and corner end) × 1.05 ÷ `pieceFt`). */
function countPieces(edge: Edge, pieceFt: number): number {
  const cornerEndCount = 2 - countEnds(edge, 'cap');
  const cornerCount = edge.insideMiters + edge.outsideMiters + cornerEndCount;
  const lengthIn = convertToInches(edge.lengthFt + cornerCount * CORNER_ALLOWANCE_FT);
  return Math.ceil((lengthIn * GUTTER_WASTE_FACTOR_PCT) / (convertToInches(pieceFt) * 100));
}

/** ceil(length ÷ `spacingFt`) − 1. */
function countJoints(edge: Edge, spacingFt: number): number {
  return Math.ceil(convertToInches(edge.lengthFt) / convertToInches(spacingFt)) - 1;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function buildSeamlessLines(group: LineGroup, edges: readonly Edge[]): MaterialLine[] {
  return [...edges]
    .sort(
      (first, second) => compareText(first.name, second.name) || compareText(first.id, second.id),
    )
    .map((edge) => ({
      ...buildFootageLine(group, 'gutter', countPieces(edge, 1), `seamless, for ${edge.name}`),
      itemKey: `gutter_${group.keySuffix}_${edge.id}`,
      priceKey: `seamlessGutter_${group.keySuffix}`,
      name: `Gutter for ${edge.name}`,
      detail: 'One seamless length',
    }));
}

function buildStockLine(group: LineGroup, edges: readonly Edge[], stockFt: number): MaterialLine {
  const pieceCount = sumBy(edges, (edge) => countPieces(edge, stockFt));
  const pieces = `${formatCount(pieceCount, 'piece')} of ${stockFt} ft`;
  const runFt = convertToFeet(sumBy(edges, (edge) => convertToInches(edge.lengthFt)));
  const orderedFt = pieceCount * stockFt;
  return {
    ...buildFootageLine(group, 'gutter', orderedFt, pieces),
    detail: `${pieces} · ${formatLength(orderedFt - runFt)} spare`,
  };
}

function buildEndCapLines(group: LineGroup, edges: readonly Edge[], gutter: GutterSize) {
  const leftCount = edges.filter((edge) => edge.leftEnd === 'cap').length;
  const rightCount = edges.filter((edge) => edge.rightEnd === 'cap').length;
  return GUTTER_PROFILE[gutter] === 'halfRound'
    ? [buildPieceLine(group, 'endCap', 'end cap', leftCount + rightCount)]
    : [
        buildPieceLine(group, 'leftEndCap', 'left end cap', leftCount),
        buildPieceLine(group, 'rightEndCap', 'right end cap', rightCount),
      ];
}

/** A corner end is half a miter, and halves are rounded up over the whole line. */
function buildMiterLines(group: LineGroup, edges: readonly Edge[]): MaterialLine[] {
  const inside = sumBy(edges, (edge) => edge.insideMiters + countEnds(edge, 'insideCorner') / 2);
  const outside = sumBy(edges, (edge) => edge.outsideMiters + countEnds(edge, 'outsideCorner') / 2);
  return [
    buildPieceLine(group, 'insideMiter', 'inside miter', Math.ceil(inside)),
    buildPieceLine(group, 'outsideMiter', 'outside miter', Math.ceil(outside)),
  ];
}

/** The trough and its fittings for `sizedEdges`, which all have this `finish` and `gutter`. */
export function buildGutterLines(
  sizedEdges: readonly SizedEdge[],
  finish: Finish,
  gutter: GutterSize,
  stockLength: StockLength,
): MaterialLine[] {
  const group: LineGroup = {
    title: `${GUTTER_LABELS[gutter]} · ${FINISH_LABELS[finish]}`,
    keySuffix: `${finish}_${gutter}`,
    descriptionPrefix: `${GUTTER_LABELS[gutter]} ${FINISH_INLINE_LABELS[finish]}`,
  };
  const edges = sizedEdges.map(({ edge }) => edge);
  const isSeamless = stockLength === 'seamless';
  const hangerCount = sumBy(sizedEdges, ({ result }) => result.hangerCount);
  const connectorCount = isSeamless ? 0 : sumBy(edges, (edge) => countJoints(edge, stockLength));
  const expansionJointCount =
    finish === 'vinyl' ? sumBy(edges, (edge) => countJoints(edge, VINYL_JOINT_SPACING_FT)) : 0;

  return [
    ...(isSeamless
      ? buildSeamlessLines(group, edges)
      : [buildStockLine(group, edges, stockLength)]),
    buildPieceLine(group, 'hanger', 'hanger', hangerCount),
    ...buildEndCapLines(group, edges, gutter),
    ...buildMiterLines(group, edges),
    buildPieceLine(group, 'connector', 'slip connector', connectorCount),
    buildPieceLine(group, 'expansionJoint', 'expansion joint', expansionJointCount),
  ];
}
