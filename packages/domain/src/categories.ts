export const MAX_ACTIVE_CATEGORIES = 20;
export const MAX_CATEGORY_NAME = 40;

/** A company's categories, as the API sends them. */
export interface CategoryNames {
  categories: string[];
  removedCategories: string[];
  /** Earlier names, each with the name that its category has now. */
  formerCategoryNames: { former: string; current: string }[];
}

/** Two names are one category when their keys match. Upper-casing first folds ß and final sigma too. */
export function categoryKey(name: string): string {
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

/** Maps any spelling or former name to today's name. A name in use beats a former one. */
export function categoryResolver(company: CategoryNames): (name: string) => string | undefined {
  const names = new Map<string, string>();
  for (const { former, current } of company.formerCategoryNames) names.set(categoryKey(former), current);
  for (const name of [...company.removedCategories, ...company.categories]) names.set(categoryKey(name), name);
  return (name) => names.get(categoryKey(name));
}

export function categoryLabel(name: string, removed: boolean): string {
  return removed ? `${name} (removed)` : name;
}
