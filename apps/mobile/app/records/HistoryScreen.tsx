import { isDay, type Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { HistoryEntry } from '@insights/domain/schemas/records';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HistoryItem } from '@/components/records/day/HistoryItem';
import { earlierClose } from '@/components/records/day/SinceLastClose';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDayHistory } from '@/hooks/records/useRecords';

function NewestFirst({ history }: { history: HistoryEntry[] }): ReactNode {
  if (history.length === 0)
    return (
      <StateMessage
        icon="history"
        title="No history yet"
        message="Every save, close and reopening will be listed here."
      />
    );
  return history
    .map((entry) => (
      <HistoryItem key={entry.version} entry={entry} earlierClose={earlierClose(history, entry.version)} />
    ))
    .reverse();
}

export function HistoryScreen({ route: { params } }: StaticScreenProps<{ date: Day }>): ReactNode {
  const company = useActiveCompany();
  const query = useDayHistory(company.id, params.date);
  const subtitle = isDay(params.date) ? `${dayLabel(params.date)} · ${company.name}` : company.name;
  return (
    <Screen title="History" subtitle={subtitle} leave="back">
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{(history) => <NewestFirst history={history} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
