import type { User } from '@insights/domain/schemas/account';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAccessWatch } from '@/hooks/team/useAccessWatch';
import { ActiveCompanyContext } from '@/hooks/useActiveCompany';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCompanies } from '@/hooks/useCompanies';
import { useDraftSync } from '@/hooks/records/useDraftSync';
import { usePush } from '@/hooks/notifications/usePush';
import { UserContext } from '@/hooks/useUser';
import { useUserCache } from '@/hooks/useUserCache';
import { useDevice } from '@/store/device';
import { useIsLocked } from '@/store/lock';
import { Navigation } from './Navigation';

/** Apart from the screens, so that what it listens to redraws none of them. */
function BackgroundWork(): null {
  useAccessWatch(useCompanies().data?.items);
  useDraftSync();
  usePush();
  return null;
}

function CompanyScope({ children }: { children: ReactNode }): ReactNode {
  const activeId = useDevice((state) => state.activeCompanyId);
  const company = useCompanies().data?.items.find(({ id }) => id === activeId) ?? null;
  return <ActiveCompanyContext value={company}>{children}</ActiveCompanyContext>;
}

/** Mounted after the navigator, so that Back leaves the app and does not pop the screens under the lock. */
function BackLeavesApp(): null {
  useAndroidBack(BackHandler.exitApp);
  return null;
}

function LockedBack(): ReactNode {
  return useIsLocked() && <BackLeavesApp />;
}

/** All that belongs to one signed-in user. Nothing under it outlives their session. */
export function UserScope({ user }: { user: User }): ReactNode {
  const client = useUserCache(user.id);
  if (!client) return null;
  return (
    <UserContext value={user}>
      <QueryClientProvider client={client}>
        <CompanyScope>
          <BackgroundWork />
          <Portal.Host>
            <Navigation />
          </Portal.Host>
          <LockedBack />
        </CompanyScope>
      </QueryClientProvider>
    </UserContext>
  );
}
