import { categoryLabel, categoryResolver, type CategoryNames } from './categories';
import { AMOUNT_LABELS, salesIn, TOTAL_LABELS, totalsOf, type AmountField, type Figures, type Totals } from './figures';
import type { Money } from './money';

/** One row of a day, read from sales down to profit. */
export interface DayLine {
  key: string;
  label: string;
  isTotal: boolean;
  /** The figures must use today's category names; see `withCurrentNames`. */
  amountIn: (figures: Figures) => Money;
}

export interface Difference {
  line: DayLine;
  from: Money;
  to: Money;
}

/** Moves each value to its category's name of today. Two never merge: the second keeps the name that it had. */
export function underCurrentNames<Value>(
  byCategory: Record<string, Value>,
  company: CategoryNames,
): Record<string, Value> {
  const taken = new Set(Object.keys(byCategory));
  if ([...taken].every((name) => company.categories.includes(name))) return byCategory;
  const resolve = categoryResolver(company);
  return Object.fromEntries(
    Object.entries(byCategory).map(([name, value]) => {
      const current = resolve(name) ?? name;
      if (taken.has(current)) return [name, value];
      taken.add(current);
      return [current, value];
    }),
  );
}

/** Figures that were cached or queued before a rename, as the server would send them now. */
export function withCurrentNames<Source extends Figures>(figures: Source, company: CategoryNames): Source {
  const salesByCategory = underCurrentNames(figures.salesByCategory, company);
  return salesByCategory === figures.salesByCategory ? figures : { ...figures, salesByCategory };
}

export function salesLine(category: string, company: CategoryNames): DayLine {
  const label = categoryLabel(category, company.removedCategories.includes(category));
  return { key: `sales ${category}`, label, isTotal: false, amountIn: (figures) => salesIn(figures, category) };
}

export function amountLine(field: AmountField): DayLine {
  return { key: field, label: AMOUNT_LABELS[field], isTotal: false, amountIn: (figures) => figures[field] };
}

function totalLine(total: keyof Totals): DayLine {
  return { key: total, label: TOTAL_LABELS[total], isTotal: true, amountIn: (figures) => totalsOf(figures)[total] };
}

const LINES_BELOW_SALES = [
  totalLine('grossSales'),
  amountLine('returns'),
  totalLine('netRevenue'),
  amountLine('directCost'),
  amountLine('operatingExpense'),
  amountLine('consumption'),
  totalLine('ebitda'),
  amountLine('interest'),
  amountLine('depreciation'),
  totalLine('profitBeforeTax'),
  amountLine('tax'),
];

/** Every active category, any other that these days have sales in, and then the rest down to profit. */
export function linesOf(company: CategoryNames, days: readonly Figures[]): DayLine[] {
  const sold = days.flatMap((day) => Object.keys(day.salesByCategory).filter((name) => salesIn(day, name) !== 0));
  const categories = [...new Set([...company.categories, ...sold])];
  return [...categories.map((category) => salesLine(category, company)), ...LINES_BELOW_SALES];
}

const HEADLINES = ['grossSales', 'profitBeforeTax'];

/** The amounts that either copy has, with sales and profit. Null is a day with no record. */
export function sideBySide(from: Figures | null, to: Figures | null, company: CategoryNames): Difference[] {
  const [before, after] = [from, to].map((figures) => figures && withCurrentNames(figures, company));
  const copies = [before, after].flatMap((figures) => figures ?? []);
  return linesOf(company, copies)
    .map((line) => ({ line, from: before ? line.amountIn(before) : 0, to: after ? line.amountIn(after) : 0 }))
    .filter((row) => (row.line.isTotal ? HEADLINES.includes(row.line.key) : row.from !== 0 || row.to !== 0));
}

/** The typed amounts that differ between two copies. */
export function differences(from: Figures | null, to: Figures | null, company: CategoryNames): Difference[] {
  return sideBySide(from, to, company).filter((row) => !row.line.isTotal && row.from !== row.to);
}
