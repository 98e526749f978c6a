import {
  ELBOWS_PER_DOWNSPOUT,
  PIPE_STOCK_LENGTH_FT,
  STRAP_SPACING_FT,
} from '../../constants/installation';
import { DOWNSPOUT_LABELS, FINISH_INLINE_LABELS, FINISH_LABELS } from '../../constants/labels';
import type { DownspoutSize, Finish } from '../../constants/options';
import { convertToInches, sumBy } from '../arithmetic';
import { formatCount } from '../format';
import type { SizedEdge } from '../sizing/sizedEdges';
import {
  buildFootageLine,
  buildPieceLine,
  type LineGroup,
  type MaterialLine,
} from './materialLine';

/** ceil(pipe ÷ 6 ft) + 1, for one downspout. */
function countStraps(pipeLengthFt: number): number {
  return Math.ceil(convertToInches(pipeLengthFt) / convertToInches(STRAP_SPACING_FT)) + 1;
}

/** The pipe and its fittings for `sizedEdges`, which all have this `finish` and `downspout`. */
export function buildDownspoutLines(
  sizedEdges: readonly SizedEdge[],
  finish: Finish,
  downspout: DownspoutSize,
): MaterialLine[] {
  const size = DOWNSPOUT_LABELS[downspout];
  const group: LineGroup = {
    title: `${size} downspout · ${FINISH_LABELS[finish]}`,
    keySuffix: `${finish}_${downspout}`,
    descriptionPrefix: `${size} ${FINISH_INLINE_LABELS[finish]} downspout`,
  };
  const results = sizedEdges.map(({ result }) => result);
  const downspoutCount = sumBy(results, (result) => result.downspoutCount);
  const pipeIn = sumBy(
    results,
    (result) => convertToInches(result.pipeLengthFt) * result.downspoutCount,
  );
  const strapCount = sumBy(
    results,
    (result) => countStraps(result.pipeLengthFt) * result.downspoutCount,
  );
  const pieceCount = Math.ceil(pipeIn / convertToInches(PIPE_STOCK_LENGTH_FT));
  const pieces = `${formatCount(pieceCount, 'piece')} of ${PIPE_STOCK_LENGTH_FT} ft`;

  return [
    buildFootageLine(group, 'pipe', pieceCount * PIPE_STOCK_LENGTH_FT, pieces),
    buildPieceLine(group, 'outlet', 'outlet', downspoutCount),
    buildPieceLine(group, 'elbow', 'elbow', downspoutCount * ELBOWS_PER_DOWNSPOUT),
    buildPieceLine(group, 'strap', 'strap', strapCount),
  ];
}
