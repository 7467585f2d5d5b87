import { scrolledAfter } from './edgeScroll';

const grid = { x: 0, y: 200, width: 250, height: 500 };

function scrollWithFingerAt(y, scrollY = 1000) {
  return scrolledAfter(
    16,
    { x: 100, y },
    { board: { gridHeight: 2200 }, zones: { grid }, scrollY },
  );
}

it('keeps still while the finger is in the middle', () => {
  expect(scrollWithFingerAt(450)).toBe(1000);
});

it('scrolls to earlier hours near the top', () => {
  expect(scrollWithFingerAt(210)).toBeLessThan(1000);
});

it('scrolls on faster the nearer the finger is to the bottom', () => {
  expect(scrollWithFingerAt(660)).toBeGreaterThan(1000);
  expect(scrollWithFingerAt(695)).toBeGreaterThan(scrollWithFingerAt(660));
});

it('keeps still while the finger is on the dates above', () => {
  expect(scrollWithFingerAt(150)).toBe(1000);
});

it('stops at each end of the day', () => {
  expect(scrollWithFingerAt(201, 2)).toBe(0);
  expect(scrollWithFingerAt(699, 1698)).toBe(1700);
});
