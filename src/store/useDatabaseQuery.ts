import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Sql } from '../db/sql';
import { useAppDispatch, useAppSelector } from './hooks';

type Answer<T> = { data?: T; unreadable: boolean };

/**
 * Reads days that the store does not hold, and again after each change while the screen is in
 * front. Memoise `query`. The last answer stays until the next arrives, so nothing flickers.
 */
export function useDatabaseQuery<T>(query: (sql: Sql) => Promise<T>) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const revision = useAppSelector((state) => (focused ? state.revision : null));
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<Answer<T>>({ unreadable: false });

  useEffect(() => {
    if (revision === null) return;
    // The queue answers in order, so an old answer cannot replace a newer one.
    dispatch((_dispatch, _getState, { db }) => db.queue(query)).then(
      (data) => setAnswer({ data, unreadable: false }),
      () => setAnswer({ unreadable: true }),
    );
  }, [dispatch, query, revision, attempt]);

  return { ...answer, retry: () => setAttempt(attempt + 1) };
}
