import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Plan, TaskFields } from './task';

export type TabRoutes = {
  Today: undefined;
  Basket: undefined;
  Calendar: undefined;
  More: undefined;
};

export type Routes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Routines: undefined;
  History: undefined;
  Settings: undefined;
  CheckIn: undefined;
  NewTask: { draft: TaskFields };
  TaskEditor: { taskId: string };
  RoutineEditor: { routineId: string } | undefined;
  Ramble: undefined;
  FocusSetup: { taskId?: string } | undefined;
  Focus: undefined;
  Reflect: undefined;
  SortThrough: undefined;
  QuickAdd: Plan | undefined;
  TaskMenu: { taskId: string };
  Plan: { taskIds: string[] };
  MakeGentle: { taskId: string };
  BreakDown: { taskId: string };
  MakeSmaller: { taskId: string };
  PickForMe: undefined;
  Lighten: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
