import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type CodeSent } from '@insights/domain/schemas/contact';
import { lockAllowance, spendAllowance, type Limit } from '../access/allowances';
import { inTransaction, type Write } from '../database/write';
import { routeTo, type Letter } from '../delivery/senders';
import { ApiError, messageOf } from '../errors';
import { hashOf } from '../identifiers';
import type { Services } from '../services';
import { DAY_MS, MINUTE_MS } from '../time';

const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const CODES_SENT: Limit = { name: 'codes', most: 5, periodMs: 15 * MINUTE_MS, problem: 'Too many codes were sent.' };
const WRONG_TRIES: Limit = { name: 'wrong-codes', most: 20, periodMs: DAY_MS, problem: 'Too many wrong codes.' };

/** A code proves a contact for one purpose: signing in or, given `addingTo`, joining that user's account. */
export interface CodeSubject {
  contact: string;
  addingTo?: string;
}

function codeHashOf({ contact, addingTo }: CodeSubject, code: string): string {
  return hashOf(JSON.stringify([contact, addingTo, code]));
}

function codeLetter({ contact, addingTo }: CodeSubject, code: string): Letter {
  const purpose = addingTo ? 'add this contact to your Business Insights account' : 'sign in to Business Insights';
  return {
    to: contact,
    subject: `${code} is your Business Insights code`,
    text: `${code} is your code to ${purpose}. It lasts ${CODE_LIFE_MINUTES} minutes. Do not share it with anyone.`,
  };
}

/** Sent at once and not through the outbox, which would have to store the code itself. */
export async function sendCode(services: Services, subject: CodeSubject): Promise<CodeSent> {
  const { contact } = subject;
  const { channel, send } = routeTo(services.senders, contact, 'contact');
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  await inTransaction(services, async (write) => {
    await spendAllowance(write, CODES_SENT, contact);
    (await lockAllowance(write, WRONG_TRIES, contact)).refuseIfSpent();
    const expiresAt = write.now + CODE_LIFE_MINUTES * MINUTE_MS;
    const fresh = { codeHash: codeHashOf(subject, code), triesLeft: TRIES_PER_CODE, expiresAt };
    await write.trx
      .insertInto('codes')
      .values({ contact, ...fresh })
      .onConflict((conflict) => conflict.column('contact').doUpdateSet(fresh))
      .execute();
  });

  await send(codeLetter(subject, code)).catch((error: unknown) => {
    // A mail server's refusal can quote the subject.
    services.log(`A code was not sent by ${channel}: ${messageOf(error).replaceAll(code, '******')}`);
    throw new ApiError(503, 'not_sent', 'The code could not be sent. Try again in a moment.');
  });
  return { sentBy: services.senders.printed ? 'terminal' : channel };
}

/** Uses the code up if it is right, and counts the try if not. The caller must commit either way. */
export async function redeemCode(write: Write, subject: CodeSubject, code: string): Promise<boolean> {
  const wrongTries = await lockAllowance(write, WRONG_TRIES, subject.contact);
  wrongTries.refuseIfSpent();
  const live = await write.trx
    .updateTable('codes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('contact', '=', subject.contact)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', write.now)
    .returning('codeHash')
    .executeTakeFirst();
  if (!live) return false;

  const isRight = live.codeHash === codeHashOf(subject, code);
  if (isRight) await write.trx.deleteFrom('codes').where('contact', '=', subject.contact).execute();
  else await wrongTries.use();
  return isRight;
}

export function wrongCode(status: 400 | 401): ApiError {
  return new ApiError(status, 'wrong_code', 'That code is wrong or has expired.', { field: 'code' });
}
