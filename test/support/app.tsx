import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { TypedTimePicker } from '../../dev/standIns/TypedTimePicker';
import { aPhone } from './phone';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Lets writes, listeners and short timers finish. It does not move the phone's clock. */
export function settle(milliseconds = 20) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Opens the whole app on a phone. Unmount it and open it again to restart. */
export async function openAppOn(phone) {
  render(<App services={{ ...phone, TimePicker: TypedTimePicker }} />);
  await settle();
  await settle();
  return phone;
}

/** Opens the whole app on a new phone; it takes the options of `aPhone`. */
export async function openApp(options = {}) {
  return openAppOn(await aPhone(options));
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function pressEnter(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await settle();
}

export async function pickTime(time, chip = 'Pick a time') {
  await tap(chip, 'radio');
  await type('Time', time);
  await tap('Set time');
}

/** Chooses from the actions that a screen reader offers on a control. */
export async function chooseAction(name, actionLabel, role = 'button') {
  const control = screen.getByRole(role, { name });
  const action = control.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await settle();
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle();
}

/** Leaves the app in the background until a wall-clock time. */
export async function returnAt(phone, wallClock) {
  await setAppState('background');
  phone.clock.set(wallClock);
  await setAppState('active');
}
