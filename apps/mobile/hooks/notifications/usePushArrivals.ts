import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { navigationRef } from '@/lib/navigation';
import { pushChannel } from '@/lib/push/channel';
import type { Subject } from '@/lib/push/push-channel';
import { useLock } from '@/store/lock';
import { refreshCompany } from '../useCompanies';
import { refreshNotifications } from './useNotifications';
import { useOpenSubject } from './useOpenSubject';

/** Open screens belong to the company that was active. False if a form with unsaved changes held on to ask. */
function closeOpenScreens(): boolean {
  const isHome = (): boolean => navigationRef.getRootState()?.routes.length === 1;
  if (!isHome()) navigationRef.dispatch(StackActions.popToTop());
  return isHome();
}

/** A push refreshes what it is about. A tapped one also opens it, as soon as the app is unlocked. */
export function usePushArrivals(): void {
  const client = useQueryClient();
  const openSubject = useOpenSubject();

  useEffect(() => {
    let waiting: Subject | null = null;
    const openWaiting = (): void => {
      if (!waiting || !useLock.getState().unlocked || !navigationRef.isReady()) return;
      const subject = waiting;
      waiting = null;
      if (closeOpenScreens()) void openSubject(subject);
    };
    const stops = [
      useLock.subscribe(openWaiting),
      navigationRef.addListener('ready', openWaiting),
      pushChannel.onReceive(({ subject, tapped }) => {
        void refreshNotifications(client);
        void refreshCompany(client, subject.companyId);
        if (tapped) waiting = subject;
        openWaiting();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, openSubject]);
}
