import { userSchema } from '@insights/domain/schemas/account';
import { codeSentSchema, type CodeSent } from '@insights/domain/schemas/contact';
import { ask, send } from '@/lib/api';
import { forgetAccessOf } from './access-news';
import { eraseDrafts } from './drafts';
import { forgetPin } from './lock';
import { updateUser } from './session';

/** The name or a contact may have changed on another phone. Without a connection, the stored ones stand. */
export function refreshProfile(): void {
  ask(userSchema, { path: '/me' }).then(updateUser, () => undefined);
}

export function requestContactCode(contact: string): Promise<CodeSent> {
  return ask(codeSentSchema, { method: 'POST', path: '/me/contact/code', body: { contact } });
}

export async function addContact(contact: string, code: string): Promise<void> {
  updateUser(await ask(userSchema, { method: 'POST', path: '/me/contact', body: { contact, code } }));
}

/** Once the server has agreed, nothing of the account stays on this phone. */
export async function deleteAccount(userId: string, companyNames: string[]): Promise<void> {
  await send({ method: 'DELETE', path: '/me', body: { companyNames } });
  forgetPin('Your account has been deleted.');
  forgetAccessOf(userId);
  await eraseDrafts(userId);
}
