import { screen } from '@testing-library/react-native';

import { createEdge } from '../factories';
import { renderAppWithEdges, renderAppWithJobs, restartApp } from '../renderApp';
import {
  addEdge,
  chooseOption,
  getControl,
  getEdgeNames,
  openTab,
  pressButton,
  typeText,
} from '../userActions';

const openJobs = () => pressButton(/switch job$/);

async function createJob(name) {
  await openJobs();
  await pressButton('New job');
  await typeText('Job name', name);
  await pressButton('Save');
}

test('three jobs are sized, priced and shared in turn, and are intact after a restart', async () => {
  const jobs = [
    { name: 'Barn', lengthFt: '20', laborPrice: '100' },
    { name: 'Cabin', lengthFt: '30', laborPrice: '200' },
    { name: 'Shed', lengthFt: '10', laborPrice: '300' },
  ];
  const services = await renderAppWithEdges([]);
  for (const { name, lengthFt, laborPrice } of jobs) {
    await createJob(name);
    await addEdge(`${name} edge`, lengthFt, '200');
    await openTab('Order');
    await pressButton('Add your own line');
    await typeText('Name', 'Labor');
    await typeText('Unit price', laborPrice);
    await pressButton('Save');
    await pressButton('Share as PDF');
    expect(services.files.sharePdf).toHaveBeenLastCalledWith({
      fileName: `${name} - job sheet.pdf`,
      html: expect.stringContaining(`${name} edge`),
    });
    await openTab('Roofline');
  }

  await restartApp(services);
  for (const { name, lengthFt, laborPrice } of jobs) {
    await openJobs();
    await chooseOption(`${name}, 1 edge`);
    expect(screen.getByLabelText(`${lengthFt} ft of gutter on 1 edge`)).toBeOnTheScreen();
    await openTab('Order');
    expect(getControl('checkbox', `Labor, 1 each, $${laborPrice}.00`)).toBeOnTheScreen();
    await openTab('Roofline');
  }
});

describe('with two jobs', () => {
  beforeEach(() =>
    renderAppWithJobs([
      { edges: [createEdge()] },
      { job: { name: 'Barn', address: '12 Mill Road' }, edges: [createEdge({ name: 'North' })] },
    ]),
  );

  test('switching shows the other job’s edges', async () => {
    await openJobs();
    await chooseOption(/^Barn/);
    expect(getEdgeNames()).toEqual(['North']);
  });

  test('a price is remembered in the other job', async () => {
    await openTab('Order');
    await pressButton('Add prices');
    await typeText(/^Price of Gutter sealant/, '7');
    await pressButton('Save');
    await openTab('Roofline');
    await openJobs();
    await chooseOption(/^Barn/);
    await openTab('Order');
    expect(getControl('checkbox', 'Gutter sealant, 1 tube, $7.00')).toBeOnTheScreen();
  });

  test('a search finds a job by its address', async () => {
    await openJobs();
    await typeText('Search jobs', 'mill');
    expect(screen.getAllByRole('radio')).toEqual([getControl('radio', /^Barn/)]);
  });

  describe('the menu of a job', () => {
    beforeEach(async () => {
      await openJobs();
      await pressButton('More for Barn');
    });

    test('renames it', async () => {
      await pressButton('Rename or edit details');
      await typeText('Job name', 'Stable');
      await pressButton('Save');
      expect(getControl('radio', /^Stable, 1 edge/)).toBeOnTheScreen();
    });

    test('duplicates it', async () => {
      await pressButton('Duplicate');
      expect(getControl('radio', /^Barn copy, 1 edge/)).toBeChecked();
    });

    test('deletes it after a confirmation', async () => {
      await pressButton('Delete');
      await pressButton('Delete job');
      expect(screen.queryByRole('radio', { name: /^Barn/ })).toBeNull();
    });

    test('keeps it when the deletion is cancelled', async () => {
      await pressButton('Delete');
      await pressButton('Cancel');
      expect(getControl('radio', /^Barn/)).toBeOnTheScreen();
    });
  });
});
