import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { placeName } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

/** A banner for each of `leases` that has money due which no pending payment covers. */
export default function OtherLeaseBanners({ leases, onSelect }) {
  const { t } = useTranslation('portal');
  return leases
    .filter(({ dueCents, pendingCents }) => dueCents > pendingCents)
    .map((lease) => (
      <Banner
        key={lease.id}
        tone="warning"
        text={t('otherLeaseDue', {
          context: lease.status,
          amount: formatMoney(lease.dueCents),
          place: placeName(lease),
          date: formatDate(lease.endOn),
        })}
        action={{ label: t('showLease'), onPress: () => onSelect(lease.id) }}
      />
    ));
}
