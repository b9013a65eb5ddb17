import { addDays, monthOf, type Day, type DayRange } from '@insights/domain/calendar';
import { totalsOf } from '@insights/domain/figures';
import { exact, sum } from '@insights/domain/money';
import type { ImportReport } from '@insights/domain/schemas/spreadsheets';
import type { ImportedDay } from './reading/days';
import type { FileReading } from './reading/read-file';

export function spanOf(days: ImportedDay[]): DayRange | null {
  const [first, last] = [days[0], days.at(-1)];
  return first && last ? { from: first.date, to: last.date } : null;
}

function runsOf(dates: Day[]): DayRange[] {
  const runs: DayRange[] = [];
  for (const date of dates) {
    const run = runs.at(-1);
    if (run && addDays(run.to, 1) === date) run.to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}

function monthsOf(days: ImportedDay[]): ImportReport['months'] {
  const months: ImportReport['months'] = [];
  for (const { date, figures } of days) {
    let month = months.at(-1);
    if (month?.month !== monthOf(date))
      months.push((month = { month: monthOf(date), days: 0, grossSales: 0, profitBeforeTax: 0 }));
    const totals = totalsOf(figures);
    month.days++;
    month.grossSales = exact(month.grossSales + totals.grossSales);
    month.profitBeforeTax = exact(month.profitBeforeTax + totals.profitBeforeTax);
  }
  return months;
}

/** What importing a file does, given the dates that already have a record. */
export function reportOn({ days, ...reading }: FileReading, taken: Set<Day>): ImportReport {
  const fresh = days.filter(({ date }) => !taken.has(date));
  const skipped = days.map(({ date }) => date).filter((date) => taken.has(date));
  const months = monthsOf(fresh);
  return {
    ...reading,
    created: fresh.length,
    drafts: fresh.filter(({ markedDraft }) => markedDraft).length,
    skipped: skipped.length,
    skippedRanges: runsOf(skipped),
    span: spanOf(fresh),
    totals: {
      grossSales: sum(months.map(({ grossSales }) => grossSales)),
      profitBeforeTax: sum(months.map(({ profitBeforeTax }) => profitBeforeTax)),
    },
    months,
  };
}
