import {
  categoryKey,
  categoryLabel,
  categoryResolver,
  MAX_CATEGORY_NAME,
  type CategoryNames,
} from '@insights/domain/categories';
import { AMOUNT_FIELDS, AMOUNT_LABELS } from '@insights/domain/figures';
import { categoryNameSchema } from '@insights/domain/schemas/companies';
import {
  isFigure,
  salesMeaning,
  type ColumnMeaning,
  type Figure,
  type ImportReport,
  type LabelMeaning,
} from '@insights/domain/schemas/spreadsheets';

export interface MeaningChoice<Meaning> {
  value: Meaning;
  label: string;
}

const COLUMN_JOBS: MeaningChoice<ColumnMeaning>[] = [
  { value: 'date', label: 'Date' },
  { value: 'note', label: 'Note' },
  { value: 'status', label: 'Status (draft or closed)' },
  { value: 'category', label: 'Category of each sale' },
  { value: 'amount', label: 'Amount of each sale' },
];

/** The category that a heading would make; undefined if it is taken or cannot be a name. */
export function newCategoryFrom(heading: string, company: CategoryNames): string | undefined {
  const name = categoryNameSchema.safeParse(heading.replace(/^sales:/i, '').slice(0, MAX_CATEGORY_NAME)).data;
  return name && !categoryResolver(company)(name) ? name : undefined;
}

/** What a name in the file can be. `added` holds the new categories that the import has so far. */
export function labelChoices(name: string, company: CategoryNames, added: string[]): MeaningChoice<LabelMeaning>[] {
  const fresh = newCategoryFrom(name, company);
  const own = fresh && (added.find((other) => categoryKey(other) === categoryKey(fresh)) ?? fresh);
  const sales = (category: string, label: string): MeaningChoice<LabelMeaning> => ({
    value: salesMeaning(category),
    label,
  });
  return [
    { value: 'ignore', label: 'Ignore' },
    ...(own ? [sales(own, `New category: ${own}`)] : []),
    ...[...company.categories, ...added.filter((other) => other !== own)].map((category) =>
      sales(category, `Sales: ${category}`),
    ),
    ...company.removedCategories.map((category) => sales(category, `Sales: ${categoryLabel(category, true)}`)),
    ...AMOUNT_FIELDS.map((field) => ({ value: field, label: AMOUNT_LABELS[field] })),
  ];
}

export function columnChoices(
  heading: string,
  company: CategoryNames,
  added: string[],
): MeaningChoice<ColumnMeaning>[] {
  return [...labelChoices(heading, company, added), ...COLUMN_JOBS];
}

/** The figures that several columns go into. */
export function addedTogether(columns: ImportReport['columns']): { figure: Figure; headings: string[] }[] {
  const figures = new Set(columns.map(({ meaning }) => meaning).filter(isFigure));
  return [...figures].flatMap((figure) => {
    const headings = columns.filter(({ meaning }) => meaning === figure).map(({ heading }) => heading);
    return headings.length > 1 ? { figure, headings } : [];
  });
}
