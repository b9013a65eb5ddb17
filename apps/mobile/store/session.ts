import type { Session, User } from '@insights/domain/schemas/account';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { forgetAddress } from '@/lib/device/address-bar';
import { eraseCache } from '@/lib/cache-storage';
import { secureStorage } from '@/lib/device/secure-storage';

interface SessionState {
  session: Session | null;
  /** Why the user is back at sign-in, when it was not their choice. */
  endedBecause: string | null;
  /** Kept only until the server has heard of the sign-out, or its pushes to this phone would go on. */
  tokenToRevoke: string | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, endedBecause: null, tokenToRevoke: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ session, tokenToRevoke }) => ({ session, tokenToRevoke }),
  }),
);

export function startSession(session: Session): void {
  useSession.setState({ session, endedBecause: null });
}

export function updateUser(user: User): void {
  useSession.setState(({ session }) => (session?.user.id === user.id ? { session: { ...session, user } } : {}));
}

/** Erases the token and the cached figures. Unsent drafts stay, for the same user's next sign-in. */
export function endSession(because: string | null = null): void {
  useSession.setState(({ session, tokenToRevoke }) => ({
    session: null,
    endedBecause: because,
    tokenToRevoke: session?.token ?? tokenToRevoke,
  }));
  void eraseCache();
  forgetAddress();
}
