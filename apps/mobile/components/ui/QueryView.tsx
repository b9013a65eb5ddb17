import { momentLabel } from '@insights/domain/date-labels';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { problemOf } from '@/lib/api-error';
import { deviceTimeZone } from '@/lib/device/locale';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & { refetch: () => Promise<unknown> };

/** Says how old the figures on show are, when newer ones cannot be had. */
export function StaleNotice({ query }: { query: Query<unknown> }): ReactNode {
  const online = useIsOnline();
  if (query.data === undefined || (online && !query.error)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={online ? 'Could not refresh' : 'Offline'}
      message={`Last updated ${momentLabel(query.dataUpdatedAt, deviceTimeZone())}`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

/** Stands in while a query has no data: a skeleton, or the failure with a retry. */
export function QueryPlaceholder({ query, skeleton }: { query: Query<unknown>; skeleton?: ReactNode }): ReactNode {
  if (!query.error) return skeleton ?? <Skeleton count={4} />;
  return (
    <StateMessage
      icon="cloud-off"
      title="Could not load this"
      message={problemOf(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The one place that chooses between loading, failure, cached figures and fresh ones. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}
