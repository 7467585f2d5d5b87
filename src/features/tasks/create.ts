import { DURATION, type Task, type TaskFields } from '../../types/task';
import type { Instant } from '../../types/time';
import { notBefore } from '../../utils/plannerDay';
import { canBeParentOf, UNFINISHED } from './family';
import { landingIndex } from './plan';
import type { TaskChange, TaskInput } from './taskIndex';

export type NewTask = Pick<TaskFields, 'title'> & Partial<TaskFields>;

export const BLANK_FIELDS: TaskFields = {
  title: '',
  notes: '',
  date: null,
  startTime: null,
  durationMin: DURATION.usual,
  effort: 'medium',
  parentId: null,
  reminderOn: false,
};

export function blankTask(id: string, createdAt: Instant): Task {
  return {
    id,
    ...BLANK_FIELDS,
    ...UNFINISHED,
    gentleFrom: null,
    isContainer: false,
    externalReminderId: null,
    sortIndex: 0,
    returned: false,
    returnedOn: null,
    returnCount: 0,
    lastDate: null,
    lastStartTime: null,
    lastReminderOn: false,
    offerAnswered: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Makes the task a step. Unless it has a day of its own, it follows the parent wherever that is. */
export function asStepOf(parent: Task | undefined, task: Task): Task {
  if (!parent) return { ...task, parentId: null };
  if (task.date !== null) return { ...task, parentId: parent.id };
  const { date, returned, returnedOn, lastDate } = parent;
  return { ...task, parentId: parent.id, date, returned, returnedOn, lastDate };
}

export function added({ tasks, now, newId }: TaskInput, newTasks: NewTask[]): TaskChange {
  const save = newTasks.map((fields, offset) => {
    const task = {
      ...blankTask(newId(), now.instant),
      ...fields,
      date: notBefore(now.today, fields.date ?? null),
    };
    const sortIndex = landingIndex(tasks, task.date, newTasks.length) + offset;
    const parent = tasks.get(task.parentId);
    return asStepOf(parent && canBeParentOf(parent, task.id) ? parent : undefined, {
      ...task,
      sortIndex,
    });
  });
  return { save };
}
