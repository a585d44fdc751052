import { getLeasePhase } from '@gablebook/rules/lease-terms.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, EmptyState } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';
import OtherLeaseBanners from './OtherLeaseBanners';

/** Renders `children` under a lease switcher. `leases` and `lease` come from `useTenantLease`. */
export default function LeaseScope({ leases, lease, children }) {
  const { t } = useTranslation('portal');
  if (!lease)
    return (
      <EmptyState
        icon="key-outline"
        title={t('noLease.title')}
        text={t('noLease.text')}
        action={{ label: t('noLease.action'), href: '/invite' }}
      />
    );
  const selectLease = (leaseId) => router.setParams({ leaseId });
  const currentUnitId = leases[0].unitId;
  const options = leases.map((option) => ({
    value: option.id,
    label: joinParts(
      t(`leaseOptions.${getLeasePhase(option)}`, {
        start: formatShortDate(option.startOn, option.today),
        end: formatShortDate(option.endOn, option.today),
      }),
      option.unitId !== currentUnitId && formatClampedPlace(option),
    ),
  }));
  return (
    <>
      {leases.length > 1 && (
        <ChipRow
          label={t('leases:lease')}
          options={options}
          value={lease.id}
          onChange={selectLease}
        />
      )}
      <OtherLeaseBanners
        leases={leases.filter(({ id }) => id !== lease.id)}
        onSelect={selectLease}
      />
      <Fragment key={lease.id}>{children}</Fragment>
    </>
  );
}
