import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { tooOften } from '../errors';
import { MINUTE_MS } from '../time';
import type { Api } from './api';

/** Counts a request, and throws once its sender is over the limit. */
export type Throttle = (request: FastifyRequest) => Promise<void>;

// Only a token that proved valid has a count of its own, or made-up ones would each get a fresh allowance.
const senderOf = (request: FastifyRequest): string => request.credentialHash ?? normalizeIP(request.ip);

/** Undefined when the limit is switched off. */
export async function createThrottle(app: Api, perMinute: number): Promise<Throttle | undefined> {
  if (perMinute === 0) return undefined;
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({ max: perMinute, timeWindow: MINUTE_MS, keyGenerator: senderOf });
  return async (request) => {
    const limit = await count(request);
    if (!limit.isAllowed && limit.isExceeded) throw tooOften('Too many requests.', limit.ttl);
  };
}
