import { monthLabel, rangeLabel } from '@insights/domain/date-labels';
import { TOTAL_LABELS } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import { figureLabel, type ImportReport } from '@insights/domain/schemas/spreadsheets';
import { counted, listed } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { addedTogether } from '@/lib/spreadsheets/import-meanings';

const MOST_NAMED = 12;

function Detail({ title, items, total = items.length }: { title: string; items: string[]; total?: number }): ReactNode {
  if (items.length === 0) return null;
  const named = items.slice(0, MOST_NAMED);
  return (
    <View accessible className="border-t border-line pt-3">
      <Text variant="label">{title}</Text>
      <Text variant="secondary">
        {listed(total > named.length ? [...named, `${total - named.length} more`] : named)}
      </Text>
    </View>
  );
}

/** What goes in, and everything that does not. */
export function ImportSummary({ report, currency }: { report: ImportReport; currency: string }): ReactNode {
  const { created, span, totals, skipped, columns, labels, sheets, sheet } = report;
  const isIgnored = ({ meaning }: { meaning: string | null }): boolean => meaning === 'ignore';
  if (created + skipped === 0) return null;
  return (
    <Card className="gap-3">
      <View>
        <Text variant="figure">{created > 0 ? counted(created, 'new day') : 'No new days'}</Text>
        {span && <Text variant="secondary">{rangeLabel(span)}</Text>}
      </View>
      {created > 0 && (
        <View className="-mb-3">
          {(['grossSales', 'profitBeforeTax'] as const).map((total) => (
            <ValueRow key={total} divided label={TOTAL_LABELS[total]}>
              <Amount amount={totals[total]} currency={currency} />
            </ValueRow>
          ))}
        </View>
      )}
      <Detail
        title={`${counted(skipped, 'day')} skipped, with a record already`}
        items={report.skippedRanges.map(rangeLabel)}
      />
      <Detail title="New categories" items={report.newCategories} />
      {addedTogether(columns).map(({ figure, headings }) => (
        <Detail key={figure} title={`Added together as ${figureLabel(figure)}`} items={headings} />
      ))}
      <Detail title="Ignored columns" items={columns.filter(isIgnored).map(({ heading }) => heading)} />
      <Detail title="Ignored names" items={labels.filter(isIgnored).map(({ label }) => label)} />
      <Detail
        title="Left out as totals, or without figures"
        items={report.leftOutRows.map((row) => `row ${row}`)}
        total={report.leftOutCount}
      />
      <Detail title="Other sheets, to import one by one" items={sheets.filter((name) => name !== sheet)} />
    </Card>
  );
}

export function MonthlyTotals({ months, currency }: { months: ImportReport['months']; currency: string }): ReactNode {
  if (months.length === 0) return null;
  return (
    <Card className="pb-2">
      <Text variant="strong" role="heading" className="pb-2">
        Gross sales by month
      </Text>
      {months.map(({ month, days, grossSales, profitBeforeTax }) => (
        <ValueRow
          key={month}
          divided
          label={monthLabel(month)}
          caption={`${counted(days, 'day')} · profit ${formatMoney(profitBeforeTax, currency)}`}
        >
          <Amount amount={grossSales} currency={currency} />
        </ValueRow>
      ))}
    </Card>
  );
}
