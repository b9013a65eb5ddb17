import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AccountRows } from '@/components/settings/AccountRows';
import { CompanyRows } from '@/components/settings/CompanyRows';
import { InboxRows } from '@/components/settings/InboxRows';
import { LeavingRows } from '@/components/settings/LeavingRows';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useActiveCompanyIfAny } from '@/hooks/useActiveCompany';
import { refreshProfile } from '@/store/profile';

/** The More tab. While no company is active there are no tabs, and the company list pushes it as Account. */
export function MoreScreen(): ReactNode {
  const isTab = useRoute().name === 'More';
  const company = useActiveCompanyIfAny();
  useEffect(refreshProfile, []);
  return (
    <Screen title={isTab ? 'More' : 'Account'} subtitle={company?.name} leave={isTab ? undefined : 'back'}>
      <ScrollBody>
        <ProfileCard />
        <InboxRows />
        <CompanyRows />
        <AccountRows />
        <LeavingRows />
      </ScrollBody>
    </Screen>
  );
}
