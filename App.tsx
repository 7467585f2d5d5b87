import './src/i18n';
import { lruMemoize } from '@reduxjs/toolkit';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { NoticeProvider } from './src/components/notices';
import { listeners } from './src/features/listeners';
import { CrashBoundary } from './src/features/startup/CrashBoundary';
import { Startup } from './src/features/startup/Startup';
import { Screens } from './src/navigation/Screens';
import { ServicesContext, type Services } from './src/services/services';
import { createStore } from './src/store/store';

// Android can mount the app again in the same process, which must not open a second connection.
const storeFor = lruMemoize((services: Services) => createStore(services, listeners));

type Props = { services: Services };

export function App({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={storeFor(services)}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppearanceProvider>
                <CrashBoundary>
                  <Startup>
                    <NoticeProvider>
                      <Screens />
                    </NoticeProvider>
                  </Startup>
                </CrashBoundary>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
