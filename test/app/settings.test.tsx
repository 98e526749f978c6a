import { screen } from '@testing-library/react-native';

import { createEdge } from '../factories';
import { renderAppWithEdges, renderAppWithJobs } from '../renderApp';
import {
  chooseOption,
  getControl,
  getEdgeNames,
  openTab,
  pressButton,
  toggleSwitch,
} from '../userActions';

describe('the settings sheet', () => {
  let services;
  beforeEach(async () => {
    services = await renderAppWithEdges([]);
    await pressButton('Settings');
  });

  test('sets the rain and snow of a new edge', async () => {
    await chooseOption(/^Heavy/);
    await toggleSwitch('Snow and ice by default');
    await pressButton('Close');
    await pressButton('Add edge');
    expect(getControl('radio', /^Heavy/)).toBeChecked();
    expect(getControl('switch', 'Snow and ice')).toBeChecked();
  });

  test('sets the rain that Profiles compares at', async () => {
    await chooseOption(/^Heavy/);
    await pressButton('Close');
    await openTab('Profiles');
    expect(screen.getByLabelText('5″ K-style, 690 sq ft')).toBeOnTheScreen();
  });

  test('loads the sample house', async () => {
    await pressButton('Load sample house');
    expect(getEdgeNames()).toHaveLength(4);
  });

  test('shows the version', () => {
    expect(screen.getByText(/^Eaveline 1\.2\.3/)).toBeOnTheScreen();
  });

  test('hides the screen behind it from screen readers', () => {
    expect(screen.queryByLabelText('Order')).toBeNull();
  });

  test('deletes temporary files with all data', async () => {
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('deletes nothing when that is cancelled', async () => {
    await pressButton('Delete all data');
    await pressButton('Cancel');
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('a backup shared from another phone', () => {
  let backupText;
  let services;

  async function openBackupScreen() {
    await pressButton('Settings');
    await pressButton('Backup and restore');
  }

  async function pickFile(text) {
    services.files.pickFile.mockResolvedValue(
      text === null ? null : { sizeBytes: text.length, readText: async () => text },
    );
    await pressButton('Choose a backup file');
  }

  beforeEach(async () => {
    const otherPhone = await renderAppWithJobs([
      { job: { id: 'barn', name: 'Barn' }, edges: [createEdge()] },
    ]);
    await openBackupScreen();
    await pressButton('Share a backup');
    backupText = otherPhone.files.shareTextFile.mock.calls[0][0].text;
    screen.unmount();
    services = await renderAppWithEdges([createEdge()]);
    await openBackupScreen();
  });

  test('shows what it holds before anything is written', async () => {
    await pickFile(backupText);
    expect(screen.getByText('1 job · 1 edge')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('adds its job on Restore', async () => {
    await pickFile(backupText);
    await pressButton('Restore');
    expect(screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel)).toEqual([
      'My house, 1 edge',
      'Barn, 1 edge',
    ]);
  });

  test('is refused with its cause when truncated', async () => {
    await pickFile(backupText.slice(0, 100));
    expect(screen.getByText(/cut short/)).toBeOnTheScreen();
  });

  test('shows no error when the picker is cancelled', async () => {
    await pickFile(null);
    expect(screen.queryByText('Nothing was restored')).toBeNull();
  });
});
