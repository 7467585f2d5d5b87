import { t } from '../../i18n';
import { commit, type RuleInput } from '../../store/commit';
import type { Outcome, Thunk } from '../../store/store';
import { rolledOver } from '../rollover/rollover';
import { settleParents } from './family';
import { selectTasks } from './selectors';
import type { TaskChange, TaskInput } from './taskIndex';
import { revisionsOf, undone, type Revision } from './undo';

export type TaskRule = (input: TaskInput) => TaskChange;
export type TaskCommand = Thunk<Outcome | undefined>;

/** Runs a task rule, then settles the parents that it touched and stamps what it saves. */
export function applyTaskRule({ state, now, newId }: RuleInput, rule: TaskRule): TaskChange {
  const tasks = selectTasks(state);
  const { save, remove } = settleParents(tasks, rule({ tasks, now, newId }));
  return { save: save.map((task) => ({ ...task, updatedAt: now.instant })), remove };
}

/** For a change that the user did not ask for, and so has no Undo. */
export function commitTaskRule(rule: TaskRule): Thunk {
  return commit((input) => ({ tasks: applyTaskRule(input, rule) }));
}

/** Never rejects: the basket shows what is still waiting to return, and the next minute tries again. */
export function rollOver(): Thunk {
  return (dispatch) => dispatch(commitTaskRule(rolledOver)).catch(() => undefined);
}

/** Commits a task rule and tells what it changed. */
function revise(rule: TaskRule): Thunk<Revision[]> {
  return async (dispatch) => {
    // A rollover that could not be saved goes first, so that rules meet only returned tasks.
    await dispatch(rollOver());
    let revisions: Revision[] = [];
    await dispatch(
      commit((input) => {
        const tasks = applyTaskRule(input, rule);
        revisions = revisionsOf(selectTasks(input.state), tasks);
        return { tasks };
      }),
    );
    // An Undo or a reopened parent can bring back a date that has passed.
    await dispatch(rollOver());
    return revisions;
  };
}

function undo(revisions: Revision[]): Thunk<Outcome> {
  return async (dispatch) => {
    await dispatch(revise(({ tasks }) => undone(tasks, revisions)));
    return { message: t('common.undone') };
  };
}

/** Commits a task rule as one change with one Undo. It has no outcome if nothing changed. */
export function changeTasks(rule: TaskRule, message: string): TaskCommand {
  return async (dispatch) => {
    const revisions = await dispatch(revise(rule));
    return revisions.length > 0 ? { message, undo: undo(revisions) } : undefined;
  };
}
