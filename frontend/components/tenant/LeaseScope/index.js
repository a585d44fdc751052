import { formatDate } from '@gablebook/rules/date-text.js';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, EmptyState } from '@/components/ui';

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
  const options = leases.map(({ id, unitLabel, startOn, dueCents }) => ({
    value: id,
    label: t(dueCents > 0 ? 'leaseOptionWithBalance' : 'leaseOption', {
      unitLabel,
      start: formatDate(startOn),
    }),
  }));
  return (
    <>
      {leases.length > 1 && (
        <ChipRow
          label={t('leases:lease')}
          options={options}
          value={lease.id}
          onChange={(leaseId) => router.setParams({ leaseId })}
        />
      )}
      <Fragment key={lease.id}>{children}</Fragment>
    </>
  );
}
