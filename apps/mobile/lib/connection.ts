import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/constants/config';
import { onContact, send } from './api';

const PROBE_EVERY_MS = 3000;

/**
 * "Online" means that our server answered last time, which a bar of signal does not promise. While it does not answer,
 * it is asked again every few seconds, and at once when the phone's network or the app comes back.
 */
export function watchConnection(): () => void {
  let probing = false;
  const probe = (): void => {
    if (probing || onlineManager.isOnline() || !focusManager.isFocused()) return;
    probing = true;
    void send({ path: '/health' })
      .catch(() => undefined)
      .finally(() => (probing = false));
  };

  // By default NetInfo would ask an outside host.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => undefined);

  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopContacts = onContact(({ status }) => onlineManager.setOnline(status !== 0));
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onlineManager.setOnline(false) : probe(),
  );
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probe();
  });
  return () => {
    clearInterval(timer);
    stopContacts();
    stopNetwork();
    appState.remove();
  };
}
