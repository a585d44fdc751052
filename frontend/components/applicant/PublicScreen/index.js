import { EmptyState, QueryBoundary, Screen, Wordmark } from '@/components/ui';
import styles from './styles';

/** The layout of a page that needs no account. `notFound` holds the `EmptyState` props for a 404. */
export default function PublicScreen({ query, notFound, children, ...screenProps }) {
  return (
    <Screen hideHeader {...screenProps}>
      <Wordmark style={styles.wordmark} />
      {query.error?.status === 404 ? (
        <EmptyState tone="neutral" {...notFound} />
      ) : (
        <QueryBoundary query={query}>{children}</QueryBoundary>
      )}
    </Screen>
  );
}
