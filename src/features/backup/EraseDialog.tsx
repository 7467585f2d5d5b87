import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { SwitchRow } from '../../components/SwitchRow';
import { eraseEverything } from './commands';
import { ExportFirst } from './ExportFirst';
import { RewriteButtons } from './RewriteButtons';
import { useExport } from './useExport';
import { useRewrite } from './useRewrite';

type Props = { onClose: () => void };

export function EraseDialog({ onClose }: Props) {
  const { t } = useTranslation();
  const [sure, setSure] = useState(false);
  const exporting = useExport();
  const rewrite = useRewrite(eraseEverything(), onClose);

  return (
    <Dialog
      title={t('backup.erase.question')}
      body={t('backup.erase.body')}
      onDismiss={rewrite.close}
    >
      <ExportFirst exporting={exporting} disabled={rewrite.busy} />
      <Card>
        <SwitchRow
          icon="eraser"
          title={t('backup.erase.sure')}
          value={sure}
          disabled={rewrite.busy}
          onChange={setSure}
        />
      </Card>
      <RewriteButtons action="erase" rewrite={rewrite} disabled={!sure || exporting.busy} />
    </Dialog>
  );
}
