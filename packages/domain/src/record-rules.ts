import { roleAllows, type Role } from './roles';

export const MAX_REASON = 500;

/** What the rules need to know of a stored record. */
export interface RecordState {
  status: 'draft' | 'closed';
  version: number;
  /** The version at which the figures last changed, or the day was reopened. */
  figuresVersion: number;
  updatedAt: string;
  createdBy: string;
  everClosed: boolean;
}

export const RECORD_CONFLICTS = {
  record_closed: 'This day is already closed.',
  record_not_closed: 'This day is not closed.',
  newer_copy: 'A newer edit of this day is already saved.',
  figures_changed: 'The figures changed after you opened them.',
} as const;

export type RecordConflict = keyof typeof RECORD_CONFLICTS;

export interface SaveStamp {
  baseVersion?: number | undefined;
  /** Already capped at the server's clock. */
  updatedAt: string;
}

/** A closed copy always wins; otherwise an edit of the current version does, and then the newer edit. */
export function saveConflict(current: RecordState | undefined, save: SaveStamp): RecordConflict | null {
  if (!current) return null;
  if (current.status === 'closed') return 'record_closed';
  if (save.baseVersion === current.version) return null;
  return Date.parse(save.updatedAt) >= Date.parse(current.updatedAt) ? null : 'newer_copy';
}

/** Whether someone who saw `version` saw the figures that stand now. */
export function sawCurrentFigures(current: RecordState, version: number): boolean {
  return version >= current.figuresVersion && version <= current.version;
}

/** For submit, send back, delete and close, which all act on the draft that their author saw. */
export function draftConflict(current: RecordState, seenVersion: number | undefined): RecordConflict | null {
  if (current.status === 'closed') return 'record_closed';
  return seenVersion === undefined || sawCurrentFigures(current, seenVersion) ? null : 'figures_changed';
}

export function mayDeleteDraft(
  draft: Pick<RecordState, 'createdBy' | 'everClosed'>,
  role: Role,
  userId: string,
): boolean {
  if (role === 'owner') return true;
  return roleAllows(role, 'editDrafts') && draft.createdBy === userId && !draft.everClosed;
}
