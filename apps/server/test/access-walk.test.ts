import type { RouteOptions } from 'fastify';
import { expect, test } from 'vitest';
import { addCompany, itemsOf, sales, scenario, startServer, type World } from './support/scenario';

const CALLERS = ['nobody', 'connector', 'stranger', 'revoked', 'view', 'entry', 'owner'] as const;
type Caller = (typeof CALLERS)[number];

const EVERYONE = CALLERS;
const SIGNED_IN = ['stranger', 'revoked', 'view', 'entry', 'owner'] as const;
const MEMBERS = ['view', 'entry', 'owner'] as const;
const EDITORS = ['entry', 'owner'] as const;
const READERS = ['view', 'owner'] as const;
const OWNER = ['owner'] as const;

interface Step {
  allowed: readonly Caller[];
  body?: unknown;
  query?: string;
  headers?: Record<string, string>;
  /** What a signed-in caller who is not allowed gets, where that is not 403. */
  refusal?: number;
  /** What an allowed caller gets, where this walk cannot give them a 2xx. */
  admitted?: number;
  /** Runs before each caller's turn. */
  prepare?: (caller: Caller) => Promise<unknown>;
}

const C = '/companies/:companyId';
const R = `${C}/records/:date`;
const SNAPSHOT = { currentAssets: 1, fixedAssets: 1, currentLiabilities: 1, loans: 1, otherLiabilities: 1 };

async function createCast(world: World) {
  const { server, owner, member, invite } = world;
  const revoked = await member('entry', 'revoked');
  await owner.ok('DELETE', `${world.C}/members/${revoked.user.id}`);
  const stranger = await server.signIn('stranger@example.com');
  await addCompany(stranger);
  const connector = server.client((await owner.ok('POST', `${world.C}/connector-secret`)).secret);
  const [view, entry] = [await member('view'), await member('entry')];
  const callers = { nobody: server.client(), connector, stranger, revoked, view, entry, owner };
  const params: Record<string, string> = {
    companyId: world.id,
    date: '2026-05-03',
    userId: (await member('view', 'subject')).user.id,
    inviteId: (await invite('first@example.com')).body.id,
  };
  return { callers, params };
}

/** Every route, in an order in which each leaves what the next needs. */
function stepsFor(world: World, { callers, params }: Awaited<ReturnType<typeof createCast>>): Record<string, Step> {
  const { server, invite, id } = world;
  const wrongCode = { contact: 'other@example.com', code: '000000' };
  const closing = { version: 0 };
  const codeRequest = { contact: '' };
  const freshContact = async (caller: Caller) => (codeRequest.contact = `${caller}.second@example.com`);
  return {
    'GET /health': { allowed: EVERYONE },
    'GET /openapi.json': { allowed: EVERYONE },
    'GET /server-info': { allowed: EVERYONE },
    'POST /auth/code': { allowed: EVERYONE, body: codeRequest, prepare: freshContact },
    'POST /auth/verify': { allowed: EVERYONE, body: wrongCode, admitted: 401 },
    'GET /me': { allowed: SIGNED_IN },
    'PATCH /me': { allowed: SIGNED_IN, body: { displayName: 'Someone' } },
    'POST /me/contact/code': { allowed: SIGNED_IN, body: codeRequest, prepare: freshContact },
    'POST /me/contact': { allowed: SIGNED_IN, body: wrongCode, admitted: 400 },
    'GET /companies': { allowed: SIGNED_IN },
    'POST /companies': { allowed: SIGNED_IN, body: { name: 'Own', categories: ['Retail'] } },
    [`PATCH ${C}`]: { allowed: OWNER, body: { name: 'Renamed' } },

    [`PUT ${R}`]: { allowed: EDITORS, body: sales(1) },
    [`POST ${R}/submit`]: { allowed: EDITORS },
    [`GET ${C}/records`]: { allowed: MEMBERS },
    [`GET ${R}`]: { allowed: MEMBERS },
    [`GET ${R}/history`]: { allowed: MEMBERS },
    [`GET ${C}/review`]: { allowed: OWNER },
    [`POST ${R}/send-back`]: { allowed: OWNER, body: { note: 'Check' } },
    [`DELETE ${R}`]: {
      allowed: EDITORS,
      prepare: (caller) => callers[caller].send('PUT', world.day(params.date), sales(1)),
    },
    [`POST ${R}/close`]: {
      allowed: OWNER,
      body: closing,
      prepare: async () => (closing.version = (await world.save(params.date, 1)).version),
    },
    [`POST ${R}/reopen`]: { allowed: OWNER, body: { reason: 'Typo' } },

    [`GET ${C}/dashboard`]: { allowed: MEMBERS },
    [`GET ${C}/trends`]: { allowed: MEMBERS },
    [`GET ${C}/monthly`]: { allowed: READERS, query: '?report=cost' },
    [`POST ${C}/import`]: {
      allowed: OWNER,
      body: 'Date,Retail\n2026-04-01,1',
      headers: { 'content-type': 'text/csv' },
    },
    [`GET ${C}/import-template`]: { allowed: OWNER },
    [`GET ${C}/export`]: { allowed: READERS },
    [`POST ${C}/snapshots`]: { allowed: ['connector'], body: SNAPSHOT, refusal: 401 },
    [`GET ${C}/snapshots/latest`]: { allowed: READERS },

    'POST /invites': { allowed: OWNER, body: { email: 'guest@example.com', role: 'view', companyIds: [id] } },
    'POST /invites/:inviteId/resend': { allowed: OWNER, refusal: 404 },
    'DELETE /invites/:inviteId': {
      allowed: OWNER,
      refusal: 404,
      prepare: async (caller) => (params.inviteId = (await invite(`for.${caller}@example.com`)).body.id),
    },
    'GET /team': { allowed: SIGNED_IN },
    'GET /team/log': { allowed: SIGNED_IN },
    'PUT /team/members/:userId': { allowed: OWNER, body: { access: [{ companyId: id, role: 'entry' }] } },
    [`PATCH ${C}/members/:userId`]: { allowed: OWNER, body: { role: 'view' } },
    [`DELETE ${C}/members/:userId`]: { allowed: OWNER },

    'GET /notifications': { allowed: SIGNED_IN },
    'POST /notifications/read': { allowed: SIGNED_IN },
    'GET /notification-prefs': { allowed: SIGNED_IN },
    'PUT /notification-prefs': { allowed: SIGNED_IN, body: { enabledTypes: [] } },
    'PUT /push-token': { allowed: SIGNED_IN, body: { token: 'device', platform: 'ios' } },

    [`POST ${C}/connector-secret`]: { allowed: OWNER },
    'POST /auth/sign-out': { allowed: SIGNED_IN },
    'DELETE /me': {
      allowed: SIGNED_IN,
      body: { companyNames: ['Own', 'Renamed', 'Sample Traders'] },
      prepare: async (caller) =>
        'user' in callers[caller] && (callers[caller] = await server.signIn(`${caller}@example.com`)),
    },
  };
}

