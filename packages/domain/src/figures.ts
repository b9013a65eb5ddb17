import { exact, sum, type Money } from './money';

/** A record's amounts besides its sales, in the order that forms and files show them. */
export const AMOUNT_FIELDS = [
  'returns',
  'directCost',
  'operatingExpense',
  'consumption',
  'interest',
  'depreciation',
  'tax',
] as const;

export type AmountField = (typeof AMOUNT_FIELDS)[number];
export type Amounts = Record<AmountField, Money>;

export const AMOUNT_LABELS: Record<AmountField, string> = {
  returns: 'Returns',
  directCost: 'Direct costs',
  operatingExpense: 'Operating expenses',
  consumption: 'Consumption',
  interest: 'Interest',
  depreciation: 'Depreciation',
  tax: 'Taxes paid',
};

export const MAX_NOTE = 500;

/** Everything that is typed for one day. */
export interface Figures extends Amounts {
  salesByCategory: Record<string, Money>;
  note: string;
}

export interface Totals {
  grossSales: Money;
  netRevenue: Money;
  ebitda: Money;
  profitBeforeTax: Money;
}

export const TOTAL_LABELS: Record<keyof Totals, string> = {
  grossSales: 'Gross sales',
  netRevenue: 'Net revenue',
  ebitda: 'EBITDA',
  profitBeforeTax: 'Profit before tax',
};

export function mapAmounts<T>(valueOf: (field: AmountField) => T): Record<AmountField, T> {
  return Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, valueOf(field)])) as Record<AmountField, T>;
}

/** The figures alone, out of a record or a save. */
export function figuresOf(source: Figures): Figures {
  return { salesByCategory: source.salesByCategory, ...mapAmounts((field) => source[field]), note: source.note };
}

/** Own keys only, since a category may be called "constructor". */
export function salesIn({ salesByCategory }: Pick<Figures, 'salesByCategory'>, category: string): Money {
  return Object.hasOwn(salesByCategory, category) ? (salesByCategory[category] ?? 0) : 0;
}

export function grossSalesOf({ salesByCategory }: Pick<Figures, 'salesByCategory'>): Money {
  return sum(Object.values(salesByCategory));
}

/** The formulas hold for one day and for sums over many. Taxes paid enter none of them. */
export function totalsFrom(grossSales: Money, amounts: Omit<Amounts, 'tax'>): Totals {
  const netRevenue = exact(grossSales - amounts.returns);
  const ebitda = exact(netRevenue - sum([amounts.directCost, amounts.operatingExpense, amounts.consumption]));
  const profitBeforeTax = exact(ebitda - sum([amounts.interest, amounts.depreciation]));
  return { grossSales, netRevenue, ebitda, profitBeforeTax };
}

export function totalsOf(figures: Figures): Totals {
  return totalsFrom(grossSalesOf(figures), figures);
}

/** A category left out and one at zero are the same figure. */
export function sameFigures(a: Figures, b: Figures): boolean {
  const categories = Object.keys({ ...a.salesByCategory, ...b.salesByCategory });
  return (
    a.note === b.note &&
    AMOUNT_FIELDS.every((field) => a[field] === b[field]) &&
    categories.every((category) => salesIn(a, category) === salesIn(b, category))
  );
}

export function isAmountField(name: string | undefined): name is AmountField {
  return AMOUNT_FIELDS.includes(name as AmountField);
}
