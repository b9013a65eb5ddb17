import { addMonths, firstDayOf, monthRange, type Day, type DayRange, type Month } from './calendar';

/** A financial year goes by the calendar year that it starts in. */
export function financialYearOf(day: Day, startMonth: number): number {
  const year = Number(day.slice(0, 4));
  return Number(day.slice(5, 7)) >= startMonth ? year : year - 1;
}

function firstMonthOf(year: number, startMonth: number): Month {
  return `${year}-${String(startMonth).padStart(2, '0')}`;
}

export function financialYearMonths(year: number, startMonth: number): Month[] {
  const first = firstMonthOf(year, startMonth);
  return Array.from({ length: 12 }, (_, offset) => addMonths(first, offset));
}

export function financialYearRange(year: number, startMonth: number): DayRange {
  const first = firstMonthOf(year, startMonth);
  return { from: firstDayOf(first), to: monthRange(addMonths(first, 11)).to };
}

/** "FY 2026-27", or "FY 2026" for a year from January. */
export function financialYearLabel(year: number, startMonth: number): string {
  return startMonth === 1 ? `FY ${year}` : `FY ${year}-${String(year + 1).slice(2)}`;
}
