import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { daysOf, problemsOf, read } from './support';

const HEAD = 'Date,Retail,Wholesale,Direct costs,Note';
const ROWS = ['2026-04-01,1200.5,300,40,Café – fête', '2026-04-02,800,0,60,'];
const CLEAN = [HEAD, ...ROWS].join('\n');
const DAYS = {
  '2026-04-01': { Retail: 120_050, Wholesale: 30_000, directCost: 4000, note: 'Café – fête' },
  '2026-04-02': { Retail: 80_000, directCost: 6000 },
};
const lines = (...rows: string[]) => rows.join('\n');

describe('a row a day', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'a title and dated details above': lines('Sample Traders', 'From,2026-04-01,To,2026-04-02', '', CLEAN),
      'blank, subheading and total rows': lines(HEAD, 'April', ROWS[0], ',,,,', ROWS[1], 'Grand Total,2000.5,300,100,'),
      'a total without a label': lines(CLEAN, ',2000.5,300,100,'),
      'dates waiting for figures': lines(CLEAN, '2026-04-03,,,,', '2026-12-31,,,,'),
      'repeated headings': lines(HEAD, ROWS[0], HEAD, ROWS[1]),
      'headings over two rows': lines('Date,Sales,,Costs,Note', ',Retail,Wholesale,Direct costs,', ...ROWS),
      'other spellings of the headings': lines('day, RETAIL (₹) ,Wholesale sales,direct_cost,Remarks', ...ROWS),
      'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replace('1200.5', '1.200,50'),
      'a separator line': `sep=;\n${CLEAN.replaceAll(',', ';')}`,
      'a separator after each row': lines(HEAD, ...ROWS.map((row) => `${row},`)),
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'a long tail of bare separators': CLEAN + '\n,,,,'.repeat(200_000),
      'CSV UTF-8': `\uFEFF${CLEAN}`,
      'Unicode text': iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16le', { addBOM: true }),
      'Windows-1252': iconv.encode(CLEAN, 'cp1252'),
    }),
  )('%s gives the same days', async (_name, file) => {
    expect(await daysOf(file)).toEqual(DAYS);
  });

  test('text far down a file is not garbled, and another code page is refused', async () => {
    const late = lines(
      HEAD,
      '2026-04-02,1,,,',
      ...Array(300).fill(`,,,,${'x'.repeat(1000)}`),
      '2026-04-01,1,,,₹ किराना',
    );
    expect((await daysOf(late))['2026-04-01'].note).toBe('₹ किराना');
    const cyrillic = iconv.encode(CLEAN.replace('Café – fête', 'Магазин был закрыт утром'), 'cp1251');
    await expect(read(cyrillic)).rejects.toThrow('CSV UTF-8');
  });

  test('unknown columns are ignored, and with no other amounts that is a problem', async () => {
    const { columns, days } = await read('Year,When,Retail,Total\n2026,1 Apr 2026,5,99');
    expect(columns.map(({ meaning }) => meaning)).toEqual(['ignore', 'date', 'sales:Retail', 'ignore']);
    expect(days[0].figures.salesByCategory).toEqual({ Retail: 500 });
    expect(await problemsOf('Date,Sweets\n2026-04-01,5')).toEqual([expect.stringContaining('1: No heading matches')]);
  });

  test('the owner can make a column a new category, or add columns together', async () => {
    const file = 'Date,Sweets,Mithai,Rent,Wages\n2026-04-01,1,2,3,4';
    const meanings = ['sales:Sweets', 'sales:SWEETS', 'operatingExpense', 'operatingExpense'] as const;
    const query = { columns: meanings.map((meaning, place) => ({ index: place + 1, meaning })) };
    expect(await daysOf(file, query)).toEqual({ '2026-04-01': { Sweets: 300, operatingExpense: 700 } });
    expect((await read(file, query)).newCategories).toEqual(['Sweets']);
    const full = { categories: Array.from({ length: 20 }, (_, index) => `Category ${index}`) };
    expect(await problemsOf(file, query, full)).toEqual([expect.stringContaining('at most 20 categories')]);
  });

  test('a file without headings keeps its first row', async () => {
    const query = { columns: [{ index: 1, meaning: 'sales:Retail' as const }] };
    expect(Object.keys(await daysOf('2026-04-01,1\n2026-04-02,2', query))).toHaveLength(2);
  });

  test('a former or removed name lands in its category', async () => {
    const company = { removedCategories: ['Tea'], formerCategoryNames: [{ former: 'Shop', current: 'Retail' }] };
    expect(await daysOf('Date,shop,Tea (removed)\n2026-04-01,1,2', {}, company)).toEqual({
      '2026-04-01': { Retail: 100, Tea: 200 },
    });
  });

  test('amounts that have no place are asked about, and stop a file that would have no sales', async () => {
    const register =
      'S.No,Date,Cash Sale,UPI,Sales Return,Gross sales,Weather\n1,2026-04-01,"12,500",800,100,13300,Dry';
    expect(await problemsOf(register)).toEqual([
      expect.stringContaining('1: The amounts under "Cash Sale" and "UPI" '),
    ]);
    expect((await read('Date,Retail,Event\n2026-04-01,0,Holiday\n2026-04-02,5,-')).questions).toEqual([]);
    expect(await daysOf(register, { leaveOut: true })).toEqual({ '2026-04-01': { returns: 10_000 } });
    expect(await read(register, { columns: [{ index: 2, meaning: 'sales:Retail' }] })).toMatchObject({
      problems: [],
      questions: [{ question: 'leaveOut', message: expect.stringContaining('under "UPI" match') }],
    });
  });

  test('a day marked as a holiday had no trading, and dates may be in Hindi', async () => {
    const file = lines('Date,Retail', '१३-०४-२०२६,Holiday', '14 अप्रैल 2026,बंद', '१ फ़रवरी २०२६,5', '2-दिसम्बर-25,CLOSED');
    expect(await daysOf(file)).toEqual({
      '2025-12-02': {},
      '2026-02-01': { Retail: 500 },
      '2026-04-13': {},
      '2026-04-14': {},
    });
  });

  test('rows with one date are added only by consent', async () => {
    const file = 'Date,Retail\n2026-04-01,1\n2026-04-01,2';
    expect(await problemsOf(file)).toEqual(['3: Rows 2 and 3 have the same date.']);
    expect(await daysOf(file, { addUp: true })).toEqual({ '2026-04-01': { Retail: 300 } });
  });

  test.each([
    ['4: This row has amounts but no date', lines(CLEAN, ',5,5,5,total loss of power')],
    ['4: This row has more cells', lines(CLEAN, '2026-04-03,1,250,300,40,')],
    ['4: The headings come again', lines(CLEAN, 'Date,Wholesale,Retail,Direct costs,Note', '2026-04-03,1,2,3,')],
    ['1: This row has figures, but the headings', lines('2026-03-31,1,2,3,', CLEAN)],
    ['1: "Retail" and "retail" each look like', 'Date,Retail,retail\n2026-04-01,1,2'],
    ['2: A note can have at most 500', lines(HEAD, `2026-04-01,1,2,3,${'x'.repeat(501)}`)],
    ['3: The status "Void"', 'Date,Retail,Status\n2026-04-01,1,Draft\n2026-04-02,1,Void'],
    ['1: No column holds dates', 'Day,Retail\n1,45000\n2,46000'],
  ])('problem %s', async (problem, file) => {
    expect(await problemsOf(file)).toEqual([expect.stringContaining(problem)]);
  });

  test('a heading that is both a category and a field is asked about', async () => {
    const problems = await problemsOf('Date,Retail,Returns\n2026-04-01,1,2', {}, { categories: ['Retail', 'Returns'] });
    expect(problems).toEqual(['1: "Returns" is the name of a category and of a field. Choose which it is.']);
  });

  test('only the first hundred problems are listed', async () => {
    const { problems, problemCount } = await read(`Date,Retail${'\n2026-04-01,x'.repeat(150)}`);
    expect([problems.length, problemCount]).toEqual([100, 150]);
  });
});

