import { use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Task } from '../../../types/task';
import { DragContext } from './dragContext';

type Props = { task: Task; children: ReactNode };

export function Liftable({ task, children }: Props) {
  const gestureFor = use(DragContext);
  if (!gestureFor) throw new Error('Liftable needs a DragToDay above it.');
  const gesture = useMemo(() => gestureFor(task), [gestureFor, task]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
