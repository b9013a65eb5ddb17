import fc from 'fast-check';

/** One operation of /openapi.json. */
export interface Route {
  method: string;
  path: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: any }[];
  requestBody?: { content: Record<string, { schema: any }> };
  security: Record<string, unknown>[];
}

export interface Request {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  /** Bytes are sent as they are, and anything else as JSON. */
  body: unknown;
  headers: Record<string, string>;
}

export function routesOf(description: any): Route[] {
  return Object.entries<object>(description.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, method: method.toUpperCase(), path })),
  );
}

/** A value that fits the schema. `known` has those that must also fit the data, by name. */
function exampleOf(schema: any, name: string, known: Record<string, unknown>): unknown {
  if (name in known) return known[name];
  if (schema.anyOf) return exampleOf(schema.anyOf[0], name, known);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [exampleOf(schema.items, '', known)];
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([field, type]) => [field, exampleOf(type, field, known)]));
  }
  return schema.default ?? (schema.type === 'string' ? 'Sample' : 1);
}

/** A request that the route should accept. An input that `known` gives as undefined is left out. */
export function goodRequest({ parameters = [], requestBody }: Route, known: Record<string, unknown>): Request {
  const valuesIn = (place: string) =>
    Object.fromEntries(
      parameters.filter((each) => each.in === place).map(({ name, schema }) => [name, exampleOf(schema, name, known)]),
    );
  const json = requestBody?.content['application/json'];
  return {
    path: valuesIn('path'),
    query: valuesIn('query'),
    body: json && exampleOf(json.schema, '', known),
    headers: {},
  };
}

const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nx-header: 1',
    '%',
    '%00',
    "'",
    '"',
    '\\',
    '=1+1',
    '<b>',
    'किराना',
    '💰'.repeat(41),
  ],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '1e400', '-0', '0x10', 'x'.repeat(3000)],
  ...[
    '0000-00-00',
    '1969-12-31',
    '1970-01-01',
    '2026-02-30',
    '9999-12-31',
    '1970-01',
    '9999-12',
    '0001-01-01T00:00:00Z',
  ],
  ...['9999-12-31T23:59:59-23:59', 'a@b', 'a@example.com,b@example.com', '+0', '+05:30', 'Etc/GMT-14', 'XXX'],
];
const AWKWARD_NUMBERS = [
  0,
  -1,
  0.001,
  1.5,
  1970,
  9998,
  2 ** 31 - 1,
  2 ** 31,
  9_999_999_999.99,
  9e12,
  -9e12,
  2 ** 53,
  1e308,
];

const text = fc.oneof(fc.constantFrom(...AWKWARD_TEXT), fc.string({ unit: 'binary' }), fc.string());
const number = fc.oneof(fc.constantFrom(...AWKWARD_NUMBERS), fc.integer(), fc.double());
const anything = fc.oneof(text, number, fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(undefined, null, [], {}));

/** `value` with one part of it spoilt, more often than not by a value of the right type. */
function spoilt(value: any): fc.Arbitrary<unknown> {
  if (typeof value === 'string') return fc.oneof(text, anything);
  if (typeof value === 'number') return fc.oneof(number, anything);
  if (typeof value !== 'object' || value === null) return anything;

  const withPart = (key: string, part: unknown) =>
    Array.isArray(value) ? value.with(Number(key), part) : { ...value, [key]: part };
  const parts = Object.keys(value).map((key) => spoilt(value[key]).map((part) => withPart(key, part)));
  const grown = Array.isArray(value)
    ? fc.constantFrom(2, 21, 1001).map((times) => Array(times).fill(value).flat())
    : fc.tuple(text, anything).map(([key, part]) => withPart(key, part));
  return fc.oneof(...parts, ...parts, grown, anything);
}

function spoiltParameters(values: Record<string, unknown>) {
  return Object.keys(values).map((name) => spoilt(values[name]).map((value) => ({ ...values, [name]: value })));
}

function spoiltBytes(body: unknown): fc.Arbitrary<Buffer> {
  const good = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body ?? {}));
  const spliced = fc
    .tuple(fc.nat(good.length), fc.nat(good.length), fc.oneof(text, fc.uint8Array()))
    .map(([start, end, extra]) => Buffer.concat([good.subarray(0, start), Buffer.from(extra), good.subarray(end)]));
  const nested = '['.repeat(30_000) + ']'.repeat(30_000);
  const awkward = fc.constantFrom(
    nested,
    good.toString().replace(/:[^,}]+/, `:${nested}`),
    '{"__proto__":{"a":1}}',
    '\ufeff{}',
  );
  return fc.oneof(
    spliced,
    spliced,
    awkward.map((each) => Buffer.from(each)),
  );
}

const headerText = fc.oneof(
  fc.string(),
  fc.constantFrom(
    'Bearer',
    'Bearer  ',
    'Basic YTpi',
    '*',
    'text/plain',
    'application/json; charset=utf-16',
    'multipart/form-data',
    'gzip',
  ),
);
const headerName = fc.constantFrom(
  'authorization',
  'content-type',
  'content-encoding',
  'if-none-match',
  'accept',
  'x-forwarded-for',
);

/** Requests that differ from a good one in one place, so that they get as far into the server as they can. */
export function badRequests({ method }: Route, good: Request): fc.Arbitrary<Request> {
  const bodies = method === 'GET' ? [] : [spoiltBytes(good.body)];
  const fields = good.body && !Buffer.isBuffer(good.body) ? [spoilt(good.body)] : [];
  return fc.oneof(
    ...spoiltParameters(good.path).map((path) => path.map((path) => ({ ...good, path }))),
    ...spoiltParameters(good.query).map((query) => query.map((query) => ({ ...good, query }))),
    ...bodies.map((body) => body.map((body) => ({ ...good, body }))),
    ...fields.map((body) => ({ weight: 8, arbitrary: body.map((body) => ({ ...good, body })) })),
    fc.tuple(headerName, headerText).map(([name, value]) => ({ ...good, headers: { ...good.headers, [name]: value } })),
  );
}

const spelt = (value: unknown) => (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();

export function addressOf({ path }: Route, request: Request): string {
  const query = Object.entries(request.query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((each) => [name, spelt(each)]));
  const filled = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(spelt(request.path[name])));
  return `${filled}?${new URLSearchParams(query)}`;
}

export function bytesOf({ body }: Request): Buffer | undefined {
  return body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
}
