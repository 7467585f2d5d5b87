import { t } from '../../i18n';
import { selectFormats, selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import type { Finish, Plan, Task } from '../../types/task';
import type { Day } from '../../types/time';
import { notBefore } from '../../utils/plannerDay';
import { brokenDown } from './breakDown';
import { changeTasks, type TaskCommand } from './changeTasks';
import { added, type NewTask } from './create';
import { edited, type TaskEdits } from './edit';
import { finished, reopened } from './finish';
import { madeGentle, type GentleVersion } from './gentle';
import { movedToDay, movedToTop, planned, SOMEDAY } from './plan';
import { deleted, letGo } from './remove';
import { selectTask } from './selectors';

const idsOf = (tasks: Task[]) => tasks.map((task) => task.id);

/** A message names one task by its title, and several by their number. */
export function naming(tasks: Pick<Task, 'title'>[]) {
  return { count: tasks.length, title: tasks[0]?.title ?? '' };
}

function placeOf(state: State, { date, startTime }: Plan): string {
  if (date === null) return t('tasks.yourBasket');
  return selectFormats(state).plan({ date: notBefore(selectToday(state), date), startTime });
}

/** A task can be ticked on a widget or the watch while a form about it is open. */
function orAlreadyFinished(command: TaskCommand, { title }: Task): TaskCommand {
  return async (dispatch) =>
    (await dispatch(command)) ?? { message: t('tasks.alreadyFinished', { title }) };
}

export function addTask(task: NewTask): TaskCommand {
  return (dispatch, getState) => {
    const place = placeOf(getState(), { ...SOMEDAY, ...task });
    return dispatch(
      changeTasks((input) => added(input, [task]), t('tasks.added', { title: task.title, place })),
    );
  };
}

export function editTask(task: Task, edits: TaskEdits): TaskCommand {
  const message = t('tasks.saved', { title: edits.title ?? task.title });
  return changeTasks((input) => edited(input, task.id, edits), message);
}

export function planTasks(tasks: Task[], plan: Plan): TaskCommand {
  return (dispatch, getState) => {
    const message = t('tasks.moved', { ...naming(tasks), place: placeOf(getState(), plan) });
    return dispatch(changeTasks((input) => planned(input, idsOf(tasks), plan), message));
  };
}

export function moveToDay(tasks: Task[], day: Day): TaskCommand {
  return (dispatch, getState) => {
    const message = t('tasks.moved', {
      ...naming(tasks),
      place: selectFormats(getState()).day(day),
    });
    return dispatch(changeTasks((input) => movedToDay(input, idsOf(tasks), day), message));
  };
}

export function moveToToday(tasks: Task[]): TaskCommand {
  return (dispatch, getState) => dispatch(moveToDay(tasks, selectToday(getState())));
}

export function moveToTop({ id, title }: Task): TaskCommand {
  return changeTasks((input) => movedToTop(input, id), t('tasks.movedToTop', { title }));
}

export function finishTask({ id, title }: Task, status: Finish): TaskCommand {
  return async (dispatch, _, { haptics }) => {
    const message = t(`tasks.finished.${status}`, { title });
    const outcome = await dispatch(changeTasks((input) => finished(input, [id], status), message));
    if (outcome) haptics.tick();
    return outcome;
  };
}

export function reopenTask({ id, title }: Task): TaskCommand {
  return changeTasks((input) => reopened(input, id), t('tasks.reopened', { title }));
}

export function makeGentle(task: Task, version: GentleVersion): TaskCommand {
  const message = t('tasks.madeGentle', { title: version.title });
  const change = changeTasks((input) => madeGentle(input, task.id, version), message);
  return orAlreadyFinished(change, task);
}

export function breakDown(task: Task, stepTitles: string[]): TaskCommand {
  return (dispatch, getState) => {
    const { title } = selectTask(getState(), task.parentId) ?? task;
    const message = t('tasks.brokenDown', { title, count: stepTitles.length });
    const change = changeTasks((input) => brokenDown(input, task.id, stepTitles), message);
    return dispatch(orAlreadyFinished(change, task));
  };
}

export function deleteTask({ id, title }: Task): TaskCommand {
  return changeTasks((input) => deleted(input, id), t('tasks.deleted', { title }));
}

export function letTasksGo(tasks: Task[]): TaskCommand {
  return changeTasks((input) => letGo(input, idsOf(tasks)), t('tasks.letGo', naming(tasks)));
}
