import { aCheckIn, MONDAY } from '../../../test/support/records';
import { reflect } from '../../i18n/en/reflect';
import { pickEncouragement } from './encouragement';

const { encouragements } = reflect;

function aDay(statuses, checkIn?) {
  return {
    day: MONDAY,
    fruit: statuses.map((status) => ({ status })),
    checkIn: checkIn && aCheckIn(MONDAY, checkIn),
  };
}

afterEach(() => jest.restoreAllMocks());

it('has at least 20 different encouragements', () => {
  expect(new Set(Object.values(encouragements).flat()).size).toBeGreaterThanOrEqual(20);
});

it.each([
  ['no fruit', aDay([]), 'noFruit'],
  ['no fruit and low energy', aDay([], { energy: 1 }), 'noFruit'],
  ['fruit and low energy', aDay(['done'], { energy: 2 }), 'lowEnergy'],
  ['fruit and a low mood', aDay(['done'], { mood: 2 }), 'lowMood'],
  ['something tried', aDay(['done', 'tried']), 'tried'],
  ['six fruit', aDay(Array(6).fill('done')), 'plenty'],
  ['a little fruit and no check-in', aDay(['done']), 'steady'],
])('fits a day with %s', (_, day, kind) => {
  expect(encouragements[kind]).toContain(pickEncouragement(day));
});

it('can pick any of those that fit', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(0.999);

  expect(pickEncouragement(aDay([]))).toBe(encouragements.noFruit.at(0));
  expect(pickEncouragement(aDay([]))).toBe(encouragements.noFruit.at(-1));
});
