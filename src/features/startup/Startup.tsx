import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { fontFiles } from '../../config/fonts';
import { NewerDatabaseError } from '../../db/migrate';
import { useAppDispatch } from '../../store/hooks';
import { launch } from '../rollover/catchUp';
import { useCatchUp } from '../rollover/useCatchUp';
import { Trouble, type TroubleKind } from './Trouble';

type Props = { children: ReactNode };

function Running({ children }: Props) {
  useCatchUp();
  useEffect(() => hideSplash(), []);
  return children;
}

/** Keeps the splash up until the fonts and the planner have loaded and the rollover has run. */
export function Startup({ children }: Props) {
  const dispatch = useAppDispatch();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [status, setStatus] = useState<'loading' | 'ready' | TroubleKind>('loading');

  const start = useCallback(() => {
    dispatch(launch()).then(
      () => setStatus('ready'),
      (error: unknown) => setStatus(error instanceof NewerDatabaseError ? 'newer' : 'unopened'),
    );
  }, [dispatch]);
  useEffect(start, [start]);

  if (status === 'loading' || !(fontsLoaded || fontError)) return null;
  return status === 'ready' ? (
    <Running>{children}</Running>
  ) : (
    <Trouble kind={status} onRetry={start} />
  );
}
