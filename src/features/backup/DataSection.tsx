import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../store/hooks';
import type { Backup } from '../../types/backup';
import { AttemptRow } from './AttemptRow';
import { pickBackup } from './commands';
import { EraseDialog } from './EraseDialog';
import { RestoreDialog } from './RestoreDialog';
import { useAttempt } from './useAttempt';
import { useExport } from './useExport';

export function DataSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [askingToErase, setAskingToErase] = useState(false);
  const exporting = useExport();
  const picking = useAttempt(
    () => dispatch(pickBackup()).then(setBackup),
    t('backup.refused.unread'),
  );

  return (
    <Section title={t('backup.section')}>
      <CardRows>
        <AttemptRow action="export" icon="share" attempt={exporting} />
        <AttemptRow action="restore" icon="restore" attempt={picking} />
        <Row
          title={t('backup.erase.title')}
          detail={t('backup.erase.detail')}
          leading={<IconTile icon="eraser" tone="warm" />}
          onPress={() => setAskingToErase(true)}
        />
      </CardRows>
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
      {askingToErase && <EraseDialog onClose={() => setAskingToErase(false)} />}
    </Section>
  );
}
