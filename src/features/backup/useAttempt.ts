import { useRef, useState } from 'react';
import { BackupError } from './BackupError';

/** Runs slow work once at a time, and keeps what went wrong: its cause if known, or else `fallback`. */
export function useAttempt(work: () => Promise<void>, fallback: string) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function start() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await work();
    } catch (error) {
      setProblem(error instanceof BackupError ? error.message : fallback);
    }
    running.current = false;
    setBusy(false);
  }

  return { start, busy, problem, dismiss: () => setProblem(null) };
}

export type Attempt = ReturnType<typeof useAttempt>;
