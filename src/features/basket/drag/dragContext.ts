import { createContext } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { Task } from '../../../types/task';

/** Makes the gesture that carries a task to a day. */
export const DragContext = createContext<((task: Task) => PanGesture) | null>(null);
