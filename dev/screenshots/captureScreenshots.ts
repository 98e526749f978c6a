import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createIndexes } from '../../src/models/arithmetic';
import { PHONES, startPreview, type Phone, type Preview } from '../harness/startPreview';
import { ALL_SCENARIOS } from './allScenarios';
import { printJobSheets } from './printJobSheets';
import { openScenario, type Scenario } from './scenario';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const THEME_CHANGE_DELAY_MS = 250;

async function captureScenario(
  preview: Preview,
  scenario: Scenario,
  phoneName: string,
  phone: Phone,
) {
  const { page } = await openScenario(preview, scenario, { phone, pixelRatio: 2 });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${phoneName}-${colorScheme}`, `${scenario.name}.png`),
    });
  }
  await page.close();
}

/** `--scenario` and `--phone` are regular expressions that limit what is captured. */
async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { scenario: { type: 'string', default: '' }, phone: { type: 'string', default: '' } },
  });
  const scenarioPattern = new RegExp(values.scenario);
  const scenarios = ALL_SCENARIOS.filter((scenario) => scenarioPattern.test(scenario.name));
  const phones = Object.entries(PHONES).filter(([name]) => new RegExp(values.phone).test(name));
  const tasks = phones.flatMap(([phoneName, phone]) =>
    scenarios.map((scenario) => ({ scenario, phoneName, phone })),
  );
  const preview = await startPreview();

  async function runWorker(): Promise<void> {
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      const { scenario, phoneName, phone } = task;
      await captureScenario(preview, scenario, phoneName, phone).catch((error: unknown) => {
        console.error(`Scenario ${scenario.name} failed on phone ${phoneName}: ${String(error)}`);
        process.exitCode = 1;
      });
    }
  }

  await Promise.all(createIndexes(availableParallelism()).map(runWorker));
  if (scenarioPattern.test('job-sheet')) await printJobSheets(preview, OUTPUT_DIRECTORY);
  await preview.stopPreview();
  console.log(
    `Captured ${scenarios.length} scenarios on ${phones.length} phones in ${OUTPUT_DIRECTORY}`,
  );
}

captureScreenshots();
