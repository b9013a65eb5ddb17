import type { Page } from '@playwright/test';
import { runConnector } from '../apps/connector/test/support/connector-process';
import { startStandInTally } from '../apps/connector/test/support/stand-in-tally';
import { expect, inspectScreen, test } from './support/fixtures';
import { button, restart, row, tab, text } from './support/phone';

const FIGURES = { currentAssets: 5000, fixedAssets: 8000, currentLiabilities: 2000, loans: 3000, otherLiabilities: 0 };
const EMPTY = 'No data synced yet — set up the connector';

const valueOf = (page: Page, label: string) => page.getByTestId(`value ${label}`);

async function copied(page: Page, label: string) {
  await button(page, `Copy ${label}`).click();
  await expect(text(page, `${label} copied`)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Makes a secret, and gives a function that posts figures with it and gives the status. */
async function connectorOf(server, owner, company) {
  const { secret } = await owner.ok('POST', `${company.path}/connector-secret`);
  return (figures: object = {}) =>
    server.client(secret).status('POST', `${company.path}/snapshots`, { ...FIGURES, ...figures });
}

test('the owner sets up the connector, and reads what it took from Tally (acceptance check 8)', async ({
  owner,
  company,
  openApp,
}, testInfo) => {
  const page = await openApp(owner, { company, permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(page, 'Balance sheet').click();
  await expect(text(page, EMPTY)).toBeVisible();
  await inspectScreen(page, 'balance-empty');
  await button(page, 'Open company screen').click();
  await button(page, 'Create secret').click();
  await text(page, 'shown only this once').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'connector-secret');
  const answers: string[] = [];
  for (const label of ['Server address', 'Company ID', 'Connector secret']) answers.push(await copied(page, label));

  const tally = await startStandInTally();
  try {
    const settings = ['--settings', testInfo.outputPath('settings.json')];
    const typed = [...answers, tally.url, '2', ''].join('\n');
    expect(await runConnector(['setup', ...settings], { typed })).toMatchObject({ code: 0 });
    expect(await runConnector(['sync', ...settings], { now: '2026-05-10T06:30:00Z' })).toMatchObject({ code: 0 });
  } finally {
    await tally.close();
  }

  await button(page, 'Close').click();
  for (const [label, amount] of Object.entries({
    'Net worth': '₹7,000',
    'Total assets': '₹13,000',
    'Total liabilities': '₹6,000',
    'Working capital': '₹3,000',
    'Current assets': '₹5,000',
    'Fixed assets': '₹8,000',
    'Current liabilities': '₹2,000',
    Loans: '₹3,000',
    'Other liabilities': '₹1,000',
  }))
    await expect(row(page, label).getByText(amount, { exact: true })).toBeVisible();
  await expect(row(page, 'Net worth')).toContainText('as of 10 May 2026');
  await expect(text(page, /Synced from Tally 10 May 2026, 12:0\d pm/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(answers[2]);
  await expect(text(page, 'copied')).toHaveCount(0);
  await inspectScreen(page, 'balance');
});

test('a secret is shown once, and is replaced only after a question', async ({ server, owner, company, openApp }) => {
  const post = await connectorOf(server, owner, company);
  const page = await openApp(owner, { company, path: '/app/balance-sheet' });
  await button(page, 'Open company screen').click();
  await button(page, 'Replace secret').click();
  await inspectScreen(page, 'connector-replace');
  await button(page, 'Cancel').click();

  server.switches.forbidden = 'writes';
  await button(page, 'Replace secret').click();
  await button(page, 'Replace').click();
  await expect(text(page, "You don't have permission for this company")).toBeVisible();
  server.switches.forbidden = false;
  expect(await post({ asOf: '2099-01-01' }), 'the old secret is still let in').toBe(400);

  await button(page, 'Replace secret').click();
  await button(page, 'Replace').click();
  await expect(valueOf(page, 'Connector secret')).toBeVisible();
  expect(await post()).toBe(401);

  await button(page, 'Close').click();
  await button(page, 'Open company screen').click();
  await expect(button(page, 'Replace secret')).toBeVisible();
  await expect(valueOf(page, 'Connector secret')).toHaveCount(0);
});

test('offline, the last sheet opens under its age, with long figures whole on a narrow phone', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const post = await connectorOf(server, owner, company);
  await post({ currentAssets: 222962422.38, currentLiabilities: 9876543210.5, otherLiabilities: -250 });
  const page = await openApp(owner, { company, path: '/app/balance-sheet', viewport: { width: 320, height: 700 } });
  await expect(row(page, 'Net worth')).toContainText('−₹9,65,35,75,538.12');
  await post();

  server.switches.offline = true;
  await restart(page);
  await expect(text(page, /Last updated 10 May 2026/)).toBeVisible();
  for (const amount of ['−₹9,65,35,75,538.12', '₹22,29,70,422.38', '₹9,87,65,45,960.50'])
    await expect(text(page, amount)).toBeInViewport({ ratio: 1 });
  await inspectScreen(page, 'balance-offline-narrow');

  server.switches.offline = false;
  await expect(row(page, 'Net worth')).toContainText('₹8,000');
  await expect(text(page, 'Last updated')).toHaveCount(0);
});

test('Data View reads the sheet but cannot set it up, and Data Entry has no tab', async ({
  server,
  owner,
  company,
  openApp,
}) => {
  const viewer = await openApp(await company.addMember('view'), { company, path: '/app/balance-sheet' });
  await expect(text(viewer, 'Ask Demo Owner to link this company to Tally.')).toBeVisible();
  await expect(button(viewer, 'Open company screen')).toHaveCount(0);
  const post = await connectorOf(server, owner, company);
  await post();
  await button(viewer, 'Refresh balance sheet').click();
  await expect(row(viewer, 'Net worth')).toContainText('₹8,000');

  const clerk = await openApp(await company.addMember('entry'), { company, path: '/app/balance-sheet' });
  await expect(tab(clerk, 'Daily')).toBeVisible();
  await expect(tab(clerk, 'Balance sheet')).toHaveCount(0);
  await expect(row(clerk, 'Net worth')).toHaveCount(0);
});
