import { expect, inspectScreen, test } from './support/fixtures';
import { button, field, kpi, restart, row, tab, text } from './support/phone';
import { seedCompany } from './support/company';
import { addDay, DAILY, dayRow, enterDay, fillDay, historyOf, shown, total } from './support/records';

const THIRD_OF_MAY = {
  Retail: 1000,
  Wholesale: 500,
  Returns: 100,
  'Direct costs': 400,
  'Operating expenses': 200,
  Consumption: 100,
  Interest: 50,
  Depreciation: 50,
};

test('a closed day makes the KPIs, and a draft does not (acceptance checks 3 and 4)', async ({
  owner,
  company,
  openApp,
}) => {
  const page = await openApp(owner, { company, path: DAILY });
  await addDay(page, '3 May');
  await fillDay(page, THIRD_OF_MAY);
  await expect(total(page, 'Gross sales')).toContainText('₹1,500');
  await expect(total(page, 'Profit before tax')).toContainText('₹600');
  await inspectScreen(page, 'editor');
  await button(page, 'Save draft').click();
  await dayRow(page, 'Sun, 3 May, Draft, ₹1,500').click();
  await button(page, 'Close record').click();
  await expect(dayRow(page, 'Sun, 3 May, Closed')).toBeVisible();

  await enterDay(page, '4 May', 999);
  await expect(dayRow(page, 'Mon, 4 May, Draft, ₹999')).toBeVisible();
  await expect(shown(page, 'month totals')).toContainText('Sales in 1 closed day₹1,500');
  await tab(page, 'Dashboard').click();
  const figures = { 'Net revenue': '₹1,400', EBITDA: '₹700', 'Profit before tax': '₹600', 'MTD sales': '₹1,500' };
  for (const [label, figure] of Object.entries(figures)) await expect(kpi(page, label)).toContainText(figure);

  await tab(page, 'Daily').click();
  await dayRow(page, 'Mon, 4 May').click();
  await fillDay(page, { Wholesale: 1 });
  await button(page, 'Close record').click();
  await tab(page, 'Dashboard').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹2,500');
});

test('a taken date opens its record, and a future one cannot be picked (acceptance check 5)', async ({
  owner,
  company,
  openApp,
}) => {
  await company.save('2026-05-03', 1000);
  await company.close('2026-05-02', 800);
  const page = await openApp(owner, { company, path: DAILY });
  await button(page, 'Add record').click();
  await expect(button(page, 'Monday, 11 May 2026')).toBeDisabled();
  await inspectScreen(page, 'date-picker');
  await button(page, 'Sunday, 3 May 2026, Draft').click();
  await expect(field(page, 'Retail')).toHaveValue('1000');
  await fillDay(page, { Retail: 1200 });
  await button(page, 'Save draft').click();
  await expect(dayRow(page, 'Sun, 3 May, Draft, ₹1,200')).toBeVisible();
  expect((await owner.ok('GET', `${company.path}/records?month=2026-05`)).items).toHaveLength(2);

  await page.goto(new URL('/app/day/2026-05-11', page.url()).href);
  await restart(page);
  await expect(text(page, 'This day has not come yet')).toBeVisible();
});

test('a closed day is read-only, and reopening needs a reason (acceptance check 7)', async ({
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.close('2026-05-03', { salesByCategory: { Retail: 1000, Wholesale: 500 }, directCost: 900 });
  const page = await openApp(owner, { company, path: '/app/day/2026-05-03' });
  await expect(text(page, 'Closed by Demo Owner on 10 May 2026')).toBeVisible();
  await expect(row(page, 'Profit before tax')).toContainText('₹600');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await inspectScreen(page, 'closed');

  await button(page, 'Reopen').click();
  await expect(text(page, 'Sales of ₹1,500 and profit before tax of ₹600 leave the totals')).toBeVisible();
  await field(page, 'Reason').fill('  ');
  await button(page, 'Reopen day').click();
  await expect(text(page, 'Give a reason for reopening this day.')).toBeVisible();
  await inspectScreen(page, 'reopen');
  expect((await owner.ok('GET', company.dayPath('2026-05-03'))).status).toBe('closed');

  await field(page, 'Reason').fill('A bill was missed');
  await button(page, 'Reopen day').click();
  await expect(field(page, 'Retail')).toHaveValue('1000');
  expect((await owner.ok('GET', company.dayPath('2026-05-03'))).status).toBe('draft');
  expect((await clerk.ok('GET', '/notifications')).items[0].type).toBe('record_reopened');
  await button(page, 'Close').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹0');
});

test('the list filters a month, shows it as a calendar and reaches earlier ones', async ({
  owner,
  company,
  openApp,
}) => {
  await company.close('2025-11-20', 4321);
  for (const day of [1, 2, 3, 5, 6]) await company.close(`2026-05-0${day}`, 112300.5 + day);
  await company.save('2026-05-08', { salesByCategory: { Retail: 98000 }, note: 'Power cut after four' });
  await company.save('2026-05-09', 125000);
  await owner.ok('POST', `${company.dayPath('2026-05-09')}/submit`);
  const page = await openApp(owner, { company, path: DAILY });
  await expect(shown(page, 'month totals')).toContainText('₹5,61,519.50');
  await expect(dayRow(page, 'Sun, 10 May, Not entered yet')).toBeVisible();
  await inspectScreen(page, 'daily');

  await page.getByRole('radio', { name: 'Not entered 3' }).click();
  await expect(dayRow(page, '\\w+, \\d+ May')).toHaveCount(3);
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, 'Show as a calendar').click();
  await expect(button(page, 'Saturday, 9 May 2026, Ready to close')).toBeVisible();
  await inspectScreen(page, 'calendar');

  await button(page, 'More for daily records').click();
  await inspectScreen(page, 'daily-menu');
  await button(page, 'Previous year').click();
  await button(page, 'Nov').click();
  await expect(button(page, 'Thursday, 20 November 2025, Closed')).toBeVisible();
});

