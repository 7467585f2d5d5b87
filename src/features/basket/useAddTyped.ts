import { useRef } from 'react';
import { useRun } from '../../components/useRun';
import { titleOrBlankSchema } from '../../types/text';
import { addTask } from '../tasks/commands';

/** Adding what is in the search field as a new task. */
export function useAddTyped(query: string, onAdded: () => void) {
  const run = useRun();
  const busy = useRef(false);
  const { data: title, error } = titleOrBlankSchema.safeParse(query);

  async function add() {
    if (!title || busy.current) return;
    busy.current = true;
    await run(addTask({ title }), onAdded);
    busy.current = false;
  }

  return { title, problem: error?.issues[0]?.message, add };
}
