import { t } from '../../i18n';
import type { Task } from '../../types/task';
import { changeTasks, type TaskCommand } from '../tasks/changeTasks';
import { broughtBack, doneAlready } from './bringBack';

export function bringThemBack(): TaskCommand {
  return changeTasks(broughtBack, t('rollover.broughtBack'));
}

export function markDoneAlready({ id, title }: Task): TaskCommand {
  return changeTasks((input) => doneAlready(input, id), t('rollover.sort.doneAlready', { title }));
}
