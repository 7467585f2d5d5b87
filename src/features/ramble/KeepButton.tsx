import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SaveButton } from '../../components/SaveButton';
import type { Saving } from '../../components/useSave';

// It appears where "Make a plan" was, and a double tap must not keep a plan unseen.
const DOUBLE_TAP_MS = 400;

type Props = { count: number; saving: Saving };

export function KeepButton({ count, saving }: Props) {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  const label = t('ramble.keep', { count });

  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  if (ready && count > 0) return <SaveButton label={label} saving={saving} />;
  return <Button kind="main" label={label} disabled onPress={saving.save} />;
}
