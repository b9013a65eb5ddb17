import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { tooOften } from '../errors';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    sendsCode?: boolean;
  }
}

/** Texts cost money, and the limit for each contact does not stop one sender from trying many contacts. */
const CODES_PER_HOUR = 100;

/** Counts a request, and throws once its sender is over the limit. */
export type Throttle = (request: FastifyRequest, route: FastifyContextConfig) => Promise<void>;

// Only a token that proved valid has a count of its own, or made-up ones would each get a fresh allowance.
const senderOf = (request: FastifyRequest): string => request.credentialHash ?? normalizeIP(request.ip);

/** Undefined when the limit is switched off. */
export async function createThrottle(app: Api, perMinute: number): Promise<Throttle | undefined> {
  if (perMinute === 0) return undefined;
  await app.register(rateLimit, { global: false });

  function limiter(max: number, timeWindow: number, problem: string): (request: FastifyRequest) => Promise<void> {
    const count = app.createRateLimit({ max, timeWindow, keyGenerator: senderOf });
    return async (request) => {
      const limit = await count(request);
      if (!limit.isAllowed && limit.isExceeded) throw tooOften(problem, limit.ttl);
    };
  }

  const limitRequests = limiter(perMinute, MINUTE_MS, 'Too many requests.');
  const limitCodes = limiter(CODES_PER_HOUR, HOUR_MS, 'Too many codes were asked for from here.');
  return async (request, route) => {
    await limitRequests(request);
    if (route.sendsCode) await limitCodes(request);
  };
}
