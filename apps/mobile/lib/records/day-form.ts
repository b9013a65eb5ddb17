import type { CategoryNames } from '@insights/domain/categories';
import { underCurrentNames, withCurrentNames } from '@insights/domain/day-lines';
import { AMOUNT_FIELDS, AMOUNT_LABELS, mapAmounts, sameFigures, type Figures } from '@insights/domain/figures';
import type { Money } from '@insights/domain/money';
import { parseAmount, spellAmount, type DecimalMark } from '@insights/domain/money-parse';
import { noteSchema } from '@insights/domain/schemas/records';
import type { DayForm } from '../draft-queue/formats';

/** Those that tend to repeat from day to day, which returns and taxes do not. */
const DAILY_COSTS = ['directCost', 'operatingExpense', 'consumption', 'interest', 'depreciation'] as const;

const NO_TRADING = 'No trading';

const isBlank = (text: string): boolean => text.trim() === '';
const textOf = (amount: Money, mark: DecimalMark): string => (amount === 0 ? '' : spellAmount(amount, mark));

export const salesFieldName = (index: number): string => `sales.${index}.text`;

/** Every amount field's name and text, in the order on screen. */
function amountTexts(form: DayForm): [name: string, text: string][] {
  return [
    ...form.sales.map(({ text }, index): [string, string] => [salesFieldName(index), text]),
    ...AMOUNT_FIELDS.map((field): [string, string] => [field, form[field]]),
  ];
}

/** The fields that hold something, exactly as typed. */
export function filledFields(form: DayForm): { label: string; text: string }[] {
  return [
    ...form.sales.map(({ category, text }) => ({ label: category, text })),
    ...AMOUNT_FIELDS.map((field) => ({ label: AMOUNT_LABELS[field], text: form[field] })),
  ].filter(({ text }) => !isBlank(text));
}

/** Gives the form a field for each category of today, and keeps a removed one only while it holds something. */
export function fitToCompany(form: DayForm, company: CategoryNames): DayForm {
  const filled = form.sales.filter(({ text }) => !isBlank(text)).map(({ category, text }) => [category, text]);
  const texts = new Map(Object.entries(underCurrentNames<string>(Object.fromEntries(filled), company)));
  const categories = [...new Set([...company.categories, ...texts.keys()])];
  return { ...form, sales: categories.map((category) => ({ category, text: texts.get(category) ?? '' })) };
}

export function formOf(figures: Figures | null, company: CategoryNames, mark: DecimalMark): DayForm {
  const sales = Object.entries(figures?.salesByCategory ?? {});
  const form = {
    sales: sales.map(([category, amount]) => ({ category, text: textOf(amount, mark) })),
    ...mapAmounts((field) => textOf(figures?.[field] ?? 0, mark)),
    note: figures?.note ?? '',
    replaces: [],
  };
  return fitToCompany(form, company);
}

/** Takes into a form each field that changed between two copies of its day, and keeps the rest as typed. */
export function withChanges(form: DayForm, before: DayForm, after: DayForm): DayForm {
  const pick = (textIn: (copy: DayForm) => string): string => textIn(textIn(before) === textIn(after) ? form : after);
  const categories = new Set([...form.sales, ...after.sales].map(({ category }) => category));
  return {
    ...form,
    sales: [...categories].map((category) => ({
      category,
      text: pick(({ sales }) => sales.find((field) => field.category === category)?.text ?? ''),
    })),
    ...mapAmounts((field) => pick((copy) => copy[field])),
    note: pick(({ note }) => note),
  };
}

export function sameText(a: DayForm, b: DayForm): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Whether two copies of a day say the same, whatever their categories were called. Null is a day without a record. */
export function sameCopy(a: Figures | null, b: Figures | null, company: CategoryNames): boolean {
  return a && b ? sameFigures(withCurrentNames(a, company), withCurrentNames(b, company)) : a === b;
}

export function noteProblem(note: string): string | undefined {
  return noteSchema.safeParse(note).error?.issues[0]?.message;
}

/** The name of the first amount field that cannot be read. */
export function firstUnreadable(form: DayForm, mark: DecimalMark): string | undefined {
  return amountTexts(form).find(([, text]) => !parseAmount(text, mark).ok)?.[0];
}

/** An amount that cannot be read counts as nothing here, so check `firstUnreadable` before a save. */
export function figuresIn(form: DayForm, mark: DecimalMark): Figures {
  const amountOf = (text: string): Money => {
    const parsed = parseAmount(text, mark);
    return parsed.ok ? parsed.amount : 0;
  };
  const sales = form.sales.filter(({ text }) => !isBlank(text)).map(({ category, text }) => [category, amountOf(text)]);
  return {
    salesByCategory: Object.fromEntries(sales),
    ...mapAmounts((field) => amountOf(form[field])),
    note: form.note.trim(),
  };
}

export function hasNoAmounts(form: DayForm): boolean {
  return amountTexts(form).every(([, text]) => isBlank(text));
}

export function withNoTrading(form: DayForm): DayForm {
  const sales = form.sales.map(({ category }) => ({ category, text: '0' }));
  return { ...form, sales, ...mapAmounts(() => '0'), note: isBlank(form.note) ? NO_TRADING : form.note };
}

export function hasDailyCosts(figures: Figures): boolean {
  return DAILY_COSTS.some((field) => figures[field] > 0);
}

/** The texts that copying a day's costs would add. It fills blank fields alone, so nothing typed is replaced. */
export function costsToCopy(form: DayForm, source: Figures, mark: DecimalMark): Partial<DayForm> {
  const fields = DAILY_COSTS.filter((field) => isBlank(form[field]) && source[field] > 0);
  return Object.fromEntries(fields.map((field) => [field, textOf(source[field], mark)]));
}