test('a Data View member reads days and can change none', async ({ company, openApp }) => {
  await company.save('2026-05-09', 700);
  const page = await openApp(await company.addMember('view'), { company, path: DAILY });
  await dayRow(page, 'Sat, 9 May, Draft').waitFor();
  await expect(button(page, 'Add record')).toHaveCount(0);
  await expect(dayRow(page, 'Sun, 10 May')).toHaveCount(0);
  await dayRow(page, 'Sat, 9 May').click();
  await expect(row(page, 'Gross sales')).toContainText('₹700');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('typing survives a restart, a rename and a company switch, and stays with its day', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await seedCompany(server, owner, { name: 'Sample Mills' });
  const page = await openApp(owner, { company, path: DAILY });
  await addDay(page, '9 May');
  await field(page, 'Retail').fill('1,2');
  await field(page, 'Retail').press('Enter');
  await expect(field(page, 'Wholesale')).toBeFocused();
  await page.keyboard.type('75');

  await owner.ok('PATCH', company.path, { renameCategories: { Retail: 'Shop' }, categories: ['Shop'] });
  await restart(page);
  await expect(field(page, 'Shop')).toHaveValue('1,2');
  await expect(field(page, 'Wholesale (removed)')).toHaveValue('75');
  await inspectScreen(page, 'editor-restored');
  await button(page, 'Close').click();

  const switchTo = async (name: string) => {
    await tab(page, 'Dashboard').click();
    await button(page, /switch company$/).click();
    await button(page, new RegExp(`^${name}, Owner`)).click();
    await tab(page, 'Daily').click();
  };
  await switchTo('Sample Mills');
  await expect(dayRow(page, 'Sat, 9 May, Missing')).toBeVisible();
  await switchTo('Sample Traders');
  await dayRow(page, 'Sat, 9 May, Typed, not saved').click();
  await fillDay(page, { Shop: '1,200' });
  await button(page, 'Save draft').click();
  await expect(dayRow(page, 'Sat, 9 May, Draft, ₹1,275$')).toBeVisible();
});

test('a deleted draft leaves a missing day, and its figures in the history', async ({ owner, company, openApp }) => {
  await company.save('2026-05-09', 700);
  const page = await openApp(owner, { company, path: DAILY });
  await dayRow(page, 'Sat, 9 May, Draft').click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await dayRow(page, 'Sat, 9 May, Missing').click();
  await button(page, 'History').click();
  await expect(shown(page, 'history entry').first()).toContainText(/Deleted by Demo Owner.*Retail₹700/);
  expect(await historyOf(company, owner, '2026-05-09')).toEqual(['saved', 'deleted']);
});

test('the largest amounts fit a narrow phone, and a total is red only while it is a loss', async ({
  owner,
  company,
  openApp,
}) => {
  const most = 9_999_999_999.99;
  await company.close('2026-05-09', { salesByCategory: { Retail: most, Wholesale: most }, directCost: most });
  const page = await openApp(owner, { company, path: DAILY, viewport: { width: 320, height: 640 } });
  const expectNoneCut = async (name: string) => {
    await inspectScreen(page, name);
    const edges = await text(page, /^−?₹\d/).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().right));
    expect(Math.max(...edges), name).toBeLessThanOrEqual(320);
  };
  await dayRow(page, 'Sat, 9 May').waitFor();
  await expectNoneCut('narrow-daily');
  await dayRow(page, 'Sat, 9 May').click();
  await row(page, 'EBITDA').waitFor();
  await expectNoneCut('narrow-closed');
  await button(page, 'Close').click();
  await dayRow(page, 'Sun, 10 May').click();
  await fillDay(page, { Retail: 125000.5, 'Direct costs': 140000 });
  await expect(field(page, 'Retail').locator('..')).toContainText('₹1,25,000.50');
  await expect(field(page, 'Retail')).toHaveValue('125000.5');
  await expectNoneCut('narrow-editor');

  const colourOf = (label: string) =>
    total(page, label)
      .getByText('₹')
      .evaluate((one) => getComputedStyle(one).color);
  expect(await colourOf('EBITDA')).not.toBe(await colourOf('Gross sales'));
  await fillDay(page, { 'Direct costs': 1 });
  expect(await colourOf('EBITDA')).toBe(await colourOf('Gross sales'));
});
