import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import type { Attempt } from './useAttempt';

type Props = { exporting: Attempt; disabled: boolean };

export function ExportFirst({ exporting: { start, busy, problem }, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        icon="share"
        label={t(busy ? 'backup.export.busy' : 'backup.export.first')}
        disabled={disabled || busy}
        onPress={start}
      />
      {problem !== null && <Hint announced>{problem}</Hint>}
    </>
  );
}
