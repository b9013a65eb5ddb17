import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { sampleFigures } from '../demo/figures';
import { SAMPLE_COMPANIES } from '../demo/samples';
import { seedDemo } from '../demo/seed';
import { DEMO, scratchFolder, serveProgram } from './support/program';
import { startGateway, startMailServer } from './support/receivers';
import { addCompany, itemsOf, rolesOf, startServer } from './support/scenario';

const NOW = '2026-05-10T06:30:00Z';

test('the demo has an account for each role, two years of growing trade, and days left to work on', async () => {
  const file = path.join(scratchFolder(), 'demo.db');
  await seedDemo(file, Date.parse(NOW));
  const server = await startServer({ database: { file }, now: NOW });
  const owner = await server.signIn('owner@example.com');

  expect(Object.values(await rolesOf(await server.signIn('clerk@example.com')))).toEqual(['entry', 'entry']);
  expect(Object.values(await rolesOf(await server.signIn('accountant@example.com')))).toEqual(['view', 'view', 'view']);

  const companies = await itemsOf(owner, '/companies');
  expect(companies.map(({ firstRecordDate }) => firstRecordDate)).toEqual(Array(3).fill('2024-05-10'));
  for (const { id } of companies) {
    const { netRevenue, profitBeforeTax } = await owner.ok('GET', `/companies/${id}/dashboard`);
    expect(netRevenue.value).toBeGreaterThan(netRevenue.previous);
    expect(profitBeforeTax.value).toBeGreaterThan(0);
    expect((await owner.ok('GET', `/companies/${id}/snapshots/latest`)).netWorth).toBeGreaterThan(0);
  }

  const shop = companies.find(({ name }) => name === 'Sample Supermart');
  const may = await itemsOf(owner, `/companies/${shop.id}/records`);
  expect(may.map(({ date, status, submittedAt }) => `${date.slice(8)} ${submittedAt ? 'ready' : status}`).join()).toBe(
    '01 closed,03 closed,04 closed,05 closed,06 closed,07 ready,08 ready,09 ready,10 draft',
  );
  expect(may.filter(({ updatedAt }) => Date.parse(updatedAt) > Date.parse(NOW))).toEqual([]);
});

test('sample days repeat exactly, and follow the week and the festive season', () => {
  const [shop] = SAMPLE_COMPANIES;
  const salesOn = (date: string) => sampleFigures(shop, date, 0).salesByCategory;
  expect(salesOn('2026-02-01')).toEqual(salesOn('2026-02-01'));
  expect(salesOn('2026-02-01').Groceries).toBeGreaterThan(salesOn('2026-02-03').Groceries);
  expect(salesOn('2026-11-01')['Sweets and snacks']).toBeGreaterThan(2 * salesOn('2026-02-01')['Sweets and snacks']);
});

test('the demo keeps to its own folder, sends nothing, and keeps what is entered', async () => {
  const [inbox, gateway] = [await startMailServer(), await startGateway()];
  const settings = {
    DATA_DIR: scratchFolder(),
    DATABASE_URL: gateway.url.replace('http', 'postgres'),
    SMTP_URL: inbox.url,
    SMS_GATEWAY_URL: gateway.url,
    PUSH_GATEWAY_URL: gateway.url,
  };
  const first = await serveProgram(settings, { entry: DEMO });
  const owner = await first.signIn('owner@example.com');
  await first.signIn('+12025550123');
  await addCompany(owner);
  expect(await owner.ok('GET', '/server-info')).toEqual({ printsCodes: true, pushes: false });
  expect(first.output).toMatch(/Data Entry +clerk@example.com/);
  await first.kill();

  const second = await serveProgram(settings, { entry: DEMO });
  expect(await itemsOf(second.client(owner.token), '/companies')).toHaveLength(4);
  expect([...inbox.mails, ...gateway.taken]).toEqual([]);
  expect(readdirSync(settings.DATA_DIR)).toEqual(['demo']);
});
