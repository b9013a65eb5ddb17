import { AMOUNT_LABELS } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import { REPORT_FIELDS, type MonthlyReport, type ReportKind } from '@insights/domain/monthly-report';
import { closedAmounts, totalOf } from '@insights/domain/trend-period';
import type { ReactNode } from 'react';
import { Headline } from '@/components/charts/Headline';
import { Card } from '@/components/ui/Card';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { MonthlyChart } from './MonthlyChart';
import { MonthlyTable } from './MonthlyTable';
import type { YearSeries } from './year-series';

interface MonthlyFiguresProps {
  report: MonthlyReport;
  kind: ReportKind;
  years: Record<'current' | 'previous', string>;
  comparing: boolean;
  currency: string;
  onCompare: (comparing: boolean) => void;
}

export function MonthlyFigures({
  report,
  kind,
  years,
  comparing,
  currency,
  onCompare,
}: MonthlyFiguresProps): ReactNode {
  const { months, current, previous } = report;
  if (closedAmounts([...current, ...previous]).length === 0)
    return (
      <StateMessage
        icon="bar-chart"
        title={`No closed days in ${years.current}`}
        message="Close a day in Daily, and its month appears here."
      />
    );

  const subject = AMOUNT_LABELS[REPORT_FIELDS[kind]];
  const series: YearSeries[] = [
    ...(comparing ? [{ label: years.previous, values: previous, isPrevious: true }] : []),
    { label: years.current, values: current, isPrevious: false },
  ];
  return (
    <>
      <Card>
        <Text variant="label">{subject}</Text>
        <Headline text={formatMoney(totalOf(current), currency)} />
        <MonthlyChart {...{ subject, months, series, currency }} />
      </Card>
      <RowGroup>
        <SwitchRow label={`Compare with ${years.previous}`} value={comparing} onChange={onCompare} />
      </RowGroup>
      <MonthlyTable {...{ months, series, currency }} />
    </>
  );
}
