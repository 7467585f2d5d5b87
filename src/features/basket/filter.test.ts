import { titles } from '../../../test/support/lists';
import { aFamily, aTask, FRIDAY, MONDAY } from '../../../test/support/records';
import { indexTasks } from '../tasks/taskIndex';
import { filterBasket, NO_FILTER } from './filter';
import { basketGroups } from './groups';

const tasks = indexTasks([
  aTask('Try the new Café', { effort: 'light' }),
  aTask('Repot it', { notes: 'The monstera', durationMin: 15 }),
  aTask('One line', { gentleFrom: 'Write report', durationMin: 5, effort: 'light' }),
  aTask('Pay 10% of Søren’s bill'),
  aTask('Dentist', { date: FRIDAY, startTime: '10:00', effort: 'light' }),
  ...aFamily('Studio', ['Sweep the floor']),
]);

function found(filter) {
  const basket = { ...basketGroups(tasks, MONDAY), offers: [] };
  return titles(Object.values(filterBasket(basket, tasks, { ...NO_FILTER, ...filter })).flat());
}

it.each([
  ['words in any order, case or accent', 'CAFE  try', 'Try the new Café'],
  ['an accent that only the query has', 'répot', 'Repot it'],
  ['notes', 'monst', 'Repot it'],
  ['the title from before it was made gentle', 'report', 'One line'],
  ['a parent by its step', 'floor studio', 'Studio'],
  ['a percent sign as plain text', '%', 'Pay 10% of Søren’s bill'],
  ['a curly quote by a straight one', "soren's", 'Pay 10% of Søren’s bill'],
  ['a task that has a time', 'dent', 'Dentist'],
])('finds %s', (_, query, title) => {
  expect(found({ query })).toEqual([title]);
});

it('needs every word to match', () => {
  expect(found({ query: 'cafe report' })).toEqual([]);
});

it.each([
  ['light tasks', { light: true }, ['Try the new Café', 'One line']],
  ['tasks of 15 minutes or less', { quick: true }, ['Repot it', 'One line']],
  ['tasks that are both light and quick', { light: true, quick: true }, ['One line']],
])('narrows to %s', (_, filter, expected) => {
  expect(found(filter)).toEqual(expected);
});
