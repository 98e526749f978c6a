import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEdge } from '../factories';
import { advanceTime, renderApp, renderAppWithEdges } from '../renderApp';
import {
  addEdge,
  getControl,
  getEdgeNames,
  getEdgeRow,
  openTab,
  performAccessibilityAction,
  pressButton,
  swipeEdge,
} from '../userActions';

/** The toast's time starts once it has slid in. */
const TOAST_ENTRANCE_MS = 300;

test('an overflowing edge has the red badge', async () => {
  await renderAppWithEdges([createEdge({ downspoutCountChoice: 1 })]);
  expect(screen.getByText('Overflows')).toBeOnTheScreen();
});

test('an edge with crowded downspouts has the warning on its row', async () => {
  await renderAppWithEdges([createEdge({ lengthFt: 8 })]);
  expect(screen.getByText(/get a professional design/)).toBeOnTheScreen();
});

describe('a row', () => {
  let services;
  beforeEach(async () => {
    services = await renderAppWithEdges([
      createEdge({ name: 'Front' }),
      createEdge({ name: 'Rear' }),
    ]);
  });

  test.each([
    ['Copy', ['Front', 'Front copy', 'Rear']],
    ['Delete', ['Rear']],
  ])('offers %s on a long press', async (action, expectedNames) => {
    fireEvent(getEdgeRow('Front'), 'longPress');
    await advanceTime();
    await pressButton(action);
    expect(getEdgeNames()).toEqual(expectedNames);
  });

  test.each([
    ['copy', ['Front', 'Front copy', 'Rear']],
    ['delete', ['Rear']],
  ])('offers %s to a screen reader', async (action, expectedNames) => {
    await performAccessibilityAction(getEdgeRow('Front'), action);
    expect(getEdgeNames()).toEqual(expectedNames);
  });

  test('gives haptic feedback on a swipe', async () => {
    await swipeEdge('Front', 'right');
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('announces its deletion', async () => {
    await swipeEdge('Front', 'left');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Deleted “Front”. Undo is available.',
    );
  });

  test('can no longer be restored after 5 seconds', async () => {
    await swipeEdge('Front', 'left');
    await advanceTime(5000 + TOAST_ENTRANCE_MS);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('stays when its deletion fails', async () => {
    services.storage.failNextWrite();
    await swipeEdge('Front', 'left');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(getEdgeNames()).toEqual(['Front', 'Rear']);
  });

  test('is offered Undo again when the undo fails', async () => {
    await swipeEdge('Front', 'left');
    services.storage.failNextWrite();
    await pressButton('Undo');
    await pressButton('Undo');
    expect(getEdgeNames()).toEqual(['Front', 'Rear']);
  });
});

describe('samples', () => {
  test('alone are not offered for removal', async () => {
    await renderApp();
    expect(screen.queryByText('Remove samples')).toBeNull();
  });

  test.each(['Roofline', 'Order'])(
    'mixed with an own edge are removed in one tap on %s',
    async (tab) => {
      await renderApp();
      await addEdge('Shed', '20', '200');
      await openTab(tab);
      await pressButton('Remove samples');
      await openTab('Roofline');
      expect(getEdgeNames()).toEqual(['Shed']);
    },
  );

  test('come back on Undo', async () => {
    await renderAppWithEdges([createEdge({ name: 'Sample', isSample: true }), createEdge()]);
    await pressButton('Remove samples');
    await pressButton('Undo');
    expect(getEdgeNames()).toEqual(['Front', 'Sample']);
  });

  test('are loaded from the empty state', async () => {
    await renderAppWithEdges([]);
    await pressButton('Load sample house');
    expect(getEdgeNames()).toEqual(['Front', 'Garage', 'Porch', 'Rear']);
  });
});

describe.each(['Roofline', 'Order'])('corners on %s', (tab) => {
  test('of different sizes are changed to the larger in one tap', async () => {
    await renderAppWithEdges([
      createEdge({ rightEnd: 'outsideCorner' }),
      createEdge({ name: 'Side', leftEnd: 'outsideCorner', gutterChoice: 'k6' }),
    ]);
    await openTab(tab);
    await pressButton('Make them all 6″ K-style');
    await openTab('Roofline');
    expect(getControl('button', /^Front, 6″ K-style/)).toBeOnTheScreen();
  });

  test('without a partner are pointed out', async () => {
    await renderAppWithEdges([createEdge({ rightEnd: 'insideCorner' })]);
    await openTab(tab);
    expect(screen.getByText(/An inside corner has no partner/)).toBeOnTheScreen();
  });
});
