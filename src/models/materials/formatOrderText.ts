import { DISCLAIMER } from '../../constants/labels';
import { formatPrice } from '../format';
import type { Job } from '../job';
import {
  calculateOrderTotal,
  describeUnpricedLines,
  formatLinePrice,
  formatQuantity,
  groupLines,
  type OrderLine,
} from './orderLines';

function formatLine(line: OrderLine, includePrices: boolean): string {
  const text = `${line.description} — ${formatQuantity(line)}`;
  return includePrices && line.unitPriceCents !== null
    ? `${text} ${formatLinePrice(line.quantity, line.unitPriceCents)}`
    : text;
}

function formatTotal(lines: readonly OrderLine[]): string {
  const total = calculateOrderTotal(lines);
  const text = `Total: ${formatPrice(total.totalCents)}`;
  return total.unpricedCount > 0 ? `${text} (${describeUnpricedLines(total)})` : text;
}

/** The list as plain text: the job, one "item — qty unit" line an item, and the disclaimer. */
export function formatOrderText(
  job: Job,
  lines: readonly OrderLine[],
  includePrices: boolean,
): string {
  const paragraphs = [
    [`${job.name}: gutter materials`, job.address].filter(Boolean).join('\n'),
    ...groupLines(lines).map((group) =>
      group.lines.map((line) => formatLine(line, includePrices)).join('\n'),
    ),
    ...(includePrices ? [formatTotal(lines)] : []),
    DISCLAIMER,
  ];
  return `${paragraphs.join('\n\n')}\n`;
}
