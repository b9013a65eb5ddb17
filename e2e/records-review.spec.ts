import { expect, inspectScreen, test } from './support/fixtures';
import { button, field, kpi, restart, row, tab, text } from './support/phone';
import { DAILY, dayRow, enterDay, fillDay, historyOf, shown, submitted } from './support/records';

const heading = (page: Parameters<typeof button>[0], name: string) => page.getByRole('heading', { name });

test('a clerk submits, the owner sends back, the clerk fixes, and the owner closes, reopens and closes', async ({
  owner,
  company,
  openApp,
}) => {
  const clerkPhone = await openApp(await company.addMember('entry'), { company, path: DAILY });
  await enterDay(clerkPhone, '9 May', 10000, 'Submit for closing');
  await expect(dayRow(clerkPhone, 'Sat, 9 May, Ready to close')).toBeVisible();

  const page = await openApp(owner, { company });
  await expect(tab(page, 'Daily')).toHaveAccessibleName('Daily, 1 to review');
  await button(page, 'Review').click();
  await button(page, 'Review one by one').click();
  await expect(text(page, 'Entered by Shop Clerk on 10 May 2026')).toBeVisible();
  await button(page, 'Send back').click();
  await field(page, 'What needs fixing?').fill('One zero too many');
  await button(page, 'Send back with this note').click();
  await expect(text(page, 'Nothing to review')).toBeVisible();

  await restart(clerkPhone);
  await expect(dayRow(clerkPhone, 'Sat, 9 May, Draft')).toContainText('Sent back: One zero too many');
  await dayRow(clerkPhone, 'Sat, 9 May').click();
  await expect(button(clerkPhone, 'Close record')).toHaveCount(0);
  await fillDay(clerkPhone, { Retail: 1000 });
  await button(clerkPhone, 'Submit for closing').click();
  await expect(dayRow(clerkPhone, 'Sat, 9 May, Ready to close, ₹1,000')).toBeVisible();

  await restart(page);
  await button(page, /^Review Sat, 9 May, ₹1,000/).click();
  await button(page, 'Close record').click();
  await button(page, 'See daily records').click();
  await dayRow(page, 'Sat, 9 May, Closed').click();
  await button(page, 'Reopen').click();
  await field(page, 'Reason').fill('Wholesale was left out');
  await button(page, 'Reopen day').click();
  await fillDay(page, { Wholesale: 250 });
  await button(page, 'Close record').click();

  await dayRow(page, 'Sat, 9 May, Closed, ₹1,250').click();
  await expect(shown(page, 'change Wholesale')).toContainText('₹0 → ₹250');
  await button(page, 'History').click();
  await expect(shown(page, 'history entry').first()).toContainText('Changed since the earlier close');
  await expect(shown(page, 'change Retail').first()).toContainText('₹10,000 → ₹1,000');
  await inspectScreen(page, 'history');
  expect(await historyOf(company, owner, '2026-05-09')).toEqual(
    'saved submitted sent_back saved submitted closed reopened saved closed'.split(' '),
  );
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await tab(page, 'Dashboard').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,250');
});

