import { t } from '../../i18n';
import type { Task } from '../../types/task';
import { changeTasks, type TaskCommand } from '../tasks/changeTasks';
import { freshCopyOf, givenAnotherGo, offerAnswered } from './anotherGo';

/** The task may be from long ago, and so not in the store. */
export function haveAnotherGo(task: Task, parentTitle?: string): TaskCommand {
  const copy = freshCopyOf(task, parentTitle);
  const message = t('basket.offers.taken', { title: copy.title });
  return changeTasks((input) => givenAnotherGo(input, task.id, copy), message);
}

export function callItEnough({ id, title }: Task): TaskCommand {
  return changeTasks((input) => offerAnswered(input, id), t('basket.offers.declined', { title }));
}
