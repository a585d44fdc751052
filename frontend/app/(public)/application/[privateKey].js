import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApplicationStatusCard from '@/components/applicant/ApplicationStatusCard';
import ConsentForm from '@/components/applicant/ConsentForm';
import PublicScreen from '@/components/applicant/PublicScreen';
import { ConfirmSheet } from '@/components/modals';
import { Banner, Button } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { deletePublicApplication, getPublicApplication } from '@/store/endpoints/applications';

export default function PublicApplicationScreen() {
  const { t } = useTranslation('applications');
  const { privateKey } = useLocalSearchParams();
  const sheet = useSheet();
  const [isDeleted, setIsDeleted] = useState(false);
  const query = useScreenQuery(getPublicApplication, { key: privateKey });

  const confirmDeletion = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('own.deleteTitle'),
      text: t('own.deleteText'),
      confirmLabel: t('delete.label'),
      async onConfirm(mutate) {
        await mutate(deletePublicApplication, { key: privateKey });
        setIsDeleted(true);
      },
    });

  const notFound = isDeleted
    ? {
        icon: 'checkmark-circle-outline',
        tone: 'good',
        title: t('own.deleted'),
        text: t('own.deletedText'),
      }
    : { icon: 'search-outline', title: t('own.notFound'), text: t('own.notFoundText') };
  return (
    <>
      <PublicScreen narrow pageTitle={t('own.title')} query={query} notFound={notFound}>
        {(application) => (
          <>
            <ApplicationStatusCard application={application} />
            {application.status === 'submitted' &&
              (application.consentAt ? (
                <Banner tone="good" text={t('consent.given')} />
              ) : (
                <ConsentForm application={application} privateKey={privateKey} />
              ))}
            <Button variant="quietDanger" label={t('own.delete')} onPress={confirmDeletion} />
          </>
        )}
      </PublicScreen>
      {sheet.element}
    </>
  );
}
