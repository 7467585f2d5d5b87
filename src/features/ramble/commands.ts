import { t } from '../../i18n';
import { selectFormats, selectNow, selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import type { Plan } from '../../types/task';
import { plannerDayOf } from '../../utils/plannerDay';
import { changeTasks, type TaskCommand } from '../tasks/changeTasks';
import { added } from '../tasks/create';
import { SOMEDAY } from '../tasks/plan';
import { notesOf, type Draft } from './drafts';

const MOST_PLACES_NAMED = 3;

function placeOf(state: State, { date, startTime }: Plan): string {
  if (date === null) return t('ramble.places.basket');
  const { dayStartHour } = selectNow(state);
  const day = startTime ? plannerDayOf({ date, time: startTime }, dayStartHour) : date;
  return t('ramble.places.day', { day: selectFormats(state).dayInSentence(day) });
}

/** "Kept 3 tasks: 1 for tomorrow, 2 in your basket." */
function whereTheyWent(state: State, plans: Plan[]): string {
  const named = plans.map((plan) => placeOf(state, plan));
  const places =
    new Set(named).size <= MOST_PLACES_NAMED
      ? named
      : plans.map(({ date }) => t(date ? 'ramble.places.calendar' : 'ramble.places.basket'));
  const distinct = [...new Set(places)];
  if (distinct.length === 1)
    return t('ramble.kept', { count: plans.length, places: distinct.join() });

  const counted = distinct.map((place) =>
    t('ramble.places.counted', { count: places.filter((each) => each === place).length, place }),
  );
  return t('ramble.keptApart', { count: plans.length, places: counted.join(', ') });
}

export function keepDrafts(drafts: Draft[]): TaskCommand {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const tasks = drafts
      .filter((draft) => draft.keep)
      .map((draft) => {
        const { title, date, startTime } = draft;
        // The day can turn while a plan is on screen.
        const plan = date !== null && date < today ? SOMEDAY : { date, startTime };
        return { title, notes: notesOf(draft), ...plan };
      });
    return dispatch(changeTasks((input) => added(input, tasks), whereTheyWent(getState(), tasks)));
  };
}
