import type { HistoryRecords } from '../../db/history';
import type { CheckIn } from '../../types/checkIn';
import type { Reflection } from '../../types/reflection';
import type { Day } from '../../types/time';
import { fruitOn, type Fruit } from '../bath/fruit';

export type DaySummary = { day: Day; fruit: Fruit[]; checkIn?: CheckIn; reflection?: Reflection };

export function summaryOf(day: Day, records: HistoryRecords): DaySummary {
  return {
    day,
    fruit: fruitOn(day, records),
    checkIn: records.checkIns.find(({ date }) => date === day),
    reflection: records.reflections.find(({ date }) => date === day),
  };
}
