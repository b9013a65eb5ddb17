import { expect, test } from 'vitest';
import { dateCell, daysOf, problemsOf, read, withSheetXml, workbook } from './support';

const HEAD = ['Date', 'Retail'];
const oneDay = () => workbook({ April: [HEAD, [dateCell('2026-04-01'), 7]] });
const withAmountCell = async (cell: string) =>
  withSheetXml(await oneDay(), (xml) => xml.replace(/<c r="B2".*?<\/c>/, cell));

test('date cells, number cells and text are read alike', async () => {
  const rows = [[], ['Sales book'], HEAD, [dateCell('2026-04-01T23:30Z'), 0.1 + 0.2], ['13/04/2026', '₹1,500']];
  expect(await daysOf(await workbook({ April: rows }))).toEqual({
    '2026-04-01': { Retail: 30 },
    '2026-04-13': { Retail: 150_000 },
  });
});

test('the first sheet with dates is read, and the owner can choose another', async () => {
  const file = await workbook({
    Cover: [['Sample Traders']],
    April: [HEAD, [dateCell('2026-04-01'), 1]],
    May: [HEAD, [dateCell('2026-05-01'), 2]],
  });
  expect(await read(file)).toMatchObject({ sheet: 'April', sheets: ['Cover', 'April', 'May'] });
  expect(await daysOf(file, { sheet: 'May' })).toEqual({ '2026-05-01': { Retail: 200 } });
});

test('a formula gives its result, and one that has none is a problem and not a zero', async () => {
  expect(await daysOf(await withAmountCell('<c r="B2"><f>3+4</f><v>7</v></c>'))).toEqual({
    '2026-04-01': { Retail: 700 },
  });
  expect(await problemsOf(await withAmountCell('<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>'))).toEqual([
    expect.stringContaining('2: Retail has "#DIV/0!"'),
  ]);
  expect(await problemsOf(await withAmountCell('<c r="B2"><f>3+4</f><v></v></c>'))).toEqual([
    expect.stringContaining('2: Retail has "#UNCALCULATED"'),
  ]);
});

test('dates that Excel took month first, among text that it could not take so, are a problem', async () => {
  const sheet = (...dates: unknown[]) => workbook({ April: [HEAD, ...dates.map((date) => [date, 1])] });
  const swapped = await sheet(dateCell('2025-11-04'), dateCell('2025-12-04'), '13/04/2025');
  expect(await problemsOf(swapped)).toEqual([expect.stringMatching(/^2: .*4 Nov 2025.*swapped/)]);
  expect(await problemsOf(await sheet(dateCell('2025-04-11'), dateCell('2025-04-12'), '13/04/2025'))).toEqual([]);
});

test('a workbook that unpacks past the limit is refused, whatever size it declares', async () => {
  const large = withSheetXml(await oneDay(), (xml) => xml + ' '.repeat(51 * 1024 * 1024));
  await expect(read(large)).rejects.toThrow('unpacks to more than 50 MB');

  // The directory gives a part's unpacked size 22 bytes before its name.
  large.writeUInt32LE(1000, large.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  await expect(read(large)).rejects.toThrow('damaged');
});

test('one value in a far corner does not make a vast table', async () => {
  const corner = '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';
  const file = withSheetXml(await oneDay(), (xml) => xml.replace('</sheetData>', corner));
  await expect(read(file)).rejects.toThrow('more than 5,000,000 cells');
});

test('files that cannot be read say what to do', async () => {
  await expect(read((await oneDay()).subarray(0, 500))).rejects.toThrow('Save it again');
  await expect(read(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).rejects.toThrow('old Excel file');
  await expect(read('Date,Retail\n2026-04-01,1\n2026-04-02,"2')).rejects.toThrow('Row 3 has a quotation mark');
  await expect(read('\n \n')).rejects.toThrow('empty');
});
