import { aFamily, aFinishedTask, aTask, MONDAY, TUESDAY } from '../../../test/support/records';
import { anyTimeOn } from './anyTime';

const titlesOnMonday = (tasks) => anyTimeOn(tasks, MONDAY).map(({ title }) => title);

it("holds only the day's tasks that have no time", () => {
  const tasks = [
    aTask('Tidy desk', { date: MONDAY }),
    aTask('Lunch', { date: MONDAY, startTime: '12:00' }),
    aTask('Buy oat milk', { date: TUESDAY }),
  ];

  expect(titlesOnMonday(tasks)).toEqual(['Tidy desk']);
});

it('puts open tasks before finished ones', () => {
  const tasks = [aFinishedTask('Water plants', MONDAY), aTask('Tidy desk', { date: MONDAY })];

  expect(titlesOnMonday(tasks)).toEqual(['Tidy desk', 'Water plants']);
});

it('shows a parent without the steps that follow it', () => {
  const tasks = aFamily('Clear the studio', ['Sweep', 'Sort'], { date: MONDAY });

  expect(titlesOnMonday(tasks)).toEqual(['Clear the studio']);
});
