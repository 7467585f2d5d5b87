import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRun } from '../../components/useRun';
import { endFocusEarly, pauseFocus, resumeFocus } from './commands';

type Props = { paused: boolean };

export function TimerControls({ paused }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  return (
    <>
      {paused ? (
        <Button
          kind="main"
          icon="play"
          label={t('focus.resume')}
          onPress={() => run(resumeFocus())}
        />
      ) : (
        <Button icon="pause" label={t('focus.pause')} onPress={() => run(pauseFocus())} />
      )}
      <Button kind="quiet" label={t('focus.endEarly')} onPress={() => run(endFocusEarly())} />
    </>
  );
}
