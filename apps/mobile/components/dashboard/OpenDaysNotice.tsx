import { monthOf } from '@insights/domain/calendar';
import { monthLabel } from '@insights/domain/date-labels';
import type { Dashboard } from '@insights/domain/schemas/reports';
import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

export function OpenDaysNotice({ dashboard: { daysNotClosed, today } }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  if (daysNotClosed === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="event-busy"
      message={`${counted(daysNotClosed, 'day')} of ${monthLabel(monthOf(today), 'name')} not closed, and so not in these figures`}
      action={{ label: 'See days', onPress: () => navigation.navigate('Home', { screen: 'Daily' }) }}
    />
  );
}
