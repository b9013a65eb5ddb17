import { expect, it } from 'vitest';
import { chooseBooks } from '../src/books';
import { parseCompanies } from '../src/tally/replies';
import { companiesReply, type CompanyFixture } from './support/tally-replies';

function choose(open: CompanyFixture[], { today = '2026-05-10', tallyGuid = undefined as string | undefined } = {}) {
  return chooseBooks(parseCompanies(companiesReply(open)), { tallyCompany: 'Shop', tallyGuid }, today);
}

const OLD = { name: 'Shop', guid: 'one', booksFrom: '20250401' };
const NEW = { name: 'Shop (from 1-Apr-26)', guid: 'one', booksFrom: '20260401' };

it("reads from the books' first day to today, however long ago they began", () => {
  expect(choose([{ name: 'Shop Two' }, { name: 'SHOP ', booksFrom: '19990401' }])).toEqual({
    name: 'SHOP ',
    period: { from: '1999-04-01', to: '2026-05-10' },
    notes: [],
  });
});

it.each([
  [[{ name: 'Shop', booksFrom: '20260511' }], 'begin on 11 May 2026'],
  [[{ name: 'Shop', booksFrom: '20260231' }], 'no date'],
  [[{ name: 'Shop' }, { name: 'shop' }], 'Two open companies'],
])('refuses %j', (open, cause) => expect(() => choose(open)).toThrow(cause));

it('refuses another company that has taken the name', () => {
  expect(() => choose([OLD], { tallyGuid: 'two' })).toThrow('not the company that was set up');
});

it("after a year-end split, never passes the old books off as today's", () => {
  const { period, notes } = choose([NEW, OLD]);
  expect(period.to).toBe('2026-03-31');
  expect(notes).toEqual([expect.stringContaining('Since 1 Apr 2026 the books go on in "Shop (from 1-Apr-26)"')]);
  expect(() => choose([NEW], { tallyGuid: 'one' })).toThrow('"Shop (from 1-Apr-26)" is the same company');
});

it('takes no notice of earlier books, or of later ones that have not begun', () => {
  expect(choose([OLD, { ...NEW, booksFrom: '20240401' }]).notes).toEqual([]);
  expect(choose([OLD, NEW], { today: '2026-03-30' }).period.to).toBe('2026-03-30');
});

it.each([
  ['2026-05-10', '2026-05-02'],
  ['2026-05-31', '2026-05-31'],
  ['2026-06-01', '2026-05-31'],
  ['2026-05-01', '2026-04-02'],
])('in educational mode reads %s as of %s', (today, asOf) => {
  expect(choose([{ ...OLD, educational: true }], { today }).period.to).toBe(asOf);
  expect(choose([{ ...OLD, educational: false }], { today }).period.to).toBe(today);
});
