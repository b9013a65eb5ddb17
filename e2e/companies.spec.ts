import { seedCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, field, kpi, restart, text } from './support/phone';

test('switching company changes the figures, and is remembered', async ({ server, owner, company, openApp }) => {
  const second = await seedCompany(server, owner, { name: 'Export House', currency: 'USD' });
  await company.close('2026-05-03', 123456);
  await second.close('2026-05-03', 123456);
  const page = await openApp(owner);
  await button(page, /^Sample Traders, Owner/).click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,23,456');

  await button(page, 'Sample Traders, switch company').click();
  await inspectScreen(page, 'companies');
  await button(page, /^Export House, Owner/).click();
  await expect(kpi(page, 'MTD sales')).toContainText('$123,456');
  await restart(page);
  await expect(kpi(page, 'MTD sales')).toContainText('$123,456');
});

test('someone whose access has ended is told that nothing is shared', async ({ owner, company, openApp }) => {
  const clerk = await company.addMember('entry');
  await owner.ok('DELETE', `${company.path}/members/${clerk.user.id}`);
  const page = await openApp(clerk, { company });
  await expect(text(page, 'No companies shared with you yet')).toBeVisible();
  await expect(button(page, 'New company')).toHaveCount(0);
});

test('bad input gets a message at its field, and leaving asks first', async ({ owner, openApp }) => {
  const page = await openApp(owner, { path: '/app/new-company' });
  await field(page, 'Category 1').fill('Retail');
  await button(page, 'Add category').click();
  await field(page, 'Category 2').fill(' RETAIL');
  await button(page, 'Create company').click();
  await expect(page.getByRole('alert')).toHaveText(['A company name is needed.', '"RETAIL" is listed twice.']);

  await button(page, 'Close').click();
  await inspectScreen(page, 'discard');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Category 2')).toHaveValue(' RETAIL');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'Create your first company')).toBeVisible();
});

test('renaming a category keeps its history, and removing one keeps its sales', async ({ owner, company, openApp }) => {
  await company.close('2026-05-03', { salesByCategory: { Retail: 60, Wholesale: 40 } });
  const page = await openApp(owner, { company, path: '/app/edit-company' });
  await expect(button(page, /^Currency/)).toBeDisabled();
  await field(page, 'Category 1').fill('Counter');
  await button(page, 'Remove Wholesale').click();
  await expect(text(page, 'Past sales in Wholesale stay in every total')).toBeVisible();
  await button(page, 'Financial year starts in: April').click();
  await inspectScreen(page, 'choose-month');
  await page.getByRole('radio', { name: 'January' }).click();
  await inspectScreen(page, 'edit-company');
  await button(page, 'Save company').click();

  await expect(page.getByRole('heading', { name: 'FY 2026', exact: true })).toBeVisible();
  await expect(kpi(page, 'MTD sales')).toContainText('₹100');
  expect((await owner.ok('GET', company.dayPath('2026-05-03'))).salesByCategory).toEqual({
    Counter: 60,
    Wholesale: 40,
  });
});
