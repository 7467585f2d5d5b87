import { t } from '../../i18n';
import type { Fruit } from '../bath/fruit';

/** "3 done and 1 tried." It never counts what there is none of. */
export function tallyOf(fruit: Fruit[]): string | undefined {
  if (fruit.length === 0) return undefined;
  const done = fruit.filter(({ status }) => status === 'done').length;
  const tried = fruit.length - done;
  if (tried === 0) return t('reflect.tally.done', { done });
  if (done === 0) return t('reflect.tally.tried', { tried });
  return t('reflect.tally.both', { done, tried });
}
