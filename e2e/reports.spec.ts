import type { Page } from '@playwright/test';
import type { SeededCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, restart, row, tab, text } from './support/phone';

const bars = (page: Page, year: string) => page.getByTestId(`bars ${year}`).locator('path');

async function seedTwoYears(company: SeededCompany) {
  const costs = {
    '2025-04-15': 300,
    '2025-05-15': 350,
    '2026-03-31': 75,
    '2026-04-01': 400,
    '2026-04-30': 100.5,
    '2026-05-03': 250,
  };
  for (const [date, directCost] of Object.entries(costs))
    await company.close(date, { salesByCategory: { Retail: 1000 }, directCost, operatingExpense: 20, consumption: 0 });
  await company.save('2026-05-04', { salesByCategory: {}, directCost: 999 });
}

test('comparing the cost report draws two series, a bar a month (acceptance check 11)', async ({
  owner,
  company,
  openApp,
}) => {
  await seedTwoYears(company);
  const page = await openApp(owner, { company });
  await tab(page, 'Reports').click();
  await expect(row(page, 'Total')).toHaveText('Total₹60');
  await tab(page, 'Cost').click();
  await expect(row(page, 'Apr')).toHaveText('Apr₹500.50');
  await expect(page.getByTestId(/^bars FY/)).toHaveCount(1);

  await page.getByRole('switch', { name: 'Compare with FY 2025-26' }).click();
  await expect(bars(page, 'FY 2026-27')).toHaveCount(2);
  await expect(bars(page, 'FY 2025-26')).toHaveCount(3);
  await expect(row(page, 'May')).toHaveText('May₹350₹250');
  await expect(row(page, 'Mar')).toHaveText('Mar₹75–');
  await expect(row(page, 'Total')).toHaveText('Total₹725₹750.50');
  await inspectScreen(page, 'reports');

  await tab(page, 'Consumption').click();
  await expect(row(page, 'Apr')).toHaveText('Apr₹0₹0');
  await expect(row(page, 'Jun')).toHaveText('Jun––');
});

test('Data View reads an earlier year, and the current one offline', async ({ server, company, openApp }) => {
  await seedTwoYears(company);
  const page = await openApp(await company.addMember('view'), { company, path: '/app/reports' });
  await expect(row(page, 'Apr')).toHaveText('Apr₹40');
  await expect(button(page, 'Next year')).toBeDisabled();
  await button(page, 'Previous year').click();
  await expect(row(page, 'Mar')).toHaveText('Mar₹20');
  await expect(button(page, 'Previous year')).toBeDisabled();

  server.switches.offline = true;
  await restart(page);
  await expect(text(page, /^Last updated/)).toBeVisible();
  await expect(row(page, 'Apr')).toHaveText('Apr₹40');
});

test('a company with no closed day says so, and Data Entry has no reports', async ({ owner, company, openApp }) => {
  const page = await openApp(owner, { company, path: '/app/reports' });
  await expect(text(page, 'No closed days in FY 2026-27')).toBeVisible();

  const clerk = await openApp(await company.addMember('entry'), { company });
  await expect(tab(clerk, 'Daily')).toBeVisible();
  await expect(tab(clerk, 'Reports')).toHaveCount(0);
});
