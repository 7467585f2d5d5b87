import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './confirm';
import { useClose } from './useClose';

/** Asks before any way of leaving drops unsaved input. Returns the way out for after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const close = useClose();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = {
      title: t('form.leaveTitle'),
      body: t('form.leaveBody'),
      yes: t('form.leave'),
      no: t('form.stay'),
    };
    // A screen that replaces this one takes its input along.
    if (saved.current || data.action.type === 'REPLACE' || (await confirm(question)))
      navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    close();
  };
}
