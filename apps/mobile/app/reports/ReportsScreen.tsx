import { firstDayOf } from '@insights/domain/calendar';
import { financialYearLabel, financialYearOf } from '@insights/domain/financial-year';
import type { ReportKind } from '@insights/domain/monthly-report';
import { useState, type ReactNode } from 'react';
import { MonthlyFigures } from '@/components/reports/MonthlyFigures';
import type { Choice } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stepper } from '@/components/ui/Stepper';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useRefreshCompany } from '@/hooks/useCompanies';
import { useMonthlyReport } from '@/hooks/useMonthlyReport';
import { useToday } from '@/hooks/useToday';

const KINDS: Choice<ReportKind>[] = [
  { value: 'operating', label: 'Operating' },
  { value: 'cost', label: 'Cost' },
  { value: 'consumption', label: 'Consumption' },
];

function CompanyReports(): ReactNode {
  const { id, name, currency, fyStartMonth, timeZone, firstRecordDate } = useActiveCompany();
  const [kind, setKind] = useState<ReportKind>('operating');
  const [earlierYear, setEarlierYear] = useState<number>();
  const [comparing, setComparing] = useState(false);
  const query = useMonthlyReport(id, kind, earlierYear);
  const refresh = useRefreshCompany(id);

  const thisYear = financialYearOf(useToday(timeZone), fyStartMonth);
  // Cached figures are named by their own months, even after a new year has begun.
  const firstMonth = query.data?.months[0];
  const year = earlierYear ?? (firstMonth ? financialYearOf(firstDayOf(firstMonth), fyStartMonth) : thisYear);
  const hasEarlier = firstRecordDate !== null && financialYearOf(firstRecordDate, fyStartMonth) < year;
  const years = {
    current: financialYearLabel(year, fyStartMonth),
    previous: financialYearLabel(year - 1, fyStartMonth),
  };

  return (
    <Screen title="Monthly reports" subtitle={name}>
      <UnderlinedTabs label="Report" choices={KINDS} value={kind} onChange={setKind} />
      <ScrollBody onRefresh={refresh}>
        <Stepper
          title={years.current}
          unit="year"
          onPrevious={hasEarlier ? () => setEarlierYear(year - 1) : undefined}
          onNext={earlierYear ? () => setEarlierYear(year + 1 < thisYear ? year + 1 : undefined) : undefined}
        />
        <QueryView query={query} skeleton={<Skeleton count={2} className="h-80" />}>
          {(report) => <MonthlyFigures {...{ report, kind, years, comparing, currency }} onCompare={setComparing} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

/** The key keeps one company's chosen year from carrying over to another. */
export function ReportsScreen(): ReactNode {
  return <CompanyReports key={useActiveCompany().id} />;
}
