import { createContext, use, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useRun } from '../../../components/useRun';
import { useServices } from '../../../services/services';
import { dropCommand, type Drag } from './dropCommand';
import type { Target } from './targets';
import { useTracker, type Tracker } from './useTracker';

type Controls = Tracker & {
  lift: (drag: Drag) => void;
  drop: (drag: Drag) => Promise<void>;
  abandon: (owner: string) => void;
};

const ControlsContext = createContext<Controls | null>(null);
const DragContext = createContext<Drag | null>(null);

/** These stay the same throughout a drag, so using them redraws nothing. */
export function useDragControls(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('useDragControls needs a DragProvider above it.');
  return controls;
}

/** The drag that is going on, which changes with each new target. */
export const useDrag = () => use(DragContext);

type Props = { children: ReactNode };

export function DragProvider({ children }: Props) {
  const { haptics } = useServices();
  const run = useRun();
  const [drag, setDrag] = useState<Drag | null>(null);

  const showTarget = useCallback(
    (target: Target) => {
      if (target.kind !== 'nowhere' && target.kind !== 'past') haptics.snap();
      setDrag((current) => current && { ...current, target });
    },
    [haptics],
  );
  const tracker = useTracker(drag !== null, showTarget);

  const { grip } = tracker;
  const abandon = useCallback(
    (owner: string) => {
      if (grip.get()?.owner !== owner) return;
      grip.set(null);
      setDrag(null);
    },
    [grip],
  );

  const controls = useMemo(
    () => ({
      ...tracker,
      abandon,
      lift(lifted: Drag) {
        haptics.lift();
        setDrag(lifted);
      },
      // The outline stays until the change is saved, so the task never jumps back first.
      async drop(dropped: Drag) {
        const command = dropCommand(dropped);
        setDrag(dropped);
        if (command) await run(command);
        setDrag((current) => (current === dropped ? null : current));
      },
    }),
    [tracker, abandon, haptics, run],
  );

  return (
    <ControlsContext value={controls}>
      <DragContext value={drag}>{children}</DragContext>
    </ControlsContext>
  );
}
