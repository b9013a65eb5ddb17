import { expect, inspectScreen, test } from './support/fixtures';
import { button, kpi, restart, text } from './support/phone';

test('exact figures are set against the same days of last year', async ({ server, owner, company, openApp }) => {
  server.setNow('2026-05-12T06:30:00Z');
  const date = (year: number, day: number) => `${year}-05-${String(day).padStart(2, '0')}`;
  for (let day = 1; day <= 14; day++)
    await company.close(date(2025, day), { salesByCategory: { Retail: 100000 }, directCost: 90000 });
  for (let day = 1; day <= 10; day++)
    await company.close(date(2026, day), {
      salesByCategory: { Retail: 110000.05 },
      directCost: 95000,
      interest: 20000,
    });
  const page = await openApp(owner, { company });

  await expect(kpi(page, 'MTD sales')).toContainText(/₹11,00,000\.50.*Up 10%/);
  await expect(kpi(page, 'EBITDA')).toContainText(/₹1,50,000\.50.*Up 50%/);
  await expect(kpi(page, 'Profit before tax')).toContainText(/−₹49,999\.50.*Down ₹1,49,999\.50/);
  await expect(text(page, 'against 1–10 May 2025')).toBeVisible();
  await expect(text(page, '2 days of May not closed')).toBeVisible();
  await inspectScreen(page, 'dashboard');

  const loss = kpi(page, 'Profit before tax').getByText('−₹49,999.50');
  await loss.evaluate((line) => (line.style.fontFamily = 'DejaVu Sans, sans-serif'));
  await expect(loss, 'one line, also in a wide typeface').toHaveJSProperty('clientHeight', 32);

  await button(page, 'Hide figures').click();
  await expect(text(page, '₹')).toHaveCount(0);
});

test('uneven counts of closed days show both counts, and a long figure stays whole on a narrow phone', async ({
  owner,
  company,
  openApp,
}) => {
  await company.close('2025-05-01', 50);
  for (const date of ['2026-05-01', '2026-05-02']) await company.close(date, 9999999999.99);
  const page = await openApp(owner, { company, viewport: { width: 320, height: 640 } });

  await expect(kpi(page, 'YTD sales')).toContainText('Last year ₹50 in 1 day; this year 2 days');
  const figure = kpi(page, 'YTD sales').getByText('₹19,99,99,99,999.98');
  expect(await figure.evaluate((line) => [line.scrollWidth <= line.clientWidth, line.clientHeight])).toEqual([
    true,
    32,
  ]);
  await inspectScreen(page, 'dashboard-narrow');
});

test('offline, cached figures open under their age, and refresh by themselves afterwards', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await company.close('2026-05-03', 1500);
  const page = await openApp(owner, { company });
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
  await company.close('2026-05-04', 999);

  server.switches.offline = true;
  await restart(page);
  await expect(text(page, /Last updated 10 May 2026, 12:0\d pm/)).toBeVisible();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
  await inspectScreen(page, 'dashboard-offline');

  server.switches.offline = false;
  await expect(kpi(page, 'MTD sales')).toContainText('₹2,499');
  await expect(text(page, 'Last updated')).toHaveCount(0);
});

test('with nothing cached, a failure offers a retry', async ({ server, owner, company, openApp }) => {
  server.switches.forbidden = true;
  const page = await openApp(owner, { company });
  await expect(text(page, "You don't have permission for this company")).toBeVisible();
  await inspectScreen(page, 'dashboard-failed');
  server.switches.forbidden = false;
  await button(page, 'Retry').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹0');
});

test("a hotspot's log-in page counts as no connection, and signs nobody out", async ({ owner, company, openApp }) => {
  await company.close('2026-05-03', 1500);
  const page = await openApp(owner, { company });
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
  await page.route(/\/(companies|health)/, (route) =>
    route.fulfill({ status: 401, body: '<h1>Log in to the Wi-Fi</h1>' }),
  );
  await button(page, 'Refresh').click();
  await expect(text(page, 'Last updated')).toBeVisible();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,500');
});

test('a change over unequal counts of closed days names both counts', async ({ owner, company, openApp }) => {
  for (const day of [1, 2, 3, 4, 5]) await company.close(`2025-05-0${day}`, 100);
  for (const day of [1, 2, 4, 5]) await company.close(`2026-05-0${day}`, 110);
  const page = await openApp(owner, { company });
  await expect(kpi(page, 'MTD sales')).toContainText('Down 12%4 days against 5');
  await inspectScreen(page, 'dashboard-fall');
});

test('a clerk is led from the dashboard to a day that was sent back', async ({ owner, company, openApp }) => {
  const clerk = await company.addMember('entry');
  await company.save('2026-04-29', 100, clerk);
  await owner.ok('POST', `${company.dayPath('2026-04-29')}/send-back`, { note: 'Check the till' });
  const page = await openApp(clerk, { company });
  await expect(text(page, '29 Apr came back from the owner')).toBeVisible();
  await button(page, 'Fix').click();
  await expect(text(page, 'Check the till')).toBeVisible();
});
