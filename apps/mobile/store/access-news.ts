import type { Company } from '@insights/domain/schemas/companies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { learnAccess, withoutNews, type KnownAccess } from '@/lib/team/access-news';

interface AccessNewsState {
  byUser: Record<string, KnownAccess[] | undefined>;
}

/** Outlives a sign-out, so that what was dismissed stays dismissed. It holds names and roles, and no figure. */
export const useAccessNews = create<AccessNewsState>()(
  persist((): AccessNewsState => ({ byUser: {} }), {
    name: 'access-news',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const restored = useAccessNews.persist.rehydrate();

/** Waits for the device's copy, against which a change is news or not. */
async function update(userId: string, change: (known: KnownAccess[]) => KnownAccess[] | undefined): Promise<void> {
  await restored;
  useAccessNews.setState(({ byUser }) => ({ byUser: { ...byUser, [userId]: change(byUser[userId] ?? []) } }));
}

export function noteCompanies(userId: string, companies: Company[]): void {
  void update(userId, (known) => learnAccess(known, companies));
}

export function dismissNews(userId: string, companyIds: string[]): void {
  void update(userId, (known) => withoutNews(known, companyIds));
}

/** Leaving is no news to the one who left. */
export function forgetCompany(userId: string, companyId: string): void {
  void update(userId, (known) => known.filter(({ id }) => id !== companyId));
}

export function forgetAccessOf(userId: string): void {
  void update(userId, () => undefined);
}
