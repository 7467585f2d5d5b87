import { useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { DaySummary } from '../history/daySummary';
import { selectTodaysSummary } from './selectors';

/** The day on which the screen opened. It follows that day's changes, and stays when the day turns. */
export function useOpenedDay(): DaySummary {
  const today = useAppSelector(selectTodaysSummary);
  const [opened, setOpened] = useState(today);
  if (today !== opened && today.day === opened.day) setOpened(today);
  return opened;
}
