import type { Task } from '../../types/task';
import type { TaskChange, TaskIndex } from './taskIndex';

/** One task on both sides of a change. A new task has no before, and a deleted one no after. */
export type Revision = { id: string; before?: Task; after?: Task };

export function revisionsOf(tasks: TaskIndex, { save = [], remove = [] }: TaskChange): Revision[] {
  return [
    ...save.map((after) => ({ id: after.id, before: tasks.get(after.id), after })),
    ...remove.map((id) => ({ id, before: tasks.get(id) })),
  ];
}

/** What happened to a task's device reminder happened on the phone, so it is never rewound. */
function rewound(before: Task, after?: Task, current?: Task): Task {
  const deletedOutside = after?.reminderOn && current?.startTime && !current.reminderOn;
  return {
    ...before,
    externalReminderId: current?.externalReminderId ?? null,
    reminderOn: before.reminderOn && !deletedOutside,
  };
}

/** Puts tasks back as they were, except any that has been ticked elsewhere since. */
export function undone(tasks: TaskIndex, revisions: Revision[]): TaskChange {
  const undoable = revisions.filter(({ id, after }) => {
    const current = tasks.get(id);
    return !current || current.isContainer || current.status === after?.status;
  });
  return {
    save: undoable.flatMap(({ id, before, after }) =>
      before ? rewound(before, after, tasks.get(id)) : [],
    ),
    remove: undoable.filter(({ before }) => !before).map(({ id }) => id),
  };
}
