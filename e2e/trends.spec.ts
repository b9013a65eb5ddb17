import type { Page } from '@playwright/test';
import { seedCompany, type SeededCompany } from './support/company';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, field, restart, row, text } from './support/phone';

const TRENDS = '/app/trends';

const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const toggle = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const readout = (page: Page) => page.getByTestId('readout');
const headline = (page: Page) => readout(page).getByTestId('headline');
const legend = (page: Page, label: string) => page.getByTestId(`legend ${label}`);
const line = (page: Page, label: string) => page.getByTestId(`line ${label}`);
const curve = (page: Page, label: string) => line(page, label).locator('path').first();
const sales = (Retail: number, Wholesale: number) => ({ salesByCategory: { Retail, Wholesale } });

/** This week is 4 to 10 May: closed, missing, a closed zero, a draft, closed, closed, missing. */
async function seedTwoWeeks(company: SeededCompany) {
  await company.close('2026-04-27', sales(800, 200));
  await company.close('2026-04-28', sales(5000, 0));
  await company.close('2026-05-01', sales(100_000, 24_000));
  await company.close('2026-05-04', sales(1000, 500));
  await company.close('2026-05-06', sales(0, 0));
  await company.save('2026-05-07', 999);
  await company.close('2026-05-08', sales(90_000.5, 45_999.5));
  await company.close('2026-05-09', sales(300, 100));
}

async function showWeek(page: Page) {
  await chip(page, '7 days').click();
  await expect(readout(page)).toContainText('of 7 days closed');
}

