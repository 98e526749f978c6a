import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createIndexes } from '../../src/models/arithmetic';
import { PHONES, startPreview, type Phone, type Preview } from '../harness/startPreview';
import { ALL_SCENES } from './allScenes';
import { printJobSheets } from './printJobSheets';
import { openScene, type Scene } from './scene';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const THEME_CHANGE_DELAY_MS = 250;

async function captureScene(preview: Preview, scene: Scene, phoneName: string, phone: Phone) {
  const { page } = await openScene(preview, scene, { phone, pixelRatio: 2 });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${phoneName}-${colorScheme}`, `${scene.name}.png`),
    });
  }
  await page.close();
}

/** `--scene` and `--phone` are regular expressions that limit what is captured. */
async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { scene: { type: 'string', default: '' }, phone: { type: 'string', default: '' } },
  });
  const scenePattern = new RegExp(values.scene);
  const scenes = ALL_SCENES.filter((scene) => scenePattern.test(scene.name));
  const phones = Object.entries(PHONES).filter(([name]) => new RegExp(values.phone).test(name));
  const tasks = phones.flatMap(([phoneName, phone]) =>
    scenes.map((scene) => ({ scene, phoneName, phone })),
  );
  const preview = await startPreview();

  async function runWorker(): Promise<void> {
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      const { scene, phoneName, phone } = task;
      await captureScene(preview, scene, phoneName, phone).catch((error: unknown) => {
        console.error(`Scene ${scene.name} failed on phone ${phoneName}: ${String(error)}`);
        process.exitCode = 1;
      });
    }
  }

  await Promise.all(createIndexes(availableParallelism()).map(runWorker));
  if (scenePattern.test('job-sheet')) await printJobSheets(preview, OUTPUT_DIRECTORY);
  await preview.stop();
  console.log(`Captured ${scenes.length} scenes on ${phones.length} phones in ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();
