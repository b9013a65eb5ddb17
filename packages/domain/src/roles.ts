export const MEMBER_ROLES = ['entry', 'view'] as const;
export const ROLES = ['owner', ...MEMBER_ROLES] as const;

export type Role = (typeof ROLES)[number];
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', entry: 'Data Entry', view: 'Data View' };

interface Grant {
  roles: readonly Role[];
  /** Completes "They can …" on the invite form. */
  words: string;
}

/** The one table of who may do what. The server enforces it, and the app hides and explains by it. */
export const GRANTS = {
  readFigures: { roles: ROLES, words: 'see the dashboard with profit, sales trends and daily records' },
  editDrafts: { roles: ['owner', 'entry'], words: 'add, edit and submit daily drafts' },
  readReports: { roles: ['owner', 'view'], words: 'see monthly reports and the balance sheet' },
  exportRecords: { roles: ['owner', 'view'], words: 'export records' },
  reviewDays: { roles: ['owner'], words: 'close, send back and reopen days' },
  importRecords: { roles: ['owner'], words: 'import past days' },
  manageCompany: { roles: ['owner'], words: 'change the company, its team or its Tally link' },
} as const satisfies Record<string, Grant>;

export type Ability = keyof typeof GRANTS;

export function roleAllows(role: Role, ability: Ability): boolean {
  const grant: Grant = GRANTS[ability];
  return grant.roles.includes(role);
}
