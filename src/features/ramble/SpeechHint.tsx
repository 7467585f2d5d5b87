import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { useNotify } from '../../components/notices';
import { useServices } from '../../services/services';
import type { SpeechProblem } from '../../services/speech';

type Props = { problem: SpeechProblem };

/** Why the microphone gave no words, and the way to put that right if there is one. */
export function SpeechHint({ problem }: Props) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const notify = useNotify();

  function download() {
    notify({ message: t('ramble.downloading') });
    speech.downloadLanguage().catch(() => notify({ message: t('ramble.notDownloaded') }));
  }

  return (
    <>
      <Hint icon="mic" announced>
        {t(`ramble.problems.${problem}`)}
      </Hint>
      {problem === 'denied' && (
        <Button kind="link" label={t('common.openSettings')} onPress={speech.openSettings} />
      )}
      {problem === 'needsLanguage' && (
        <Button kind="link" icon="download" label={t('ramble.download')} onPress={download} />
      )}
    </>
  );
}
