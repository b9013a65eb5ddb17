import { existsSync } from 'node:fs';
import { databaseLocationOf } from './database/open';
import { sendersFor } from './delivery/transports';
import { createServer, type Server } from './server';
import type { Settings } from './settings';

interface ServeOptions {
  printCodes: boolean;
  webRoot: string;
}

/** Starts the server that the settings describe, and stops it cleanly on Ctrl+C or a service manager's signal. */
export async function serve(settings: Settings, { printCodes, webRoot }: ServeOptions): Promise<Server> {
  const senders = sendersFor(settings, printCodes);
  const server = await createServer({
    database: databaseLocationOf(settings),
    senders,
    publicUrl: settings.PUBLIC_URL,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxies: settings.TRUST_PROXY,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
  });
  const url = await server.listen(settings.HOST, settings.PORT).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  server.scheduleJobs();

  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (closing ??= server.close()));

  console.log(`Business Insights is running at ${url}`);
  if (senders.printed) console.log('Sign-in codes and invitations will appear here.');
  return server;
}
