import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { subjectSchema, type PermissionState, type PushChannel, type Reminder } from './push-channel';

const ASKED_KEY = 'push-permission-asked-v1';
const ANDROID_CHANNEL = 'default';

/** Android asks for the permission, and shows a notification, only once the app has a channel. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: 'Business events and reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function permissionState(): Promise<PermissionState> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android reports "denied, may ask again" both before the first question and after a refusal.
  return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
}

async function requestPermission(): Promise<void> {
  await ensureAndroidChannel();
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
}

const register: PushChannel['register'] = async () => {
  await ensureAndroidChannel();
  const { data } = await Notifications.getDevicePushTokenAsync();
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
};

const onReceive: PushChannel['onReceive'] = (handler) => {
  const pass = ({ request }: Notifications.Notification, tapped: boolean): void => {
    const subject = subjectSchema.safeParse(request.content.data).data;
    if (subject) handler({ subject, tapped });
  };
  const passTap = ({ notification }: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    pass(notification, true);
  };
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const listeners = [
    Notifications.addNotificationReceivedListener((notification) => pass(notification, false)),
    Notifications.addNotificationResponseReceivedListener(passTap),
  ];
  const tapThatOpenedApp = Notifications.getLastNotificationResponse();
  if (tapThatOpenedApp) passTap(tapThatOpenedApp);
  return () => listeners.forEach((listener) => listener.remove());
};

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (!reminders.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  if (reminders.length > 0) await ensureAndroidChannel();
  // Scheduling under an id that is waiting replaces it.
  for (const { id, at, title, body, subject } of reminders)
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: subject, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: ANDROID_CHANNEL },
    });
}

let lastChange = Promise.resolve();

/** One change at a time, so that a slow one cannot bring back what a later one cancelled. */
function setReminders(reminders: Reminder[]): Promise<void> {
  const change = (): Promise<void> => replaceReminders(reminders);
  lastChange = lastChange.then(change, change);
  return lastChange;
}

/** The phone's own notifications. The token is Apple's or Google's, so no third party takes part. */
export const pushChannel: PushChannel = {
  isLocal: false,
  register,
  onReceive,
  permissionState,
  requestPermission,
  openSettings: () => Linking.openSettings(),
  setReminders,
  clear: () => setReminders([]).then(Notifications.dismissAllNotificationsAsync),
};