test('a review flags odd lines, refuses changed figures, and goes on to the next day', async ({
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  const friday = (retail: number, directCost = 9000) => ({
    salesByCategory: { Retail: retail, Wholesale: 8000 },
    directCost,
    operatingExpense: 2500,
  });
  for (const date of ['2026-04-17', '2026-04-24', '2026-05-01']) await company.close(date, friday(12000));
  await submitted(company, clerk, '2026-05-08', { ...friday(120000), note: 'Busy evening' });
  await submitted(company, clerk, '2026-05-09', 500);

  const page = await openApp(owner, { company, path: '/app/review' });
  await button(page, 'Review Fri, 8 May, ₹1,28,000, 1 unusual line').click();
  await expect(row(page, 'Retail')).toContainText(/Usual Friday ₹12,000.*High/);
  await expect(row(page, 'Wholesale')).not.toContainText('High');
  await inspectScreen(page, 'review-day');

  await company.save('2026-05-08', friday(12500), clerk);
  await button(page, 'Close record').click();
  await expect(shown(page, 'change Retail')).toContainText('₹1,20,000 → ₹12,500');
  await inspectScreen(page, 'review-changed');
  expect((await owner.ok('GET', company.dayPath('2026-05-08'))).status).toBe('draft');
  await button(page, 'Look again').click();
  await expect(text(page, 'In line with a usual Friday')).toBeVisible();
  await button(page, 'Close record').click();

  await expect(heading(page, 'Sat, 9 May 2026')).toBeVisible();
  await button(page, 'Close record').click();
  await expect(text(page, 'Nothing to review')).toBeVisible();
});

test('ticked days close together, with a result for each', async ({ server, owner, company, openApp }) => {
  const clerk = await company.addMember('entry');
  for (const day of [6, 7, 8]) await submitted(company, clerk, `2026-05-0${day}`, day * 100);
  const page = await openApp(owner, { company, path: '/app/review' });
  await button(page, 'Tick all').click();
  await inspectScreen(page, 'review-queue');

  server.switches.offline = true;
  await button(page, 'Close 3 days').click();
  await expect(shown(page, 'result 2026-05-08')).toContainText('Closing needs a connection');
  server.switches.offline = false;
  await button(page, 'Done').click();

  await submitted(company, clerk, '2026-05-07', 7000);
  await button(page, 'Close 3 days').click();
  await expect(heading(page, '2 of 3 days closed')).toBeVisible();
  await expect(shown(page, 'result 2026-05-07')).toContainText(/Not closed.*₹700 → ₹7,000/);
  await inspectScreen(page, 'review-results');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹1,400');
  await expect(text(page, '1 day ready to close')).toBeVisible();
});

test("the owner's own edit does not close over figures that they have not seen", async ({
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.save('2026-05-09', 100, clerk);
  const page = await openApp(owner, { company, path: '/app/day/2026-05-09' });
  await fillDay(page, { Wholesale: 40 });
  await company.save('2026-05-09', 300, clerk);
  await button(page, 'Close record').click();
  await expect(page.getByRole('dialog')).toContainText('₹100 → ₹300');
  expect(await historyOf(company, owner, '2026-05-09')).toEqual(['saved', 'saved']);

  await button(page, 'Look again').click();
  await expect(field(page, 'Wholesale')).toHaveValue('40');
  await fillDay(page, { Retail: 300 });
  await button(page, 'Close record').click();
  await expect(kpi(page, 'MTD sales')).toContainText('₹340');
});

test('figures that reach an untouched editor in the background are shown before the day closes', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.save('2026-05-09', 100, clerk);
  const page = await openApp(owner, { company, path: DAILY });
  await dayRow(page, 'Sat, 9 May, Draft, ₹100').waitFor();
  await company.save('2026-05-09', 300, clerk);
  server.switches.delayMs = 500;
  await dayRow(page, 'Sat, 9 May').click();
  await expect(field(page, 'Retail')).toHaveValue('300');
  server.switches.delayMs = 0;

  await button(page, 'Close record').click();
  await expect(page.getByRole('dialog')).toContainText('₹100 → ₹300');
  expect(await historyOf(company, owner, '2026-05-09')).toEqual(['saved', 'saved']);
  await button(page, 'Look again').click();
  await button(page, 'Close record').click();
  await expect(dayRow(page, 'Sat, 9 May, Closed, ₹300')).toBeVisible();
});

test('closing several days asks about one that looks like a slip', async ({ owner, company, openApp }) => {
  const clerk = await company.addMember('entry');
  for (const friday of ['04-17', '04-24', '05-01']) await company.close(`2026-${friday}`, 800);
  await submitted(company, clerk, '2026-05-07', 700);
  await submitted(company, clerk, '2026-05-08', 8000);
  const statusOfFriday = async () => (await owner.ok('GET', company.dayPath('2026-05-08'))).status;
  const page = await openApp(owner, { company, path: '/app/review' });
  await text(page, '1 unusual line').waitFor();
  await button(page, 'Tick all').click();
  await button(page, 'Close 2 days').click();
  await expect(shown(page, 'row Fri, 8 May')).toContainText('₹8,000');
  await inspectScreen(page, 'review-unusual');
  await button(page, 'Close only the rest').click();
  await button(page, 'Done').click();
  expect([await historyOf(company, owner, '2026-05-07'), await statusOfFriday()]).toEqual([
    ['saved', 'submitted', 'closed'],
    'draft',
  ]);

  await button(page, 'Tick all').click();
  await button(page, 'Close 1 day').click();
  await button(page, 'Close anyway').click();
  await expect.poll(statusOfFriday).toBe('closed');
});

test("a clerk takes the owner's correction into a half-typed day, and keeps the rest", async ({
  owner,
  company,
  openApp,
}) => {
  const clerk = await company.addMember('entry');
  await company.save('2026-05-08', 333_330, clerk);
  const page = await openApp(clerk, { company, path: '/app/day/2026-05-08' });
  await fillDay(page, { Wholesale: 50, Note: 'Late bill' });
  await company.save('2026-05-08', 33_333);
  await restart(page);
  await expect(shown(page, 'change Retail')).toContainText('₹3,33,330 → ₹33,333');
  await inspectScreen(page, 'editor-changed');
  await button(page, 'Use their changes').click();
  await expect(text(page, 'while you were typing')).toHaveCount(0);
  await button(page, 'Save draft').click();
  await expect
    .poll(() => owner.ok('GET', company.dayPath('2026-05-08')))
    .toMatchObject({ salesByCategory: { Retail: 33_333, Wholesale: 50 }, note: 'Late bill' });
});
