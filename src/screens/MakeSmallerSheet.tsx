import { useTranslation } from 'react-i18next';
import { CardRows } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { WithTask } from '../features/tasks/WithTask';
import type { ScreenProps } from '../types/routes';

export function MakeSmallerSheet({ navigation, route: { params } }: ScreenProps<'MakeSmaller'>) {
  const { t } = useTranslation();
  return (
    <WithTask id={params.taskId}>
      {(task) => (
        <Sheet above={t('basket.smaller.question')} title={task.title}>
          <Text>{t('basket.smaller.body')}</Text>
          <CardRows>
            <Row
              title={t('tasks.actions.gentle')}
              detail={t('basket.smaller.gentle')}
              leading={<IconTile icon="feather" />}
              onPress={() => navigation.replace('MakeGentle', params)}
            />
            <Row
              title={t('tasks.actions.breakDown')}
              detail={t('basket.smaller.steps')}
              leading={<IconTile icon="steps" />}
              onPress={() => navigation.replace('BreakDown', params)}
            />
          </CardRows>
        </Sheet>
      )}
    </WithTask>
  );
}
