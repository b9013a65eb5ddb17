import { addDays, monthOf } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { monthQuery } from '@/hooks/records/useRecords';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useToday } from '@/hooks/useToday';

const DAYS_LOOKED_BACK = 27;

/** The clerk's counterpart of the owner's review count. Loading these months also readies them for use offline. */
export function SentBackNotice(): ReactNode {
  const navigation = useNavigation();
  const { id, timeZone } = useActiveCompany();
  const today = useToday(timeZone);
  const months = new Set([monthOf(addDays(today, -DAYS_LOOKED_BACK)), monthOf(today)]);
  const records = useQueries({ queries: [...months].map((month) => monthQuery(id, month)) }).flatMap(
    ({ data }) => data ?? [],
  );
  const [oldest, ...others] = records.filter(({ sentBackNote }) => sentBackNote !== null);
  if (!oldest) return null;
  const day = dayLabel(oldest.date, 'short');
  return (
    <Notice
      tone="warning"
      icon="undo"
      message={
        others.length > 0
          ? `${day} and ${others.length} more came back from the owner`
          : `${day} came back from the owner`
      }
      action={{ label: 'Fix', onPress: () => navigation.navigate('Record', { date: oldest.date }) }}
    />
  );
}
