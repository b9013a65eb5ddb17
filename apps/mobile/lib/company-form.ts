import { categoryKey } from '@insights/domain/categories';
import {
  COMPANY_DEFAULTS,
  type Company,
  type CompanyChange,
  type NewCompany,
} from '@insights/domain/schemas/companies';

export interface CompanyValues extends NewCompany {
  /** For each row of `categories`, the name that it was saved under; null for a new row. */
  savedNames: (string | null)[];
}

export function blankCompany(timeZone: string): CompanyValues {
  return { ...COMPANY_DEFAULTS, name: '', timeZone, categories: [''], savedNames: [null] };
}

export function valuesOf({ name, fyStartMonth, currency, timeZone, categories }: Company): CompanyValues {
  return { name, fyStartMonth, currency, timeZone, categories, savedNames: categories };
}

/** New rows left blank at the end are not categories; the first row is always asked for. */
export function toNewCompany({ savedNames, categories, ...rest }: CompanyValues): NewCompany {
  const used = categories.findLastIndex((name, row) => row === 0 || savedNames[row] !== null || name.trim() !== '') + 1;
  return { ...rest, categories: categories.slice(0, used) };
}

/** Retyping a saved row renames its category, which keeps the history. */
export function toCompanyChange(values: CompanyValues): CompanyChange {
  const renames = values.categories.flatMap((name, row): [string, string][] => {
    const saved = values.savedNames[row];
    return saved && saved !== name.trim() ? [[saved, name]] : [];
  });
  return { ...toNewCompany(values), renameCategories: Object.fromEntries(renames) };
}

/** The saved categories that this form would remove. */
export function removedBy(values: CompanyValues, company: Company): string[] {
  const kept = new Set([...values.savedNames, ...values.categories].map((name) => name && categoryKey(name)));
  return company.categories.filter((name) => !kept.has(categoryKey(name)));
}
