import { screen } from '@testing-library/react-native';

import { createEdge } from '../factories';
import { renderAppWithEdges } from '../renderApp';
import {
  chooseOption,
  getControl,
  getEdgeNames,
  getInput,
  openEdge,
  openTab,
  pressButton,
  toggleSwitch,
  typeText,
} from '../userActions';

async function openInSizer(overrides) {
  await renderAppWithEdges([createEdge({ pitchBand: 'low', ...overrides })]);
  await openEdge('Front');
}

test('an edge within capacity says what rain it copes with', async () => {
  await openInSizer({ roofAreaSqFt: 240 });
  expect(screen.getByText('Copes with rain up to 5 in/hr')).toBeOnTheScreen();
});

describe('600 sq ft on one 2×3″ downspout', () => {
  beforeEach(() => openInSizer({ downspoutCountChoice: 1 }));

  test('says when and why it overflows', () => {
    expect(screen.getByText('Overflows above 2 in/hr')).toBeOnTheScreen();
    expect(
      screen.getByText('The gutter is big enough. The downspout can’t keep up.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Switch to a 3×4″ downspout', 'One 3×4″'],
    ['Add a second downspout', 'Two 2×3″'],
  ])('is fixed by "%s"', async (fix, downspouts) => {
    await pressButton(`Apply: ${fix}`);
    expect(getControl('img', `Downspouts: ${downspouts}, 100% full, Near limit`)).toBeOnTheScreen();
  });
});

describe('a run that no gutter fits', () => {
  beforeEach(() => openInSizer({ lengthFt: 60, roofAreaSqFt: 1200, rainInHr: 8 }));

  test('shows the warning and points to flow-based sizing', () => {
    expect(screen.getByText(/Split this run or add downspouts/)).toBeOnTheScreen();
    expect(getControl('button', /^Try flow-based sizing/)).toBeOnTheScreen();
  });

  test('is saved as equal runs by a split', async () => {
    await pressButton('Apply: Split into 2 runs of 30 ft');
    expect(getEdgeNames()).toEqual(['Front (1 of 2)', 'Front (2 of 2)']);
  });

  test('is whole again after undoing the split', async () => {
    await pressButton('Apply: Split into 2 runs of 30 ft');
    await pressButton('Undo');
    expect(getEdgeNames()).toEqual(['Front']);
  });

  test('gets its unsaved changes back after undoing the split', async () => {
    await typeText('Roof area, square feet', '1250');
    await pressButton('Apply: Split into 2 runs of 30 ft');
    await pressButton('Undo');
    expect(getInput('Roof area, square feet')).toHaveDisplayValue('1250');
  });
});

test('an edge that nothing fixes is sent to a professional', async () => {
  await openInSizer({ lengthFt: 6, roofAreaSqFt: 4000 });
  expect(screen.getByText('No standard change fixes this')).toBeOnTheScreen();
});

describe('choosing flow-based sizing at 6 in/hr', () => {
  beforeEach(async () => {
    await openInSizer({ lengthFt: 42, roofAreaSqFt: 650 });
    await pressButton(/^Sizing method/);
    await chooseOption('Flow-based');
    await chooseOption(/^Wet/);
  });

  test('shows what would change before it applies', async () => {
    expect(screen.getByText('Downspouts: 3 now, 2 after')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getControl('button', 'Sizing method, Rule of thumb')).toBeOnTheScreen();
  });

  test('is followed by the Sizer, Roofline, Order and Profiles', async () => {
    await pressButton('Switch to flow-based');
    expect(getControl('img', /^Gutter: 5″ K-style, 49% full/)).toBeOnTheScreen();
    await openTab('Roofline');
    expect(screen.getByLabelText('2 downspouts')).toBeOnTheScreen();
    await openTab('Order');
    expect(getControl('checkbox', 'Splash blocks, 2 pcs')).toBeOnTheScreen();
    await openTab('Profiles');
    expect(screen.getByLabelText('5″ K-style, 987 sq ft')).toBeOnTheScreen();
  });

  test('leaves the rain of the edges alone when asked to', async () => {
    await toggleSwitch('Use it for this job’s edges');
    await pressButton('Switch to flow-based');
    expect(getControl('radio', /^Moderate/)).toBeChecked();
  });
});
