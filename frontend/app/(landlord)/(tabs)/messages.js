import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ThreadList from '@/components/common/messages/ThreadList';
import { SearchBox } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useSectionBackHref } from '@/hooks/useSectionBackHref';
import { listThreads } from '@/store/endpoints/messages';

export default function MessagesScreen() {
  const { t } = useTranslation('messages');
  const [search, setSearch] = useState('');
  const backHref = useSectionBackHref();
  const query = usePagedQuery(listThreads, { search: search || undefined });
  const empty = search
    ? {
        icon: 'search-outline',
        title: t('emptyList.search.title'),
        text: t('emptyList.search.text'),
      }
    : {
        icon: 'chatbubbles-outline',
        title: t('emptyList.landlord.title'),
        text: t('emptyList.landlord.text'),
        action: { label: t('emptyList.landlord.action'), href: '/leases/new' },
      };
  return (
    <ThreadList back={backHref} query={query} empty={empty}>
      <SearchBox label={t('searchLabel')} onSearch={setSearch} />
    </ThreadList>
  );
}
