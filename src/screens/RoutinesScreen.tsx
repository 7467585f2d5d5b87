import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PageHeader } from '../components/Header';
import { Page } from '../components/Page';
import { RoutineList } from '../features/routines/RoutineList';
import type { ScreenProps } from '../types/routes';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>) {
  const { t } = useTranslation();
  return (
    <Page
      header={<PageHeader leave="back" title={t('routines.title')} />}
      footer={
        <Button
          kind="main"
          icon="plus"
          label={t('routines.add')}
          onPress={() => navigation.navigate('RoutineEditor')}
        />
      }
    >
      <RoutineList />
    </Page>
  );
}
