import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/Header';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { Day } from '../../types/time';
import { selectIsEvening } from './selectors';

type Props = { day: Day };

export function ReflectHeader({ day }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const isEvening = useAppSelector(selectIsEvening);
  const todaysTitle = t(isEvening ? 'reflect.eveningTitle' : 'reflect.daytimeTitle');
  return <PageHeader leave="close" title={day === today ? todaysTitle : formats.dayInFull(day)} />;
}
