import { ROLE_LABELS } from '@insights/domain/roles';
import type { AccessEvent } from '@insights/domain/schemas/team';

export interface LogEntry extends Omit<AccessEvent, 'companyId'> {
  companyIds: string[];
}

const SAME_ACT = ['at', 'action', 'actorName', 'subjectName', 'role'] as const;

/** The server logs each company apart; one act on several of them reads better as one entry. */
export function logEntries(events: AccessEvent[]): LogEntry[] {
  const entries = new Map<string, LogEntry>();
  for (const { companyId, ...event } of events) {
    const act = JSON.stringify(SAME_ACT.map((field) => event[field]));
    const entry = entries.get(act) ?? { ...event, companyIds: [] };
    entry.companyIds.push(companyId);
    entries.set(act, entry);
  }
  return [...entries.values()];
}

export function logSentence({ action, actorName, subjectName, role }: LogEntry, companies: string): string {
  const roleName = role ? ROLE_LABELS[role] : '';
  const sentences: Record<AccessEvent['action'], string> = {
    invited: `${actorName} invited ${subjectName} to ${companies} as ${roleName}`,
    invite_cancelled: `${actorName} cancelled the invite of ${subjectName} to ${companies}`,
    joined: `${subjectName} joined ${companies} as ${roleName}`,
    granted: `${actorName} added ${subjectName} to ${companies} as ${roleName}`,
    changed: `${actorName} changed ${subjectName} to ${roleName} in ${companies}`,
    left: `${subjectName} left ${companies}`,
    removed: `${actorName} removed ${subjectName} from ${companies}`,
  };
  return sentences[action];
}
