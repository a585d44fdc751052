import { laterOf } from '@gablebook/rules/calendar.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Button, Stack } from '@/components/ui';
import { approveApplication, declineApplication } from '@/store/endpoints/applications';

function openNewLease({ unitId, fullName, applicantEmail, rentCents, availableOn, today }) {
  const startOn = laterOf(availableOn, today);
  const params = { unitId, tenantName: fullName, tenantEmail: applicantEmail, rentCents, startOn };
  router.push({ pathname: '/leases/new', params });
}

/** True while the application can be decided, or leads to a new lease. */
export const hasDecisionButtons = ({ decidedAt, status, listingId }) =>
  !decidedAt || (status === 'approved' && Boolean(listingId));

export default function DecisionButtons({ application, openSheet }) {
  const { t } = useTranslation('applications');
  const { id, fullName: name, listingId, status, screening } = application;
  if (status === 'approved')
    return (
      <Button
        icon="document-text-outline"
        label={t('leases:new')}
        onPress={() => openNewLease(application)}
      />
    );

  const openApprovalSheet = () =>
    openSheet(ConfirmSheet, {
      icon: 'checkmark-circle-outline',
      title: t('approve.title', { name }),
      text: t(listingId ? 'approve.text' : 'approve.tenantText'),
      confirmLabel: t('approve.confirm'),
      async onConfirm(mutate) {
        await mutate(approveApplication, { id });
        if (listingId) openNewLease(application);
      },
    });

  const openDeclineSheet = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'close-circle-outline',
      title: t('decline.title', { name }),
      text: t(screening?.status === 'complete' ? 'decline.screenedText' : 'decline.text'),
      confirmLabel: t('decline.confirm'),
      onConfirm: (mutate) => mutate(declineApplication, { id }),
    });

  const isAwaitingDetails = !application.dob;
  return (
    <Stack row>
      <Button
        variant="secondary"
        label={t('decline.label')}
        disabled={isAwaitingDetails}
        onPress={openDeclineSheet}
      />
      <Button
        grow
        label={t('approve.label')}
        disabled={isAwaitingDetails}
        onPress={openApprovalSheet}
      />
    </Stack>
  );
}
