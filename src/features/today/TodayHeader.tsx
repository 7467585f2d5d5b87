import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { partOfDay } from '../../utils/plannerDay';
import { CheckInButton } from '../checkIn/CheckInButton';

export function TodayHeader() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const part = useAppSelector((state) => partOfDay(state.now));
  return (
    <TabHeader
      above={t(`today.greetings.${part}`)}
      title={formats.dayTitle(today)}
      action={<CheckInButton />}
    />
  );
}
