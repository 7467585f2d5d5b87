import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/Header';
import { Page } from '../components/Page';
import { AlertsSection } from '../features/alerts/AlertsSection';
import { DataSection } from '../features/backup/DataSection';
import { RemindersSection } from '../features/reminders/RemindersSection';
import { DayStartSection } from '../features/settings/DayStartSection';
import { LookSection } from '../features/settings/LookSection';
import { PrivacySection } from '../features/settings/PrivacySection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page header={<PageHeader title={t('settings.title')} leave="back" />}>
      <LookSection />
      <DayStartSection />
      <AlertsSection />
      <RemindersSection />
      <DataSection />
      <PrivacySection />
    </Page>
  );
}
