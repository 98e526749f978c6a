import {
  APP_NAME,
  DISCLAIMER,
  SIZING_METHOD_DESCRIPTIONS,
  SIZING_METHOD_LABELS,
} from '../../constants/labels';
import type { Edge } from '../edge';
import { formatDate, formatLength, formatNumber, pluralizeNoun } from '../format';
import type { Job } from '../job';
import type { OrderLine } from '../materials/orderLines';
import { findCornerProblems } from '../sizing/cornerProblems';
import { describeEdgeWarnings } from '../sizing/describeSizing';
import { calculateTotals, getSizedEdges, type SizedEdge } from '../sizing/sizedEdges';
import { html, type Markup } from './html';
import { renderEdge } from './renderEdge';
import { renderMaterials } from './renderMaterials';
import { SHEET_STYLES } from './sheetStyles';

export interface JobSheet {
  job: Job;
  /** Edges that are excluded from the order are left off the sheet. */
  edges: readonly Edge[];
  lines: readonly OrderLine[];
  includePrices: boolean;
  timestamp: string;
}

function renderTotals(sizedEdges: readonly SizedEdge[]): Markup {
  const totals = calculateTotals(sizedEdges);
  const figures = [
    ['Gutter', formatLength(totals.lengthFt)],
    [pluralizeNoun(sizedEdges.length, 'Edge'), formatNumber(sizedEdges.length)],
    [pluralizeNoun(totals.downspoutCount, 'Downspout'), formatNumber(totals.downspoutCount)],
    ['Hangers', formatNumber(totals.hangerCount)],
  ];
  return html`<div class="totals">
    ${figures.map(([label, value]) => html`<div><b>${value}</b><span class="label">${label}</span></div>`)}
  </div>`;
}

/** A self-contained HTML document for US Letter. */
export function buildJobSheetHtml({
  job,
  edges,
  lines,
  includePrices,
  timestamp,
}: JobSheet): string {
  const includedEdges = edges.filter((edge) => edge.includeInOrder);
  const sizedEdges = getSizedEdges(includedEdges, job.sizingMethod);
  const warnings = [
    ...describeEdgeWarnings(sizedEdges),
    ...findCornerProblems(sizedEdges).map((problem) => problem.message),
  ];

  return html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${job.name}</title>
  ${SHEET_STYLES}
</head>
<body>
  <header>
    <p class="row label"><span>${APP_NAME} job sheet</span><span>${formatDate(timestamp)}</span></p>
    <h1>${job.name}</h1>
    ${job.address && html`<p>${job.address}</p>`}
    ${job.note && html`<p class="note">${job.note}</p>`}
    ${renderTotals(sizedEdges)}
    ${warnings.map((warning) => html`<p class="warning">${warning}</p>`)}
  </header>
  <h2>Materials</h2>
  ${renderMaterials(lines, includePrices)}
  <h2>Edges</h2>
  ${sizedEdges.map(renderEdge)}
  <footer>
    <p><b>Method: ${SIZING_METHOD_LABELS[job.sizingMethod]}.</b> ${SIZING_METHOD_DESCRIPTIONS[job.sizingMethod]}</p>
    <p>${DISCLAIMER}</p>
  </footer>
</body>
</html>`.markup;
}
