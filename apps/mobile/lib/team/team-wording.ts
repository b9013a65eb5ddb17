import { GRANTS, MEMBER_ROLES, roleAllows, type Ability, type Role } from '@insights/domain/roles';
import { counted, listed } from '@insights/domain/wording';

const ABILITIES = Object.keys(GRANTS) as Ability[];
const SHARED_ABILITIES = ABILITIES.filter((ability) => MEMBER_ROLES.some((role) => roleAllows(role, ability)));

const wordsOf = (abilities: Ability[]): string[] => abilities.map((ability) => GRANTS[ability].words);

/** What sets a role apart, from the table that the server enforces. Each phrase follows "can" or "cannot". */
export function roleWords(role: Role): { can: string[]; cannot: string[] } {
  return {
    can: wordsOf(SHARED_ABILITIES.filter((ability) => roleAllows(role, ability))),
    cannot: wordsOf(SHARED_ABILITIES.filter((ability) => !roleAllows(role, ability))),
  };
}

export const OWNER_ONLY_WORDS = wordsOf(ABILITIES.filter((ability) => !SHARED_ABILITIES.includes(ability)));

export function withIds<Item extends { id: string }>(items: readonly Item[], ids: readonly string[]): Item[] {
  return items.filter(({ id }) => ids.includes(id));
}

export function named(companies: readonly { name: string }[]): string {
  return listed(companies.map(({ name }) => name));
}

const MOST_NAMED = 4;

/** For a card, where twenty names would bury the rest: "A, B, C and 17 more". */
export function namedBriefly(companies: readonly { name: string }[]): string {
  if (companies.length <= MOST_NAMED) return named(companies);
  const shown = companies.slice(0, MOST_NAMED - 1);
  return named([...shown, { name: `${companies.length - shown.length} more` }]);
}

const HOUR_MS = 3_600_000;

/** "7 days left" or "5 hours left"; false once the time is up. */
export function timeLeftLabel(expiresAt: string, now: number): string | false {
  const hours = (Date.parse(expiresAt) - now) / HOUR_MS;
  if (hours <= 0) return false;
  if (hours < 1) return 'Under an hour left';
  return `${hours < 24 ? counted(Math.floor(hours), 'hour') : counted(Math.round(hours / 24), 'day')} left`;
}
