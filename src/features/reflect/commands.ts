import { readHistory } from '../../db/history';
import { t } from '../../i18n';
import { commit } from '../../store/commit';
import type { Outcome, Thunk } from '../../store/store';
import type { Day } from '../../types/time';
import { summaryOf } from '../history/daySummary';

/** Saves a day's reflection, or edits the one it has. */
export function saveReflection(day: Day, gladNote: string): Thunk<Outcome> {
  return async (dispatch, _, { db }) => {
    // Reflect can be left open for longer than the store holds its day.
    const records = await db.queue((sql) => readHistory(sql, day, day));
    const { fruit, reflection } = summaryOf(day, records);
    await dispatch(
      commit(({ now, newId }) => {
        const base = reflection ?? { id: newId(), date: day, createdAt: now.instant };
        return { reflections: { save: [{ ...base, gladNote, fruitCount: fruit.length }] } };
      }),
    );
    return { message: t('reflect.saved') };
  };
}
