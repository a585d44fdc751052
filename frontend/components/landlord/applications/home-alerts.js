import { t } from 'i18next';
import { goToTab } from '@/services/navigation';

export function getApplicationAlerts({ applicationsToReview }) {
  if (!applicationsToReview) return [];
  return [
    {
      id: 'applications',
      icon: 'people-outline',
      tone: 'info',
      title: t('applications:toReview', { count: applicationsToReview }),
      detail: t('applications:toReviewDetail'),
      href: '/applications',
      navigate: goToTab,
    },
  ];
}
