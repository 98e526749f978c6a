import path from 'node:path';

import type { Edge } from '../../src/models/edge';
import { createStoredData } from '../../test/storedData';
import { captureShare, openTab } from '../harness/actions';
import { createHouseEdges, createProblemEdges, createVariedEdges } from '../harness/dataSets';
import type { Preview } from '../harness/startPreview';

const JOB = {
  name: 'Maple Street',
  address: '12 Maple Street',
  note: 'Park on the street.\nThe side gate is unlocked.',
};

const EDGE_SETS: Record<string, Edge[]> = {
  '1-edge': createHouseEdges().slice(0, 1),
  '4-edges': createProblemEdges(),
  '30-edges': createVariedEdges(30),
};

/** Shares the job sheet from Order, and prints its HTML to PDF. */
export async function printJobSheets(preview: Preview, outputDirectory: string): Promise<void> {
  for (const [name, edges] of Object.entries(EDGE_SETS)) {
    const { page } = await preview.openApp({ storedData: createStoredData([{ job: JOB, edges }]) });
    await openTab(page, 'Order');
    const { text } = await captureShare(page, 'Share as PDF');
    await page.goto('about:blank');
    await page.setContent(text);
    await page.pdf({
      path: path.join(outputDirectory, `job-sheet-${name}.pdf`),
      preferCSSPageSize: true,
    });
    await page.close();
  }
}
