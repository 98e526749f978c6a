import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildDiagramFrame } from '../../src/models/diagram/buildDiagram';
import { createEdge } from '../factories';
import { renderAppWithJobs, restartApp } from '../renderApp';
import {
  chooseOption,
  dragOutlet,
  getControl,
  getInput,
  openEdge,
  performAccessibilityAction,
  pressButton,
  typeText,
} from '../userActions';

async function openInSizer(overrides, job) {
  const upperEdge = createEdge({ name: 'Upper', roofAreaSqFt: 750 });
  const services = await renderAppWithJobs([{ job, edges: [createEdge(overrides), upperEdge] }]);
  await openEdge('Front');
  return services;
}

describe('Find my city', () => {
  beforeEach(async () => {
    await openInSizer({});
    await pressButton('Find my city');
  });

  test.each([
    ['chicago', 7],
    ['Hilo', 17.5],
  ])('%s sets the rain to %d in/hr', async (query, rainInHr) => {
    await typeText('City or state', query);
    await pressButton(new RegExp(`^${query}`, 'i'));
    expect(getControl('adjustable', 'Rainfall')).toHaveAccessibilityValue({
      text: `${rainInHr} inches an hour`,
    });
  });

  test('offers the 100-year storm', async () => {
    await typeText('City or state', 'chicago');
    await chooseOption('100-year storm');
    expect(getControl('button', 'Chicago')).toHaveTextContent(/9\.5in\/hr$/);
  });

  test('says what to do when nothing matches', async () => {
    await typeText('City or state', 'Toronto');
    expect(screen.getByText(/Search for your state/)).toBeOnTheScreen();
  });
});

describe('the roof area helper, with 400 sq ft and an upper roof of 750', () => {
  let services;
  beforeEach(async () => {
    services = await openInSizer({ lengthFt: 40, pitchBand: 'low' });
    await pressButton('Work it out');
    await pressButton(/^Rectangle,/);
    await typeText('Section 1 depth, feet', '10');
    await pressButton(/^Upper roof,/);
    await pressButton('Take it from a saved edge');
    await pressButton(/^Upper,/);
  });

  test('sizes the edge for 1,150 sq ft', async () => {
    await pressButton('Use area');
    expect(getInput('Roof area, square feet')).toHaveDisplayValue('1150');
    expect(getControl('img', /^Gutter: 5″ K-style, 83% full/)).toBeOnTheScreen();
  });

  test('reopens its sections after a restart', async () => {
    await pressButton('Use area');
    await pressButton('Save');
    await restartApp(services);
    await openEdge('Front');
    await pressButton('Work it out');
    expect(getInput('Section 1 depth, feet')).toHaveDisplayValue('10');
    expect(screen.getByText('Copied from Upper')).toBeOnTheScreen();
  });

  test('asks before its sections are lost', async () => {
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('refuses a total past the limit', async () => {
    await typeText('Section 2 area, square feet', '9,900');
    expect(getControl('alert', 'Enter 10 to 10,000 sq ft.')).toBeOnTheScreen();
    expect(getControl('button', 'Use area')).toBeDisabled();
  });
});

describe('placing the outlets of a 28 ft half-round run', () => {
  beforeEach(async () => {
    await openInSizer(
      { lengthFt: 28, roofAreaSqFt: 200, pitchBand: 'low', gutterChoice: 'hr5' },
      { sizingMethod: 'flowBased' },
    );
    await pressButton('Place outlets yourself');
  });

  test('one at each end gives a center high point with ⅜ in each way', async () => {
    await pressButton('Add an outlet');
    expect(
      getControl(
        'img',
        '28 ft run. High point at the center, ⅜ in drop on each side. 2 outlets at 0 ft and 28 ft',
      ),
    ).toBeOnTheScreen();
  });

  test('dragging one to the middle halves the gutter fill', async () => {
    const { left, right } = buildDiagramFrame(Dimensions.get('window').width - 32);
    expect(getControl('img', /^Gutter: 5″ half-round, 32% full/)).toBeOnTheScreen();
    await dragOutlet(0, (left - right) / 2);
    expect(getControl('img', /^Gutter: 5″ half-round, 16% full/)).toBeOnTheScreen();
  });

  test('a screen reader moves one by a foot', async () => {
    await performAccessibilityAction(getControl('adjustable', 'Outlet 1 position'), 'decrement');
    expect(getInput('Outlet 1, feet')).toHaveDisplayValue('27');
  });

  test('removing one leaves the other', async () => {
    await pressButton('Add an outlet');
    await pressButton('Remove outlet 2');
    expect(getControl('img', /1 outlet at 0 ft$/)).toBeOnTheScreen();
  });

  test('going back to automatic restores the layout', async () => {
    await typeText('Outlet 1, feet', '10');
    await pressButton('Back to automatic');
    expect(getControl('img', /1 outlet at 28 ft$/)).toBeOnTheScreen();
  });

  test('shortening the run past one is an inline error', async () => {
    await typeText('Outlet 1, feet', '25');
    await pressButton('Done');
    await typeText('Run length, feet', '20');
    expect(
      getControl('alert', 'The outlet at 25 ft is past the end of the run.'),
    ).toBeOnTheScreen();
  });
});

test('the hanging plan lists chalk marks, lip clearance and hanger marks', async () => {
  await openInSizer({ lengthFt: 42, roofAreaSqFt: 650 });
  await pressButton('Hanging plan');
  expect(screen.getByLabelText('Outlet at 31 ft 6 in, ¼ in below level')).toBeOnTheScreen();
  expect(screen.getByText(/front lip ½ in below/)).toBeOnTheScreen();
  expect(screen.getByText('41 ft 9 in')).toBeOnTheScreen();
});

test.each([
  ['capacityTable', /^Gutter fill: 2,860 ÷ 5,520 is 52%/],
  ['flowBased', /^Gutter fill: 1,430 ÷ 3,950 is 36%/],
])('the %s calculation shows the edge’s own numbers', async (sizingMethod, expectedStep) => {
  await openInSizer({ lengthFt: 42, roofAreaSqFt: 650 }, { sizingMethod });
  await pressButton('How this was worked out');
  expect(screen.getByLabelText(expectedStep)).toBeOnTheScreen();
});
