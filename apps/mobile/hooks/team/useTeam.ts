import { roleAllows } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import {
  accessLogSchema,
  inviteSchema,
  teamSchema,
  type AccessChange,
  type AccessEvent,
  type Invite,
  type NewInvite,
  type Team,
} from '@insights/domain/schemas/team';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { ask, send } from '@/lib/api';
import { useCompanies } from '../useCompanies';

const TEAM_KEY = ['team'];
const RELOAD_EVERY_MS = 30_000;

/** The companies whose team this user manages, by name. */
export function useOwnedCompanies(): Company[] {
  const companies = useCompanies().data?.items;
  return useMemo(
    () =>
      (companies ?? [])
        .filter(({ role }) => roleAllows(role, 'manageCompany'))
        .sort((a, b) => a.name.localeCompare(b.name)),
    [companies],
  );
}

/** Never taken as fresh, since people join and leave from their own phones. */
export function useTeam(): UseQueryResult<Team> {
  return useQuery({
    queryKey: TEAM_KEY,
    queryFn: () => ask(teamSchema, { path: '/team' }),
    staleTime: 0,
    refetchInterval: RELOAD_EVERY_MS,
  });
}

export function useAccessLog(): UseInfiniteQueryResult<AccessEvent[]> {
  return useInfiniteQuery({
    queryKey: [...TEAM_KEY, 'log'],
    queryFn: ({ pageParam }) => ask(accessLogSchema, { path: '/team/log', params: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}

interface TeamWrites {
  invite: (invite: NewInvite) => Promise<Invite>;
  resend: (inviteId: string) => Promise<Invite>;
  cancel: (inviteId: string) => Promise<unknown>;
  setAccess: (userId: string, change: AccessChange) => Promise<unknown>;
}

/** None is queued or shown early: an owner must be able to rely on what the screen says. */
export function useTeamWrites(): TeamWrites {
  const client = useQueryClient();
  const reload = (): Promise<void> => client.invalidateQueries({ queryKey: TEAM_KEY });

  async function thenReload<Reply>(write: Promise<Reply>): Promise<Reply> {
    try {
      const reply = await write;
      await reload();
      return reply;
    } catch (error) {
      // A refusal often means that the list is out of date, and a lost reply may hide a success.
      void reload();
      throw error;
    }
  }

  return {
    invite: (body) => thenReload(ask(inviteSchema, { method: 'POST', path: '/invites', body })),
    resend: (inviteId) => thenReload(ask(inviteSchema, { method: 'POST', path: `/invites/${inviteId}/resend` })),
    cancel: (inviteId) => thenReload(send({ method: 'DELETE', path: `/invites/${inviteId}` })),
    setAccess: (userId, body) => thenReload(send({ method: 'PUT', path: `/team/members/${userId}`, body })),
  };
}
