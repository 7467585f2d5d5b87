import { useState } from 'react';
import { useOneAtATime } from '../../components/useOneAtATime';
import { BackupError } from './BackupError';

/** Runs slow work once at a time, and keeps what went wrong: its cause if known, or else `fallback`. */
export function useAttempt(work: () => Promise<void>, fallback: string) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const start = useOneAtATime(async () => {
    setBusy(true);
    setProblem(null);
    try {
      await work();
    } catch (error) {
      setProblem(error instanceof BackupError ? error.message : fallback);
    }
    setBusy(false);
  });

  return { start, busy, problem, dismiss: () => setProblem(null) };
}

export type Attempt = ReturnType<typeof useAttempt>;
