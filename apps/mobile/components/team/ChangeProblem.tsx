import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { NO_CONNECTION } from '@/lib/api-error';

/** Why a change to the team cannot be made now, or why the last try failed. */
export function ChangeProblem({ problem }: { problem?: string }): ReactNode {
  const online = useIsOnline();
  if (!online) return <Notice tone="warning" icon="cloud-off" message="Team changes need a connection." />;
  if (problem === undefined) return null;
  return <Notice tone="bad" message={problem === NO_CONNECTION ? 'The connection was lost. Try again.' : problem} />;
}
