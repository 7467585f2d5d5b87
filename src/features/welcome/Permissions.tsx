import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import { allowAlerts, allowReminders } from './commands';
import { PermissionCard } from './PermissionCard';

type Props = { onFinished: () => void };

export function Permissions({ onFinished }: Props) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  return (
    <Page footer={<Button kind="main" label={t('welcome.finish')} onPress={onFinished} />}>
      <Text variant="title" style={styles.title}>
        {t('welcome.permissionsTitle')}
      </Text>
      <Text>{t('welcome.permissionsIntro')}</Text>
      <PermissionCard name="alerts" icon="bell" request={allowAlerts} />
      {reminders && <PermissionCard name="reminders" icon="select" request={allowReminders} />}
      <Text variant="detail" centred>
        {t('welcome.privacy')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 32 },
});
