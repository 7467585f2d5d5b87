import { screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { openApp, returnAt, tap, type } from '../../test/support/app';
import {
  dragBlock,
  dragFromDrawer,
  dragLowerEdge,
  OVER_DRAWER,
  overTime,
} from '../../test/support/calendar';
import { aFinishedTask, aTask, FRIDAY, MONDAY, TUESDAY } from '../../test/support/records';

const lunch = aTask('Lunch', { date: MONDAY, startTime: '12:00', durationMin: 60 });
const pottery = aTask('Pottery', { date: FRIDAY, startTime: '18:30' });
const sketch = aTask('Sketch');

async function openCalendar(tasks = []) {
  const phone = await openApp({ tasks });
  await tap('Calendar', 'tab');
  return phone;
}

const zone = (name) => within(screen.getByTestId(`zone-${name}`));
const shownDay = () => zone('days').getByRole('button', { selected: true });

describe('looking', () => {
  it("shows today's timed tasks with their times, and the now line", async () => {
    await openCalendar([lunch, pottery]);

    expect(zone('grid').getByText('12:00 – 13:00')).toBeOnTheScreen();
    expect(zone('grid').queryByText('Pottery')).toBeNull();
    expect(screen.getByTestId('now-line')).toBeOnTheScreen();
  });

  it('shows a task with no time in the strip', async () => {
    await openCalendar([aTask('Tidy desk', { date: MONDAY })]);

    expect(zone('anyTime').getByText('Tidy desk')).toBeOnTheScreen();
  });

  it("shows every day's tasks in the week", async () => {
    await openCalendar([lunch, pottery]);

    await tap('Week', 'radio');

    expect(zone('grid').getByText('Lunch')).toBeOnTheScreen();
    expect(zone('grid').getByText('Pottery')).toBeOnTheScreen();
  });

  it("carries Sunday night's task into the next week", async () => {
    await openCalendar([
      aTask('Night train', { date: '2027-01-17', startTime: '23:00', durationMin: 420 }),
    ]);

    await tap('Next week');

    expect(zone('grid').getByText('23:00 – 06:00')).toBeOnTheScreen();
  });

  it('shows a task that was tried long ago, with its label and no menu', async () => {
    await openCalendar([
      aFinishedTask('Long walk', '2027-01-01', { startTime: '10:00', status: 'tried' }),
    ]);

    await tap('Go to a day');
    await tap('Friday 1 January');

    expect(zone('grid').getByText('Tried')).toBeOnTheScreen();
    expect(zone('grid').queryByRole('button')).toBeNull();
  });

  it('keeps open tasks on show when finished ones cannot be read', async () => {
    const phone = await openApp({ tasks: [lunch] });
    jest.spyOn(phone.sqlite, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));

    await tap('Calendar', 'tab');

    expect(screen.getByText(/Finished tasks can't be shown/)).toBeOnTheScreen();
    expect(zone('grid').getByText('Lunch')).toBeOnTheScreen();
  });

  it('comes back to today from another week', async () => {
    await openCalendar();
    await tap('Previous week');

    await tap('Go to now');

    expect(shownDay()).toHaveAccessibleName('Monday 11 January');
  });

  it('shows the new date after a night away', async () => {
    const phone = await openCalendar();
    await tap('Friday 15 January');

    await returnAt(phone, `${TUESDAY}T08:00`);
    await tap('Skip');

    expect(shownDay()).toHaveAccessibleName('Tuesday 12 January');
  });

  it('draws only the first rows of a very full drawer', async () => {
    await openCalendar(Array.from({ length: 1000 }, (_, index) => aTask(`Idea ${index}`)));

    expect(zone('drawer').getAllByText(/^Idea/).length).toBeLessThan(50);
  });
});

describe('without dragging', () => {
  it('adds a task at an empty slot', async () => {
    const phone = await openCalendar();

    await tap('Add a task at 14:30 on Monday 11 January');
    await type('Title', 'Post the parcel');
    await tap('Add to Today');

    expect(await phone.stored('tasks')).toMatchObject([{ date: MONDAY, startTime: '14:30' }]);
  });

  it('sends a block back to the basket from its menu', async () => {
    await openCalendar([lunch]);

    await tap('Lunch');
    await tap('Back to basket');

    expect(zone('drawer').getByText('Lunch')).toBeOnTheScreen();
  });

  it('reaches a task that there is no room to draw', async () => {
    const atNoon = { date: MONDAY, startTime: '12:00' };
    await openCalendar(['Lunch', 'Call mum', 'Stretch'].map((title) => aTask(title, atNoon)));
    await tap('Week', 'radio');

    await tap('2 more from 12:00');
    await tap('Stretch');

    expect(screen.getByRole('heading', { name: 'Stretch' })).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  it('takes a task out of the drawer and gives it the nearest quarter hour', async () => {
    await openCalendar([sketch]);

    await dragFromDrawer('Sketch', '10:08');

    expect(zone('grid').getByText('10:15 – 10:45')).toBeOnTheScreen();
    expect(zone('drawer').queryByText('Sketch')).toBeNull();
  });

  it('ticks a haptic at a new time', async () => {
    const phone = await openCalendar([lunch]);

    await dragBlock(lunch, overTime('15:00'));

    expect(phone.haptics.snap).toHaveBeenCalledTimes(1);
  });

  it('puts a moved block back with Undo', async () => {
    await openCalendar([lunch]);
    await dragBlock(lunch, overTime('15:00'));

    await tap('Undo');

    expect(zone('grid').getByText('12:00 – 13:00')).toBeOnTheScreen();
  });

  it('clears the time of a block that is dropped on the drawer', async () => {
    const phone = await openCalendar([lunch]);

    await dragBlock(lunch, OVER_DRAWER);

    expect(await phone.stored('tasks')).toMatchObject([{ startTime: null }]);
  });

  it('changes the length from the lower edge', async () => {
    await openCalendar([lunch]);

    await dragLowerEdge(lunch, '13:45');

    expect(zone('grid').getByText('12:00 – 13:45')).toBeOnTheScreen();
  });

  it('says why a past day takes no drop', async () => {
    const phone = await openCalendar([sketch]);
    await tap('Previous week');

    await dragFromDrawer('Sketch', '10:00');

    expect(screen.getByText(/That day has passed/)).toBeOnTheScreen();
    expect(await phone.stored('tasks')).toEqual([sketch]);
  });

  it('changes nothing when the phone interrupts a drag', async () => {
    const phone = await openCalendar([lunch]);

    await dragBlock(lunch, overTime('15:00'), State.CANCELLED);

    expect(await phone.stored('tasks')).toEqual([lunch]);
  });

  it('can try a drop again when it did not save', async () => {
    const phone = await openCalendar([lunch]);
    phone.sqlite.breakWrites();
    await dragBlock(lunch, overTime('15:00'));

    phone.sqlite.mendWrites();
    await tap('Try again');

    expect(zone('grid').getByText('15:00 – 16:00')).toBeOnTheScreen();
  });
});
