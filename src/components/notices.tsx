import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../services/services';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';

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
    if (next) AccessibilityInfo.announceForAccessibility(next.message);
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

  // An Undo that was left on screen overnight ends with its day.
  const today = useAppSelector(selectToday);
  const [shownOn, setShownOn] = useState(today);
  if (shownOn !== today) {
    setShownOn(today);
    setNotice(null);
  }

  return (
    <NotifyContext value={notify}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NotifyContext>
  );
}
