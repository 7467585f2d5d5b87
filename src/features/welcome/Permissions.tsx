import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import { askForAlerts } from '../alerts/commands';
import { HaveBackupButton } from '../backup/HaveBackupButton';
import { BathScene } from '../bath/BathScene';
import { allowReminders } from './commands';
import { PermissionCard } from './PermissionCard';

type Props = { onFinished: () => void };

export function Permissions({ onFinished }: Props) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  return (
    <Page
      footer={
        <>
          <Button kind="main" label={t('welcome.finish')} onPress={onFinished} />
          <HaveBackupButton />
        </>
      }
    >
      <View style={styles.greeting}>
        <View style={styles.portrait}>
          <BathScene fruitCount={1} framing="portrait" />
        </View>
        <Text variant="title" centred>
          {t('welcome.permissionsTitle')}
        </Text>
        <Text centred>{t('welcome.permissionsIntro')}</Text>
      </View>
      <PermissionCard name="alerts" icon="bell" request={askForAlerts} />
      {reminders && <PermissionCard name="reminders" icon="select" request={allowReminders} />}
      <Text variant="detail" centred>
        {t('welcome.privacy')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: 8, paddingVertical: 12 },
  portrait: { borderRadius: 52, overflow: 'hidden', width: 104 },
});
