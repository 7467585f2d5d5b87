import { useCallback, useMemo, useState } from 'react';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { toggled } from '../../utils/lists';
import { selectTasks } from '../tasks/selectors';

/** Choosing several tasks. It ends by itself once they have all been moved or let go. */
export function useSelection() {
  const tasks = useAppSelector(selectTasks);
  const [picked, setPicked] = useState<Task[] | null>(null);
  const chosen = useMemo(
    () => new Set(picked?.filter((task) => tasks.get(task.id) === task)),
    [picked, tasks],
  );
  const active = picked !== null && (picked.length === 0 || chosen.size > 0);

  const stop = useCallback(() => setPicked(null), []);
  useAndroidBack(active, stop);

  return {
    active,
    chosen,
    start: () => setPicked([]),
    stop,
    toggle: useCallback((task: Task) => setPicked((before) => toggled(before ?? [], task)), []),
    addAll: (more: Task[]) => setPicked([...new Set([...chosen, ...more])]),
  };
}

export type Selection = ReturnType<typeof useSelection>;
