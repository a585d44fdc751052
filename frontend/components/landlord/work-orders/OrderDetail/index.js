import { NEXT_STATUS } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import CommentSheet from '@/components/common/work-orders/CommentSheet';
import OrderPills from '@/components/common/work-orders/OrderPills';
import ProblemCard from '@/components/common/work-orders/ProblemCard';
import Timeline from '@/components/common/work-orders/Timeline';
import { Banner, Button, Grid, Screen, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { useSheet } from '@/hooks/useSheet';
import { updateWorkOrder } from '@/store/endpoints/work-orders';
import CompletionSheet from '../CompletionSheet';
import CostSection from '../CostSection';
import { useJobSheetExport } from '../useJobSheetExport';
import { useStatusChange } from '../useStatusChange';
import OrderMenu from './OrderMenu';
import styles from './styles';
import TriageRows from './TriageRows';

export default function OrderDetail({ query }) {
  const { t } = useTranslation('workOrders');
  const isWide = useIsWide();
  const sheet = useSheet();
  const statusChange = useStatusChange();
  const jobSheetExport = useJobSheetExport();
  const order = query.data;

  const changeStatus = (status) =>
    status === 'completed'
      ? sheet.open(CompletionSheet, { order })
      : statusChange.run(order, status);

  const actions = [
    {
      icon: 'share-outline',
      label: t('jobSheet.open'),
      busy: jobSheetExport.isPending,
      onPress: () => jobSheetExport.run(order),
    },
    {
      icon: 'ellipsis-horizontal',
      iconOnly: true,
      label: t('moreActions'),
      onPress: () =>
        sheet.open(OrderMenu, { order, openSheet: sheet.open, onStatusChange: changeStatus }),
    },
  ];
  const nextStatus = NEXT_STATUS[order?.status] ?? 'open';
  const footer = order && (
    <Stack row style={styles.footerButtons}>
      <Button
        variant="secondary"
        label={t('comment.open')}
        onPress={() => sheet.open(CommentSheet, { order })}
      />
      <Button
        grow={!isWide}
        variant={order.closedOn ? 'secondary' : 'primary'}
        label={t(`moveTo.${nextStatus}`)}
        busy={statusChange.isPending}
        onPress={() => changeStatus(nextStatus)}
      />
    </Stack>
  );

  return (
    <>
      <Screen
        back="/work-orders"
        title={order ? t('numberedTitle', { number: order.number }) : t('title')}
        actions={order && actions}
        query={query}
        footer={footer}
      >
        {() => (
          <Grid minWidth={400} gap="md">
            <Stack gap="md">
              <ProblemCard order={order}>
                <OrderPills order={order} />
                {Boolean(order.holdReason) && <HoldBanner order={order} />}
              </ProblemCard>
              <TriageRows order={order} openSheet={sheet.open} />
            </Stack>
            <Stack gap="md">
              <CostSection order={order} openSheet={sheet.open} />
              <Timeline events={order.timeline} />
            </Stack>
          </Grid>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}

function HoldBanner({ order }) {
  const { t } = useTranslation('workOrders');
  const resume = useAction((mutate) => mutate(updateWorkOrder, { id: order.id, holdReason: null }));
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      text={order.holdReason}
      action={{ label: t('hold.resume'), busy: resume.isPending, onPress: resume.run }}
    />
  );
}
