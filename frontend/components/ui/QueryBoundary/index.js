import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatTimestamp } from '@/services/formatting';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import Spinner from '../Spinner';
import NotFoundState from './NotFoundState';

// True inside a boundary that shows the stale-data banner, so that a nested one does not repeat it.
const HasBannerContext = createContext(false);

/**
 * Renders the loading, error, offline and empty states of `query`. It calls `children(data)` only
 * with loaded data, so a failed request never shows as zeros. `empty` holds `EmptyState` props.
 */
export default function QueryBoundary({ query, empty, children }) {
  const { data, error } = query;
  const hasOuterBanner = useContext(HasBannerContext);
  const isOutdated = Boolean(error || query.cachedAt);
  if (data === undefined) return error ? <ErrorState {...query} /> : <Spinner />;
  return (
    <HasBannerContext value={hasOuterBanner || isOutdated}>
      {isOutdated && !hasOuterBanner && <StaleDataBanner {...query} />}
      {empty && (data.items ?? data).length === 0 ? <EmptyState {...empty} /> : children?.(data)}
    </HasBannerContext>
  );
}

function ErrorState({ error, refetch }) {
  const { t } = useTranslation();
  if (error.status === 404) return <NotFoundState />;
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t(isOffline ? 'offline.title' : 'loadFailed')}
      text={isOffline ? t('offline.nothingSaved') : error.message}
      action={{ label: t('tryAgain'), variant: 'secondary', onPress: refetch }}
    />
  );
}

function StaleDataBanner({ cachedAt, error, refetch }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const text = cachedAt
    ? t(isOnline ? 'offline.savedUnreachable' : 'offline.saved', {
        when: formatTimestamp(cachedAt),
      })
    : error.message;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      text={text}
      action={isOnline && { label: t('retry'), onPress: refetch }}
    />
  );
}
