import { roleAllows, type Ability, type Role } from '@insights/domain/roles';
import { idSchema } from '@insights/domain/schemas/common';
import type { FastifyContextConfig, FastifyReply, FastifyRequest } from 'fastify';
import { keepSessionAlive, SESSION_LIFE_MS } from '../auth/sessions';
import { prepared, type Arg } from '../database/prepared';
import type { CompanyRow } from '../database/tables';
import { ApiError, noPermission, notSignedIn } from '../errors';
import type { Api } from '../http/api';
import type { Throttle } from '../http/rate-limit';
import { hashOf } from '../identifiers';
import type { Services } from '../services';

/**
 * Who may call a route. `open` skips the gate and the rate limit; `anyone` needs no token; an ability
 * needs a role that has it in the company named by `:companyId`.
 */
export type RouteAccess = 'open' | 'anyone' | 'signedIn' | 'connector' | Ability;

export type CompanyFacts = Pick<CompanyRow, 'id' | 'fyStartMonth' | 'timeZone' | 'categories' | 'dataVersion'>;

/** A user whom the gate let into a company for one ability. */
export interface Admission {
  userId: string;
  role: Role;
  ability: Ability;
  company: CompanyFacts;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  /** Each is set only on the routes whose access implies it. */
  interface FastifyRequest {
    /** The hash of the bearer token or connector secret, once it has proved valid. */
    credentialHash: string;
    userId: string;
    admission: Admission;
  }
}

const findCaller = prepared((db, arg: Arg<{ tokenHash: string; companyId: string }>) =>
  db
    .selectFrom('sessions')
    .leftJoin('memberships', (join) =>
      join.on('memberships.companyId', '=', arg('companyId')).onRef('memberships.userId', '=', 'sessions.userId'),
    )
    .leftJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['sessions.userId', 'lastUsedAt', 'role'])
    .select(['companies.id', 'fyStartMonth', 'timeZone', 'categories', 'dataVersion'])
    .where('tokenHash', '=', arg('tokenHash')),
);

export function wrongSecret(): ApiError {
  return new ApiError(401, 'wrong_secret', 'The connector secret is not the current one for this company.');
}

function credentialsOf(request: FastifyRequest): { tokenHash: string; companyId: string } {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { companyId } = request.params as { companyId?: string };
  return { tokenHash: hashOf(token), companyId: companyId ? (idSchema.safeParse(companyId).data ?? '') : '' };
}

async function admitConnector({ db }: Services, request: FastifyRequest): Promise<ApiError | undefined> {
  const { tokenHash, companyId } = credentialsOf(request);
  const company = await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .where('connectorSecretHash', '=', tokenHash)
    .executeTakeFirst();
  if (!company) return wrongSecret();
  request.credentialHash = tokenHash;
  return undefined;
}

async function admitUser(
  services: Services,
  request: FastifyRequest,
  access: 'signedIn' | Ability,
): Promise<ApiError | undefined> {
  const credentials = credentialsOf(request);
  const [caller] = await findCaller(services.db, credentials);
  if (!caller || caller.lastUsedAt + SESSION_LIFE_MS <= services.now()) return notSignedIn();
  const { userId, lastUsedAt, role, ...company } = caller;
  request.credentialHash = credentials.tokenHash;
  request.userId = userId;
  await keepSessionAlive(services, credentials.tokenHash, lastUsedAt);

  if (access === 'signedIn') return undefined;
  if (!role || !roleAllows(role, access)) return noPermission();
  request.admission = { userId, role, ability: access, company: company as CompanyFacts };
  return undefined;
}

/** Every route passes here before its body is read. One that names no access cannot be registered. */
export function installGate(app: Api, services: Services, throttle: Throttle | undefined): void {
  for (const field of ['credentialHash', 'userId', 'admission']) app.decorateRequest(field);

  app.addHook('onRoute', (route) => {
    const config: FastifyContextConfig = route.config ?? {};
    const { access } = config;
    if (!access) throw new Error(`${route.url} must say who may call it, in config.access.`);
    if (access === 'open') return;

    const gate = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
      let refusal: ApiError | undefined;
      if (access === 'connector') refusal = await admitConnector(services, request);
      else if (access !== 'anyone') refusal = await admitUser(services, request, access);
      await throttle?.(request, config);
      if (refusal) throw refusal;
      // From this the app learns of a change of role at its next contact.
      if (request.admission) reply.header('x-company-role', request.admission.role);
    };
    route.onRequest = [gate, ...[route.onRequest ?? []].flat()];
  });
}
