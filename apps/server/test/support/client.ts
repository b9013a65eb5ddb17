export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise the text. */
  body: any;
}

type Call = [method: string, route: string, body?: unknown, headers?: Record<string, string>];

export type Client = ReturnType<typeof clientFor>;

/** Speaks the wire format, so amounts are decimals. A body is sent as JSON unless a content type is given. */
export function clientFor(url: string, token?: string) {
  async function send(...[method, route, body, headers = {}]: Call): Promise<Reply> {
    const asJson = body !== undefined && !headers['content-type'];
    const reply = await fetch(url + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(asJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: asJson ? JSON.stringify(body) : (body as RequestInit['body']),
    });
    const text = await reply.text();
    const isJson = text !== '' && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** The body of a 2xx; anything else throws. */
  async function ok(...call: Call): Promise<any> {
    const { status, body } = await send(...call);
    if (status >= 300) throw new Error(`${call[0]} ${call[1]} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const status = async (...call: Call) => (await send(...call)).status;

  return { token, send, ok, status };
}
