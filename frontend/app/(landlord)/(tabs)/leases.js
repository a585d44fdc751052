import { LEASE_STATUSES } from '@gablebook/rules/inputs/leases.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LeaseRow from '@/components/landlord/leases/LeaseRow';
import { ChipRow, ListScreen, RowGroup } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useSectionBackHref } from '@/hooks/useSectionBackHref';
import { listLeases } from '@/store/endpoints/leases';

export default function LeasesScreen() {
  const { t } = useTranslation('leases');
  const { status } = useLocalSearchParams();
  const backHref = useSectionBackHref();
  const query = usePagedQuery(listLeases, { status });
  const statusOptions = [
    { value: undefined, label: t('all') },
    ...LEASE_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  return (
    <ListScreen
      back={backHref}
      title={t('navigation:leases')}
      actions={[{ icon: 'add', primary: true, label: t('new'), href: '/leases/new' }]}
      query={query}
      empty={{
        icon: 'document-text-outline',
        title: t(status ? 'empty.filtered' : 'empty.title'),
        text: t('empty.text'),
        action: { label: t('empty.action'), href: '/leases/new' },
      }}
      renderItem={(lease) => (
        <RowGroup>
          <LeaseRow lease={lease} showUnit />
        </RowGroup>
      )}
    >
      <ChipRow
        label={t('statusFilter')}
        options={statusOptions}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
    </ListScreen>
  );
}
