import { addDays } from '@insights/domain/calendar';
import { categoryKey } from '@insights/domain/categories';
import { mapAmounts } from '@insights/domain/figures';
import { MAX_AMOUNT } from '@insights/domain/money';
import { categoryNameSchema } from '@insights/domain/schemas/companies';
import { noteSchema } from '@insights/domain/schemas/records';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { writeExport, writeTemplate } from '../../src/spreadsheets/writing/write-file';
import { COMPANY, daysOf, read } from './support';

const AWKWARD = [
  'Returns',
  'Date',
  'Note',
  'Total',
  'Gross sales',
  'Sales: Tea',
  'Tea',
  'Tea (₹)',
  'किराना',
  'constructor',
  '=1+1',
  "'=1",
  '-',
  '@a',
  '_x0041_',
  '1/2/2026',
  '007',
];
const PIECES = [...AWKWARD, ',', ';', '"', "'", '\n', '\r\n', '\t', '  ', '<b>&amp;', '\uFFFD'];

const texts = (schema) =>
  fc
    .array(fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'grapheme', maxLength: 3 })), { maxLength: 4 })
    .map((pieces) => schema.safeParse(pieces.join('')).data)
    .filter((text) => text !== undefined);
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });

const companies = fc
  .uniqueArray(fc.oneof(fc.constantFrom(...AWKWARD), texts(categoryNameSchema)), {
    minLength: 1,
    maxLength: 6,
    selector: categoryKey,
  })
  .chain((names) => {
    const day = fc.record({
      age: fc.nat(5000),
      markedDraft: fc.boolean(),
      figures: fc.record({
        salesByCategory: fc.dictionary(fc.constantFrom(...names), amounts),
        ...mapAmounts(() => amounts),
        note: texts(noteSchema),
      }),
    });
    return fc.record({
      names: fc.constant({ categories: names.slice(0, 4), removedCategories: names.slice(4) }),
      days: fc.uniqueArray(day, { minLength: 1, maxLength: 5, selector: ({ age }) => age }),
    });
  });

const recordOf = ({ date, figures, markedDraft }): any => ({
  date,
  ...figures,
  status: markedDraft ? 'draft' : 'closed',
  updatedByName: '=Demo Owner',
  closedByName: null,
  closedAt: markedDraft ? null : '2026-05-10T06:30:00Z',
  reopenReason: '+1',
});

test.each(['csv', 'xlsx'] as const)('any export as %s imports to the same days', (format) =>
  fc.assert(
    fc.asyncProperty(companies, async ({ names, days: aged }) => {
      const days = aged
        .toSorted((a, b) => b.age - a.age)
        .map(({ age, ...day }) => ({ ...day, date: addDays(COMPANY.today, -age) }));
      const file = await writeExport(format, { ...COMPANY, ...names }, days.map(recordOf));
      const reading = await read(file, {}, names);
      expect([reading.problems, reading.newCategories, reading.days]).toEqual([[], [], days]);

      if (format === 'xlsx') expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
      else
        expect(
          parse(file, { bom: true })
            .flat()
            .filter((cell) => /^[=+@-]/.test(cell) && isNaN(Number(cell))),
        ).toEqual([]);
    }),
  ),
);

test('an export has the status, every field and the totals, and is marked as UTF-8', async () => {
  const figures = { salesByCategory: { Retail: 100_050 }, ...mapAmounts(() => 20_000), note: '=1+1' };
  const file = await writeExport('csv', COMPANY, [recordOf({ date: '2026-05-03', figures, markedDraft: false })]);
  expect(file.toString().split('\r\n')).toEqual([
    '\uFEFFDate,Status,Sales: Retail,Sales: Wholesale,Returns,Direct costs,Operating expenses,Consumption,Interest,Depreciation,Taxes paid,Gross sales,Net revenue,EBITDA,Profit before tax,Note,Saved by,Closed by,Closed at,Reopen reason',
    `2026-05-03,Closed,1000.50,,200,200,200,200,200,200,200,1000.50,800.50,200.50,-199.50,'=1+1,'=Demo Owner,,"10 May 2026, 12:00 pm",'+1`,
    '',
  ]);
});

test('a filled-in template imports', async () => {
  const template = await writeTemplate('csv', COMPANY);
  expect(await daysOf(`${template}23/04/2026,1,2,3,,,,,,,Rain`)).toEqual({
    '2026-04-23': { Retail: 100, Wholesale: 200, returns: 300, note: 'Rain' },
  });
});
