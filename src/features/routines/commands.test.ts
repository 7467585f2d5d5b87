import { aPlanner, launchOn } from '../../../test/support/planner';
import { aRoutine, aRoutineEntry, MONDAY, SUNDAY, TUESDAY } from '../../../test/support/records';
import { fruitOn, selectTodaysFruit } from '../bath/fruit';
import { addRoutine, deleteRoutine, editRoutine, logRoutine, reopenRoutine } from './commands';
import { BLANK_FIELDS, toFields } from './fields';
import { selectRoutines, selectTodaysRoutines } from './selectors';

const stretch = aRoutine('Stretch', { showUpCount: 4 });

const withStretch = (options = {}) => aPlanner({ routines: [stretch], ...options });

async function storedTotal(phone) {
  const [routine] = await phone.stored('routines');
  return routine.showUpCount;
}

describe('logging', () => {
  it.each(['done', 'tried'])('as %s gives a fruit and adds one to the total', async (status) => {
    const { dispatch, getState, phone } = await withStretch();

    await dispatch(logRoutine(stretch, status));

    expect(selectTodaysFruit(getState())).toMatchObject([{ title: 'Stretch', status }]);
    expect(await storedTotal(phone)).toBe(5);
  });

  it('counts a double tap once', async () => {
    const { dispatch, phone } = await withStretch();
    const tick = () => dispatch(logRoutine(stretch, 'done'));

    await Promise.all([tick(), tick()]);

    expect(await storedTotal(phone)).toBe(5);
    expect(phone.haptics.tick).toHaveBeenCalledTimes(1);
  });

  it('counts for Monday on Tuesday at 01:00', async () => {
    const { dispatch, phone } = await withStretch({ now: `${TUESDAY}T01:00` });

    await dispatch(logRoutine(stretch, 'done'));

    expect(await phone.stored('routineEntries')).toMatchObject([{ date: MONDAY }]);
  });

  it('carries on from the same total after a month away', async () => {
    const { dispatch, phone, returnAt } = await withStretch();
    await returnAt('2027-02-15T09:00');

    await dispatch(logRoutine(stretch, 'done'));

    expect(await storedTotal(phone)).toBe(5);
  });

  it('can be undone', async () => {
    const { dispatch, phone } = await withStretch();
    const { undo } = await dispatch(logRoutine(stretch, 'done'));

    await dispatch(undo);

    expect(await phone.stored('routineEntries')).toEqual([]);
    expect(await storedTotal(phone)).toBe(4);
  });

  it('changes nothing when the write fails halfway', async () => {
    const { dispatch, phone } = await withStretch();
    phone.sqlite.breakWrites({ after: 1 });

    await expect(dispatch(logRoutine(stretch, 'done'))).rejects.toThrow();

    expect(await phone.stored('routineEntries')).toEqual([]);
    expect(await storedTotal(phone)).toBe(4);
  });

  it('on Monday still fills a once-a-week routine on Sunday', async () => {
    const swim = aRoutine('Swim', { scheduleType: 'timesPerWeek', timesPerWeek: 1 });
    const { dispatch, getState, returnAt } = await aPlanner({ routines: [swim] });
    await dispatch(logRoutine(swim, 'done'));

    await returnAt('2027-01-17T09:00');

    expect(selectTodaysRoutines(getState())).toEqual([]);
  });
});

describe('unticking', () => {
  const entry = aRoutineEntry('Stretch', MONDAY, { status: 'tried' });

  it('takes one from the total, even for a double tap', async () => {
    const { dispatch, phone } = await withStretch({ routineEntries: [entry] });
    const untick = () => dispatch(reopenRoutine(stretch, entry));

    await Promise.all([untick(), untick()]);

    expect(await storedTotal(phone)).toBe(3);
  });

  it('can be undone', async () => {
    const { dispatch, phone } = await withStretch({ routineEntries: [entry] });
    const { undo } = await dispatch(reopenRoutine(stretch, entry));

    await dispatch(undo);

    expect(await phone.stored('routineEntries')).toEqual([entry]);
    expect(await storedTotal(phone)).toBe(4);
  });
});

describe('saving', () => {
  it('keeps only the choices of the chosen schedule', async () => {
    const { dispatch, phone } = await aPlanner();

    await dispatch(addRoutine({ ...BLANK_FIELDS, title: 'Read', weekdays: [2], timesPerWeek: 5 }));

    expect(await phone.stored('routines')).toMatchObject([
      { scheduleType: 'daily', weekdays: [], timesPerWeek: null },
    ]);
  });

  it.each([
    ['a new schedule', { scheduleType: 'weekdays', weekdays: [6] }],
    ['a rest', { active: false }],
  ])('keeps the total through %s', async (_, changes) => {
    const { dispatch, phone } = await withStretch();

    await dispatch(editRoutine(stretch, { ...toFields(stretch), ...changes }));

    expect(await phone.stored('routines')).toMatchObject([{ ...changes, showUpCount: 4 }]);
  });

  it('keeps a tick that was made after the editor opened', async () => {
    const { dispatch, phone } = await withStretch();
    await dispatch(logRoutine(stretch, 'done'));

    await dispatch(editRoutine(stretch, toFields(stretch)));

    expect(await storedTotal(phone)).toBe(5);
  });
});

describe('deleting', () => {
  it('leaves its fruit, still named after a restart', async () => {
    const routineEntries = [aRoutineEntry('Stretch', SUNDAY)];
    const { dispatch, phone } = await withStretch({ routineEntries });

    await dispatch(deleteRoutine(stretch));
    const { getState } = await launchOn(phone);

    expect(selectRoutines(getState())).toEqual([]);
    expect(fruitOn(SUNDAY, getState())).toMatchObject([{ title: 'Stretch' }]);
  });

  it('can be undone', async () => {
    const { dispatch, phone } = await withStretch();
    const { undo } = await dispatch(deleteRoutine(stretch));

    await dispatch(undo);

    expect(await phone.stored('routines')).toEqual([stretch]);
  });
});
