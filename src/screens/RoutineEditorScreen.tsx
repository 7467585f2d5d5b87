import { RoutineEditor } from '../features/routines/RoutineEditor';
import { selectRoutine } from '../features/routines/selectors';
import { useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  const routine = useAppSelector((state) => selectRoutine(state, route.params?.routineId));
  // Two quick taps on different routines reuse this screen, and the form must not carry over.
  return <RoutineEditor key={routine?.id} routine={routine} />;
}
