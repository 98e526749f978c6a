import { screen } from '@testing-library/react-native';

import { createEdge } from '../factories';
import { advanceTime, renderApp, renderAppWithEdges } from '../renderApp';
import {
  addEdge,
  chooseOption,
  enterMeasurements,
  getControl,
  getEdgeNames,
  openEdge,
  openTab,
  pressButton,
  swipeEdge,
  toggleCheckbox,
  toggleSwitch,
  typeText,
} from '../userActions';

function getOrderLines() {
  return screen
    .getAllByRole('checkbox')
    .map((checkbox) => checkbox.props.accessibilityLabel)
    .filter((label) => !label.startsWith('Include '))
    .sort();
}

describe('1. live sizing of 30 ft, 600 sq ft, low pitch, rain 4', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Sizer');
    await enterMeasurements('30', '600');
    await chooseOption(/^Low/);
  });

  test('Auto gives a 5″ K-style at 43% and two 2×3″ downspouts at 100%', () => {
    expect(getControl('img', 'Gutter: 5″ K-style, 43% full, Good')).toBeOnTheScreen();
    expect(getControl('img', 'Downspouts: Two 2×3″, 100% full, Near limit')).toBeOnTheScreen();
  });

  test('one downspout overflows at 200%', async () => {
    await pressButton('Fewer downspouts');
    expect(getControl('img', 'Downspouts: One 2×3″, 200% full, Overflows')).toBeOnTheScreen();
  });

  test('the run has one slope with a ¾ in drop', () => {
    expect(getControl('img', /High point at the left end, ¾ in drop/)).toBeOnTheScreen();
  });
});

test('2. a 50 ft length alone draws a center high point, two outlets and a ⅝ in drop', async () => {
  await renderApp();
  await openTab('Sizer');
  await typeText('Run length, feet', '50');
  expect(
    getControl(
      'img',
      '50 ft run. High point at the center, ⅝ in drop on each side. 2 outlets at 0 ft and 50 ft',
    ),
  ).toBeOnTheScreen();
});

test('3. snow takes a 20 ft edge from 11 hangers at 24 in to 14 at 18 in', async () => {
  await renderAppWithEdges([createEdge({ lengthFt: 20 })]);
  await openEdge('Front');
  expect(screen.getByLabelText('11 hangers at 24 in')).toBeOnTheScreen();
  await toggleSwitch('Snow and ice');
  expect(screen.getByLabelText('14 hangers at 18 in')).toBeOnTheScreen();
});

test('4. the totals add up two saved edges', async () => {
  await renderAppWithEdges([]);
  await addEdge('Left', '20', '200');
  await addEdge('Right', '30', '600');
  expect(screen.getByLabelText('50 ft of gutter on 2 edges')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 downspouts')).toBeOnTheScreen();
  expect(screen.getByLabelText('27 hangers')).toBeOnTheScreen();
});

test('5. a swipe right copies, a swipe left deletes, and Undo within 5 seconds restores', async () => {
  await renderAppWithEdges([createEdge({ name: 'Front' })]);
  await swipeEdge('Front', 'right');
  expect(getEdgeNames()).toEqual(['Front', 'Front copy']);
  await swipeEdge('Front copy', 'left');
  expect(getEdgeNames()).toEqual(['Front']);
  await advanceTime(4000);
  await pressButton('Undo');
  expect(getEdgeNames()).toEqual(['Front', 'Front copy']);
});

test('6. after deleting all data, Roofline and Order are empty', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  expect(screen.getByText('No roof edges yet')).toBeOnTheScreen();
  await openTab('Order');
  expect(screen.getByText('Save an edge to build a list')).toBeOnTheScreen();
});

test('7. excluding an edge leaves the list of the remaining edges', async () => {
  const remainingEdges = [
    createEdge({ name: 'Front' }),
    createEdge({ name: 'Rear', lengthFt: 45 }),
  ];
  await renderAppWithEdges(remainingEdges);
  await openTab('Order');
  const expectedLines = getOrderLines();
  screen.unmount();

  await renderAppWithEdges([...remainingEdges, createEdge({ name: 'Garage' })]);
  await openTab('Order');
  expect(getOrderLines()).not.toEqual(expectedLines);
  await toggleCheckbox('Include Garage');
  expect(getOrderLines()).toEqual(expectedLines);
});

test('8. sharing sends plain text lines of the form "item — qty unit"', async () => {
  const { files } = await renderApp();
  await openTab('Order');
  await pressButton('Share as text');
  expect(files.shareTextFile).toHaveBeenCalledWith({
    fileName: 'My house - gutter materials.txt',
    mimeType: 'text/plain',
    text: expect.stringContaining('\n5″ K-style aluminum gutter (15 pieces of 10 ft) — 150 ft\n'),
  });
});

describe('9. a copper finish', () => {
  beforeEach(async () => {
    await renderAppWithEdges([createEdge()]);
    await openEdge('Front');
    await chooseOption('Copper');
  });

  test('adds the copper hanger note', () => {
    expect(screen.getByText('Use copper hangers and fasteners')).toBeOnTheScreen();
  });

  test('replaces sealant with solder in Order', async () => {
    await pressButton('Save');
    await openTab('Order');
    expect(getControl('checkbox', 'Solder, 1 lb')).toBeOnTheScreen();
    expect(screen.queryByText('Gutter sealant')).toBeNull();
  });
});

test('10. a length of 0 shows an inline error and disables Save', async () => {
  await renderApp();
  await openTab('Sizer');
  await enterMeasurements('0', '600');
  expect(getControl('alert', 'Enter 1 to 200 ft.')).toBeOnTheScreen();
  expect(getControl('button', 'Save')).toBeDisabled();
});

test('11. creating, editing and sharing an edge never touches the network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode.'));
  const { files } = await renderAppWithEdges([]);
  await addEdge('Front', '20', '200');
  await openEdge('Front');
  await typeText('Run length, feet', '35');
  await pressButton('Save');
  await openTab('Order');
  await pressButton('Share as text');
  expect(files.shareTextFile.mock.calls[0][0].text).toContain('(4 pieces of 10 ft) — 40 ft');
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});
