import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { LogEntryRow } from '@/components/team/LogEntryRow';
import { Button } from '@/components/ui/Button';
import { QueryView, StaleNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { LIST_SPACING } from '@/components/ui/list-spacing';
import { usePullToRefresh } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccessLog, useOwnedCompanies } from '@/hooks/team/useTeam';
import { logEntries } from '@/lib/team/access-log';

export function AccessLogScreen(): ReactNode {
  const companies = useOwnedCompanies();
  const query = useAccessLog();
  const entries = useMemo(() => logEntries(query.data ?? []), [query.data]);
  return (
    <Screen title="Access log" subtitle="All your companies, newest first" leave="back">
      <FlatList
        tabIndex={0}
        data={entries}
        renderItem={({ item }) => <LogEntryRow entry={item} companies={companies} />}
        refreshControl={usePullToRefresh(query.refetch)}
        {...LIST_SPACING}
        ListHeaderComponent={entries.length > 0 ? <StaleNotice query={query} /> : null}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <StateMessage
                icon="history"
                title="No changes yet"
                message="Every invite, arrival, change of role and removal will be listed here."
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              look="plain"
              label="Show earlier"
              busy={query.isFetching}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
      />
    </Screen>
  );
}
