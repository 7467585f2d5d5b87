import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { chooseAction, openApp, pressEnter, settle, tap, type } from '../../test/support/app';
import {
  aFamily,
  aFinishedTask,
  aReturnedTask,
  aTask,
  FRIDAY,
  MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../test/support/records';
import * as taskActions from '../features/tasks/useTaskActions';
import { shiftDay } from '../utils/days';

const abc = ['A', 'B', 'C'].map((title) => aTask(title));

async function openBasket(tasks) {
  const phone = await openApp({ tasks });
  await tap('Basket', 'tab');
  return phone;
}

// Sorted, since a list that recycles its rows does not keep them in order in the tree.
const rows = () =>
  screen
    .queryAllByRole('checkbox')
    .map((box) => box.props.accessibilityLabel)
    .filter((name) => !['Light', 'Quick'].includes(name))
    .sort();

it('rests, with Quick Add, when it is empty', async () => {
  await openBasket([]);

  expect(screen.getByText('Your basket is empty')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Quick Add' })).toBeOnTheScreen();
});

it('moves a task to Today in one tap', async () => {
  const phone = await openBasket([aTask('Repot')]);

  await tap('Move Repot to Today');

  expect(await phone.stored('tasks')).toMatchObject([{ date: MONDAY }]);
});

it('folds a group', async () => {
  await openBasket([aTask('Repot'), aReturnedTask('Report')]);

  await tap('Someday');

  expect(rows()).toEqual(['Report']);
});

describe('after 30 days away with 200 tasks planned in them', () => {
  const planned = Array.from({ length: 200 }, (_, index) =>
    aTask(`Task ${index}`, { date: shiftDay(SUNDAY, -(index % 30)) }),
  );

  it('shows a handful until more are asked for', async () => {
    await openBasket(planned);
    expect(rows()).toHaveLength(5);

    await tap('Show more');

    expect(rows().length).toBeGreaterThan(5);
  });

  it('moves the rest to Someday in one action', async () => {
    const phone = await openBasket(planned);

    await tap('Sort through');
    await tap('Move the rest to Someday');

    expect(
      (await phone.stored('tasks')).filter((task) => !task.returned && task.date === null),
    ).toHaveLength(200);
  });
});

describe('the search field', () => {
  it('shows a matching task that already has a time, with its day', async () => {
    await openBasket([aTask('Repot'), aTask('Dentist', { date: TUESDAY, startTime: '10:00' })]);

    await type('Search or add a task', 'dent');

    expect(rows()).toEqual(['Dentist']);
    expect(screen.getByText('Tomorrow · 10:00 · 30 min')).toBeOnTheScreen();
  });

  it('adds nothing on Enter while something matches', async () => {
    const phone = await openBasket([aTask('Dentist')]);

    await type('Search or add a task', 'dent');
    await pressEnter('Search or add a task');

    expect(await phone.stored('tasks')).toHaveLength(1);
  });

  it('adds what was typed', async () => {
    await openBasket([aTask('Repot')]);

    await type('Search or add a task', 'Buy stamps');
    await tap('Add “Buy stamps”');

    expect(rows()).toEqual(['Buy stamps', 'Repot']);
  });
});

describe('with several selected', () => {
  async function selectAAndC() {
    const phone = await openBasket(abc);
    await tap('Select several');
    await tap('C', 'checkbox');
    await tap('A', 'checkbox');
    return phone;
  }

  it('plans them together, and stops selecting', async () => {
    const phone = await selectAAndC();

    await tap('Day and time');
    await tap('Pencil in for tomorrow');

    expect(await phone.stored('tasks')).toMatchObject([
      { date: TUESDAY },
      { date: null },
      { date: TUESDAY },
    ]);
    expect(screen.getByRole('button', { name: 'Select several' })).toBeOnTheScreen();
  });

  it('asks before letting them go, and brings them back with one Undo', async () => {
    await selectAAndC();
    await tap('Let go');
    await tap('Let them go');
    expect(rows()).toEqual(['B']);

    await tap('Undo');

    expect(rows()).toEqual(['A', 'B', 'C']);
  });
});

describe('a held row', () => {
  const { width, height } = Dimensions.get('window');
  const overTomorrow = {
    absoluteX: width - 40,
    absoluteY: height - 40,
    translationX: 0,
    translationY: 300,
  };

  it.each([
    ['is planned for the day it is dropped on', overTomorrow, State.END, TUESDAY],
    [
      'stays when it is dropped anywhere else',
      { ...overTomorrow, absoluteY: 100 },
      State.END,
      null,
    ],
    [
      'stays when it was lifted from under a target and not moved',
      { ...overTomorrow, translationY: 4 },
      State.END,
      null,
    ],
    ['stays when the phone interrupts the drag', overTomorrow, State.CANCELLED, null],
  ])('%s', async (_, finger, ending, date) => {
    const phone = await openBasket([aTask('Repot')]);

    act(() =>
      fireGestureHandler(getByGestureTestId('lift Repot'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        finger,
        { ...finger, state: ending },
      ]),
    );
    await settle();

    expect(await phone.stored('tasks')).toMatchObject([{ date }]);
  });
});

it('plans a returned task for any day at the time it had', async () => {
  const phone = await openBasket([aReturnedTask('Dentist', { lastStartTime: '11:00' })]);

  await chooseAction('Dentist', 'Day and time');
  await tap('Pick a day', 'radio');
  await tap(/Friday,? 15 January/);
  await tap('11:00 again', 'radio');
  await tap(/^Plan for/);

  expect(await phone.stored('tasks')).toMatchObject([{ date: FRIDAY, startTime: '11:00' }]);
});

it('offers to make a task smaller from its third return', async () => {
  await openBasket([
    aReturnedTask('Twice', { returnCount: 2 }),
    aReturnedTask('Thrice', { returnCount: 3 }),
  ]);

  await tap('Want to make it smaller?');
  await tap('Make gentle');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Just 5 minutes: Thrice');
});

it('picks one task at a time, says why, and never repeats itself', async () => {
  await openBasket([
    aTask('Long', { durationMin: 90 }),
    aTask('Easy', { durationMin: 5, effort: 'light' }),
  ]);

  await tap('Pick for me');
  expect(screen.getByText('Light and quick')).toBeOnTheScreen();
  await tap('Another one');
  expect(screen.getByRole('heading', { name: 'Long' })).toBeOnTheScreen();
  await tap('Another one');

  expect(screen.getByText("That's everything")).toBeOnTheScreen();
});

it('offers another go at a tried task, folded away', async () => {
  await openBasket([aFinishedTask('Tax letter', SUNDAY, { status: 'tried' })]);

  await tap('Worth another go?');
  await tap('Another go: Tax letter');

  expect(rows()).toEqual(['Tax letter']);
});

it('redraws only the rows of the tasks that changed', async () => {
  await openBasket([...abc, ...aFamily('Studio', ['Bins', 'Floor'])]);
  await tap('Show the steps of Studio');
  const drawn = jest.spyOn(taskActions, 'useTaskActions');

  await tap('Bins', 'checkbox');

  expect(new Set(drawn.mock.calls.map(([task]) => task.title))).toEqual(
    new Set(['Bins', 'Studio']),
  );
});
