import { WORK_ORDER_STATUSES, isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '@/components/common/work-orders/appearance';
import { MenuSheet } from '@/components/modals';
import DetailsSheet from '../DetailsSheet';
import HoldSheet from '../HoldSheet';

const STATUS_ICONS = {
  open: 'refresh-outline',
  in_progress: 'play-outline',
  completed: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
};

export default function OrderMenu({ order, openSheet, onStatusChange, onClose }) {
  const { t } = useTranslation('workOrders');
  const items = [
    {
      icon: 'create-outline',
      title: t('details.title'),
      onPress: () => openSheet(DetailsSheet, { order }),
    },
    isActiveStatus(order.status) && {
      icon: 'pause-circle-outline',
      tone: 'warning',
      title: t(order.holdReason ? 'hold.edit' : 'hold.title'),
      onPress: () => openSheet(HoldSheet, { order }),
    },
    ...WORK_ORDER_STATUSES.filter((status) => status !== order.status).map((status) => ({
      icon: STATUS_ICONS[status],
      tone: STATUS_TONES[status],
      title: t(status === 'open' && !order.closedOn ? 'moveBack' : `moveTo.${status}`),
      onPress: () => onStatusChange(status),
    })),
  ];
  return (
    <MenuSheet
      title={t('numberedTitle', { number: order.number })}
      subtitle={order.title}
      items={items}
      onClose={onClose}
    />
  );
}
