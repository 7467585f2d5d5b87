import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectOpenToday } from './selectors';

export function LightenButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenTasks = useAppSelector((state) => selectOpenToday(state).length > 0);
  if (!hasOpenTasks) return null;
  return (
    <Button
      kind="link"
      icon="feather"
      label={t('today.lighten.title')}
      onPress={() => navigation.navigate('Lighten')}
    />
  );
}
