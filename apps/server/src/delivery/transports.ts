import { messageOf, SetupError } from '../errors';
import type { Settings } from '../settings';
import { DeadTokenError, type Letter, type Senders } from './senders';

const TIMEOUT_MS = 10_000;
const GONE = 410;

function mailSender(url: string, from: string): Senders['mail'] {
  const timeouts = { connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS };
  const transport = import('nodemailer').then(({ createTransport }) => createTransport({ url, ...timeouts }));
  return async ({ to, subject, text }) => {
    await (await transport).sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}

async function postToGateway(url: string, token: string | undefined, body: object): Promise<void> {
  const reply = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: Error) => {
    throw new Error(`The gateway did not answer: ${messageOf(error.cause ?? error)}`);
  });
  await reply.body?.cancel();
  if (reply.ok) return;
  const problem = `The gateway answered ${reply.status}.`;
  throw reply.status === GONE ? new DeadTokenError(problem) : new Error(problem);
}

async function printLetter({ to, subject, text }: Letter): Promise<void> {
  console.log(`\nTo ${to}: ${subject}\n${text}\n`);
}

/** The terminal stands in only when asked to, and only when there is no other way to reach anyone. */
export function sendersFor(settings: Settings, mayPrint: boolean): Senders {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, PUSH_GATEWAY_URL, GATEWAY_TOKEN } = settings;
  const senders: Senders = { printed: false };
  if (SMTP_URL) senders.mail = mailSender(SMTP_URL, MAIL_FROM);
  if (SMS_GATEWAY_URL) senders.text = ({ to, text }) => postToGateway(SMS_GATEWAY_URL, GATEWAY_TOKEN, { to, text });
  if (PUSH_GATEWAY_URL) senders.push = (push) => postToGateway(PUSH_GATEWAY_URL, GATEWAY_TOKEN, push);
  if (senders.mail || senders.text) return senders;
  if (mayPrint) return { ...senders, mail: printLetter, text: printLetter, printed: true };
  throw new SetupError(
    'Sign-in codes have no way out. Set SMTP_URL or SMS_GATEWAY_URL, or pass --print-codes to see them on this terminal.',
  );
}
