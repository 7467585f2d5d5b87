import { t } from '../../i18n';
import { isLowEnergy } from '../checkIn/selectors';
import type { DaySummary } from '../history/daySummary';

const LOW_MOOD = 2;
const PLENTY_OF_FRUIT = 6;

function kindOfDay({ fruit, checkIn }: DaySummary) {
  if (fruit.length === 0) return 'noFruit';
  if (checkIn && isLowEnergy(checkIn.energy)) return 'lowEnergy';
  if (checkIn && checkIn.mood <= LOW_MOOD) return 'lowMood';
  if (fruit.length >= PLENTY_OF_FRUIT) return 'plenty';
  return fruit.some(({ status }) => status === 'tried') ? 'tried' : 'steady';
}

/** One of the encouragements that are true of the day, at random. */
export function pickEncouragement(summary: DaySummary): string {
  const choices = t(`reflect.encouragements.${kindOfDay(summary)}`, { returnObjects: true });
  return choices[Math.floor(Math.random() * choices.length)] ?? choices[0];
}
