import { setTimeout as sleep } from 'node:timers/promises';
import { normaliseContact } from '@insights/domain/contact';
import type { User } from '@insights/domain/schemas/account';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { IN_MEMORY } from '../../src/database/sqlite';
import type { Letter } from '../../src/delivery/senders';
import { noPermission } from '../../src/errors';
import type { Api } from '../../src/http/api';
import { createServer, type ServerOptions } from '../../src/server';
import { clientFor, type Client } from './client';

export interface Switches {
  delayMs: number;
  /** API calls, /health among them, fail as a dead network does. The web app's files are still served. */
  offline: boolean;
  /** A 403 for every call on a company and every change to the team; with 'writes', reads still work. */
  forbidden: boolean | 'writes';
  /** The next write is applied, and its reply never arrives. */
  loseNextReply: boolean;
}

export interface StandInOptions extends Partial<Omit<ServerOptions, 'now'>> {
  now?: string;
}

export type SignedIn = Client & { token: string; user: User };
export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

const isWrite = ({ method }: FastifyRequest) => method !== 'GET' && method !== 'HEAD';

// Browsers quietly repeat a request whose connection just closes, so this sends bytes that are not HTTP.
const breakConnection = (reply: FastifyReply) => reply.raw.socket?.end('no reply here\r\n\r\n');

function isForbidden(request: FastifyRequest, { forbidden }: Switches) {
  if (isWrite(request)) return forbidden && /^\/(companies\/|invites|team)/.test(request.url);
  return forbidden === true && request.url.startsWith('/companies/');
}

function wireSwitches(app: Api, switches: Switches) {
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.schema?.hide) return;
    if (switches.delayMs > 0) await sleep(switches.delayMs);
    if (switches.offline) breakConnection(reply.hijack());
    else if (isForbidden(request, switches)) throw noPermission();
  });
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (!switches.loseNextReply || !isWrite(request)) return done();
    switches.loseNextReply = false;
    breakConnection(reply);
  });
}

/** The real server in this process, on an in-memory database and a free loopback port. Timed jobs run on request. */
export async function startStandIn({ now = '2026-05-10T06:30:00Z', ...options }: StandInOptions = {}) {
  const switches: Switches = { delayMs: 0, offline: false, forbidden: false, loseNextReply: false };
  const messages: Letter[] = [];
  const keep = async (letter: Letter) => void messages.push(letter);

  // Counted from the monotonic clock, which a test's fake Date does not move.
  let clockOffset = 0;
  const setNow = (instant: string) => void (clockOffset = Date.parse(instant) - performance.now());

  setNow(now);
  const server = await createServer({
    database: { file: IN_MEMORY },
    senders: { mail: keep, text: keep, printed: false },
    rateLimitPerMinute: 0,
    ...options,
    now: () => Math.round(performance.now() + clockOffset),
    extend(app) {
      wireSwitches(app, switches);
      options.extend?.(app);
    },
  });
  const url = await server.listen('127.0.0.1', 0);

  /** The latest code sent to a contact, however it is spelt. */
  function codeFor(contact: string): string {
    const codes = messages
      .filter(({ to }) => to === normaliseContact(contact))
      .map(({ subject }) => /\d{6}/.exec(subject));
    const code = codes.filter(Boolean).at(-1)?.[0];
    if (!code) throw new Error(`No code was sent to ${contact}.`);
    return code;
  }

  async function signIn(contact: string, displayName?: string): Promise<SignedIn> {
    const nobody = clientFor(url);
    await nobody.ok('POST', '/auth/code', { contact });
    const { token, user } = await nobody.ok('POST', '/auth/verify', { contact, code: codeFor(contact) });
    const client = clientFor(url, token);
    return { ...client, token, user: displayName ? await client.ok('PATCH', '/me', { displayName }) : user };
  }

  async function close() {
    const closing = server.close();
    server.app.server.closeAllConnections();
    await closing;
  }

  const { services, runJobs } = server;
  const client = (token?: string) => clientFor(url, token);
  return { url, services, setNow, runJobs, messages, codeFor, switches, signIn, client, close };
}
