import { useAppSelector } from '../../store/hooks';
import { BathCard } from '../bath/BathCard';
import { selectTodaysFruit } from '../bath/fruit';

export function TodaysBath() {
  return <BathCard fruitCount={useAppSelector((state) => selectTodaysFruit(state).length)} />;
}
