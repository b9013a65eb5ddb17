import type { Company } from '@insights/domain/schemas/companies';
import type { Member } from '@insights/domain/schemas/team';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { roleIn } from '@/lib/team/team-rows';
import { namedBriefly } from '@/lib/team/team-wording';

/** Warns of the one cost of taking Data Entry away. `losing` is where the member's present role would end. */
export function EntryEndsNotice({ member, losing }: { member: Member; losing: Company[] }): ReactNode {
  const entering = losing.filter(({ id }) => roleIn(member, id) === 'entry');
  if (entering.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`Drafts for ${namedBriefly(entering)} that are still unsent on their phone will not reach you.`}
    />
  );
}
