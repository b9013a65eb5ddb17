import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, kpi, row, text } from './support/phone';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function pickFile(page: Page, contents: string | Buffer, name = 'Sales book.csv') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /Choose a(nother)? file$/)
    .last()
    .click();
  await (await choosing).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

async function download(page: Page, buttonName: string | RegExp) {
  const downloading = page.waitForEvent('download');
  await button(page, buttonName).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function importAs(page: Page, days: string, status: 'closed days' | 'drafts') {
  await button(page, `Import ${days}`).click();
  await button(page, `Import as ${status}`).click();
  await expect(text(page, `${days} imported`)).toBeVisible();
}

test('an owner answers the questions, makes a column a category, and sees the figures', async ({
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company });
  await button(page, 'Import past days').click();
  await button(page, 'Choose a file').waitFor();
  await inspectScreen(page, 'import-start');
  await company.close('2026-05-02', 5);
  await pickFile(
    page,
    [
      'Sample Traders: daily sales',
      'Date;RETAIL;किराना;Direct cost;Weather',
      '03/04/2026;₹1,23,000.50;200;400;Dry',
      '02/05/2026;999;9;-;Rain',
      '03/05/2026;10.005;50;-;Rain',
      'Total;1,24,009.51;259;400;',
    ].join('\r\n'),
  );

  await expect(text(page, 'Is "03/04/2026" 3 Apr 2026 or 4 Mar 2026?')).toBeVisible();
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await radio(page, 'Day first, as in 31/03/2026').click();
  await page.getByRole('checkbox', { name: 'Round each to two decimals' }).click();
  await expect(text(page, 'किराना and Weather')).toBeVisible();
  await button(page, 'किराना: Ignore').click();
  await inspectScreen(page, 'import-meanings');
  await radio(page, 'New category: किराना').click();

  await expect(row(page, 'April 2026')).toContainText('₹1,23,200.50');
  await expect(row(page, 'May 2026')).toContainText('₹60.01');
  await expect(text(page, '1 day skipped, with a record already')).toBeVisible();
  await text(page, '2 new days').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'import-preview');
  await button(page, 'Import 2 days').click();
  await inspectScreen(page, 'import-status');
  await button(page, 'Import as closed days').click();
  await expect(text(page, 'Added to your categories: किराना.')).toBeVisible();
  await inspectScreen(page, 'import-result');
  await button(page, 'Done').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹65.01');
  await expect(kpi(page, 'YTD sales')).toContainText('₹1,23,265.51');
});

test('amounts are left out only by consent, and columns that are added together are named', async ({
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: '/app/import' });
  await pickFile(page, 'S.No,Date,Retail,Sweets,Mithai,Tips\n1,2026-05-01,1000,200,30,4');
  await expect(text(page, 'The amounts under "Sweets", "Mithai" and "Tips"')).toBeVisible();
  await inspectScreen(page, 'import-unplaced');
  await button(page, 'Sweets: Ignore').click();
  await radio(page, 'New category: Sweets').click();
  await expect(row(page, 'Gross sales')).toContainText('₹1,200');
  await button(page, 'Mithai: Ignore').click();
  await expect(page.getByRole('radio', { name: /^New category/ })).toHaveCount(1);
  await radio(page, 'Sales: Sweets').click();

  await expect(text(page, 'Added together as Sweets')).toBeVisible();
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Import without them' }).click();
  await importAs(page, '1 day', 'closed days');
  expect((await owner.ok('GET', company.dayPath('2026-05-01'))).salesByCategory).toEqual({ Retail: 1000, Sweets: 230 });
});

