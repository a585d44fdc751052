import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AnswersCard from '@/components/landlord/applications/AnswersCard';
import ApplicantCard from '@/components/landlord/applications/ApplicantCard';
import DecisionButtons, {
  hasDecisionButtons,
} from '@/components/landlord/applications/DecisionButtons';
import ScreeningCard from '@/components/landlord/applications/ScreeningCard';
import { ConfirmSheet } from '@/components/modals';
import { Screen, Section } from '@/components/ui';
import { usePolledQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { goBack } from '@/services/navigation';
import { deleteApplication, getApplication } from '@/store/endpoints/applications';

const isScreeningPending = ({ screening }) => screening?.status === 'pending';

export default function ApplicationScreen() {
  const { t } = useTranslation('applications');
  const { id } = useLocalSearchParams();
  const sheet = useSheet();
  const query = usePolledQuery(getApplication, { id }, isScreeningPending);
  const application = query.data;

  const confirmDeletion = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('delete.title'),
      text: t('delete.text', { name: application.fullName }),
      confirmLabel: t('delete.label'),
      onConfirm: (mutate) => mutate(deleteApplication, { id }).then(() => goBack('/applications')),
    });

  const getSourceLink = ({ listingId, leaseId }) =>
    listingId
      ? { label: t('viewListing'), href: `/listings/${listingId}` }
      : { label: t('viewLease'), href: `/leases/${leaseId}` };

  const canDelete = application && !['pending', 'complete'].includes(application.screening?.status);
  const hasFooter = application && hasDecisionButtons(application);
  return (
    <>
      <Screen
        narrow
        back="/applications"
        title={t('application')}
        subtitle={application && formatClampedPlace(application)}
        actions={[
          canDelete && {
            icon: 'trash-outline',
            iconOnly: true,
            label: t('delete.label'),
            onPress: confirmDeletion,
          },
        ]}
        footer={hasFooter && <DecisionButtons application={application} openSheet={sheet.open} />}
        query={query}
      >
        {() => (
          <>
            <ApplicantCard application={application} />
            <Section title={t('screening.title')}>
              <ScreeningCard application={application} />
            </Section>
            <Section title={t('answers.title')} action={getSourceLink(application)}>
              <AnswersCard application={application} />
            </Section>
          </>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
