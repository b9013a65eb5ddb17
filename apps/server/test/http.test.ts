import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { addCompany, outcome, sales, startServer } from './support/scenario';

const JSON_TYPE = { 'content-type': 'application/json' };
const SCRIPT = `static/entry-${'0123456789abcdef'.repeat(2)}.js`;

async function startWithWebApp(options = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'insights-web-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const webRoot = path.join(folder, 'web');
  mkdirSync(path.join(webRoot, 'static'), { recursive: true });
  const files = {
    '../private.txt': 'private',
    'index.html': '<script src="/entry.js"></script>',
    [SCRIPT]: 'start()',
    [`${SCRIPT}.br`]: brotliCompressSync('start()'),
    [`${SCRIPT}.gz`]: gzipSync('start()'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(webRoot, name), content);
  return startServer({ webRoot, ...options });
}

test("the web app's pages are one file, revalidated, under a strict policy", async () => {
  const visitor = (await startWithWebApp()).client();
  for (const page of ['/', '/app', '/app/daily/2026-05-03?from=list']) {
    const { body, headers } = await visitor.send('GET', page);
    expect(body).toContain('<script');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
  }
});

test('a hashed file is sent compressed and kept for a year', async () => {
  const visitor = (await startWithWebApp()).client();
  for (const encoding of ['br', 'gzip']) {
    const { body, headers } = await visitor.send('GET', `/${SCRIPT}`, undefined, { 'accept-encoding': encoding });
    expect([body, headers.get('content-encoding')]).toEqual(['start()', encoding]);
    expect(headers.get('cache-control')).toContain('immutable');
  }
});

test('nothing outside the web build is served', async () => {
  const visitor = (await startWithWebApp()).client();
  expect(outcome(await visitor.send('GET', '/missing.js'))).toBe('404 not_found');
  expect(outcome(await visitor.send('POST', '/missing'))).toBe('404 not_found');
  for (const route of [
    '/..%2fprivate.txt',
    '/static/..%5c..%5cprivate.txt',
    '/%00',
    '/%zz',
    '/static',
    `/${'a'.repeat(999)}`,
  ]) {
    const { status, body } = await visitor.send('GET', route);
    expect([status, typeof body.error.message], route).toEqual([expect.toBeOneOf([400, 404]), 'string']);
  }
});

test("every reply carries the server's time, and no API reply may be stored", async () => {
  const nobody = (await startServer()).client();
  for (const route of ['/health', '/me', '/missing']) {
    const { headers } = await nobody.send('GET', route);
    expect(headers.get('x-server-time')).toMatch(/^2026-05-10T06:3.*Z$/);
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

test('a body that is unreadable or too large is refused, and an empty one is not', async () => {
  const owner = await (await startServer()).signIn('owner@example.com');
  const R = (await addCompany(owner)).day('2026-05-03');
  const put = async (body: unknown, headers = {}) => outcome(await owner.send('PUT', R, body, headers));
  expect(await put('{"salesByCategory":', JSON_TYPE)).toBe('400 invalid');
  expect(await put('{"salesByCategory":{"__proto__":{}}}', JSON_TYPE)).toBe('400 invalid');
  expect(await put('['.repeat(50_000) + ']'.repeat(50_000), JSON_TYPE)).toBe('400 invalid');
  expect(await put('<sales/>', { 'content-type': 'text/xml' })).toBe('400 invalid');
  expect(await put(undefined)).toBe('400 invalid');
  expect(await put(sales(1, { note: 'x'.repeat(140_000) }))).toBe('413 too_large');
  await owner.ok('PUT', R, sales(1));
  expect(await owner.status('POST', `${R}/submit`, '', JSON_TYPE)).toBe(200);
  expect(await owner.status('DELETE', R, undefined, JSON_TYPE)).toBe(204);
});

test('requests are limited by token, and by address for anyone without a valid one', async () => {
  const server = await startWithWebApp({ rateLimitPerMinute: 6 });
  const [owner, clerk] = [await server.signIn('owner@example.com'), await server.signIn('clerk@example.com')];
  const statuses = [];
  for (let count = 0; count < 7; count++) statuses.push(await owner.status('GET', '/me'));
  expect(statuses).toEqual([...Array(6).fill(200), 429]);
  expect(await clerk.status('GET', '/me')).toBe(200);

  const guess = (token: string) =>
    server.client(token).send('GET', '/me', undefined, { 'x-forwarded-for': `192.0.2.${token}` });
  const guesses = [await guess('1'), await guess('2'), await guess('3')];
  expect(guesses.map(outcome)).toEqual(['401 not_signed_in', '401 not_signed_in', '429 too_often']);
  expect(Number(guesses[2].headers.get('retry-after'))).toBeGreaterThan(0);
  for (const route of ['/health', '/']) expect(await server.client().status('GET', route)).toBe(200);
});

test('one address cannot have codes sent to any number of contacts', async () => {
  const server = await startServer({ rateLimitPerMinute: 600 });
  for (let count = 0; count < 105; count++)
    await server.client().send('POST', '/auth/code', { contact: `guest${count}@example.com` });
  expect(server.messages).toHaveLength(100);
  expect(await server.client().status('GET', '/server-info')).toBe(200);
});

test('behind a trusted proxy, each client has its own count', async () => {
  const nobody = (await startServer({ rateLimitPerMinute: 1, trustedProxies: ['127.0.0.1'] })).client();
  const from = (address: string) => nobody.status('GET', '/server-info', undefined, { 'x-forwarded-for': address });
  expect([await from('192.0.2.1'), await from('192.0.2.2'), await from('192.0.2.9, 192.0.2.1')]).toEqual([
    200, 200, 429,
  ]);
});

test('the OpenAPI description has the routes, their schemas and who may call them', async () => {
  const { paths } = await (await startServer()).client().ok('GET', '/openapi.json');
  const save = paths['/companies/{companyId}/records/{date}'].put;
  expect(save.requestBody.content['application/json'].schema.required).toEqual(['salesByCategory']);
  expect(Object.keys(save.responses)).toEqual(['200', '409', 'default']);
  expect(save.security).toEqual([{ session: [] }]);
  expect(paths['/companies/{companyId}/snapshots'].post.security).toEqual([{ connector: [] }]);
  expect(paths['/auth/code'].post.security).toEqual([]);
});

test("the stand-in's switches refuse the API and spare the web app", async () => {
  const server = await startWithWebApp();
  const owner = await server.signIn('owner@example.com');
  const { C, day } = await addCompany(owner);
  const readAndWrite = async () => [
    await owner.status('GET', `${C}/records`),
    await owner.status('PUT', day('2026-05-03'), sales(1)),
  ];
  server.switches.forbidden = 'writes';
  expect(await readAndWrite()).toEqual([200, 403]);
  server.switches.forbidden = true;
  expect(await readAndWrite()).toEqual([403, 403]);
  server.switches.offline = true;
  await expect(owner.send('GET', '/health')).rejects.toThrow();
  expect(await owner.status('GET', '/')).toBe(200);
});
