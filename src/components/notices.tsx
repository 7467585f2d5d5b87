import { addListener, removeListener } from '@reduxjs/toolkit';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../services/services';
import { loaded } from '../store/events';
import { announce } from './announce';

const SHOWN_MS = 8000;

export type Notice = {
  message: string;
  action?: { label: string; run: () => void };
  /** Stays until it is dismissed or replaced. */
  lasting?: boolean;
};

const NoticeContext = createContext<Notice | null>(null);
const NotifyContext = createContext<(notice: Notice | null) => void>(() => undefined);

export const useNotice = () => use(NoticeContext);

/** Shows and announces a notice in place of the last one. Null takes it away. */
export const useNotify = () => use(NotifyContext);

type Props = { children: ReactNode };

export function NoticeProvider({ children }: Props) {
  const [notice, setNotice] = useState<Notice | null>(null);
  const notify = useCallback((next: Notice | null) => {
    setNotice(next);
    if (next) announce(next.message);
  }, []);

  const { isScreenReaderOn } = useServices();
  useEffect(() => {
    if (!notice || notice.lasting) return;
    // Reaching Undo with a screen reader takes longer than any timer allows.
    const timer = setTimeout(async () => {
      if (!(await isScreenReaderOn())) setNotice(null);
    }, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, isScreenReaderOn]);

  // An Undo that was left on screen ends with its day, or when the records are replaced.
  const store = useStore();
  useEffect(() => {
    const onReload = { actionCreator: loaded, effect: () => setNotice(null) };
    store.dispatch(addListener(onReload));
    return () => void store.dispatch(removeListener(onReload));
  }, [store]);

  return (
    <NotifyContext value={notify}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NotifyContext>
  );
}
