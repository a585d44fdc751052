import { APPLICATION_STATUSES } from '@gablebook/rules/inputs/applications.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ApplicationRow from '@/components/landlord/applications/ApplicationRow';
import { Banner, ChipRow, ListScreen } from '@/components/ui';
import { useQueryParams } from '@/hooks/useQueryParams';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useSectionBackHref } from '@/hooks/useSectionBackHref';
import { goToTab } from '@/services/navigation';
import { listApplicationSummaries } from '@/store/endpoints/applications';

export default function ApplicationsScreen() {
  const { t } = useTranslation('applications');
  const { status, listingId } = useQueryParams();
  const backHref = useSectionBackHref();
  const query = usePagedQuery(listApplicationSummaries, { status, listingId });
  const statusOptions = APPLICATION_STATUSES.map((value) => ({
    value,
    label: t(`status.${value}`),
  }));
  const showAllAction = {
    label: t('showAll'),
    onPress: () => router.setParams({ status: undefined, listingId: undefined }),
  };
  const emptyState = status
    ? { title: t('empty.filtered'), action: { ...showAllAction, variant: 'secondary' } }
    : {
        title: t('empty.title'),
        text: t('empty.text'),
        action: { label: t('empty.action'), href: '/properties', navigate: goToTab },
      };
  return (
    <ListScreen
      back={backHref}
      title={t('navigation:applications')}
      query={query}
      empty={{ icon: 'people-outline', ...emptyState }}
      renderItem={(application) => <ApplicationRow application={application} />}
    >
      <ChipRow
        label={t('statusFilter')}
        options={[{ value: undefined, label: t('all') }, ...statusOptions]}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
      {Boolean(listingId) && (
        <Banner icon="funnel-outline" text={t('oneListing')} action={showAllAction} />
      )}
    </ListScreen>
  );
}
