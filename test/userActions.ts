import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getFocusedLabel } from './fakes/nativeViews';

const TIMER_STEP_MS = 50;
/** Longer than the double-tap interval, and shorter than the delay of a number error. */
const ACTION_DURATION_MS = 600;

/** Advances the fake clock in steps, since each render can start further asynchronous work. */
export async function waitForApp(durationMs = ACTION_DURATION_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

export function listInputs(scope = screen) {
  return scope.queryAllByDisplayValue(/.*/);
}

export function getInput(label, scope = screen) {
  return getOnlyMatch(scope, label, (element) => element.type === 'TextInput');
}

/** Queries inside a card, sheet or dialog. `getByRole` skips containers that take no focus. */
export function withinContainer(role, label) {
  return within(getOnlyMatch(screen, label, (element) => element.props.role === role));
}

export const withinCard = (label) => withinContainer('group', label);
export const withinDialog = (label) => withinContainer('alertdialog', label);

function getOnlyMatch(scope, label, isMatch) {
  const matches = scope.getAllByLabelText(label).filter(isMatch);
  if (matches.length !== 1) throw new Error(`${matches.length} elements match label "${label}"`);
  return matches[0];
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForApp();
}

export function pressButton(name, scope = screen) {
  return pressElement(scope.getByRole('button', { name }));
}

/** The tab bar gives its items the role `button` on iOS. */
export function openTab(name) {
  return pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export function chooseOption(name, scope = screen) {
  return pressElement(scope.getByRole('radio', { name }));
}

/** Both taps arrive before the app has reacted to the first. */
export async function doubleTapButton(name, scope = screen) {
  const button = scope.getByRole('button', { name });
  fireEvent.press(button);
  await pressElement(button);
}

/** Focuses the input and replaces its text, without waiting for the write. */
export function changeText(label, text, scope = screen) {
  const input = getInput(label, scope);
  act(() => input.parent.instance.focus());
  fireEvent.changeText(input, text);
}

/** The input keeps focus afterwards. */
export async function typeText(label, text, scope = screen) {
  changeText(label, text, scope);
  await waitForApp();
}

export async function leaveField() {
  act(() => Keyboard.dismiss());
  await waitForApp();
}

export async function pressNextKey() {
  fireEvent(getInput(getFocusedLabel()), 'submitEditing');
  await waitForApp();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForApp();
}

export async function returnFromBackground() {
  for (const state of ['background', 'active']) {
    act(() => {
      for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
        if (eventName === 'change') listener(state);
      }
    });
  }
  await waitForApp();
}

export async function drawStroke(role, pointCount = 20) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    x: 20 + (300 * index) / pointCount,
    y: index % 2 === 0 ? 60 : 90,
  }));
  act(() => fireGestureHandler(getByGestureTestId(`signature-${role}`), points));
  await waitForApp();
}

export async function signAs(role) {
  await drawStroke(role);
  await pressButton('Confirm', withinCard(role === 'inspector' ? 'Inspector' : 'Customer'));
}

export async function swipePhoto(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId('photo-pan'), events));
  await waitForApp();
}
