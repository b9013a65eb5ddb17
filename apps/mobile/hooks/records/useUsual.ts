import { linesOf, withCurrentNames } from '@insights/domain/day-lines';
import type { Company } from '@insights/domain/schemas/companies';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { checkAgainstUsual, lookBack, type LineCheck } from '@insights/domain/usual';
import { useMemo } from 'react';
import { usePastDays } from './useRecords';

function checksOf(company: Company, record: DailyRecord, past: DailyRecord[]): LineCheck[] {
  const named = withCurrentNames(record, company);
  const { from, to } = lookBack(record.date);
  const recent = past.filter(({ date }) => date >= from && date <= to);
  return checkAgainstUsual(named, linesOf(company, [named]), recent);
}

/** Each of a day's lines, held against the usual for its weekday. */
export function useUsual(company: Company, record: DailyRecord): LineCheck[] {
  const past = usePastDays(company, record.date);
  return useMemo(() => checksOf(company, record, past), [company, record, past]);
}

/** Those of some days that have a line far from the usual. */
export function useUnusualDays(company: Company, records: DailyRecord[]): DailyRecord[] {
  const past = usePastDays(company, ...records.map(({ date }) => date));
  return records.filter((record) => checksOf(company, record, past).some(({ odd }) => odd));
}
