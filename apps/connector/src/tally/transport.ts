import { once } from 'node:events';
import http from 'node:http';
import { Problem } from '../problem';

const PATIENCE_SECONDS = 120;
const LARGEST_REPLY_MB = 32;

/** Tally goes on with a request that was given up, so it must be left alone for a while after this. */
export class TallyBusy extends Problem {
  constructor(address: string) {
    super(
      `Tally at ${address} did not answer within ${PATIENCE_SECONDS} seconds.`,
      "Close any dialog on Tally's screen, let it finish its work, and sync again.",
    );
  }
}

export function cutOff(): Problem {
  return new Problem("Tally's reply was cut off or garbled.", 'Check that Tally is still open, and sync again.');
}

export function notTally(what: string): Problem {
  return new Problem(`The reply is not Tally's (${what}).`, "Check that the address and port are Tally's.");
}

function notRunning(address: string): Problem {
  return new Problem(
    `Tally is not answering at ${address}.`,
    'Open Tally, and check under F1 > Settings > Connectivity that it acts as a server on that port.',
  );
}

async function readBody(reply: http.IncomingMessage): Promise<string> {
  if (reply.statusCode !== 200) throw notTally(`HTTP ${reply.statusCode}`);
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of reply as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > LARGEST_REPLY_MB * 2 ** 20) throw notTally(`over ${LARGEST_REPLY_MB} MB, too large for a balance sheet`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf16le');
}

/** One request on a connection of its own. UTF-16, because Tally turns Hindi in an eight-bit request into "?". */
export async function askTally(address: string, xml: string, patienceMs = PATIENCE_SECONDS * 1000): Promise<string> {
  const signal = AbortSignal.timeout(patienceMs);
  const headers = { 'Content-Type': 'text/xml; charset=utf-16' };
  const request = http.request(address, { method: 'POST', headers, agent: false, signal });
  // A failure also reaches whichever await is pending below.
  request.on('error', () => request.destroy()).end(Buffer.from(xml, 'utf16le'));
  let reply: http.IncomingMessage | undefined;
  try {
    [reply] = (await once(request, 'response')) as [http.IncomingMessage];
    return await readBody(reply);
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (signal.aborted) throw new TallyBusy(address);
    throw reply ? cutOff() : notRunning(address);
  } finally {
    request.destroy();
  }
}
