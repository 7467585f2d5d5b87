import { t } from '../../i18n';
import type { Task } from '../../types/task';
import { TITLE_LIMIT } from '../../types/text';
import { cutToFit } from '../../utils/text';
import { openAmong, type TaskChange, type TaskInput } from './taskIndex';

export type GentleVersion = Pick<Task, 'title' | 'durationMin'>;

const PRESETS = [
  { name: 'fiveMinutes', minutes: 5 },
  { name: 'onlyOpen', minutes: 5 },
  { name: 'firstStep', minutes: 10 },
] as const;

/** The ready-made softer versions of a task. Each starts from its first title, so they never pile up. */
export function gentlePresets(task: Task): (GentleVersion & { label: string })[] {
  return PRESETS.map(({ name, minutes }) => {
    const label = t(`tasks.gentle.presets.${name}`);
    const title = t('tasks.gentle.presetTitle', {
      preset: label,
      title: task.gentleFrom ?? task.title,
    });
    return {
      label,
      title: cutToFit(title, TITLE_LIMIT),
      durationMin: Math.min(minutes, task.durationMin),
    };
  });
}

export function madeGentle(
  { tasks }: TaskInput,
  id: string,
  { title, durationMin }: GentleVersion,
): TaskChange {
  const save = openAmong(tasks, [id]).map((task) => ({
    ...task,
    title,
    durationMin: Math.min(durationMin, task.durationMin),
    gentleFrom: task.gentleFrom ?? task.title,
  }));
  return { save };
}
