import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/Hint';
import { useAppSelector } from '../../store/hooks';
import { selectIsLowEnergyDay } from './selectors';

export function LowEnergyHint() {
  const { t } = useTranslation();
  const isLowEnergyDay = useAppSelector(selectIsLowEnergyDay);
  return isLowEnergyDay ? <Hint>{t('checkIn.lowEnergy')}</Hint> : null;
}
