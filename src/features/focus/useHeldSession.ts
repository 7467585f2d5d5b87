import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/confirm';
import { useClose } from '../../components/useClose';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import type { FocusSession } from '../../types/focusSession';
import { leaveFocus } from './commands';
import { selectCurrentSession } from './selectors';

/** Holds the screen open for as long as a session lasts, and gives the session to draw. */
export function useHeldSession(): FocusSession | undefined {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const close = useClose();
  const inFront = useIsFocused();
  const run = useRun();
  const current = useAppSelector(selectCurrentSession);

  usePreventRemove(current !== undefined, async () => {
    if (await confirm(t('focus.leave', { returnObjects: true }))) run(leaveFocus());
  });

  useEffect(() => {
    if (!current && inFront) close();
  }, [close, current, inFront]);

  // A session that has just closed is still drawn while the screen slides away.
  const [drawn, setDrawn] = useState(current);
  if (current && current !== drawn) setDrawn(current);
  return drawn;
}
