import { t } from '../../i18n';
import type { CheckIn } from '../../types/checkIn';
import { joinDetails } from '../../utils/formats';

/** Okay · Running low */
export function describeCheckIn({ mood, energy }: CheckIn): string {
  return joinDetails(t(`checkIn.moods.${mood}`), t(`checkIn.energies.${energy}`));
}
