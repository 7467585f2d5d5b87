import { Page } from '../components/Page';
import { BlurredHills } from '../features/focus/BlurredHills';
import { FocusRun } from '../features/focus/FocusRun';
import { useHeldSession } from '../features/focus/useHeldSession';

export function FocusScreen() {
  const session = useHeldSession();
  return <Page backdrop={<BlurredHills />}>{session && <FocusRun session={session} />}</Page>;
}
