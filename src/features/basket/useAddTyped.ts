import { useOneAtATime } from '../../components/useOneAtATime';
import { useRun } from '../../components/useRun';
import { titleOrBlankSchema } from '../../types/text';
import { addTask } from '../tasks/commands';

/** Adding what is in the search field as a new task. */
export function useAddTyped(query: string, onAdded: () => void) {
  const run = useRun();
  const { data: title, error } = titleOrBlankSchema.safeParse(query);
  const add = useOneAtATime(async () => title && run(addTask({ title }), onAdded));

  return { title, problem: error?.issues[0]?.message, add };
}
