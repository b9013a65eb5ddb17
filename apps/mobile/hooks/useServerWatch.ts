import { useEffect, useLayoutEffect } from 'react';
import { onContact, send, takeTokenFrom } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { watchConnection } from '@/lib/connection';
import { noteServerTime } from '@/store/device';
import { endSession, useSession } from '@/store/session';
import { useIsOnline } from './useIsOnline';

const currentToken = (): string | undefined => useSession.getState().session?.token;

function useTokenRevocation(): void {
  const token = useSession((state) => state.tokenToRevoke);
  const online = useIsOnline();
  useEffect(() => {
    if (!token || !online) return;
    const forget = (): void => void useSession.setState({ tokenToRevoke: null });
    send({ method: 'POST', path: '/auth/sign-out', token }).then(forget, (error: unknown) => {
      if (error instanceof ApiError && !error.isTemporary) forget();
    });
  }, [token, online]);
}

/** Joins the HTTP client to the session, the clock and the connection's state. */
export function useServerWatch(): void {
  // A layout effect, so that it runs before any screen's first request.
  useLayoutEffect(() => {
    takeTokenFrom(currentToken);
    return onContact(({ status, token, serverTime }) => {
      if (serverTime) noteServerTime(serverTime);
      if (status === 401 && token && token === currentToken())
        endSession('Your sign-in has ended. Sign in again to go on.');
    });
  }, []);
  useEffect(watchConnection, []);
  useTokenRevocation();
}
