import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback. While `down`, it refuses mail and quotes the subject, as some servers do. */
export async function startMailServer() {
  const inbox = { url: '', down: false, mails: [] as { to: string[]; headers: string; body: string }[] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
      if (inbox.down) return done(new Error(`Refused ${/^Subject.*/m.exec(headers)}`));
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.mails.push({ to, headers, body: body.join('\n').replaceAll('=\r\n', '') });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  inbox.url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  return inbox;
}

/** An operator's gateway on loopback. It answers with `status` once `ready` resolves, and keeps what it took. */
export async function startGateway() {
  const gateway = { url: '', status: 200, ready: Promise.resolve(), authorization: '', taken: [] as any[] };
  const server = createServer(async (request, reply) => {
    const body = await json(request);
    await gateway.ready;
    gateway.authorization = request.headers.authorization ?? '';
    if (gateway.status === 200) gateway.taken.push(body);
    reply.writeHead(gateway.status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  gateway.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
  return gateway;
}
