import { contactKind } from '@insights/domain/contact';
import type { Day } from '@insights/domain/calendar';
import type { NotificationType } from '@insights/domain/notification-types';
import type { PushToken } from '@insights/domain/schemas/notifications';
import { ApiError } from '../errors';

/** A mail or a text. A text has no subject, so `text` stands alone. */
export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Push extends PushToken {
  title: string;
  body: string;
  data: { notificationId: string; type: NotificationType; companyId: string; date: Day | null };
}

/** Each rejects when the message was not taken. One that is missing is not set up on this server. */
export interface Senders {
  mail?: (letter: Letter) => Promise<void>;
  text?: (letter: Letter) => Promise<void>;
  push?: (push: Push) => Promise<void>;
  /** Mails and texts go to the terminal. */
  printed: boolean;
}

/** The push gateway says that the device's token is no longer valid. */
export class DeadTokenError extends Error {}

const UNREACHABLE = {
  mail: 'This server cannot send mail. Use a mobile number.',
  text: 'This server cannot send text messages. Use an email address.',
};

/** How to reach a contact, or a refusal beside `field` when this server cannot. */
export function routeTo(
  senders: Senders,
  contact: string,
  field: string,
): { channel: 'mail' | 'text'; send: (letter: Letter) => Promise<void> } {
  const channel = contactKind(contact) === 'email' ? 'mail' : 'text';
  const send = senders[channel];
  if (!send) throw new ApiError(400, 'unreachable_contact', UNREACHABLE[channel], { field });
  return { channel, send };
}
