import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

import { WARNINGS } from '../../src/constants/notes';
import { createEdge } from '../factories';
import { advanceTime, renderApp, renderAppWithEdges, restartApp } from '../renderApp';
import {
  chooseOption,
  enterMeasurements,
  getControl,
  getEdgeNames,
  getInput,
  openEdge,
  openTab,
  performAccessibilityAction,
  pressAndroidBack,
  pressButton,
  selectInSheet,
  swipeEdge,
  TAB_ROLE,
  typeText,
} from '../userActions';

const testOnAndroid = Platform.OS === 'android' ? test : () => undefined;

function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

describe('a blank form', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Add edge');
  });

  test('shows no error and says what is missing', () => {
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('To save, enter the run length and roof area.')).toBeOnTheScreen();
  });

  test('has the length focused', () => {
    expect(getFocusedLabel()).toBe('Run length, feet');
  });

  test('moves from the feet to the area on Next', () => {
    fireEvent(getInput('Run length, feet'), 'submitEditing');
    expect(getFocusedLabel()).toBe('Roof area, square feet');
  });

  test('saves an empty name as its placeholder', async () => {
    await enterMeasurements('20', '200');
    await pressButton('Save');
    expect(getEdgeNames()).toContain('Edge 5');
  });

  test(`fills both length fields from a pasted 42' 6"`, async () => {
    await typeText('Run length, feet', `42' 6"`);
    expect(getInput('Run length, feet')).toHaveDisplayValue('42');
    expect(getInput('Run length, inches')).toHaveDisplayValue('6');
  });

  test('announces an error', async () => {
    await typeText('Run length, feet', '12m');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter this in feet, not “m”.',
    );
  });

  test('saves one edge when Save is tapped twice', async () => {
    await enterMeasurements('20', '200');
    fireEvent.press(getControl('button', 'Save'));
    await pressButton('Save');
    expect(getEdgeNames()).toHaveLength(5);
  });

  test('keeps a saved edge after a restart', async () => {
    await enterMeasurements('20', '200');
    await chooseOption('Porch');
    await pressButton('Save');
    await restartApp(services);
    expect(getControl('button', 'Porch, 5″ K-style, 1 downspout, 20 ft')).toBeOnTheScreen();
  });

  test('reopens half typed after a restart', async () => {
    await typeText('Run length, feet', '42,');
    await restartApp(services);
    expect(getInput('Run length, feet')).toHaveDisplayValue('42,');
  });

  testOnAndroid('asks on Back after it was reopened by a restart', async () => {
    await typeText('Run length, feet', '42');
    await restartApp(services);
    await pressAndroidBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('stays as typed when the save fails', async () => {
    await enterMeasurements('20', '200');
    services.storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(getInput('Roof area, square feet')).toHaveDisplayValue('200');
  });
});

describe('an open edge', () => {
  beforeEach(async () => {
    await renderAppWithEdges([createEdge({ pitchBand: 'low' })]);
    await openEdge('Front');
  });

  test('is updated by Save, not added', async () => {
    await typeText('Name', '  Rear ');
    await pressButton('Save');
    expect(getEdgeNames()).toEqual(['Rear']);
  });

  test('is closed by Reset, so the next Save leaves it alone', async () => {
    await pressButton('Reset');
    await enterMeasurements('20', '200');
    await pressButton('Save');
    expect(getEdgeNames()).toEqual(['Edge 2', 'Front']);
  });

  test('is recreated by Save after it was deleted', async () => {
    await openTab('Roofline');
    await swipeEdge('Front', 'left');
    await openTab('Sizer');
    await pressButton('Save');
    expect(getEdgeNames()).toEqual(['Front']);
  });

  test('follows the rain slider', async () => {
    fireEvent(
      screen.getByTestId('rain-slider', { includeHiddenElements: true }),
      'valueChange',
      6.5,
    );
    await advanceTime();
    expect(getControl('img', /^Gutter: 5″ K-style, 71% full/)).toBeOnTheScreen();
  });

  test('steps the rain for a screen reader', async () => {
    await performAccessibilityAction(getControl('adjustable', 'Rainfall'), 'increment');
    expect(getControl('adjustable', 'Rainfall')).toHaveAccessibilityValue({
      text: '4.5 inches an hour',
    });
  });

  test('takes a gutter size from its sheet', async () => {
    await selectInSheet('Gutter size', 'Auto half-round');
    expect(getControl('button', 'Gutter size, Auto · 6″ half-round')).toBeOnTheScreen();
  });

  test('returns to an Auto count', async () => {
    await pressButton('More downspouts');
    await pressButton('Back to Auto');
    expect(screen.getByText('Auto · 2')).toBeOnTheScreen();
  });

  test('mirrors its slope for an outlet on the left', async () => {
    await chooseOption('Outlet on the left');
    expect(getControl('img', /High point at the right end.*at 0 ft and 15 ft/)).toBeOnTheScreen();
  });

  test('shows a corner end on the diagram', async () => {
    await selectInSheet('Left end', 'Outside corner');
    expect(getControl('img', /Outside corner on the left/)).toBeOnTheScreen();
  });

  test('warns when its Auto downspouts are too close to build', async () => {
    await typeText('Run length, feet', '8');
    expect(screen.getByText(WARNINGS.crowdedDownspouts)).toBeOnTheScreen();
  });

  describe('with a change', () => {
    beforeEach(() => typeText('Run length, feet', '35'));

    test('keeps it when a tab switch is cancelled', async () => {
      await openTab('Order');
      await pressButton('Keep editing');
      expect(getInput('Run length, feet')).toHaveDisplayValue('35');
    });

    test('drops it when a tab switch is confirmed', async () => {
      await openTab('Order');
      await pressButton('Discard');
      expect(getControl(TAB_ROLE, 'Order')).toBeSelected();
      await openTab('Sizer');
      expect(getInput('Run length, feet')).toHaveDisplayValue('30');
    });

    test('asks before Reset', async () => {
      await pressButton('Reset');
      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    testOnAndroid('asks on Back', async () => {
      await pressAndroidBack();
      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    testOnAndroid('closes an open sheet on Back, without asking', async () => {
      await pressButton(/^Gutter size/);
      await pressAndroidBack();
      expect(screen.queryByRole('radio', { name: 'Auto half-round' })).toBeNull();
      expect(screen.queryByText('Discard changes?')).toBeNull();
    });

    testOnAndroid('returns from the hanging plan on Back, without asking', async () => {
      await pressButton('Hanging plan');
      await pressAndroidBack();
      expect(screen.queryByText('Discard changes?')).toBeNull();
      expect(getInput('Run length, feet')).toHaveDisplayValue('35');
    });
  });
});
