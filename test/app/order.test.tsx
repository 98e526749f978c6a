import { fireEvent, screen } from '@testing-library/react-native';

import { createIndexes } from '../../src/models/arithmetic';
import { createEdge } from '../factories';
import { renderAppWithEdges, restartApp } from '../renderApp';
import {
  chooseOption,
  getControl,
  openTab,
  pressButton,
  toggleCheckbox,
  toggleSwitch,
  typeText,
} from '../userActions';

const HANGERS = /aluminum hangers/;

async function openOrder(edges) {
  const services = await renderAppWithEdges(edges);
  await openTab('Order');
  return services;
}

test('an included edge that overflows is named above the list', async () => {
  await openOrder([createEdge({ downspoutCountChoice: 1 })]);
  expect(screen.getByText(/^Front overflows as sized/)).toBeOnTheScreen();
});

test('with every edge excluded, its toggle leads back to the list', async () => {
  await openOrder([createEdge({ includeInOrder: false })]);
  await toggleCheckbox('Include Front');
  expect(getControl('checkbox', HANGERS)).toBeOnTheScreen();
});

test('40 edges are included and excluded on a screen of their own', async () => {
  await openOrder(createIndexes(40).map((index) => createEdge({ name: `Edge ${index + 1}` })));
  await pressButton('Included, 40 of 40 edges');
  await pressButton('Include none');
  await toggleCheckbox('Edge 7');
  await pressButton('Back');
  expect(getControl('checkbox', /hangers, 16 pcs/)).toBeOnTheScreen();
});

test('a hip roof of four corner-ended edges orders four outside miters and no caps', async () => {
  await openOrder(
    createIndexes(4).map(() => createEdge({ leftEnd: 'outsideCorner', rightEnd: 'outsideCorner' })),
  );
  expect(getControl('checkbox', /outside miters, 4 pcs/)).toBeOnTheScreen();
  expect(screen.queryByText(/end cap/i)).toBeNull();
});

describe('a tick', () => {
  let services;
  beforeEach(async () => {
    services = await openOrder([createEdge(), createEdge({ name: 'Rear', includeInOrder: false })]);
    await toggleCheckbox(HANGERS);
  });

  test('counts toward the progress', () => {
    expect(screen.getByText('1 of 12 picked up')).toBeOnTheScreen();
  });

  test('gives haptic feedback', () => {
    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  test('is there after a restart', async () => {
    await restartApp(services);
    await openTab('Order');
    expect(getControl('checkbox', HANGERS)).toBeChecked();
  });

  test('stops counting when the quantity rises', async () => {
    await toggleCheckbox('Include Rear');
    expect(getControl('checkbox', HANGERS)).not.toBeChecked();
  });

  test('is pruned when its line leaves the list', async () => {
    await toggleCheckbox('Include Front');
    await toggleCheckbox('Include Front');
    expect(getControl('checkbox', HANGERS)).not.toBeChecked();
  });

  test('is cleared by Reset ticks', async () => {
    await pressButton('Reset ticks');
    expect(getControl('checkbox', HANGERS)).not.toBeChecked();
  });
});

describe('with one edge', () => {
  let services;
  beforeEach(async () => {
    services = await openOrder([createEdge()]);
  });

  test('Copy puts the list on the clipboard and confirms', async () => {
    await pressButton('Copy');
    expect(services.copyText).toHaveBeenCalledWith(expect.stringContaining('hangers — 16 pcs'));
    expect(screen.getByText('List copied')).toBeOnTheScreen();
  });

  test('a double tap shares once', async () => {
    fireEvent.press(getControl('button', 'Share as text'));
    await pressButton('Share as text');
    expect(services.files.shareTextFile).toHaveBeenCalledTimes(1);
  });

  test('a failed share gets a toast', async () => {
    services.files.shareTextFile.mockRejectedValue(new Error('Simulated failure.'));
    await pressButton('Share as text');
    expect(screen.getByText('Couldn’t share — try again')).toBeOnTheScreen();
  });

  test('an unavailable share gets a toast', async () => {
    services.files.sharePdf.mockResolvedValue('unavailable');
    await pressButton('Share as PDF');
    expect(screen.getByText('Sharing isn’t available on this phone')).toBeOnTheScreen();
  });

  test('seamless stock lists a cut for the edge', async () => {
    await pressButton('Stock lengths');
    await chooseOption('Aluminum, Seamless');
    await pressButton('Back');
    expect(getControl('checkbox', /\(seamless, for Front\), 32 ft/)).toBeOnTheScreen();
  });

  test('no price shows until one is entered', () => {
    expect(screen.queryByText(/\$|^Total/)).toBeNull();
  });

  test('an invalid price cannot be saved', async () => {
    await pressButton('Add prices');
    await typeText(/^Price of Hangers/, '1.999');
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  describe('and a price', () => {
    beforeEach(async () => {
      await pressButton('Add prices');
      await typeText(/^Price of Hangers/, '$1,25');
      await pressButton('Save');
    });

    test('the line has a total, and the total counts the lines without', () => {
      expect(getControl('checkbox', /hangers, 16 pcs, \$20\.00/)).toBeOnTheScreen();
      expect(screen.getByText('11 lines have no price yet')).toBeOnTheScreen();
    });

    test('sharing includes it only when asked', async () => {
      await pressButton('Share as text');
      await toggleSwitch('Include prices when sharing');
      await pressButton('Share as text');
      expect(
        services.files.shareTextFile.mock.calls.map(([{ text }]) => text.includes('$20.00')),
      ).toEqual([false, true]);
    });
  });

  describe('and a line of the user’s own', () => {
    beforeEach(async () => {
      await pressButton('Add your own line');
      await typeText('Name', 'Labor');
      await typeText('Quantity', '2,5');
      await typeText('Unit', 'hr');
      await typeText('Unit price', '80');
      await pressButton('Save');
    });

    test('it is listed with its total', () => {
      expect(getControl('checkbox', 'Labor, 2.5 hr, $200.00')).toBeOnTheScreen();
    });

    test('it can be deleted', async () => {
      await pressButton('Edit Labor');
      await pressButton('Delete line');
      await pressButton('Delete');
      expect(screen.queryByText('Labor')).toBeNull();
    });
  });
});