/** A point on the chart, over a label of its bottom axis. */
async function pointOver(page: Page, label: string) {
  const box = (await page.getByTestId('plot').getByText(label, { exact: true }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y - 80 };
}

async function tapDay(page: Page, weekday: string) {
  const { x, y } = await pointOver(page, weekday);
  await page.touchscreen.tap(x, y);
}

/** A real touch, so that the browser itself decides between the chart and scrolling. */
async function putFinger(page: Page, start: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  let at = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  return {
    async moveTo(to: typeof start) {
      for (const part of [0.2, 0.4, 0.6, 0.8, 1]) {
        const point = { x: at.x + (to.x - at.x) * part, y: at.y + (to.y - at.y) * part };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
      at = to;
    },
    lift: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

test('a tap reads a day exactly, tells gaps from zero, moves nothing, and leads to the record', async ({
  owner,
  company,
  openApp,
}) => {
  await seedTwoWeeks(company);
  await company.close('2026-04-08', sales(600, 100));
  const page = await openApp(owner, { company });
  await expect(page.getByTestId('trend card')).toContainText('₹2,67,900');
  await page.getByTestId('trend card').click();
  await showWeek(page);
  await expect(headline(page)).toHaveText('₹1,37,900');
  await expect(page.getByTestId('plot')).toContainText('1.5L');
  expect((await curve(page, 'Total').getAttribute('d'))!.replace(/[^A-Y]/g, '')).toBe('MMML');
  const place = await page.getByRole('slider').boundingBox();

  await tapDay(page, 'Tue');
  await expect(headline(page)).toHaveText('No record');
  await expect(button(page, 'Add record')).toBeVisible();
  await tapDay(page, 'Wed');
  await expect(headline(page)).toHaveText('₹0');
  await tapDay(page, 'Thu');
  await expect(headline(page)).toHaveText('Draft, not closed');
  expect(await page.getByRole('slider').boundingBox()).toEqual(place);
  await tapDay(page, 'Fri');
  await expect(readout(page)).toContainText('Fri, 8 May');
  await expect(headline(page)).toHaveText('₹1,36,000');
  await expect(readout(page)).toContainText('Up 9.7% against Fri, 1 May');
  await expect(readout(page)).toContainText('Was ₹1,24,000');
  await expect(legend(page, 'Retail')).toContainText('₹90,000.50 66%');
  await expect(legend(page, 'Wholesale')).toContainText('₹45,999.50 34%');
  expect(await page.getByRole('slider').boundingBox()).toEqual(place);
  await inspectScreen(page, 'trends');
  await chip(page, '30 days').click();
  await expect(readout(page)).toContainText('₹700 on Wed, 8 Apr');
  await expect(readout(page)).not.toContainText('%');

  await button(page, 'Open record').click();
  await expect(page).toHaveURL(/app\/day\/2026-05-08/);
});

test('reopening a day takes it off the chart, and closing it puts it back', async ({ owner, company, openApp }) => {
  await seedTwoWeeks(company);
  const page = await openApp(owner, { company, path: TRENDS });
  await showWeek(page);
  await tapDay(page, 'Sat');
  await button(page, 'Open record').click();
  await button(page, 'Reopen').click();
  await field(page, 'Reason').fill('A bill was missed');
  await button(page, 'Reopen day').click();
  await expect(field(page, 'Retail')).toHaveValue('300');
  await button(page, 'Close').click();
  await expect(headline(page)).toHaveText('Draft, not closed');

  await button(page, 'Open record').click();
  await field(page, 'Retail').fill('350');
  await button(page, 'Close record').click();
  await expect(headline(page)).toHaveText('₹450');
});

test('a draft that is still on this phone reads as a draft', async ({ owner, company, openApp }) => {
  await seedTwoWeeks(company);
  const page = await openApp(owner, { company, path: TRENDS });
  await showWeek(page);
  await page.context().setOffline(true);
  await tapDay(page, 'Tue');
  await button(page, 'Add record').click();
  await field(page, 'Retail').fill('350');
  await button(page, 'Save draft').click();
  await expect(headline(page)).toHaveText('Draft, not closed');
  await expect(button(page, 'Open record')).toBeVisible();
});

test('a sideways drag moves the cursor, and an upward one scrolls the page', async ({ owner, company, openApp }) => {
  await seedTwoWeeks(company);
  const page = await openApp(owner, { company, path: TRENDS });
  await showWeek(page);
  const drag = await putFinger(page, await pointOver(page, 'Wed'));
  await drag.moveTo(await pointOver(page, 'Sat'));
  await expect(headline(page)).toHaveText('₹400');
  await drag.moveTo({ ...(await pointOver(page, 'Mon')), x: 2 });
  await expect(headline(page)).toHaveText('₹1,500');
  await drag.lift();
  await page.getByRole('slider').press('ArrowRight');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Tuesday, 5 May 2026: No record.');
  await button(page, 'Show the whole period').click();
  await expect(headline(page)).toHaveText('₹1,37,900');

  const start = await pointOver(page, 'Thu');
  const swipe = await putFinger(page, start);
  await swipe.moveTo({ x: start.x, y: start.y - 250 });
  await swipe.lift();
  await expect.poll(async () => (await pointOver(page, 'Thu')).y).toBeLessThan(start.y - 100);
});

test('the summary, comparisons, legend, bars, table and earlier periods agree', async ({ owner, company, openApp }) => {
  await seedTwoWeeks(company);
  await company.close('2025-05-10', sales(250, 250));
  const page = await openApp(owner, { company, path: TRENDS });
  await showWeek(page);
  await expect(row(page, 'Average a closed day')).toContainText('₹34,475');
  await expect(row(page, 'Best day')).toContainText('Fri, 8 May₹1,36,000');
  await expect(row(page, 'Change')).toContainText('2 days closed in both periodsUp 10%');
  await expect(text(page, 'Wholesale moved sales most: up ₹22,299.50, with total sales up ₹12,500.')).toBeVisible();
  await chip(page, 'Last year').click();
  await expect(row(page, 'Change')).toContainText('1 day closed in both periodsDown 20%');
  await expect(curve(page, 'Last year')).toHaveAttribute('stroke-dasharray', /4/);

  await toggle(page, '7-day average').click();
  await expect(line(page, '7-day average')).toBeAttached();
  await toggle(page, 'Wholesale').click();
  await expect(line(page, 'Wholesale')).not.toBeAttached();
  await toggle(page, 'Wholesale').click();
  await button(page, 'Show stacked bars').click();
  await expect(page.getByTestId(/^bars /)).toHaveCount(2);

  await button(page, 'Show table').click();
  await expect(button(page, /^Monday, 4 May 2026/)).toContainText('₹1,500₹1,000₹500–₹43,500');
  await expect(button(page, /^Thursday, 7 May 2026/)).toContainText('Draft, not closed');
  await inspectScreen(page, 'trends-table');
  await button(page, 'Show chart').click();

  await expect(button(page, 'Next period')).toBeDisabled();
  await button(page, 'Previous period').click();
  await expect(headline(page)).toHaveText('₹1,30,000');
  await expect(text(page, '27 Apr – 3 May 2026')).toBeVisible();
  await button(page, 'Previous period').click();
  await expect(text(page, 'No closed days in this period')).toBeVisible();
  await button(page, 'Next period').click();
  await button(page, 'Next period').click();
  await expect(headline(page)).toHaveText('₹1,37,900');
});

test('a category keeps its colour and stays chosen, through a restart and a rename', async ({
  server,
  owner,
  openApp,
}) => {
  const categories = Array.from({ length: 8 }, (_, slot) => `Counter ${slot + 1}`);
  const company = await seedCompany(server, owner, { categories });
  const salesByCategory = Object.fromEntries(categories.map((name, slot) => [name, 100 * (slot + 1)]));
  await company.close('2026-05-09', { salesByCategory });
  await owner.ok('PATCH', company.path, { categories: categories.slice(0, 7) });
  const page = await openApp(owner, { company, path: TRENDS });
  await expect(legend(page, 'Other (3)')).toContainText('₹600 17%');
  await expect(legend(page, 'Counter 8 (removed)')).toContainText('₹800 22%');
  const colour = (await curve(page, 'Counter 7').getAttribute('stroke'))!;

  await showWeek(page);
  await page.getByTestId('category Counter 7').click();
  await expect(headline(page)).toHaveText('₹700');
  await expect(headline(page)).toBeInViewport();
  await owner.ok('PATCH', company.path, { renameCategories: { 'Counter 7': 'किराना' } });
  await restart(page);
  await expect(chip(page, 'किराना')).toBeChecked();
  await expect(chip(page, '7 days')).toBeChecked();
  await expect(curve(page, 'किराना')).toHaveAttribute('stroke', colour);
});

test('with no cache a failure offers a retry, and with one every range opens offline', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  await seedTwoWeeks(company);
  const page = await openApp(owner, { company, path: TRENDS });
  await expect(headline(page)).toHaveText('₹2,67,900');

  server.switches.offline = true;
  await restart(page);
  await expect(text(page, /^Last updated 10 May 2026/)).toBeVisible();
  await showWeek(page);
  await expect(headline(page)).toHaveText('₹1,37,900');
  await inspectScreen(page, 'trends-offline');
  await button(page, 'Previous period').click();
  await expect(text(page, 'Could not load this')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  server.switches.offline = false;
  await expect(headline(page)).toHaveText('₹1,30,000');
});

test('an empty period leads to the last closed day', async ({ owner, company, openApp }) => {
  await company.close('2019-10-08', 538);
  await company.save('2026-05-09', 999);
  const page = await openApp(owner, { company, path: TRENDS });
  await expect(text(page, 'This period has 1 draft')).toBeVisible();
  await inspectScreen(page, 'trends-empty');
  await button(page, 'Last closed day: 8 Oct 2019').click();
  await expect(headline(page)).toHaveText('₹538');
  await expect(text(page, '9 Sep – 8 Oct 2019')).toBeVisible();
});

test('on a small phone, a day in crores and the chart fit one screen, and a gap moves nothing', async ({
  server,
  owner,
  openApp,
}) => {
  const categories = Array.from({ length: 20 }, (_, slot) => `Counter ${slot + 1}`);
  const company = await seedCompany(server, owner, { categories });
  await company.close('2026-05-08', {
    salesByCategory: Object.fromEntries(categories.map((name) => [name, 999_999.99])),
  });
  const page = await openApp(owner, { company, path: TRENDS, viewport: { width: 320, height: 640 } });
  const plot = page.getByTestId('plot');
  await showWeek(page);
  await readout(page).evaluate((element) => element.scrollIntoView());
  await tapDay(page, 'Fri');
  await expect(legend(page, 'Other (15)')).toContainText('₹1,49,99,999.85');
  for (const part of [button(page, 'Open record'), plot]) await expect(part).toBeInViewport({ ratio: 0.99 });
  await inspectScreen(page, 'trends-narrow');

  const place = await plot.boundingBox();
  await tapDay(page, 'Sat');
  await expect(headline(page)).toHaveText('No record');
  expect(await plot.boundingBox()).toEqual(place);
});
