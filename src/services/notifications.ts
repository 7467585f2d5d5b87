import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n';
import { alertSubjectSchema, type Alert, type AlertSubject } from '../types/alert';

/** Android may hold an alert back for a while until the user allows exact alarms. */
export type AlertAccess = 'none' | 'approximate' | 'exact';

export type TapListener = (subject: AlertSubject) => void;

export type NotificationsService = {
  requestPermission(): Promise<boolean>;
  access(): Promise<AlertAccess>;
  /** The ids of the alerts that are waiting to ring or still on show. */
  ids(): Promise<string[]>;
  /** Replaces any alert with the same id. It rejects if the time has passed. */
  schedule(alert: Alert): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports taps, starting with any that opened the app, until the result is called. */
  onTap(listener: TapListener): () => void;
  /** Soak's page in the phone's settings. On iOS it holds every permission. */
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
};

let tapListener: TapListener | undefined;
let unheardTap: Notification | undefined;
let launchAlertId: string | undefined;

function reportTap(notification: Notification | undefined): void {
  const subject = alertSubjectSchema.safeParse(notification?.data);
  if (!subject.success) return;
  unheardTap = tapListener ? undefined : notification;
  tapListener?.(subject.data);
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

/** Call it once, in the entry file: a tap can arrive before there is a screen to open. */
export function registerNotificationEvents(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

function accessOf({ authorizationStatus, android }: NotificationSettings): AlertAccess {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'none';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'approximate' : 'exact';
}

/** On Android, Notifee reads a title and a body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function schedule({ id, at, title, body, subject }: Alert): Promise<void> {
  await notifee.createChannel({
    id: subject.kind,
    name: t(`alerts.channels.${subject.kind}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
    badge: false,
  });
  // Without the grant, Android drops an exact alarm and reports no error.
  const alarmType =
    (await phoneNotifications.access()) === 'exact'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: subject,
      android: {
        channelId: subject.kind,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: alarmType } },
  );
}

export const phoneNotifications: NotificationsService = {
  async requestPermission() {
    const settings = await notifee.requestPermission({ badge: false, carPlay: false });
    return accessOf(settings) !== 'none';
  },
  access: async () => accessOf(await notifee.getNotificationSettings()),
  async ids() {
    const waiting = await notifee.getTriggerNotificationIds();
    const onShow = await notifee.getDisplayedNotifications();
    return [...waiting, ...onShow.flatMap(({ id }) => id ?? [])];
  },
  schedule,
  cancel: (id) => notifee.cancelNotification(id),
  onTap(listener) {
    tapListener = listener;
    reportTap(unheardTap);
    notifee.getInitialNotification().then(
      (initial) => {
        // Android gives the same answer for as long as the activity lives.
        if (initial?.notification.id !== launchAlertId) reportTap(initial?.notification);
        launchAlertId = initial?.notification.id;
      },
      () => undefined,
    );
    return () => {
      tapListener = undefined;
    };
  },
  // Notifee's own call does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
