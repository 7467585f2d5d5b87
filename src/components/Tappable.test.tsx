import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

let timeStamp = 0;
let pressed;

beforeEach(() => {
  pressed = [];
  render(
    ['First', 'Second', 'Stepper'].map((name) => (
      <Tappable
        key={name}
        label={name}
        repeats={name === 'Stepper'}
        onPress={() => pressed.push(name)}
      />
    )),
  );
});

function touch(name, { after = 1000, from = 100, to = from } = {}) {
  timeStamp += after;
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'pressIn', { timeStamp, nativeEvent: { pageX: 100, pageY: from } });
  fireEvent.press(control, { timeStamp, nativeEvent: { pageX: 100, pageY: to } });
}

it('ignores the second half of a double tap, even on a control that has moved in under it', () => {
  touch('First');
  touch('Second', { after: 150 });

  expect(pressed).toEqual(['First']);
});

it('takes a quick tap somewhere else', () => {
  touch('First');
  touch('Second', { after: 150, from: 160 });

  expect(pressed).toEqual(['First', 'Second']);
});

it('takes every tap on a stepper', () => {
  touch('Stepper');
  touch('Stepper', { after: 150 });

  expect(pressed).toEqual(['Stepper', 'Stepper']);
});

it('does not take a drag for a tap', () => {
  touch('First', { to: 300 });

  expect(pressed).toEqual([]);
});
