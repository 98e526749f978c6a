import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { after, before, describe, test } from 'node:test';

import { PHONES, startPreview } from '../harness/startPreview';
import { ALL_SCENARIOS } from '../screenshots/allScenarios';
import { openScenario } from '../screenshots/scenario';
import { findAxeViolations, findOverflowingText, findSmallTargets } from './auditPage';

const SETUPS = [
  ['320 pt wide, light', { phone: PHONES.small, colorScheme: 'light' }],
  ['text at 200%, dark', { phone: PHONES.largeText, colorScheme: 'dark' }],
];

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.stopPreview());

for (const [setupName, options] of SETUPS) {
  describe(setupName, { concurrency: availableParallelism() }, () => {
    for (const scenario of ALL_SCENARIOS) {
      test(`${scenario.name} passes the audit`, async () => {
        const { page, errors } = await openScenario(preview, scenario, {
          ...options,
          isMotionReduced: true,
        });
        const findings = {
          axe: await findAxeViolations(page),
          smallTargets: await findSmallTargets(page),
          overflowingText: await findOverflowingText(page),
          consoleErrors: errors.filter(
            (error) => !error.includes('previewControls.isRenderFailing'),
          ),
        };
        await page.close();
        assert.deepEqual(
          Object.entries(findings).filter(([, found]) => found.length > 0),
          [],
        );
      });
    }
  });
}
