import type { Figures } from '@insights/domain/figures';
import type { DailyRecord } from '@insights/domain/schemas/records';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { Changes, type Ledger } from './Comparison';

interface ChangedFiguresDialogProps {
  company: Ledger;
  seen: Figures | null;
  now: DailyRecord;
  onSeen: () => void;
}

export function ChangedFiguresDialog({ company, seen, now, onSeen }: ChangedFiguresDialogProps): ReactNode {
  return (
    <Dialog title="The figures changed" onClose={onSeen}>
      <Text>
        {now.updatedByName} changed this day after you opened it.{now.status === 'draft' && ' It is not closed.'}
      </Text>
      <Changes company={company} from={seen} to={now} />
      <Button label="Look again" onPress={onSeen} />
    </Dialog>
  );
}
