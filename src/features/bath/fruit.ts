import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import type { Finish } from '../../types/task';
import type { Day, Instant } from '../../types/time';

/** One yuzu: a task or a routine that was done or tried. */
export type Fruit = {
  id: string;
  title: string;
  parentTitle?: string;
  status: Finish;
  earnedAt: Instant;
};

type Efforts = Pick<State, 'tasks' | 'routines' | 'routineEntries'>;

/** A day's fruit in the order it was earned. A parent gives none; its steps do. */
export function fruitOn(day: Day, { tasks, routines, routineEntries }: Efforts): Fruit[] {
  const fromTasks = tasks
    .filter((task) => task.finishedOn === day && !task.isContainer)
    .map(({ id, title, parentId, status, completedAt }): Fruit => ({
      id,
      title,
      parentTitle: parentId ? tasks.find((task) => task.id === parentId)?.title : undefined,
      status: status === 'tried' ? 'tried' : 'done',
      earnedAt: completedAt ?? 0,
    }));
  const fromRoutines = routines.flatMap(({ id: routineId, title }) =>
    routineEntries
      .filter((entry) => entry.date === day && entry.routineId === routineId)
      .map(({ id, status, createdAt }): Fruit => ({
        id,
        title,
        status,
        earnedAt: createdAt,
      })),
  );
  return [...fromTasks, ...fromRoutines].sort((a, b) => a.earnedAt - b.earnedAt);
}

export const selectTodaysFruit = createSelector(
  [
    selectToday,
    (state: State) => state.tasks,
    (state: State) => state.routines,
    (state: State) => state.routineEntries,
  ],
  (today, tasks, routines, routineEntries) => fruitOn(today, { tasks, routines, routineEntries }),
);
