import { sessionSchema, userSchema } from '@insights/domain/schemas/account';
import { codeSentSchema, type CodeSent } from '@insights/domain/schemas/contact';
import { ask } from '@/lib/api';
import { erasePin, lockApp, useLock } from './lock';
import { startSession, updateUser } from './session';

export function requestCode(contact: string): Promise<CodeSent> {
  return ask(codeSentSchema, { method: 'POST', path: '/auth/code', body: { contact } });
}

/** The same user comes back to their PIN; anyone else sets a new one. */
export async function signIn(contact: string, code: string): Promise<void> {
  const session = await ask(sessionSchema, { method: 'POST', path: '/auth/verify', body: { contact, code } });
  if (useLock.getState().lock?.userId === session.user.id) lockApp();
  else erasePin();
  startSession(session);
}

export async function rename(displayName: string): Promise<void> {
  updateUser(await ask(userSchema, { method: 'PATCH', path: '/me', body: { displayName } }));
}
