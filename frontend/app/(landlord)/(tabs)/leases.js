import { LEASE_STATUSES } from '@gablebook/rules/inputs/leases.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LeaseRow from '@/components/landlord/leases/LeaseRow';
import { ChipRow, ListScreen, RowGroup, SearchBox } from '@/components/ui';
import { useQueryParams } from '@/hooks/useQueryParams';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useSectionBackHref } from '@/hooks/useSectionBackHref';
import { listLeases } from '@/store/endpoints/leases';

export default function LeasesScreen() {
  const { t } = useTranslation('leases');
  const { status } = useQueryParams();
  const backHref = useSectionBackHref();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listLeases, { status, search: search || undefined });
  const noMatches = {
    icon: 'search-outline',
    tone: 'neutral',
    title: t('noMatches.title'),
    text: t('noMatches.text'),
  };
  const noLeases = {
    icon: 'document-text-outline',
    title: t(status ? 'empty.filtered' : 'empty.title'),
    text: t('empty.text'),
    action: { label: t('empty.action'), href: '/leases/new' },
  };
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
      empty={search ? noMatches : noLeases}
      renderItem={(lease) => (
        <RowGroup>
          <LeaseRow lease={lease} showUnit />
        </RowGroup>
      )}
    >
      <SearchBox label={t('searchLabel')} onSearch={setSearch} />
      <ChipRow
        label={t('statusFilter')}
        options={statusOptions}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
    </ListScreen>
  );
}
