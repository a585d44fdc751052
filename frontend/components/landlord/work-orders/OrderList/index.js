import { WORK_ORDER_STATUSES } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import { ChipRow, ListScreen } from '@/components/ui';
import { combineQueries, usePagedQuery } from '@/hooks/useScreenQuery';
import { listWorkOrders } from '@/store/endpoints/work-orders';
import { formatStatusWithCount, getEmptyStateProps } from '../order-text';
import OrderListItem from '../OrderListItem';

/** `children` render above the status chips. The other props are those of `ListScreen`. */
export default function OrderList({
  filters,
  overviewQuery,
  status,
  onStatusChange,
  children,
  ...screenProps
}) {
  const { t } = useTranslation('workOrders');
  const query = usePagedQuery(listWorkOrders, { ...filters, status });
  const { refetch } = combineQueries(query, overviewQuery);
  const statusOptions = WORK_ORDER_STATUSES.map((value) => ({
    value,
    label: formatStatusWithCount(value, overviewQuery.data),
  }));
  return (
    <ListScreen
      {...screenProps}
      query={{ ...query, refetch }}
      empty={getEmptyStateProps({ ...filters, status })}
      renderItem={(order) => <OrderListItem order={order} />}
    >
      {children}
      <ChipRow
        label={t('filters.status')}
        options={[{ value: undefined, label: t('all') }, ...statusOptions]}
        value={status}
        onChange={onStatusChange}
      />
    </ListScreen>
  );
}
