import path from 'node:path';
import { launchBrowser, newPhone } from '../bench/support/browser';
import { withDemoServer } from '../bench/support/demo-server';
import { deviceState, typePin } from '../e2e/support/phone';
import { ROOT } from './lib/commands.mjs';
import { buildIfStale } from './lib/freshness.mjs';

const SCREENS = {
  dashboard: '/',
  daily: '/app/daily',
  editor: '/app/day/2026-05-10',
  review: '/app/review',
  trends: '/app/trends',
  reports: '/app/reports',
  'balance-sheet': '/app/balance-sheet',
  team: '/app/team',
};

await buildIfStale();
await withDemoServer(async (server) => {
  const owner = await server.signIn('owner@example.com');
  const { items } = await owner.ok('GET', '/companies');
  const shop = items.find(({ name }: { name: string }) => name === 'Sample Supermart');
  const browser = await launchBrowser();
  const page = await newPhone(browser, server.services.now(), deviceState(server.url, owner, shop.id));
  for (const [name, address] of Object.entries(SCREENS)) {
    await page.goto(server.url + address);
    await typePin(page);
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: path.join(ROOT, 'docs', 'images', `${name}.png`) });
  }
  await browser.close();
});
