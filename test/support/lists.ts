import { selectBasket } from '../../src/features/basket/selectors';
import { fruitOn } from '../../src/features/bath/fruit';
import { selectTodaysPlan } from '../../src/features/today/selectors';

export const titles = (records) => records.map((record) => record.title);

/** The titles of Today's rows, from the top. */
export function onToday({ getState }) {
  const { timed, anyTime } = selectTodaysPlan(getState());
  return titles([...timed, ...anyTime]);
}

/** The titles of the rows in one group of the basket. */
export function inBasket({ getState }, group) {
  return titles(selectBasket(getState())[group]);
}

export function fruitOf({ getState }, day) {
  return titles(fruitOn(day, getState()));
}
