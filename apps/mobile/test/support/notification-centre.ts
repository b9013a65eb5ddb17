import { Platform } from 'react-native';

type Listener = (event: any) => void;

const newCentre = () => ({
  permission: 'unasked' as 'unasked' | 'granted' | 'denied',
  /** What the user answers to the phone's question. */
  answer: 'denied' as 'granted' | 'denied',
  questions: 0,
  scheduled: new Map<string, any>(),
  tray: [] as object[],
  lastTap: null as object | null,
  arrivalListeners: new Set<Listener>(),
  tapListeners: new Set<Listener>(),
});

/** The phone's side of notifications. */
export const centre = newCentre();

export function resetCentre() {
  Object.assign(centre, newCentre());
}

export const DEVICE_TOKEN = 'token-from-the-phone';

const notificationOf = (data: object) => ({ request: { content: { data } } });

export function deliver(data: object) {
  centre.tray.push(data);
  centre.arrivalListeners.forEach((listener) => listener(notificationOf(data)));
}

export function tap(data: object) {
  const response = { notification: notificationOf(data) };
  centre.lastTap = response;
  centre.tapListeners.forEach((listener) => listener(response));
}

function listen(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Android 13 says "denied, may ask again" both before the question and after a first refusal. */
function permissions() {
  if (centre.permission === 'granted') return { status: 'granted', canAskAgain: true };
  if (Platform.OS === 'android') return { status: 'denied', canAskAgain: centre.questions < 2 };
  const unasked = centre.permission === 'unasked';
  return { status: unasked ? 'undetermined' : 'denied', canAskAgain: unasked };
}

/** Stands in for expo-notifications. */
export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    centre.questions += 1;
    centre.permission = centre.answer;
    return permissions();
  },
  getDevicePushTokenAsync: async () => ({ type: Platform.OS, data: DEVICE_TOKEN }),
  addNotificationReceivedListener: (listener: Listener) => listen(centre.arrivalListeners, listener),
  addNotificationResponseReceivedListener: (listener: Listener) => listen(centre.tapListeners, listener),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  scheduleNotificationAsync: async (request: any) => void centre.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier: string) => void centre.scheduled.delete(identifier),
  dismissAllNotificationsAsync: async () => void (centre.tray = []),
};
