import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function EmptyBasket() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('basket.emptyTitle')} body={t('basket.emptyBody')}>
      <Button
        kind="main"
        icon="plus"
        label={t('tasks.quickAdd.title')}
        onPress={() => navigation.navigate('QuickAdd')}
      />
    </EmptyState>
  );
}
