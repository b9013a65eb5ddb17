import type { BalanceAmounts } from '@insights/domain/balance-sheet';
import type { Day, Month } from '@insights/domain/calendar';
import type { Amounts } from '@insights/domain/figures';
import type { Money } from '@insights/domain/money';
import type { NotificationType } from '@insights/domain/notification-types';
import type { MemberRole, Role } from '@insights/domain/roles';
import type { PushToken } from '@insights/domain/schemas/notifications';
import type { HistoryAction } from '@insights/domain/schemas/records';
import type { AccessEvent } from '@insights/domain/schemas/team';
import type { Kysely } from 'kysely';

/** Milliseconds since 1970. */
type Time = number;
/** SQLite binds no booleans. */
type Flag = 0 | 1;
type Json = string;

export interface UserRow {
  id: string;
  authId: string;
  displayName: string;
  needsName: Flag;
  email: string | null;
  phone: string | null;
  /** The notification types that are switched off, so that a type added later starts on. */
  mutedTypes: Json;
  everJoined: Flag;
  createdAt: Time;
}

export interface CompanyRow {
  id: string;
  name: string;
  ownerId: string;
  fyStartMonth: number;
  currency: string;
  timeZone: string;
  categories: Json;
  /** Raised by every transaction that writes to the company. */
  dataVersion: number;
  connectorSecretHash: string | null;
  lastSyncAt: Time | null;
  /** When silence from the connector becomes an outage; null once that is reported. */
  syncDueAt: Time | null;
  /** The latest day that the reminder job has dealt with. */
  remindedOn: Day;
  createdAt: Time;
}

export interface RecordRow extends Amounts {
  companyId: string;
  date: Day;
  status: 'draft' | 'closed';
  version: number;
  figuresVersion: number;
  /** Amounts by category slot, so that a rename rewrites no record. */
  sales: Json;
  grossSales: Money;
  note: string;
  everClosed: Flag;
  createdBy: string;
  updatedAt: Time;
  updatedBy: string;
  submittedAt: Time | null;
  submittedBy: string | null;
  sentBackNote: string | null;
  closedAt: Time | null;
  closedBy: string | null;
  reopenReason: string | null;
}

/** Written by the database's own triggers. A month whose days were all reopened stays, with no closed days. */
export interface MonthTotalsRow extends Amounts {
  companyId: string;
  month: Month;
  closedDays: number;
  grossSales: Money;
}

export interface HistoryRow {
  companyId: string;
  date: Day;
  version: number;
  action: HistoryAction;
  at: Time;
  actorId: string;
  reason: string | null;
  /** Null for an action that sets no figures. */
  figures: Json | null;
  saveId: string | null;
}

export interface InviteRow {
  id: string;
  contact: string;
  role: MemberRole;
  /** A pending invite past `expiresAt` is expired. */
  status: 'pending' | 'accepted' | 'cancelled';
  createdBy: string;
  expiresAt: Time;
}

export interface AccessLogRow {
  id: string;
  ownerId: string;
  companyId: string;
  action: AccessEvent['action'];
  at: Time;
  actorId: string;
  subjectId: string | null;
  /** The address invited, where there is no member yet. */
  subjectContact: string | null;
  role: MemberRole | null;
}

export interface NotificationRow {
  id: string;
  userId: string;
  companyId: string;
  type: NotificationType;
  title: string;
  body: string;
  date: Day | null;
  read: Flag;
  createdAt: Time;
}

export interface SnapshotRow extends BalanceAmounts {
  id: string;
  companyId: string;
  asOf: Day;
  receivedAt: Time;
}

export interface OutboxRow {
  id: string;
  channel: 'mail' | 'text' | 'push';
  message: Json;
  inviteId: string | null;
  notificationId: string | null;
  attempts: number;
  dueAt: Time;
  expiresAt: Time;
}

export interface Tables {
  migrations: { version: number };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; lastUsedAt: Time };
  pushTokens: PushToken & { userId: string; sessionHash: string; updatedAt: Time };
  codes: { contact: string; codeHash: string; triesLeft: number; expiresAt: Time };
  allowances: { key: string; uses: Json; expiresAt: Time };
  companies: CompanyRow;
  memberships: { companyId: string; userId: string; role: Role; addedAt: Time };
  records: RecordRow;
  monthTotals: MonthTotalsRow;
  recordHistory: HistoryRow;
  invites: InviteRow;
  inviteCompanies: { inviteId: string; companyId: string };
  accessLog: AccessLogRow;
  notifications: NotificationRow;
  snapshots: SnapshotRow;
  outbox: OutboxRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Engine = 'sqlite' | 'postgres';
