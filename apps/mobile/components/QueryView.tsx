import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { Banner } from './Banner';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'dataUpdatedAt' | 'error'> & {
  refetch: () => Promise<unknown>;
};

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is any; otherwise offline, the error with Retry, or a skeleton. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        body={t('common.offline.noCopy')}
      />
    );
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonRows />;
}

/** Marks a saved copy with its time, while offline or after a refresh has failed. */
export function OfflineBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (query.data === undefined || (isOnline && !query.error)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t(isOnline ? 'common.offline.stale' : 'common.offline.title')}
      body={t('common.offline.asOf', { time: query.dataUpdatedAt })}
      action={isOnline ? { label: t('common.retry'), onPress: query.refetch } : undefined}
    />
  );
}