describe('a row a sale', () => {
  const SALES = lines(
    'Bill,Date,Item,Amount,Tax',
    '1,2026-04-01,Retail,0.1,9',
    '2,2026-04-02,wholesale,5,9',
    '3,2026-04-01,RETAIL,0.2,9',
    '4,2026-04-01,Returns,1,9',
    ',2026-04-01,Total,1.3,27',
  );

  test("is summed by day, without its totals or each sale's tax", async () => {
    expect(await daysOf(SALES)).toEqual({
      '2026-04-01': { Retail: 30, returns: 100 },
      '2026-04-02': { Wholesale: 500 },
    });
  });

  test('an unknown name waits for the owner to place it', async () => {
    const file = lines(SALES, '5,2026-04-02,Sweets,7,0');
    expect(await problemsOf(file)).toEqual(['7: Choose which category or field "Sweets" belongs to.']);
    const placed = await daysOf(file, { labels: [{ label: 'Sweets', meaning: 'sales:Wholesale' }] });
    expect(placed['2026-04-02']).toEqual({ Wholesale: 1200 });
  });

  test('a purchase, a return or a cancelled bill is never counted as a sale unasked', async () => {
    const file = lines(
      'Date,Type,Category,Amount,Status',
      '2026-04-01,Sale,Retail,10,Paid',
      '2026-04-01,Purchase,Retail,7,Paid',
      '2026-04-01,Return,Retail,1,Paid',
      '2026-04-01,Expense,Interest,2,Paid',
      '2026-04-01,Sale,Retail,500,Cancelled',
      '2026-04-01,Expense,Interest,300,CANCELLED',
    );
    expect(await problemsOf(file)).toEqual([
      expect.stringContaining('3: Rows marked "Purchase" are not sales'),
      expect.stringContaining('6: Rows marked "Cancelled" are not sales'),
    ]);
    const labels = [
      { label: 'Purchase', meaning: 'directCost' as const },
      { label: 'Cancelled', meaning: 'ignore' as const },
    ];
    expect(await daysOf(file, { labels })).toEqual({
      '2026-04-01': { Retail: 1000, directCost: 700, returns: 100, interest: 200 },
    });
    const columns = [1, 4].map((index) => ({ index, meaning: 'ignore' as const }));
    expect((await daysOf(file, { columns }))['2026-04-01'].Retail).toBe(51_800);
  });

  test('a date written once serves the sales right below it, by consent', async () => {
    const file = lines(
      'Date,Category,Amount',
      '2026-04-01,Retail,1',
      ',Retail,2',
      '2026-04-02,Retail,3',
      ',Wholesale,4',
    );
    expect(await problemsOf(file)).toEqual(['3: This sale has no date of its own.']);
    expect(await daysOf(file, { dateAbove: true })).toEqual({
      '2026-04-01': { Retail: 300 },
      '2026-04-02': { Retail: 300, Wholesale: 400 },
    });
    expect(await problemsOf(lines(file, 'Next day,,', ',Retail,10'), { dateAbove: true })).toEqual([
      '7: This row has amounts but no date.',
    ]);
  });

  test('a sale without a category, and a day past the largest amount, are problems', async () => {
    expect(await problemsOf(lines(SALES, '5,2026-04-02,,7,0', '6,2026-04-01,Retail,9999999999.99,0'))).toEqual([
      '7: This row has an amount but no category.',
      expect.stringContaining('8: Retail adds up to too much'),
    ]);
  });

  test('100,000 rows are read, and one more is refused', async () => {
    const file = `Date,Category,Amount${'\n2026-04-01,Retail,0.01'.repeat(100_000)}`;
    expect(await daysOf(file)).toEqual({ '2026-04-01': { Retail: 100_000 } });
    await expect(read(`${file}\n2026-04-01,Retail,1`)).rejects.toMatchObject({ status: 413 });
  });
});
