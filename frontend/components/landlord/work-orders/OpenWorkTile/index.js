import { useTranslation } from 'react-i18next';
import { FigureTile } from '@/components/ui';
import { joinParts } from '@/services/formatting';
import { goToTab } from '@/services/navigation';

export default function OpenWorkTile({ home }) {
  const { t } = useTranslation('workOrders');
  const note = joinParts(
    home.urgentWorkOrders > 0 && t('home.urgent', { count: home.urgentWorkOrders }),
    home.overdueWorkOrders > 0 && t('home.overdue', { count: home.overdueWorkOrders }),
  );
  return (
    <FigureTile
      icon="construct-outline"
      tone="warning"
      label={t('home.tile')}
      figure={home.openWorkOrders}
      note={note || t('home.noneUrgent')}
      href="/work-orders"
      navigate={goToTab}
    />
  );
}