test('problems name their rows and stop the import, and a corrected file goes in', async ({
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: '/app/import', viewport: { width: 320, height: 640 } });
  await pickFile(page, '');
  await expect(text(page, 'The file is empty.')).toBeVisible();

  const sales = (amount: string) =>
    `Date,Category,Amount\n2026-05-01,Retail,${amount}\n2026-05-01,Sweets,20\n2026-05-02,Snacks,30`;
  await pickFile(page, sales('ten'));
  await expect(text(page, 'Row 2: Amount has "ten".')).toBeVisible();
  await expect(button(page, 'Fix the problems to import')).toBeDisabled();
  await inspectScreen(page, 'import-problems');

  await pickFile(page, sales('10'));
  await expect(text(page, '2 problems to fix first')).toBeVisible();
  await button(page, 'Add all 2 as new categories').click();
  await importAs(page, '2 days', 'drafts');
  expect(await owner.ok('GET', company.dayPath('2026-05-01'))).toMatchObject({
    status: 'draft',
    salesByCategory: { Retail: 10, Sweets: 20 },
  });
});

test('without a connection the file is kept, and a lost reply imports nothing twice', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: '/app/import' });
  await button(page, 'Choose a file').waitFor();
  server.switches.offline = true;
  await pickFile(page, 'Date,Retail\n2026-05-01,10');
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await inspectScreen(page, 'import-offline');
  server.switches.offline = false;
  await button(page, 'Try again').click();

  await button(page, 'Import 1 day').click();
  server.switches.loseNextReply = true;
  await button(page, 'Import as closed days').click();
  await button(page, 'Try again').click();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  expect((await owner.ok('GET', `${company.dayPath('2026-05-01')}/history`)).items).toHaveLength(1);
});

test("the template has the company's columns", async ({ owner, company, openApp }) => {
  const page = await openApp(owner, { company, path: '/app/import' });
  const { name, bytes } = await download(page, /^CSV template/);
  expect(name).toBe('Sample Traders template.csv');
  expect(bytes.toString()).toContain('Date,Sales: Retail,Sales: Wholesale,Returns,');
});

test('a Data View member exports a range, and the workbook imports to the same values', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await company.close('2026-03-31', 100);
  await company.close('2026-04-20', { salesByCategory: { Retail: 1.13 }, note: '=1+1' });
  await company.save('2026-05-03', 300);
  const page = await openApp(await company.addMember('view'), { company, path: '/app/export' });
  await expect(button(page, 'From: 31 Mar 2026')).toBeVisible();
  await inspectScreen(page, 'export');
  const workbook = await download(page, 'Export');

  await radio(page, 'FY 2026-27').click();
  await button(page, 'To: 10 May 2026').click();
  await button(page, 'Saturday, 2 May 2026').click();
  await radio(page, 'CSV file').click();
  const csv = await download(page, 'Export');
  expect(csv.name).toBe('Sample Traders 2026-04-01 to 2026-05-02.csv');
  expect(csv.bytes.toString().match(/^2026-\d\d-\d\d/gm)).toEqual(['2026-04-20']);

  const copy = await seedCompany(server, owner, { name: 'Copy' });
  const ownerPage = await openApp(owner, { company: copy, path: '/app/import' });
  await pickFile(ownerPage, workbook.bytes, workbook.name);
  await importAs(ownerPage, '3 days', 'closed days');
  expect(await owner.ok('GET', copy.dayPath('2026-04-20'))).toMatchObject({
    status: 'closed',
    salesByCategory: { Retail: 1.13 },
    note: '=1+1',
  });
  expect((await owner.ok('GET', copy.dayPath('2026-05-03'))).status).toBe('draft');
});

test('a Data Entry member can neither import nor export', async ({ company, openApp }) => {
  const clerk = await company.addMember('entry');
  for (const path of ['/app/import', '/app/export'])
    await expect(text(await openApp(clerk, { company, path }), "You don't have permission")).toBeVisible();
});

test("a refused export shows the server's reason", async ({ server, owner, company, openApp }) => {
  await company.close('2026-05-03', 100);
  const page = await openApp(owner, { company, path: '/app/export' });
  await expect(button(page, 'From: 3 May 2026')).toBeVisible();
  server.switches.forbidden = true;
  await button(page, 'Export').click();
  await expect(text(page, "You don't have permission for this company")).toBeVisible();
});
