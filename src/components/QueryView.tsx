import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../api/useStoreQuery';
import { getProblem, isConnectionError } from '../http/ApiError';
import { getErrorText } from './errors';
import { EmptyState } from './ui/EmptyState';
import { Skeleton } from './ui/Skeleton';
import { Gutter } from './ui/Stack';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const status = getProblem(error)?.status;
  const retry = { label: t('actions.retry'), onPress: onRetry };
  if (status === 403) {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('states.forbiddenTitle')}
        guidance={t('states.forbidden')}
      />
    );
  }
  if (status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('states.notFoundTitle')}
        guidance={t('states.notFound')}
      />
    );
  }
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('states.offlineTitle')}
        guidance={t('states.offline')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('states.errorTitle')}
      guidance={getErrorText(t, error)}
      action={retry}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

const DEFAULT_SKELETON = (
  <Gutter>
    <Skeleton cardCount={2} lineCount={5} />
  </Gutter>
);

/** Shows the data if there is any, cached or not; else the error; else a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
