import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

export default function UnpostedPill({ cents }) {
  const { t } = useTranslation('workOrders');
  return <Pill tone="warning" label={t('costs.unpostedAmount', { amount: formatMoney(cents) })} />;
}
