import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Hint } from '../../components/Hint';
import { SwitchRow } from '../../components/SwitchRow';
import { eraseEverything } from './commands';
import { RewriteButtons } from './RewriteButtons';
import { useExport } from './useExport';
import { useRewrite } from './useRewrite';

type Props = { onClose: () => void };

export function EraseDialog({ onClose }: Props) {
  const { t } = useTranslation();
  // Without the switch, a double tap could open the dialog and erase in one go.
  const [sure, setSure] = useState(false);
  const exporting = useExport();
  const rewrite = useRewrite(eraseEverything(), onClose);

  return (
    <Dialog
      title={t('backup.erase.question')}
      body={t('backup.erase.body')}
      onDismiss={rewrite.close}
    >
      <Button
        icon="share"
        label={t(exporting.busy ? 'backup.export.busy' : 'backup.erase.exportFirst')}
        disabled={rewrite.busy || exporting.busy}
        onPress={exporting.start}
      />
      {exporting.problem !== null && <Hint announced>{exporting.problem}</Hint>}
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
