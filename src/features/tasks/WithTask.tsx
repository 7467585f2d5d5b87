import { useEffect, useState, type ReactNode } from 'react';
import { useClose } from '../../components/useClose';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { selectTask } from './selectors';

type Props = { id: string; children: (task: Task) => ReactNode };

/** For a screen about one task. If the task goes, the screen closes, and is drawn as it was until it has. */
export function WithTask({ id, children }: Props) {
  const close = useClose();
  const task = useAppSelector((state) => selectTask(state, id));
  const [opened] = useState(task);
  const gone = task === undefined;

  useEffect(() => {
    if (gone) close();
  }, [gone, close]);

  const shown = task ?? opened;
  return shown ? children(shown) : null;
}
