import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Name = string | RegExp;

export function getControl(role: string, name: Name) {
  return screen.getByRole(role, { name });
}

async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(getControl(role, name));
  await advanceTime();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const chooseOption = (name: Name) => pressControl('radio', name);
export const toggleCheckbox = (name: Name) => pressControl('checkbox', name);
export const toggleSwitch = (name: Name) => pressControl('switch', name);
export const openTab = (name: Name) => pressControl(TAB_ROLE, name);

export function getInput(label: Name) {
  return screen.getByLabelText(label);
}

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(getInput(label), text);
  await advanceTime();
}

export async function enterMeasurements(lengthFt: string, areaSqFt: string): Promise<void> {
  await typeText('Run length, feet', lengthFt);
  await typeText('Roof area, square feet', areaSqFt);
}

/** From Roofline: adds an edge and saves it, which returns to Roofline. */
export async function addEdge(name: string, lengthFt: string, areaSqFt: string): Promise<void> {
  await pressButton('Add edge');
  await enterMeasurements(lengthFt, areaSqFt);
  await typeText('Name', name);
  await pressButton('Save');
}

/** Opens the sheet of the row named `rowLabel` and picks `optionName`. */
export async function selectInSheet(rowLabel: string, optionName: Name): Promise<void> {
  await pressButton(new RegExp(`^${rowLabel},`));
  await chooseOption(optionName);
}

export function getEdgeRow(name: string) {
  return getControl('button', new RegExp(`^${name}, `));
}

/** The names of the edges on Roofline, in no particular order. */
export function getEdgeNames(): string[] {
  const rows = screen.queryAllByLabelText(/, \d+ downspouts?(,|$)/);
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]).sort();
}

export async function openEdge(name: string): Promise<void> {
  fireEvent.press(getEdgeRow(name));
  await advanceTime();
}

function createPanEvents(translationX: number) {
  return [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ];
}

export async function swipeEdge(name: string, direction: 'left' | 'right'): Promise<void> {
  let ancestor = getEdgeRow(name).parent;
  while (
    ancestor &&
    !(
      ancestor.type === GestureDetector &&
      ancestor.props.gesture.handlerName === 'PanGestureHandler'
    )
  ) {
    ancestor = ancestor.parent;
  }
  const gesture = ancestor?.props.gesture;
  await act(async () =>
    fireGestureHandler(gesture, createPanEvents(direction === 'left' ? -120 : 120)),
  );
  await advanceTime();
  await advanceTime(400);
}

export async function dragOutlet(index: number, distanceX: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`outlet-drag-${index}`), createPanEvents(distanceX)),
  );
  await advanceTime();
}

export async function performAccessibilityAction(
  element: Parameters<typeof fireEvent>[0],
  actionName: string,
) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}
