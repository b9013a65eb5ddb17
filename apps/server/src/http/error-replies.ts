import { InexactTotalError } from '@insights/domain/money';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isLostRace, isStorageFailure } from '../database/failures';
import { ApiError, invalid, overtaken } from '../errors';
import type { Services } from '../services';

/** Fastify's own refusals. Their messages can quote the request, so they are replaced. */
function requestRefusal(status: number): ApiError {
  if (status === 413) return new ApiError(413, 'too_large', 'The request is too large.');
  if (status === 415) return invalid('This route does not take that content type.');
  return invalid('The request could not be read.');
}

function refusalFor(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof InexactTotalError) return new ApiError(400, 'total_too_large', error.message);
  const issue = error.validation?.[0];
  if (issue) return invalid(issue.message ?? error.message, issue.instancePath.slice(1).replaceAll('/', '.'));
  if (error.statusCode && error.statusCode < 500) return requestRefusal(error.statusCode);
  return isLostRace(error) ? overtaken() : undefined;
}

export function errorReplier({
  log,
}: Services): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  // The route's pattern is logged and never the request, which may hold a code or a token.
  function faultFor(error: FastifyError, request: FastifyRequest): ApiError {
    const storageFailed = isStorageFailure(error);
    log(`${request.method} ${request.routeOptions.url} failed: ${storageFailed ? error.message : error.stack}`);
    return storageFailed
      ? new ApiError(503, 'storage_unavailable', 'The server cannot use its database just now. Try again shortly.')
      : new ApiError(500, 'internal', 'Something went wrong on the server.');
  }

  return (error, request, reply) => {
    const { status, code, message, details } = refusalFor(error) ?? faultFor(error, request);
    if (details.retryAfter) reply.header('retry-after', details.retryAfter);
    reply.status(status).send({ error: { code, message, ...details } });
  };
}
