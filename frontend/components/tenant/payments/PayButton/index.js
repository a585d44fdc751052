import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

export default function PayButton({ leaseId, totals }) {
  const { t } = useTranslation('payments');
  if (totals.payableCents < MIN_PAYMENT_CENTS) return null;
  return <Button label={t('payRent')} href={`/pay/${leaseId}`} />;
}
