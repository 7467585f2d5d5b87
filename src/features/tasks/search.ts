import type { Task } from '../../types/task';

// Letters that Unicode does not split into a base and an accent, and the keyboard's curly quotes.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const MARKED = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without case or accents. */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(MARKED, (character) => PLAIN_FORMS[character] ?? '');
}

// A changed task is a new object, so each version of a task is folded once.
const foldedTexts = new WeakMap<Task, string>();

function searchableText(task: Task): string {
  let text = foldedTexts.get(task);
  if (text === undefined) {
    text = fold(`${task.title} ${task.notes} ${task.gentleFrom ?? ''}`);
    foldedTexts.set(task, text);
  }
  return text;
}

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** Whether every word is somewhere in the task or its steps, in any order. */
export function matches(words: string[], task: Task, steps: Task[] = []): boolean {
  const text = searchableText(task);
  return words.every(
    (word) => text.includes(word) || steps.some((step) => searchableText(step).includes(word)),
  );
}
