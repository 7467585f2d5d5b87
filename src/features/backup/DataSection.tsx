import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { AttemptRow } from './AttemptRow';
import { EraseDialog } from './EraseDialog';
import { RestoreDialog } from './RestoreDialog';
import { useExport } from './useExport';
import { usePickedBackup } from './usePickedBackup';

export function DataSection() {
  const { t } = useTranslation();
  const { backup, picking, putDown } = usePickedBackup();
  const [askingToErase, setAskingToErase] = useState(false);
  const exporting = useExport();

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
      {backup && <RestoreDialog backup={backup} onClose={putDown} />}
      {askingToErase && <EraseDialog onClose={() => setAskingToErase(false)} />}
    </Section>
  );
}
