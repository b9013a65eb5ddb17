import type { ReactNode } from 'react';
import { BalanceRows } from '@/components/balance/BalanceRows';
import { NetWorthCard } from '@/components/balance/NetWorthCard';
import { NoSnapshotYet } from '@/components/balance/NoSnapshotYet';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useLatestSnapshot } from '@/hooks/useBalanceSheet';
import { useRefreshCompany } from '@/hooks/useCompanies';

export function BalanceSheetScreen(): ReactNode {
  const company = useActiveCompany();
  const query = useLatestSnapshot(company.id);
  const refresh = useRefreshCompany(company.id);
  return (
    <Screen
      title="Balance sheet"
      subtitle={company.name}
      action={<IconButton icon="refresh" label="Refresh balance sheet" onPress={() => void refresh()} />}
    >
      <ScrollBody onRefresh={refresh}>
        <QueryView query={query} skeleton={<Skeleton count={3} className="h-40" />}>
          {(snapshot) =>
            snapshot ? (
              <>
                <NetWorthCard snapshot={snapshot} company={company} />
                <BalanceRows snapshot={snapshot} currency={company.currency} />
              </>
            ) : (
              <NoSnapshotYet />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
