import {
  FINISH_INLINE_LABELS,
  GUTTER_LABELS,
  PITCH_LABELS,
  ROOF_COVER_LABELS,
} from '../../constants/labels';
import { buildDiagram } from '../diagram/buildDiagram';
import { formatArea, formatInches, formatLength, formatRain } from '../format';
import { describeCause, describeDownspouts, describeRainLimit } from '../sizing/describeSizing';
import { FILL_LEVEL_LABELS, formatFill, getFillLevel, isOverflowing } from '../sizing/fill';
import { collectHangingNotes, MARK_LABELS } from '../sizing/hangingPlan';
import type { RunMark } from '../sizing/runProfile';
import type { SizedEdge } from '../sizing/sizedEdges';
import { html, type Markup } from './html';
import { renderDiagram } from './renderDiagram';

const DIAGRAM_WIDTH = 360;

/** Twenty placed outlets give 41 marks. An Auto count can give more than fit on one page. */
const MAX_PRINTED_MARKS = 44;

function renderFill(fillPct: number): string {
  return `${formatFill(fillPct)}, ${FILL_LEVEL_LABELS[getFillLevel(fillPct)].toLowerCase()}`;
}

function renderMark({ kind, positionFt, depthIn }: RunMark): Markup {
  return html`<div><b>${formatLength(positionFt)}</b><span>${MARK_LABELS[kind]}, ${formatInches(depthIn)} below</span></div>`;
}

function renderMarks(marks: readonly RunMark[]): Markup {
  if (marks.length > MAX_PRINTED_MARKS) {
    return html`<p>This run has ${marks.length} marks, too many to print. The hanging plan in the app lists them all.</p>`;
  }
  return html`<div class="marks">${marks.map(renderMark)}</div>`;
}

export function renderEdge({ edge, result }: SizedEdge): Markup {
  const rainLimit = describeRainLimit(edge.rainInHr, result);
  const rows = [
    ['Gutter', html`<b>${GUTTER_LABELS[result.gutter]}</b> ${FINISH_INLINE_LABELS[edge.finish]}`],
    ['Gutter fill', renderFill(result.troughFillPct)],
    [
      'Downspouts',
      html`<b>${describeDownspouts(result)}</b>, ${formatLength(result.pipeLengthFt)} of pipe each`,
    ],
    ['Downspout fill', renderFill(result.downspoutFillPct)],
    ['Hangers', `${result.hangerCount} at ${result.hangerSpacingIn} in`],
    [
      'Roof',
      `${formatArea(edge.roofAreaSqFt)}, ${PITCH_LABELS[edge.pitchBand].toLowerCase()} pitch, ${ROOF_COVER_LABELS[edge.roofCover].toLowerCase()}`,
    ],
    ['Rain', formatRain(edge.rainInHr)],
  ];
  const notes = [
    ...(isOverflowing(result) ? [] : [rainLimit]),
    ...result.notes,
    ...collectHangingNotes(edge),
  ];

  return html`<section class="edge">
    <div class="row">
      <div style="flex: 1">
        <h3>${edge.name}</h3>
        <table>${rows.map(([label, value]) => html`<tr><th>${label}</th><td>${value}</td></tr>`)}</table>
      </div>
      ${renderDiagram(buildDiagram(edge, result, DIAGRAM_WIDTH))}
    </div>
    ${isOverflowing(result) && html`<p class="warning">${rainLimit}. ${describeCause(result)}</p>`}
    <p class="label">Chalk marks, from the left end and below a level line</p>
    ${renderMarks(result.marks)}
    <ul>${notes.map((note) => html`<li>${note.replace(/\.$/, '')}</li>`)}</ul>
  </section>`;
}
