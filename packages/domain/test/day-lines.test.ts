import fc from 'fast-check';
import { expect, test } from 'vitest';
import { differences, linesOf, withCurrentNames } from '../src/day-lines';
import { grossSalesOf, mapAmounts, sameFigures, type Figures } from '../src/figures';

const company = {
  categories: ['Shop', 'Wholesale'],
  removedCategories: ['Catering'],
  formerCategoryNames: [{ former: 'Retail', current: 'Shop' }],
};
const day = (salesByCategory: Record<string, number>, rest = {}): Figures => ({
  salesByCategory,
  ...mapAmounts(() => 0),
  note: '',
  ...rest,
});
const changes = (from: Figures | null, to: Figures | null) =>
  differences(from, to, company).map((row) => [row.line.label, row.from, row.to]);

test('a removed category has a line only where it has sales', () => {
  const labels = (figures: Figures) => linesOf(company, [figures]).map(({ label }) => label);
  expect(labels(day({ Catering: 5 })).slice(0, 4)).toEqual(['Shop', 'Wholesale', 'Catering (removed)', 'Gross sales']);
  expect(labels(day({ Catering: 0 }))).not.toContain('Catering (removed)');
});

test('differences name each typed amount that changed, and a rename is none', () => {
  expect(changes(day({ Retail: 100 }, { tax: 7 }), day({ Shop: 100, Wholesale: 50 }))).toEqual([
    ['Wholesale', 0, 50],
    ['Taxes paid', 7, 0],
  ]);
  expect(changes(null, day({ Shop: 100 }))).toEqual([['Shop', 0, 100]]);
});

const anyDay = fc
  .dictionary(fc.constantFrom('Shop', 'Retail', 'retail', 'Catering', 'constructor'), fc.nat(3))
  .map((sales) => day(sales));

test('renaming never loses or merges a figure', () => {
  fc.assert(
    fc.property(anyDay, (figures) => {
      const renamed = withCurrentNames(figures, company);
      expect(Object.values(renamed.salesByCategory)).toEqual(Object.values(figures.salesByCategory));
      expect(grossSalesOf(renamed)).toBe(grossSalesOf(figures));
    }),
  );
});

test('two copies have no differences exactly when they are the same figures', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (a, b) => {
      expect(changes(a, b).length === 0).toBe(sameFigures(withCurrentNames(a, company), withCurrentNames(b, company)));
    }),
  );
});
