import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/confirm';
import { useRun } from '../../components/useRun';
import type { Task } from '../../types/task';
import { letTasksGo, naming } from './commands';

/** Lets tasks go, asking first when that means more than one. */
export function useLetGo() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const run = useRun();

  return async (tasks: Task[], onAgreed?: () => void) => {
    const question = {
      title: t('tasks.letGoQuestion', naming(tasks)),
      body: t('tasks.letGoBody', naming(tasks)),
      yes: t('tasks.letGoYes', naming(tasks)),
    };
    const isSeveral = tasks.length > 1 || tasks.some((task) => task.isContainer);
    if (isSeveral && !(await confirm(question))) return;
    onAgreed?.();
    await run(letTasksGo(tasks));
  };
}
