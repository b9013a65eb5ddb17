import { dayLabel } from '@insights/domain/date-labels';
import { counted } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import type { CloseResult } from '@/hooks/records/useDayDecisions';
import { Changes, type Ledger } from '../Comparison';
import { STATUSES } from '../statuses';

interface CloseResultsProps {
  company: Ledger;
  results: CloseResult[];
  onClose: () => void;
}

export function CloseResults({ company, results, onClose }: CloseResultsProps): ReactNode {
  const closed = results.filter(({ failure }) => !failure).length;
  const days = counted(results.length, 'day');
  return (
    <Dialog title={closed === results.length ? `${days} closed` : `${closed} of ${days} closed`} onClose={onClose}>
      <View>
        {results.map(({ seen, failure }) => (
          <View key={seen.date} testID={`result ${seen.date}`} className="gap-1 border-t border-line py-2.5">
            <View accessible className="flex-row items-center justify-between gap-3">
              <Text variant="label">{dayLabel(seen.date, 'weekday')}</Text>
              <Badge {...(failure ? { ...STATUSES.notApplied, label: 'Not closed' } : STATUSES.closed)} />
            </View>
            {failure && <Text variant="secondary">{failure.problem}</Text>}
            {failure?.changedTo && <Changes company={company} from={seen} to={failure.changedTo} />}
          </View>
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}
