import { WORK_ORDER_STATUSES } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { STATUS_TONES } from '@/components/common/work-orders/appearance';
import {
  EmptyState,
  Pill,
  QueryBoundary,
  ScreenFrame,
  Spinner,
  Stack,
  Text,
  useColumnStyle,
} from '@/components/ui';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { listWorkOrders } from '@/store/endpoints/work-orders';
import { formatStatusWithCount, getEmptyStateProps } from '../order-text';
import OrderListItem from '../OrderListItem';
import styles from './styles';

const COLUMN_PAGE_SIZE = 20;
const INITIAL_CARD_COUNT = 5;

/** A column per status under `children`. The other props are those of `ScreenFrame`. */
export default function OrderBoard({ filters, overviewQuery, children, ...screenProps }) {
  const overview = overviewQuery.data;
  const isEmpty = overview && Object.values(overview.counts).every((count) => count === 0);
  const hasFailed = !overview && Boolean(overviewQuery.error);
  return (
    <ScreenFrame {...screenProps}>
      <Stack grow gap="md" style={[useColumnStyle(), styles.content]}>
        {children}
        {(overview || hasFailed) && <QueryBoundary query={overviewQuery} />}
        {isEmpty && <EmptyState {...getEmptyStateProps(filters)} />}
        {!isEmpty && !hasFailed && (
          <ScrollView horizontal contentContainerStyle={styles.columns}>
            {WORK_ORDER_STATUSES.map((status) => (
              <BoardColumn key={status} status={status} filters={filters} overview={overview} />
            ))}
          </ScrollView>
        )}
      </Stack>
    </ScreenFrame>
  );
}

function BoardColumn({ status, filters, overview }) {
  const { t } = useTranslation('workOrders');
  const query = usePagedQuery(listWorkOrders, { ...filters, status, limit: COLUMN_PAGE_SIZE });
  return (
    <View role="region" aria-label={t(`status.${status}`)} style={styles.column}>
      <Stack row>
        <Pill tone={STATUS_TONES[status]} label={formatStatusWithCount(status, overview)} />
      </Stack>
      <FlatList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderListItem order={item} hideStatus />}
        contentContainerStyle={[styles.cards, query.isStale && styles.stale]}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={3}
        onEndReached={query.fetchNextPage}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          query.data ? (
            <Text variant="small" align="center" style={styles.emptyColumn}>
              {t('empty.column')}
            </Text>
          ) : (
            <QueryBoundary query={query} />
          )
        }
        ListFooterComponent={query.hasNextPage && !query.error ? <Spinner /> : null}
      />
    </View>
  );
}
