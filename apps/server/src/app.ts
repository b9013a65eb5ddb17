import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { installGate } from './access/gate';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { companyRoutes } from './companies/routes';
import { absent } from './errors';
import type { Api } from './http/api';
import { errorReplier } from './http/error-replies';
import { describeApi } from './http/openapi';
import { createThrottle } from './http/rate-limit';
import { serveWebApp } from './http/web-app';
import { inviteRoutes } from './invites/routes';
import { notificationRoutes } from './notifications/routes';
import { recordReadRoutes } from './records/read-routes';
import { recordWriteRoutes } from './records/write-routes';
import { reportRoutes } from './reports/routes';
import type { Services } from './services';
import { snapshotRoutes } from './snapshots/routes';
import { spreadsheetRoutes } from './spreadsheets/routes';
import { teamRoutes } from './team/routes';
import { MINUTE_MS, toInstant } from './time';

const BODY_LIMIT_BYTES = 128 * 1024;

const FEATURES = [
  authRoutes,
  accountRoutes,
  companyRoutes,
  recordReadRoutes,
  recordWriteRoutes,
  reportRoutes,
  inviteRoutes,
  teamRoutes,
  notificationRoutes,
  snapshotRoutes,
  spreadsheetRoutes,
];

export interface HttpOptions {
  rateLimitPerMinute: number;
  /** Proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Called before any route exists, for hooks that must see them all. */
  extend?: (app: Api) => void;
}

function addCommonHeaders(app: Api, { now }: Services): void {
  app.addHook('onRequest', ({ headers }, reply, done) => {
    // `no-store` keeps figures out of the HTTP cache, which signing out could not erase.
    reply.headers({
      'x-server-time': toInstant(now()),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    // HTTP clients label even an empty body, and Fastify would refuse it as unreadable.
    const isEmpty = (headers['content-length'] ?? '0') === '0' && !headers['transfer-encoding'];
    if (isEmpty) delete headers['content-type'];
    done();
  });
}

export async function buildApp(services: Services, options: HttpOptions): Promise<Api> {
  const replyWithError = errorReplier(services);
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: options.trustedProxies?.length ? options.trustedProxies : false,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    // Given here, Zod's compilers spare Fastify from loading its own. The option's type allows only those.
    schemaController: {
      compilersFactory: { buildValidator: () => validatorCompiler, buildSerializer: () => serializerCompiler } as never,
    },
  }).withTypeProvider<ZodTypeProvider>();
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(absent('There is no such route.')));

  addCommonHeaders(app, services);
  options.extend?.(app);
  installGate(app, services, await createThrottle(app, options.rateLimitPerMinute));
  await describeApi(app);

  app.get('/health', { config: { access: 'open' }, schema: { summary: 'Answers while the server runs' } }, () => ({
    status: 'ok',
  }));
  for (const addRoutes of FEATURES) addRoutes(app, services);
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  return app;
}
