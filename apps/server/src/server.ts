import type { AddressInfo } from 'node:net';
import { buildApp, type HttpOptions } from './app';
import { engineOf, openDatabase, type DatabaseLocation } from './database/open';
import { transactionsOn } from './database/transactions';
import { createCourier } from './delivery/courier';
import type { Senders } from './delivery/senders';
import { messageOf, SetupError } from './errors';
import type { Api } from './http/api';
import { createTimedJobs } from './jobs/timed-jobs';
import type { Services } from './services';
import { MINUTE_MS } from './time';

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 100;

export interface ServerOptions extends HttpOptions {
  database: DatabaseLocation;
  senders: Senders;
  publicUrl?: string;
  now?: () => number;
  log?: (line: string) => void;
}

export interface Server {
  app: Api;
  services: Services;
  /** Resolves with the address to open. */
  listen: (host: string, port: number) => Promise<string>;
  /** Runs the timed jobs and sends what is due, once. */
  runJobs: () => Promise<void>;
  /** Does so now and then every minute. */
  scheduleJobs: () => void;
  /** Lets requests and messages in hand finish, then closes the database. */
  close: () => Promise<void>;
}

async function listen(app: Api, host: string, port: number): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the other program, or set PORT.`
        : `Cannot listen on ${host}, port ${port}: ${messageOf(error)}`,
    );
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

/** A kept-alive connection would hold the server open after its last reply, so each is closed as it falls idle. */
async function drain(app: Api): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { senders, publicUrl, now = () => Date.now(), log = console.error } = options;
  const db = await openDatabase(options.database);
  const courier = createCourier({ db, now, senders, log });
  const transact = transactionsOn(db, engineOf(options.database));
  const services: Services = { db, transact, now, senders, courier, publicUrl, log };
  const app = await buildApp(services, options);
  const jobs = createTimedJobs(services);
  let schedule: NodeJS.Timeout | undefined;

  async function runJobs(): Promise<void> {
    await jobs.run();
    await courier.deliverDue();
  }

  return {
    app,
    services,
    listen: (host, port) => listen(app, host, port),
    runJobs,
    scheduleJobs() {
      schedule = setInterval(runJobs, MINUTE_MS);
      void runJobs();
    },
    async close() {
      clearInterval(schedule);
      await Promise.all([drain(app), jobs.stop(), courier.stop()]);
      await db.destroy();
    },
  };
}
