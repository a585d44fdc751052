import { visitInput } from '@gablebook/rules/inputs/work-orders.js';
import { formatTime } from '@gablebook/rules/work-orders/visit.js';
import { useTranslation } from 'react-i18next';
import {
  buildGuardedUpdate,
  useOrderEditForm,
} from '@/components/common/work-orders/useOrderEditForm';
import { DateField, SelectField } from '@/components/fields';
import { ConfirmSheet, FormSheet } from '@/components/modals';
import { Banner, Button, Grid } from '@/components/ui';
import { updateWorkOrder } from '@/store/endpoints/work-orders';

const FIRST_HOUR = 6;
const HALF_HOURS = Array.from({ length: 24 - FIRST_HOUR }, (_, index) =>
  String(FIRST_HOUR + index).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);
const TIME_OPTIONS = HALF_HOURS.map((value) => ({ value, label: formatTime(value) }));
const DEFAULT_WINDOW_HALF_HOURS = 4;

const getDefaultEndTime = (startTime) =>
  (startTime && HALF_HOURS[HALF_HOURS.indexOf(startTime) + DEFAULT_WINDOW_HALF_HOURS]) ?? null;

export default function VisitSheet({ order, openSheet, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useOrderEditForm({
    order,
    fieldNames: ['visitOn', 'visitStartTime', 'visitEndTime'],
    schema: visitInput,
    onSaved: onClose,
  });
  const confirmRemoval = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'calendar-outline',
      title: t('visit.removeTitle'),
      text: order.hasJoinedTenant && t('sharing.willBeTold', { names: order.tenantNames }),
      confirmLabel: t('visit.remove'),
      onConfirm: (mutate) => mutate(updateWorkOrder, buildGuardedUpdate(order, { visitOn: null })),
    });
  return (
    <FormSheet
      form={form}
      icon="calendar-outline"
      tone="info"
      title={t('visit.title')}
      subtitle={order.vendorName}
      submitLabel={t('save')}
      extraButton={
        order.visitOn && (
          <Button variant="quietDanger" label={t('visit.remove')} onPress={confirmRemoval} />
        )
      }
      onClose={onClose}
    >
      <DateField name="visitOn" label={t('date')} />
      <Grid>
        <SelectField
          name="visitStartTime"
          label={t('visit.from')}
          emptyLabel={t('visit.anyTime')}
          options={TIME_OPTIONS}
          onValueChange={(startTime) => form.setValue('visitEndTime', getDefaultEndTime(startTime))}
        />
        <SelectField
          name="visitEndTime"
          label={t('visit.until')}
          emptyLabel={t('visit.noEnd')}
          options={TIME_OPTIONS}
        />
      </Grid>
      {order.leaseId && <TenantNoticeBanner order={order} />}
    </FormSheet>
  );
}

function TenantNoticeBanner({ order }) {
  const { t } = useTranslation('workOrders');
  if (!order.hasJoinedTenant)
    return <Banner tone="warning" text={t('sharing.notJoined', { names: order.tenantNames })} />;
  return (
    <Banner icon="notifications-outline" text={t('visit.notice', { names: order.tenantNames })} />
  );
}
