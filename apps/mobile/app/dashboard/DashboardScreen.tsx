import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompanySwitcher } from '@/components/companies/CompanySwitcher';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { FirstDayCard } from '@/components/dashboard/FirstDayCard';
import { KpiGrid, KpiGridSkeleton } from '@/components/dashboard/KpiGrid';
import { OpenDaysNotice } from '@/components/dashboard/OpenDaysNotice';
import { SentBackNotice } from '@/components/dashboard/SentBackNotice';
import { ReviewNotice } from '@/components/records/ReviewNotice';
import { TypedNotice } from '@/components/records/TypedNotice';
import { UnsentNotice } from '@/components/records/UnsentNotice';
import { AccessNews } from '@/components/team/AccessNews';
import { TrendCard } from '@/components/trends/TrendCard';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/primitives';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useRefreshCompany } from '@/hooks/useCompanies';
import { useDashboard } from '@/hooks/useDashboard';
import { useDevice } from '@/store/device';

export function DashboardScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const company = useActiveCompany();
  const query = useDashboard(company.id);
  const refresh = useRefreshCompany(company.id);
  const hidden = useDevice((state) => state.figuresHidden);
  const hasRecords = company.firstRecordDate !== null;
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <ScrollBody onRefresh={refresh}>
        <DashboardHeader figuresHidden={hidden} />
        <CompanySwitcher />
        <AccessNews />
        <UnsentNotice />
        <TypedNotice />
        <ReviewNotice />
        {company.role === 'entry' && <SentBackNotice />}
        {!hasRecords && <FirstDayCard />}
        <QueryView query={query} skeleton={<KpiGridSkeleton />}>
          {(dashboard) => (
            <>
              <KpiGrid dashboard={dashboard} currency={company.currency} hidden={hidden} />
              {hasRecords && <OpenDaysNotice dashboard={dashboard} />}
              {hasRecords && <TrendCard hidden={hidden} />}
              <Button look="plain" size="small" icon="refresh" label="Refresh" onPress={() => void refresh()} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </View>
  );
}
