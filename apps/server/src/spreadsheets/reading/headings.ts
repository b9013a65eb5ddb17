import { categoryKey, categoryResolver, type CategoryNames } from '@insights/domain/categories';
import { AMOUNT_FIELDS, AMOUNT_LABELS, TOTAL_LABELS } from '@insights/domain/figures';
import type { ColumnMeaning } from '@insights/domain/schemas/spreadsheets';
import { HEADINGS, SALES_HEADING_START } from '../export-headings';

const OTHER_NAMES: Partial<Record<ColumnMeaning, string[]>> = {
  date: ['datum', 'दिनांक', 'तारीख'],
  category: ['sales category', 'product category', 'category name', 'department', 'श्रेणी'],
  amount: ['sale amount', 'sales amount', 'sales', 'net amount', 'total amount', 'total', 'value', 'राशि', 'रकम'],
  note: ['notes', 'remark', 'remarks', 'comment', 'comments', 'narration'],
  returns: ['return', 'sales return', 'sales returns'],
  directCost: ['direct cost', 'cost of goods sold', 'COGS'],
  operatingExpense: ['operating expense', 'opex'],
  tax: ['tax', 'taxes', 'tax paid'],
};

const UNIT = /\s*(?:[([]\s*(?:in\s+)?(?:\p{Sc}|Rs\.?|INR|USD|EUR|GBP|AED|removed)\s*[)\]]|\p{Sc})$/iu;
const SALES_WORD = /^sales?\b[\s:–-]*|[\s:–-]*\bsales?$/i;
const LONGEST_HEADING = 100;

/** Spacing and punctuation aside, so that "Direct cost", "direct_cost" and "directCost" are one. */
function wordsOf(heading: string): string {
  return categoryKey(heading.replace(UNIT, '')).replace(/[\s_.:-]/g, '');
}

function byWords(names: (readonly [string, ColumnMeaning])[]): Map<string, ColumnMeaning> {
  return new Map(names.map(([name, meaning]) => [wordsOf(name), meaning]));
}

// Later entries replace earlier ones: of an export's other columns, only these three are read.
const OWN_HEADINGS = byWords([
  ...Object.values({ ...HEADINGS, ...TOTAL_LABELS }).map((name) => [name, 'ignore'] as const),
  ...(['date', 'status', 'note'] as const).map((meaning) => [HEADINGS[meaning], meaning] as const),
  ...AMOUNT_FIELDS.map((field) => [AMOUNT_LABELS[field], field] as const),
  ['Category', 'category'],
  ['Amount', 'amount'],
]);

const OTHER_HEADINGS = byWords(
  Object.entries(OTHER_NAMES).flatMap(([meaning, names = []]) =>
    names.map((name) => [name, meaning as ColumnMeaning] as const),
  ),
);

/** Everything that a heading, or a name in a category column, could stand for. */
export interface HeadingMatch {
  /** One of the company's categories; after "Sales:", any name. */
  category?: string;
  /** It starts with "Sales:", as in an export. */
  marked: boolean;
  /** The meaning that has exactly this name in the app. */
  exact?: ColumnMeaning;
  /** That, or a meaning that people also call so. */
  builtIn?: ColumnMeaning;
}

export type HeadingMatcher = (heading: string) => HeadingMatch;

export function headingMatcher(company: CategoryNames): HeadingMatcher {
  const resolve = categoryResolver(company);
  const find = (name: string): string | undefined => resolve(name) ?? resolve(name.replace(UNIT, ''));

  return (heading) => {
    if (heading.length > LONGEST_HEADING) return { marked: false };
    const oneLine = resolve(heading) ? heading : heading.replace(/\s+/g, ' ');
    if (heading.toLowerCase().startsWith(SALES_HEADING_START.toLowerCase())) {
      const name = heading.slice(SALES_HEADING_START.length).trim();
      return { category: find(name) ?? name.replace(/ \(removed\)$/, ''), marked: true };
    }
    const exact = OWN_HEADINGS.get(wordsOf(oneLine));
    const builtIn = exact ?? OTHER_HEADINGS.get(wordsOf(oneLine));
    const category =
      find(oneLine) ?? (builtIn ? undefined : resolve(oneLine.replace(UNIT, '').replace(SALES_WORD, '')));
    return { category, marked: false, exact, builtIn };
  };
}
