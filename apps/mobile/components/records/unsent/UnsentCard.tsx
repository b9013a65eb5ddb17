import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import type { Company } from '@insights/domain/schemas/companies';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useCompanies } from '@/hooks/useCompanies';
import { isPending, type QueuedAction } from '@/lib/draft-queue/formats';
import type { Ledger } from '../Comparison';
import { STATUSES } from '../statuses';

export const KIND_WORDS = { save: 'Saved', submit: 'Submitted', delete: 'Deleted' };

/** The action's company, unless the user has lost it; `ledger` serves to show the figures either way. */
export function useCompanyOf({ company: { id, currency } }: QueuedAction): { company?: Company; ledger: Ledger } {
  const company = useCompanies().data?.items.find((candidate) => candidate.id === id);
  return { company, ledger: company ?? { currency, categories: [], removedCategories: [], formerCategoryNames: [] } };
}

interface DayFrameProps {
  date: Day;
  companyName: string;
  badge: ComponentProps<typeof Badge>;
  children: ReactNode;
}

export function DayFrame({ date, companyName, badge, children }: DayFrameProps): ReactNode {
  return (
    <Card testID={`unsent ${date}`} className="gap-3">
      <View accessible className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{dayLabel(date, 'weekdayFull')}</Text>
          <Text variant="caption">{companyName}</Text>
        </View>
        <Badge {...badge} />
      </View>
      {children}
    </Card>
  );
}

/** The frame around one day's unsent actions. */
export function UnsentCard({ action, children }: { action: QueuedAction; children: ReactNode }): ReactNode {
  const { name } = useCompanyOf(action).company ?? action.company;
  return (
    <DayFrame date={action.date} companyName={name} badge={STATUSES[isPending(action) ? 'pending' : 'notApplied']}>
      {children}
    </DayFrame>
  );
}
