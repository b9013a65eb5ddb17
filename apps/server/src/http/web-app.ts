import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { Api } from './api';

// react-native-web writes its styles inline, and the icon font is declared in one of them.
const CONTENT_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

function setHeaders(reply: FastifyReply, file: string): void {
  reply.headers({
    'cache-control': CONTENT_HASH.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
    'content-security-policy': CONTENT_POLICY,
    'referrer-policy': 'no-referrer',
  });
}

export async function serveWebApp(app: Api, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false, setHeaders });
  const options = { config: { access: 'open' }, schema: { hide: true } } as const;
  for (const page of ['/', '/app', '/app/*']) app.get(page, options, (_request, reply) => reply.sendFile('index.html'));
  app.get<{ Params: { '*': string } }>('/*', options, (request, reply) => reply.sendFile(`/${request.params['*']}`));
}
