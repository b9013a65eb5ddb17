import { monthOf, type Day, type Month } from '@insights/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AddDayDialog } from '@/components/records/list/AddDayDialog';
import { DailyMenu } from '@/components/records/list/DailyMenu';
import { MonthList } from '@/components/records/list/MonthList';
import { MonthStepper } from '@/components/records/MonthStepper';
import { AddButton } from '@/components/ui/AddButton';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Screen } from '@/components/ui/Screen';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';
import { useToday } from '@/hooks/useToday';

function CompanyDays(): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompany();
  const canEdit = useCan('editDrafts');
  const today = useToday(company.timeZone);
  // Null follows today, into a new month too.
  const [earlierMonth, setEarlierMonth] = useState<Month | null>(null);
  const [asCalendar, setAsCalendar] = useState(false);
  const [adding, setAdding] = useState(false);
  const month = earlierMonth ?? monthOf(today);

  const showMonth = (chosen: Month): void => setEarlierMonth(chosen === monthOf(today) ? null : chosen);
  const openDay = (date: Day): void => navigation.navigate('Record', { date });
  const addDay = (date: Day): void => {
    setAdding(false);
    showMonth(monthOf(date));
    openDay(date);
  };
  const monthChoice = { month, latest: today, onChange: showMonth };

  return (
    <Screen title="Daily records" subtitle={company.name} action={<DailyMenu {...monthChoice} />}>
      <View className="flex-row items-center gap-2 border-b border-line bg-card py-1 pl-1.5 pr-4">
        <View className="flex-1">
          <MonthStepper {...monthChoice} />
        </View>
        <IconButton
          bare
          icon={asCalendar ? 'view-list' : 'calendar-month'}
          label={asCalendar ? 'Show as a list' : 'Show as a calendar'}
          onPress={() => setAsCalendar(!asCalendar)}
        />
      </View>
      <MonthList month={month} today={today} asCalendar={asCalendar} onOpen={openDay} />
      {canEdit && <AddButton label="Add record" onPress={() => setAdding(true)} />}
      {adding && (
        <AddDayDialog
          companyId={company.id}
          firstShown={month}
          today={today}
          onPick={addDay}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

export function DailyScreen(): ReactNode {
  // The tab stays mounted across a company switch, and one company's month and filter must not carry over.
  return <CompanyDays key={useActiveCompany().id} />;
}
