import { useRef } from 'react';

/** The work, made to ignore any call that comes while it is still under way. */
export function useOneAtATime(work: () => Promise<unknown>): () => Promise<void> {
  const underWay = useRef(false);
  return async () => {
    if (underWay.current) return;
    underWay.current = true;
    await work().finally(() => (underWay.current = false));
  };
}
