import type { Page } from 'playwright-core';

import { createStoredData } from '../../test/storedData';
import {
  captureShare,
  fillInput,
  openBackupScreen,
  pickBackupFile,
  pressButton,
  scrollToEnd,
  setControls,
  waitForText,
} from '../harness/actions';
import { createVariedJobs } from '../harness/dataSets';
import type { Scenario } from './scenario';

const JOBS = createStoredData(createVariedJobs(5, 4));

const openJobs = (page: Page) => pressButton(page, /switch job$/);

async function openJobMenu(page: Page) {
  await openJobs(page);
  await pressButton(page, 'More for Job 2');
}

async function openSettings(page: Page) {
  await pressButton(page, 'Settings');
  await waitForText(page, 'Default rain and snow');
  await page.waitForTimeout(400);
}

/** Picks a backup in which one job is new, one differs and the others are on the phone. */
async function previewRestore(page: Page) {
  await openBackupScreen(page);
  const { text } = await captureShare(page, 'Share a backup');
  await pickBackupFile(
    page,
    text.replace('"id":"job-2"', '"id":"job-9"').replace('Job 3', 'Job 3, first visit'),
  );
}

export const DATA_SCENARIOS: Scenario[] = [
  { name: 'settings', prepare: openSettings },
  { name: 'settings-end', prepare: (page) => openSettings(page).then(() => scrollToEnd(page)) },
  {
    name: 'settings-delete',
    prepare: (page) => openSettings(page).then(() => pressButton(page, 'Delete all data')),
  },
  { name: 'backup', prepare: openBackupScreen },
  {
    name: 'backup-refused',
    prepare: (page) => openBackupScreen(page).then(() => pickBackupFile(page, '{"format":"eave')),
  },
  { name: 'backup-preview', storedData: JOBS, prepare: previewRestore },
  { name: 'jobs-one', prepare: openJobs },
  { name: 'jobs', storedData: JOBS, prepare: openJobs },
  {
    name: 'jobs-no-match',
    storedData: JOBS,
    prepare: (page) => openJobs(page).then(() => fillInput(page, 'Search jobs', 'elm')),
  },
  { name: 'jobs-menu', storedData: JOBS, prepare: openJobMenu },
  {
    name: 'jobs-delete',
    storedData: JOBS,
    prepare: (page) => openJobMenu(page).then(() => pressButton(page, 'Delete')),
  },
  { name: 'jobs-new', prepare: (page) => openJobs(page).then(() => pressButton(page, 'New job')) },
  {
    name: 'jobs-details',
    storedData: JOBS,
    prepare: (page) => openJobMenu(page).then(() => pressButton(page, 'Rename or edit details')),
  },
  { name: 'launch-loading', controls: { isReadStalled: true } },
  { name: 'launch-unreadable', controls: { isReadFailing: true } },
  { name: 'launch-unwritable', controls: { isWriteFailing: true } },
  { name: 'launch-newer-version', storedData: { settings: '{"schemaVersion":999}' } },
  { name: 'launch-recovered', storedData: { ...JOBS, jobs: '{"schemaVer' } },
  {
    name: 'error-boundary',
    prepare: (page) =>
      setControls(page, { isRenderFailing: true }).then(() => pressButton(page, 'Settings')),
  },
];
