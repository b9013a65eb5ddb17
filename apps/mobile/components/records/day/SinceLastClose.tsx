import { sameFigures, type Figures } from '@insights/domain/figures';
import type { DailyRecord, HistoryEntry } from '@insights/domain/schemas/records';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDayHistory } from '@/hooks/records/useRecords';
import { Changes } from '../Comparison';

/** The figures that the day was last closed with before this version. */
export function earlierClose(history: readonly HistoryEntry[], version: number): Figures | undefined {
  return history.findLast((entry) => entry.action === 'closed' && entry.version < version)?.after ?? undefined;
}

export function ChangesSinceClose({ earlier, now }: { earlier: Figures; now: Figures }): ReactNode {
  const company = useActiveCompany();
  if (sameFigures(earlier, now)) return <Text variant="secondary">Nothing changed since the earlier close.</Text>;
  return (
    <>
      <Text variant="label">Changed since the earlier close</Text>
      <Changes company={company} from={earlier} to={now} />
    </>
  );
}

export function SinceLastClose({ record }: { record: DailyRecord }): ReactNode {
  const history = useDayHistory(record.companyId, record.date).data;
  const earlier = history && earlierClose(history, record.version);
  if (!earlier) return null;
  return (
    <Card className="gap-2">
      <ChangesSinceClose earlier={earlier} now={record} />
    </Card>
  );
}
