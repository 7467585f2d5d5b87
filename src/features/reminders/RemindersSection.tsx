import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useRun } from '../../components/useRun';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/hooks';
import { PermissionHint } from '../alerts/PermissionHint';
import { changeSettings } from '../settings/commands';
import { ListPicker } from './ListPicker';

export function RemindersSection() {
  const { t } = useTranslation();
  const run = useRun();
  const { reminders } = useServices();
  const syncing = useAppSelector((state) => state.settings.remindersSync);
  const [refused, setRefused] = useState(false);
  if (!reminders) return null;

  const setSync = async (remindersSync: boolean) => {
    const allowed = !remindersSync || (await reminders.requestPermission().catch(() => false));
    setRefused(!allowed);
    if (allowed) await run(changeSettings({ remindersSync }));
  };

  return (
    <Section title={t('reminders.section')}>
      <CardRows>
        <SwitchRow
          icon="select"
          title={t('reminders.sync')}
          detail={t('reminders.syncDetail')}
          value={syncing}
          onChange={setSync}
        />
        {syncing && <ListPicker reminders={reminders} />}
      </CardRows>
      {refused && <PermissionHint>{t('reminders.refused')}</PermissionHint>}
    </Section>
  );
}
