import { NavigationContainer, useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAppearance } from '../components/appearance';
import { ConfirmProvider } from '../components/confirm';
import { DialogHost } from '../components/Dialog';
import { selectIsFocusing } from '../features/focus/selectors';
import { BreakDownSheet } from '../screens/BreakDownSheet';
import { CheckInScreen } from '../screens/CheckInScreen';
import { FocusScreen } from '../screens/FocusScreen';
import { FocusSetupScreen } from '../screens/FocusSetupScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LightenSheet } from '../screens/LightenSheet';
import { MakeGentleSheet } from '../screens/MakeGentleSheet';
import { MakeSmallerSheet } from '../screens/MakeSmallerSheet';
import { NewTaskScreen } from '../screens/NewTaskScreen';
import { PickForMeSheet } from '../screens/PickForMeSheet';
import { PlanSheet } from '../screens/PlanSheet';
import { QuickAddSheet } from '../screens/QuickAddSheet';
import { RambleScreen } from '../screens/RambleScreen';
import { ReflectScreen } from '../screens/ReflectScreen';
import { RoutineEditorScreen } from '../screens/RoutineEditorScreen';
import { RoutinesScreen } from '../screens/RoutinesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SortThroughScreen } from '../screens/SortThroughScreen';
import { TaskEditorScreen } from '../screens/TaskEditorScreen';
import { TaskMenuSheet } from '../screens/TaskMenuSheet';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import type { Routes } from '../types/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const IN_FOCUS = { routes: [{ name: 'Tabs' }, { name: 'Focus' }] };

const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

// An alert can open a second task over the first one's form, so each task gets its own screen.
const byTask = ({ params }: { params: { taskId: string } }) => params.taskId;

function withDialogs({ children }: { children: ReactNode }) {
  return (
    <DialogHost>
      <ConfirmProvider>{children}</ConfirmProvider>
    </DialogHost>
  );
}

export function Screens() {
  const { reducedMotion } = useAppearance();
  const welcomed = useAppSelector((state) => state.settings.welcomed);
  const focusing = useAppSelector(selectIsFocusing);

  return (
    <NavigationContainer theme={useTheme()} initialState={focusing ? IN_FOCUS : undefined}>
      <Stack.Navigator
        screenLayout={withDialogs}
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'fade' : 'default' }}
      >
        {welcomed ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Routines" component={RoutinesScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
              <Stack.Screen name="CheckIn" component={CheckInScreen} />
              <Stack.Screen name="NewTask" component={NewTaskScreen} />
              <Stack.Screen name="TaskEditor" component={TaskEditorScreen} getId={byTask} />
              <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
              <Stack.Screen name="Ramble" component={RambleScreen} />
              <Stack.Screen name="FocusSetup" component={FocusSetupScreen} />
              <Stack.Screen name="Focus" component={FocusScreen} />
              <Stack.Screen name="SortThrough" component={SortThroughScreen} />
              <Stack.Screen name="Reflect" component={ReflectScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={SHEET}>
              <Stack.Screen name="QuickAdd" component={QuickAddSheet} />
              <Stack.Screen name="TaskMenu" component={TaskMenuSheet} getId={byTask} />
              <Stack.Screen
                name="Plan"
                component={PlanSheet}
                getId={({ params }) => params.taskIds.join()}
              />
              <Stack.Screen name="PickForMe" component={PickForMeSheet} />
              <Stack.Screen name="Lighten" component={LightenSheet} />
              <Stack.Screen name="MakeSmaller" component={MakeSmallerSheet} />
              <Stack.Screen name="MakeGentle" component={MakeGentleSheet} getId={byTask} />
              <Stack.Screen name="BreakDown" component={BreakDownSheet} getId={byTask} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
