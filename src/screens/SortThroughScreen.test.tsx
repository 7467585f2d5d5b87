import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../test/support/app';
import { aReturnedTask, MONDAY, SUNDAY } from '../../test/support/records';

const card = (name) => screen.getByRole('heading', { name });

async function sorting(now = `${MONDAY}T09:00`) {
  const phone = await openApp({
    now,
    tasks: [aReturnedTask('Dentist', { lastStartTime: '11:00' }), aReturnedTask('Report')],
  });
  await tap('Sort through');
  return phone;
}

it.each([
  ['Today', { date: MONDAY, startTime: null }],
  ['Same time today, 11:00', { date: MONDAY, startTime: '11:00' }],
  ['Someday', { date: null, returned: false }],
  ['I did this already', { status: 'done', finishedOn: SUNDAY }],
])('deals the next card after %s', async (choice, expected) => {
  const phone = await sorting();

  await tap(choice);

  expect((await phone.stored('tasks'))[0]).toMatchObject(expected);
  expect(card('Report')).toBeOnTheScreen();
});

it.each(['Let it go', 'Skip'])('deals the same card again when %s is undone', async (choice) => {
  await sorting();
  await tap(choice);

  await tap('Undo');

  expect(card('Dentist')).toBeOnTheScreen();
});

it('does not offer the same time once it has passed', async () => {
  await sorting(`${MONDAY}T11:30`);

  expect(screen.queryByText(/Same time today/)).toBeNull();
});

it('closes on a kind word', async () => {
  await sorting();

  await tap('Skip');
  await tap('Today');

  expect(card('Everything has a place')).toBeOnTheScreen();
});