function expectedStatus(step: Step, caller: Caller): number | 'ok' {
  if (step.allowed.includes(caller)) return step.admitted ?? 'ok';
  return caller === 'nobody' || caller === 'connector' ? 401 : (step.refusal ?? 403);
}

const registered = new Set<string>();
const noteRoute = ({ method, url }: RouteOptions) => void (method !== 'HEAD' && registered.add(`${method} ${url}`));

scenario(
  'every route admits the callers that it should, and no others',
  async (world) => {
    const cast = await createCast(world);
    const steps = stepsFor(world, cast);
    expect(Object.keys(steps).sort()).toEqual([...registered].sort());

    for (const [route, step] of Object.entries(steps)) {
      for (const caller of CALLERS) {
        await step.prepare?.(caller);
        const [method, pattern] = route.split(' ');
        const url = pattern.replace(/:(\w+)/g, (_, name) => cast.params[name]) + (step.query ?? '');
        const status = await cast.callers[caller].status(method, url, step.body, step.headers);
        expect(status < 300 ? 'ok' : status, `${route} as ${caller}`).toBe(expectedStatus(step, caller));
      }
    }
  },
  { extend: (app) => app.addHook('onRoute', noteRoute) },
);

scenario("a company that is not yours looks like one that doesn't exist", async ({ server, C: theirs }) => {
  const stranger = await server.signIn('stranger@example.com');
  const refusalAt = async (route: string) => {
    const { status, body, headers } = await stranger.send('GET', `${route}/dashboard`);
    return [status, body, headers.get('x-company-role'), headers.get('etag')];
  };
  const refusal = await refusalAt(theirs);
  expect(refusal[0]).toBe(403);
  for (const route of ['/companies/none', '/companies/%00', "/companies/'%20or%201=1"])
    expect(await refusalAt(route)).toEqual(refusal);
});

scenario("nothing of another owner's shows through a shared member", async ({ server, owner, member, C: own }) => {
  const clerk = await member('entry', 'clerk');
  const rival = await server.signIn('rival@example.com', 'Rival Owner');
  const theirs = await addCompany(rival, { name: 'Rival Stores', categories: ['Rival Goods'] });
  for (const email of ['clerk@example.com', 'rival.guest@example.com'])
    await rival.ok('POST', '/invites', { email, role: 'view', companyIds: [theirs.id] });
  expect(await itemsOf(clerk, '/companies')).toHaveLength(2);
  await theirs.close('2026-05-03', { salesByCategory: { 'Rival Goods': 4242.42 } });
  await theirs.dashboard();

  const reports = ['records', 'review', 'dashboard', 'trends', 'records/2026-05-03/history'];
  for (const route of [
    '/companies',
    '/team',
    '/team/log',
    '/notifications',
    ...reports.map((name) => `${own}/${name}`),
  ])
    expect(JSON.stringify(await owner.ok('GET', route))).not.toMatch(
      new RegExp(`rival|4242\\.42|${theirs.id}|${rival.user.id}`, 'i'),
    );
  expect(await clerk.ok('GET', '/team')).toEqual({ members: [], invites: [] });
});

test('a route that does not say who may call it stops the server from starting', async () => {
  const starting = startServer({
    extend: (app) => app.register(async (scope) => scope.get('/unguarded', () => 'open')),
  });
  await expect(starting).rejects.toThrow('/unguarded must say who may call it');
});
