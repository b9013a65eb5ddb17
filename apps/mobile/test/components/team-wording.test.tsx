import { expect, test } from '@jest/globals';
import { learnAccess, newsItems, withoutNews, type KnownAccess } from '@/lib/team/access-news';
import { timeLeftLabel } from '@/lib/team/team-wording';

/** The list as the server would send it, from each company's name and the role there. */
const listOf = (roles: Record<string, string>): any[] =>
  Object.entries(roles).map(([name, role]) => ({ id: name, name, ownerName: 'Demo Owner', role }));

const titlesOf = (known: KnownAccess[]) => newsItems(known).map(({ title }) => title);
const dismissAll = (known: KnownAccess[]) =>
  withoutNews(
    known,
    newsItems(known).flatMap(({ companyIds }) => companyIds),
  );

test("companies shared in one role are one piece of news, and one's own are none", () => {
  const known = learnAccess([], listOf({ A: 'view', B: 'entry', C: 'view', Mine: 'owner' }));
  expect(titlesOf(known)).toEqual([
    'Demo Owner shared A and C with you as Data View',
    'Demo Owner shared B with you as Data Entry',
  ]);
});

test('news stays until it is dismissed, and then stays away', () => {
  const list = listOf({ A: 'view' });
  const seen = dismissAll(learnAccess([], listOf({ A: 'entry' })));
  const changed = learnAccess(learnAccess(seen, list), list);
  expect(titlesOf(changed)).toEqual(['Demo Owner changed your role in A to Data View']);
  expect(titlesOf(learnAccess(dismissAll(changed), list))).toEqual([]);
});

test('unread news is overtaken by what happens next', () => {
  const changed = learnAccess(learnAccess([], listOf({ A: 'entry' })), listOf({ A: 'view' }));
  expect(titlesOf(changed)).toEqual(['Demo Owner shared A with you as Data View']);
  const ended = learnAccess(changed, []);
  expect(titlesOf(ended)).toEqual(['Your access to A has ended']);
  expect(titlesOf(learnAccess(ended, listOf({ A: 'view' })))).toEqual(['Demo Owner shared A with you as Data View']);
  expect(dismissAll(ended)).toEqual([]);
});

test.each([
  [168, '7 days left'],
  [24, '1 day left'],
  [23.9, '23 hours left'],
  [0.5, 'Under an hour left'],
  [0, false],
])('an invite with %d hours to go reads %s', (hours, label) => {
  const expiresAt = '2026-05-17T06:30:00Z';
  expect(timeLeftLabel(expiresAt, Date.parse(expiresAt) - hours * 3_600_000)).toBe(label);
});
