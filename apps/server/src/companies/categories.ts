import { categoryKey, categoryResolver, type CategoryNames } from '@insights/domain/categories';
import type { CompanyRow } from '../database/tables';
import { invalid } from '../errors';

/** Removed ones included. It bounds the company's row and every reply that lists them. */
const MOST_CATEGORIES_EVER = 200;
const FORMER_NAMES_KEPT = 10;

/** A company keeps these in display order. Records hold amounts by `slot`, which never changes. */
export interface Category {
  slot: number;
  name: string;
  removed: boolean;
  formerNames: string[];
}

export function categoriesOf(company: Pick<CompanyRow, 'categories'>): Category[] {
  return JSON.parse(company.categories) as Category[];
}

export function categoryNamesOf(categories: Category[]): CategoryNames {
  return {
    categories: categories.filter(({ removed }) => !removed).map(({ name }) => name),
    removedCategories: categories.filter(({ removed }) => removed).map(({ name }) => name),
    formerCategoryNames: categories.flatMap(({ name, formerNames }) =>
      formerNames.map((former) => ({ former, current: name })),
    ),
  };
}

/** Finds a category by any spelling of its name, or by a former one. */
export function categoryFinder(categories: Category[]): (name: string) => Category | undefined {
  const byName = new Map<string | undefined, Category>(categories.map((category) => [category.name, category]));
  let resolve: ReturnType<typeof categoryResolver> | undefined;
  return (name) => byName.get(name) ?? byName.get((resolve ??= categoryResolver(categoryNamesOf(categories)))(name));
}

/** A name that is in use again no longer leads to the category that had it before. */
function dropReusedFormerNames(categories: Category[]): Category[] {
  const inUse = new Set(categories.map(({ name }) => categoryKey(name)));
  return categories.map((category) => ({
    ...category,
    formerNames: category.formerNames.filter((former) => !inUse.has(categoryKey(former))).slice(-FORMER_NAMES_KEPT),
  }));
}

/** All at once, so that two categories can swap names. */
export function renameCategories(categories: Category[], renames: Record<string, string>): Category[] {
  const find = categoryFinder(categories);
  const newNames = new Map<Category, string>();
  for (const [oldName, newName] of Object.entries(renames)) {
    const category = find(oldName);
    if (!category) throw invalid(`There is no category "${oldName}" to rename.`, 'categories');
    if (newNames.has(category)) throw invalid(`"${category.name}" is renamed twice.`, 'categories');
    newNames.set(category, newName);
  }

  const renamed = categories.map((category) => {
    const name = newNames.get(category);
    return name ? { ...category, name, formerNames: [...category.formerNames, category.name] } : category;
  });
  for (const name of newNames.values()) {
    const holders = renamed.filter((category) => categoryKey(category.name) === categoryKey(name));
    const holder = holders.some(({ removed }) => removed) ? 'A removed category' : 'Another category';
    if (holders.length > 1) throw invalid(`${holder} is already called "${name}".`, 'categories');
  }
  return dropReusedFormerNames(renamed);
}

/** Makes `names` the active list: known names stay or are restored, new ones get a slot, the rest are removed. */
export function setActiveCategories(categories: Category[], names: string[]): Category[] {
  const others = new Map(categories.map((category) => [categoryKey(category.name), category]));
  let nextSlot = categories.length;
  const active = names.map((name) => {
    const known = others.get(categoryKey(name)) ?? { slot: nextSlot++, formerNames: [] };
    others.delete(categoryKey(name));
    return { ...known, name, removed: false };
  });
  if (nextSlot > MOST_CATEGORIES_EVER)
    throw invalid(`A company has at most ${MOST_CATEGORIES_EVER} categories, removed ones included.`, 'categories');
  const removed = [...others.values()].map((category) => ({ ...category, removed: true }));
  return dropReusedFormerNames([...active, ...removed]);
}
