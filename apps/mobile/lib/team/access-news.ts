import { ROLE_LABELS, type Role } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import { namedBriefly } from './team-wording';

export type NewsKind = 'shared' | 'changed' | 'ended';

/** A place in someone else's company, as this phone last saw it. */
export interface KnownAccess extends Pick<Company, 'id' | 'name' | 'ownerName' | 'role'> {
  /** What its user has yet to dismiss. */
  news: NewsKind | null;
}

export interface NewsItem {
  kind: NewsKind;
  role: Role;
  title: string;
  companyIds: string[];
}

function newsOf(before: KnownAccess | undefined, role: Role): NewsKind | null {
  if (!before || before.news === 'ended' || before.news === 'shared') return 'shared';
  return before.role === role ? before.news : 'changed';
}

/** Holds a fresh company list against what was known. News stays until it is dismissed or overtaken. */
export function learnAccess(known: KnownAccess[], companies: Company[]): KnownAccess[] {
  const unmatched = new Map(known.map((access) => [access.id, access]));
  const current = companies
    .filter(({ role }) => role !== 'owner')
    .map(({ id, name, ownerName, role }) => ({ id, name, ownerName, role, news: newsOf(unmatched.get(id), role) }));
  for (const { id } of current) unmatched.delete(id);
  return [...current, ...[...unmatched.values()].map((access): KnownAccess => ({ ...access, news: 'ended' }))];
}

/** Once the end of an access has been read, nothing of that company is kept. */
export function withoutNews(known: KnownAccess[], companyIds: string[]): KnownAccess[] {
  return known.flatMap((access) => {
    if (!companyIds.includes(access.id)) return [access];
    return access.news === 'ended' ? [] : [{ ...access, news: null }];
  });
}

const TITLES: Record<NewsKind, (companies: string, access: KnownAccess) => string> = {
  shared: (companies, { ownerName, role }) => `${ownerName} shared ${companies} with you as ${ROLE_LABELS[role]}`,
  changed: (companies, { ownerName, role }) => `${ownerName} changed your role in ${companies} to ${ROLE_LABELS[role]}`,
  ended: (companies) => `Your access to ${companies} has ended`,
};

/** Companies with the same news share one item. */
export function newsItems(known: KnownAccess[]): NewsItem[] {
  const groups = new Map<string, { kind: NewsKind; first: KnownAccess; all: KnownAccess[] }>();
  for (const access of [...known].sort((a, b) => a.name.localeCompare(b.name))) {
    if (!access.news) continue;
    const key = TITLES[access.news]('', access);
    const group = groups.get(key) ?? { kind: access.news, first: access, all: [] };
    group.all.push(access);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ kind, first, all }) => ({
    kind,
    role: first.role,
    title: TITLES[kind](namedBriefly(all), first),
    companyIds: all.map(({ id }) => id),
  }));
}
