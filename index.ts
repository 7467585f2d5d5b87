import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { App } from './App';
import { phoneClock } from './src/services/clock';
import { phoneFiles } from './src/services/files';
import { phoneGlance, registerGlance } from './src/services/glance/phoneGlance';
import { phoneHaptics } from './src/services/haptics';
import { phoneNotifications, registerNotificationEvents } from './src/services/notifications';
import { phoneReminders } from './src/services/reminders';
import type { Services } from './src/services/services';
import { phoneSpeech } from './src/services/speech';
import { openPhoneDatabase } from './src/services/storage';
import { PhoneTimePicker } from './src/services/timePicker/PhoneTimePicker';

const services: Services = {
  openDatabase: openPhoneDatabase,
  newId: randomUUID,
  reportError: console.error,
  clock: phoneClock,
  files: phoneFiles,
  glance: phoneGlance,
  haptics: phoneHaptics,
  notifications: phoneNotifications,
  reminders: Platform.OS === 'ios' ? phoneReminders : null,
  speech: phoneSpeech,
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  TimePicker: PhoneTimePicker,
};

void preventAutoHideAsync();
// The phone can run this file with no screen, just for these two.
registerNotificationEvents();
registerGlance();
registerRootComponent(() => createElement(App, { services }));
