import { mapAmounts, sameFigures } from '@insights/domain/figures';
import { MAX_AMOUNT } from '@insights/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { figuresIn, firstUnreadable, formOf } from '@/lib/records/day-form';

const company = {
  categories: ['Retail', 'constructor', 'a.b[0]'],
  removedCategories: ['Old'],
  formerCategoryNames: [],
};
const amount = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: MAX_AMOUNT }));
const figures = fc.record({
  salesByCategory: fc.dictionary(fc.constantFrom(...company.categories, 'Old'), amount),
  ...mapAmounts(() => amount),
  note: fc.constant(''),
});

test('a record opened in the editor and saved untouched keeps every figure, with either decimal mark', () => {
  fc.assert(
    fc.property(figures, fc.constantFrom('.' as const, ',' as const), (day, mark) => {
      const form = formOf(day, company, mark);
      expect(firstUnreadable(form, mark)).toBeUndefined();
      expect(sameFigures(figuresIn(form, mark), day)).toBe(true);
      expect(form.sales.some(({ category }) => category === 'Old')).toBe(Boolean(day.salesByCategory.Old));
    }),
  );
});
