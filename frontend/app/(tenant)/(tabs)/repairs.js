import { useTranslation } from 'react-i18next';
import TicketCard from '@/components/tenant/repairs/TicketCard';
import { ListScreen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { listWorkOrders } from '@/store/endpoints/work-orders';

export default function RepairsScreen() {
  const { t } = useTranslation('repairs');
  const reportAction = { label: t('report'), href: '/repairs/new' };
  return (
    <ListScreen
      title={t('navigation:repairs')}
      actions={[{ icon: 'add', primary: true, ...reportAction }]}
      query={usePagedQuery(listWorkOrders)}
      empty={{
        icon: 'construct-outline',
        title: t('empty.title'),
        text: t('empty.text'),
        action: reportAction,
      }}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
    />
  );
}
