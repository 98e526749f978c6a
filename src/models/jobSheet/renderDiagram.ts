import { DIAGRAM_METRICS, type Diagram } from '../diagram/buildDiagram';
import type { DiagramLabel } from '../diagram/diagramLabels';
import { buildMarkerPath, buildPipePath, buildPolylinePath } from '../diagram/paths';
import { html, type Markup } from './html';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 } as const;

function renderText(x: number, y: number, anchor: string, size: number, content: string | Markup) {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${size}">${content}</text>`;
}

function renderLabel({ kind, text, suffix, left, width, align }: DiagramLabel): Markup {
  const content = html`<tspan font-weight="700">${text}</tspan>${suffix && html`<tspan font-size="11" dx="3">${suffix}</tspan>`}`;
  const x = left + width * ANCHOR_FRACTIONS[align];
  const size = kind === 'drop' ? 16 : 12;
  return renderText(x, DIAGRAM_METRICS.labelBaseline, TEXT_ANCHORS[align], size, content);
}

/** The pitch diagram as an SVG element in black and gray. */
export function renderDiagram(diagram: Diagram): Markup {
  const { shape, frame, leftCornerLabel, rightCornerLabel } = diagram;
  const { height, pipeBottom, gutterWidth, cornerBaseline, dimensionLine } = DIAGRAM_METRICS;
  const gutterPath = buildPolylinePath(shape.vertices) + diagram.cornerPath;
  const pipePath = buildPipePath(shape.outlets, pipeBottom);
  return html`<svg viewBox="0 10 ${diagram.width} ${height - 10}" role="img" aria-label="${diagram.description}">
    <g fill="none" stroke="#000">
      <path d="${diagram.levelPath}" stroke-dasharray="3 4" />
      <path d="${pipePath}" stroke="#777" stroke-width="${diagram.pipeWidth}" />
      <path d="${gutterPath}" stroke-width="${gutterWidth}" stroke-linejoin="round" />
      <path d="${diagram.hangerPath}" stroke="#fff" />
      <path d="${diagram.arrowPath}${diagram.dimensionPath}" />
    </g>
    <path d="${buildMarkerPath(shape.highPoints)}" />
    ${diagram.labels.map(renderLabel)}
    ${leftCornerLabel && renderText(frame.left, cornerBaseline, 'start', 11, leftCornerLabel)}
    ${rightCornerLabel && renderText(frame.right, cornerBaseline, 'end', 11, rightCornerLabel)}
    ${renderText(diagram.width / 2, dimensionLine + 5, 'middle', 14, diagram.lengthLabel)}
  </svg>`;
}
