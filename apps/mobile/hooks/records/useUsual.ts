import { linesOf, withCurrentNames } from '@insights/domain/day-lines';
import type { Company } from '@insights/domain/schemas/companies';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { checkAgainstUsual, type LineCheck } from '@insights/domain/usual';
import { useMemo } from 'react';
import { usePastDays } from './useRecords';

/** Each of a day's lines, held against the usual for its weekday. */
export function useUsual(company: Company, record: DailyRecord): LineCheck[] {
  const past = usePastDays(company, record.date);
  return useMemo(() => {
    const named = withCurrentNames(record, company);
    return checkAgainstUsual(named, linesOf(company, [named]), past);
  }, [company, record, past]);
}
