import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/Hint';
import { useServices } from '../../services/services';
import { usePhoneAnswer } from './usePhoneAnswer';

/** Goes beside anything that promises a nudge, and shows only while none could ring. */
export function AlertsOffHint() {
  const { t } = useTranslation();
  const { answer: access } = usePhoneAnswer(useServices().notifications.access);
  return access === 'none' ? <Hint icon="bell">{t('alerts.needed')}</Hint> : null;
}
