import { notificationSchema, type PushToken } from '@insights/domain/schemas/notifications';
import type * as z from 'zod';

/** The `data` of a push. A reminder that the phone raised itself has no id. */
export const subjectSchema = notificationSchema
  .pick({ type: true, companyId: true, date: true })
  .extend({ notificationId: notificationSchema.shape.id })
  .partial({ date: true, notificationId: true });

export type Subject = z.output<typeof subjectSchema>;

export interface ReceivedPush {
  subject: Subject;
  /** False when it has only arrived, with the app in front. */
  tapped: boolean;
}

export type PermissionState = 'unasked' | 'granted' | 'denied';

export interface Reminder {
  id: string;
  /** By the phone's own clock. */
  at: number;
  title: string;
  body: string;
  subject: Subject;
}

export interface PushChannel {
  /** Nothing outside the app reaches a local channel: its token is made up, and it raises no reminders. */
  isLocal: boolean;
  register: () => Promise<PushToken>;
  onReceive: (handler: (push: ReceivedPush) => void) => () => void;
  permissionState: () => Promise<PermissionState>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Replaces every reminder that is waiting. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  /** Cancels the reminders, and takes what is on show out of the phone's tray. */
  clear: () => Promise<void>;
}
