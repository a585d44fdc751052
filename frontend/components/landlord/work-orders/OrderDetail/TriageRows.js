import { buildPhoneUrl } from '@gablebook/rules/phone.js';
import { isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import EntryPermissionRow from '@/components/common/work-orders/EntryPermissionRow';
import { IconButton, Row, RowGroup, Stack } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import DetailsSheet from '../DetailsSheet';
import { describeTarget } from '../order-text';
import PrioritySheet from '../PrioritySheet';
import VendorSheet from '../VendorSheet';
import VisitSheet from '../VisitSheet';
import styles from './styles';

export default function TriageRows({ order, openSheet }) {
  const { t } = useTranslation('workOrders');
  const isActive = isActiveStatus(order.status);
  return (
    <RowGroup>
      <VendorRow order={order} onPress={() => openSheet(VendorSheet, { order })} />
      {isActive && (
        <Row
          icon="calendar-outline"
          tone={order.visitOn ? 'info' : 'neutral'}
          title={
            order.visitOn ? t('visit.summary', { visit: formatVisit(order) }) : t('visit.title')
          }
          onPress={() => openSheet(VisitSheet, { order, openSheet })}
        />
      )}
      {isActive && (
        <Row
          icon="flag-outline"
          tone={order.daysOverdue > 0 ? 'danger' : 'neutral'}
          title={t('target.priority', { priority: t(`priority.${order.priority}`) })}
          detail={describeTarget(order)}
          onPress={() => openSheet(PrioritySheet, { order })}
        />
      )}
      {isActive && <EntryPermissionRow order={order} openSheet={openSheet} />}
      {order.unitId && !order.leaseId && (
        <Row
          icon="eye-off-outline"
          tone="neutral"
          title={t('sharing.notShared')}
          detail={t('sharing.notSharedDetail')}
          onPress={() => openSheet(DetailsSheet, { order })}
        />
      )}
    </RowGroup>
  );
}

function VendorRow({ order: { vendorName, vendorPhone }, onPress }) {
  const { t } = useTranslation('workOrders');
  const showToast = useToast();
  const callVendor = () =>
    openURL(buildPhoneUrl(vendorPhone)).catch(() =>
      showToast(t('vendor.notCalled', { vendorPhone }), { tone: 'info' }),
    );
  return (
    <Stack row gap="none" style={vendorPhone && styles.withCallButton}>
      <Stack grow>
        <Row
          icon="person-outline"
          tone={vendorName ? 'info' : 'neutral'}
          title={vendorName ?? t('vendor.title')}
          detail={vendorPhone}
          chevron={!vendorPhone}
          onPress={onPress}
        />
      </Stack>
      {Boolean(vendorPhone) && (
        <IconButton
          icon="call-outline"
          tone="good"
          label={t('vendor.call', { vendorName })}
          onPress={callVendor}
        />
      )}
    </Stack>
  );
}
