import type { Db } from './database/tables';
import type { Transact } from './database/transactions';
import type { Courier } from './delivery/courier';
import type { Senders } from './delivery/senders';

/** What every feature is given. */
export interface Services {
  db: Db;
  transact: Transact;
  /** The only clock, in milliseconds since 1970. */
  now: () => number;
  senders: Senders;
  courier: Courier;
  /** Where people open the app, for invitations to name. */
  publicUrl: string | undefined;
  log: (line: string) => void;
}
