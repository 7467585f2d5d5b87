import type { Task } from '../../types/task';
import type { Basket, GroupName } from './selectors';

const ORDER: GroupName[] = ['cameBack', 'someday', 'pencilled', 'timed', 'offers'];

type Folding = { folded: GroupName[]; cameBackShown: number };

export const FIRST_LOOK: Folding = { folded: ['offers'], cameBackShown: 5 };
export const ALL_UNFOLDED: Folding = { folded: [], cameBackShown: Infinity };

export type BasketLine =
  | { kind: 'heading'; key: string; group: GroupName; folded: boolean }
  | { kind: 'task' | 'offer'; key: string; task: Task; first: boolean; last: boolean }
  | { kind: 'showMore'; key: string };

function linesOf(group: GroupName, tasks: Task[], folding: Folding): BasketLine[] {
  if (tasks.length === 0) return [];
  const folded = folding.folded.includes(group);
  const lines: BasketLine[] = [{ kind: 'heading', key: group, group, folded }];
  if (folded) return lines;

  const kind = group === 'offers' ? 'offer' : 'task';
  const shown = group === 'cameBack' ? tasks.slice(0, folding.cameBackShown) : tasks;
  shown.forEach((task, index) =>
    lines.push({ kind, key: task.id, task, first: index === 0, last: index === tasks.length - 1 }),
  );
  if (shown.length < tasks.length) lines.push({ kind: 'showMore', key: 'showMore' });
  return lines;
}

/** The basket as one flat list, which is what can be virtualised. */
export function basketLines(basket: Basket, folding: Folding): BasketLine[] {
  return ORDER.reduce<BasketLine[]>(
    (lines, group) => lines.concat(linesOf(group, basket[group], folding)),
    [],
  );
}
