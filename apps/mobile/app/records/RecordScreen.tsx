import { isDay, type Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DayView } from '@/components/records/day/DayView';
import { STATUSES } from '@/components/records/statuses';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDay } from '@/hooks/records/useDays';
import { useToday } from '@/hooks/useToday';
import { statusOf } from '@/lib/draft-queue/day-state';

type RecordParams = { date: Day; reenter?: boolean };

function OpenDay({ date, reenter = false, today }: RecordParams & { today: Day }): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompany();
  const { day, query } = useDay(company.id, date);
  const status = statusOf(day);

  function showNext(next: Day | undefined): void {
    if (!navigation.isFocused()) return;
    if (next) navigation.navigate('Record', { date: next });
    else navigation.goBack();
  }

  return (
    <Screen
      title={dayLabel(date, 'weekdayFull')}
      subtitle={status === 'missing' ? company.name : `${STATUSES[status].label} · ${company.name}`}
      leave="close"
      action={<IconButton icon="history" label="History" onPress={() => navigation.navigate('History', { date })} />}
    >
      <DayView day={day} query={query} today={today} reenter={reenter} onReviewed={showNext} />
    </Screen>
  );
}

export function RecordScreen({ route: { params } }: StaticScreenProps<RecordParams>): ReactNode {
  const company = useActiveCompany();
  const today = useToday(company.timeZone);
  if (isDay(params.date) && params.date <= today) return <OpenDay key={params.date} {...params} today={today} />;
  return (
    <Screen title="Daily record" subtitle={company.name} leave="close">
      <StateMessage
        icon="event-busy"
        title={isDay(params.date) ? 'This day has not come yet' : 'There is no such day'}
        message="Choose a day in the Daily tab."
      />
    </Screen>
  );
}
