import { formatPrice } from '../format';
import {
  calculateLineTotal,
  calculateOrderTotal,
  describeUnpricedLines,
  formatQuantity,
  groupLines,
  type OrderLine,
} from '../materials/orderLines';
import { html, type Markup } from './html';

function renderPriceCells({ quantity, unitPriceCents }: OrderLine): Markup {
  if (unitPriceCents === null) return html`<td class="number" colspan="2">No price</td>`;
  const totalCents = calculateLineTotal(quantity, unitPriceCents);
  return html`<td class="number">× ${formatPrice(unitPriceCents)}</td><td class="number">${formatPrice(totalCents)}</td>`;
}

function renderLine(line: OrderLine, includePrices: boolean): Markup {
  return html`<tr>
    <td><span class="checkbox"></span>${line.description}</td>
    <td class="number"><b>${formatQuantity(line)}</b></td>
    ${includePrices && renderPriceCells(line)}
  </tr>`;
}

function renderTotal(lines: readonly OrderLine[]): Markup {
  const total = calculateOrderTotal(lines);
  return html`<tr class="total">
    <td colspan="2"><b>Total</b> ${total.unpricedCount > 0 && `(${describeUnpricedLines(total)})`}</td>
    <td class="number" colspan="2"><b>${formatPrice(total.totalCents)}</b></td>
  </tr>`;
}

export function renderMaterials(lines: readonly OrderLine[], includePrices: boolean): Markup {
  const groups = groupLines(lines).map((group) => [
    html`<tr class="heading"><th class="label" colspan="${includePrices ? 4 : 2}">${group.title}</th></tr>`,
    group.lines.map((line) => renderLine(line, includePrices)),
  ]);
  return html`<table>${groups}${includePrices && renderTotal(lines)}</table>`;
}
