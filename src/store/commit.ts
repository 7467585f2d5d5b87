import { writeChange } from '../db/tables';
import type { Change } from '../types/change';
import type { Moment } from '../types/time';
import { committed } from './events';
import { readMoment } from './load';
import type { State, Thunk } from './store';

export type RuleInput = { state: State; now: Moment; newId: () => string };

function isEmpty(change: Change): boolean {
  return Object.values(change).every(
    ({ save = [], remove = [] }) => save.length + remove.length === 0,
  );
}

/**
 * Works out a change, saves it in one transaction and only then shows it. The rule runs when its
 * turn in the queue comes, so it sees every earlier change, even after a double tap.
 */
export function commit(rule: (input: RuleInput) => Change): Thunk {
  return (dispatch, getState, { db, clock, newId }) =>
    db.queue(async (sql) => {
      const state = getState();
      const change = rule({ state, now: readMoment(clock, state.settings), newId });
      if (isEmpty(change)) return;
      await sql.withTransactionAsync(() => writeChange(sql, change));
      dispatch(committed(change));
    });
}
