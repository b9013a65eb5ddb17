import type { ReactNode } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import type { TeamRow } from '@/lib/team/team-rows';

interface TeamListEndProps {
  rows: TeamRow[];
  searching: boolean;
  /** What the list is about: a company's name, or "your companies". */
  subject: string;
  onInvite: () => void;
}

/** Says so when a search finds nobody, or the list holds the owner alone. */
export function TeamListEnd({ rows, searching, subject, onInvite }: TeamListEndProps): ReactNode {
  const people = rows.filter(({ kind }) => kind !== 'heading').length;
  if (searching)
    return (
      people === 0 && (
        <StateMessage icon="search-off" title="Nobody matches" message="Try part of a name, email or number." />
      )
    );
  if (people > 1) return null;
  return (
    <StateMessage
      icon="group-add"
      title={`Only you can see ${subject}`}
      message="Invite a clerk to enter each day's figures, or an accountant to read the reports."
      action={{ label: 'Send an invite', onPress: onInvite }}
    />
  );
}
