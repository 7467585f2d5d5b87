import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../components/announce';
import { Button } from '../../components/Button';
import { SideBySide } from '../../components/SideBySide';
import { useRun } from '../../components/useRun';
import { finishFocus, resumeFocus } from './commands';

export function EndChoices() {
  const { t } = useTranslation();
  const run = useRun();

  useEffect(() => {
    announce(t('focus.question'));
  }, [t]);

  return (
    <>
      <SideBySide>
        <Button
          kind="main"
          icon="check"
          label={t('common.done')}
          onPress={() => run(finishFocus('done'))}
        />
        <Button icon="sprout" label={t('common.tried')} onPress={() => run(finishFocus('tried'))} />
      </SideBySide>
      <Button icon="timer" label={t('focus.keepGoing')} onPress={() => run(resumeFocus())} />
    </>
  );
}
