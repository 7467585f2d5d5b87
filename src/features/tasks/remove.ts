import type { Task } from '../../types/task';
import { isOpen, openAmong, type TaskChange, type TaskInput } from './taskIndex';

/** Deletes a task and all its steps, with any fruit that they earned. */
export function deleted({ tasks }: TaskInput, id: string): TaskChange {
  return tasks.get(id) ? { remove: [id, ...tasks.stepsOf(id).map((step) => step.id)] } : {};
}

/** Deletes only what is still open: a parent stays with its finished steps, and so does their fruit. */
export function letGo({ tasks }: TaskInput, ids: string[]): TaskChange {
  function openPartOf(task: Task): Task[] {
    const steps = tasks.stepsOf(task.id);
    return steps.every(isOpen) ? [task, ...steps] : steps.filter(isOpen);
  }
  return {
    remove: openAmong(tasks, ids)
      .flatMap(openPartOf)
      .map((task) => task.id),
  };
}
