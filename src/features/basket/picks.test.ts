import { titles } from '../../../test/support/lists';
import { aFamily, aTask, MONDAY } from '../../../test/support/records';
import { indexTasks } from '../tasks/taskIndex';
import { basketGroups } from './groups';
import { easiestFirst } from './picks';

function picks(all, energy) {
  const tasks = indexTasks(all);
  return titles(easiestFirst(basketGroups(tasks, MONDAY), tasks, energy));
}

const shortOrLight = [
  aTask('Hard call', { durationMin: 10, effort: 'heavy' }),
  aTask('Doodle', { durationMin: 30, effort: 'light' }),
];

it('picks a light task first when energy is low', () => {
  expect(picks(shortOrLight, 2)).toEqual(['Doodle', 'Hard call']);
});

it('picks a short heavy task first when energy is high', () => {
  expect(picks(shortOrLight, 5)).toEqual(['Hard call', 'Doodle']);
});

it("offers a parent's next step in its place", () => {
  expect(picks(aFamily('Studio', ['Bins', 'Floor']), 3)).toEqual(['Bins']);
});

it('leaves out what already has a day', () => {
  expect(picks([aTask('Planned', { date: MONDAY })], 3)).toEqual([]);
});
