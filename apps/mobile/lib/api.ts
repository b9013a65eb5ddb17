import { errorSchema } from '@insights/domain/schemas/common';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod';
import { SERVER_URL } from '@/constants/config';
import { ApiError, NO_CONNECTION, type ErrorDetail } from './api-error';

const TIMEOUT_MS = 15_000;

/** What a request showed about the server, whoever sent it. */
export interface Contact {
  path: string;
  /** The token that was sent. */
  token: string | undefined;
  /** 0 when no reply came. */
  status: number;
  serverTime: number | undefined;
  /** The caller's role in the company that the path names. */
  companyRole: string | undefined;
}

export interface Request extends Pick<
  AxiosRequestConfig,
  'params' | 'signal' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** In the wire's form: amounts go through their schema's `encode` first. */
  body?: unknown;
  contentType?: string;
  /** In place of the signed-in user's. */
  token?: string;
}

const listeners = new Set<(contact: Contact) => void>();
let currentToken: () => string | undefined = () => undefined;
const http = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, validateStatus: null });

export function takeTokenFrom(source: () => string | undefined): void {
  currentToken = source;
}

export function onContact(listener: (contact: Contact) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A hotspot's log-in page or a proxy may answer in the server's place, and that must not pass for a save or a refusal. */
function fromOurServer(response: AxiosResponse): AxiosResponse | undefined {
  // A proxy's refusal of a large upload is the one answer of theirs that stands.
  return response.headers['x-server-time'] || response.status === 413 ? response : undefined;
}

function errorOf(response: AxiosResponse | undefined): ApiError {
  if (!response) return new ApiError(0, { code: 'no_connection', message: NO_CONNECTION });
  // A refused download arrives as bytes, like the file would have.
  const body: unknown =
    response.data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
  if (errorSchema.safeParse(body).success) return new ApiError(response.status, (body as { error: ErrorDetail }).error);
  return new ApiError(response.status, {
    code: 'unexpected_reply',
    message: `The server answered with error ${response.status}. Try again.`,
  });
}

/** Sends one request and gives the reply's body as it came. Any failure is an `ApiError`. */
export async function send({ path, body, contentType, token = currentToken(), ...config }: Request): Promise<unknown> {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    'content-type': contentType ?? (body !== undefined && 'application/json'),
  };
  const response = await http
    .request({ url: path, data: body, headers, ...config })
    .then(fromOurServer, (error: unknown) => {
      if (axios.isCancel(error)) throw error;
      return undefined;
    });
  const contact: Contact = {
    path,
    token,
    status: response?.status ?? 0,
    serverTime: Date.parse(response?.headers['x-server-time']) || undefined,
    companyRole: response?.headers['x-company-role'],
  };
  for (const listener of listeners) listener(contact);
  if (!response || response.status >= 300) throw errorOf(response);
  return response.data;
}

/** Sends one request and decodes the reply, so its amounts arrive as hundredths. */
export async function ask<Schema extends z.ZodType>(reply: Schema, request: Request): Promise<z.output<Schema>> {
  return reply.parse(await send(request));
}

export function companyPath(companyId: string, rest = ''): string {
  return `/companies/${companyId}${rest}`;
}
