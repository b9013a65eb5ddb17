import fc from 'fast-check';
import { expect, it } from 'vitest';
import { categoryKey, categoryLabel, categoryResolver } from '../src/categories';
import { newCompanySchema } from '../src/schemas/companies';

const accepts = (categories: string[]) => newCompanySchema.safeParse({ name: 'Shop', categories }).success;
const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Category ${index}`);

it.each([
  ['Retail', ' RETAIL '],
  ['Caf\u00e9', 'Cafe\u0301'],
  ['Straße', 'STRASSE'],
  ['\u095cी', '\u0921\u093cी'],
])('takes %j and %j as one category', (name, twin) => {
  expect([accepts([name]), accepts([twin]), accepts([name, twin])]).toEqual([true, true, false]);
});

it('keeps names apart that differ by a vowel sign', () => expect(accepts(['किराना', 'कराना'])).toBe(true));

it('gives one key however a name is padded or composed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(categoryKey(` ${name.normalize('NFD')} `)).toBe(categoryKey(name));
    }),
  );
});

it('allows 1 to 20 names of 1 to 40 characters', () => {
  expect([numbered(20), ['x'.repeat(40)]].every(accepts)).toBe(true);
  expect([[], numbered(21), [' '], ['x'.repeat(41)], ['a\nb'], ['__proto__']].filter(accepts)).toEqual([]);
});

it("resolves former and removed names, and prefers a name in use to another category's former one", () => {
  const resolve = categoryResolver({
    categories: ['Counter', 'Online'],
    removedCategories: ['Wholesale'],
    formerCategoryNames: [
      { former: 'Retail', current: 'Counter' },
      { former: 'Online', current: 'Counter' },
    ],
  });
  const resolved = ['retail ', 'WHOLESALE', 'online', 'constructor'].map(resolve);
  expect(resolved).toEqual(['Counter', 'Wholesale', 'Online', undefined]);
});

it('marks a removed category', () => {
  expect([categoryLabel('Retail', true), categoryLabel('Retail', false)]).toEqual(['Retail (removed)', 'Retail']);
});
