import { dayLabel } from '@insights/domain/date-labels';
import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import type { SteppedPeriod } from '@/hooks/trends/useTrendPeriod';

export function TrendSkeleton(): ReactNode {
  return (
    <Card className="gap-3">
      <Skeleton className="h-4 w-24" />
      <Skeleton className="h-8 w-48 rounded-xl" />
      <Skeleton className="h-4 w-56" />
      <Skeleton className="mt-12 h-56" />
    </Card>
  );
}

export function NoClosedDays({
  drafts,
  lastClosed,
}: { drafts: number } & Pick<SteppedPeriod, 'lastClosed'>): ReactNode {
  const navigation = useNavigation();
  const waiting = drafts > 0 ? ` This period has ${counted(drafts, 'draft')}.` : '';
  return (
    <StateMessage
      icon="show-chart"
      title="No closed days in this period"
      message={`A day is drawn once the owner has closed it.${waiting}`}
      action={{
        label: 'See daily records',
        onPress: () => navigation.navigate('Home', { screen: 'Daily' }, { pop: true }),
      }}
    >
      {lastClosed && (
        <Button
          look="tinted"
          label={`Last closed day: ${dayLabel(lastClosed.date)}`}
          icon="history"
          onPress={lastClosed.show}
        />
      )}
    </StateMessage>
  );
}
