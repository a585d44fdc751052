import { t } from 'i18next';
import { goToTab } from '@/services/navigation';

/** Returns the remaining onboarding steps of a new account. */
export function getSetupAlerts({ hasUnits, hasLeases, hasPayoutAccount }, user) {
  const steps = [
    !hasUnits && { id: 'unit', icon: 'home-outline', href: '/properties', navigate: goToTab },
    hasUnits && !hasLeases && { id: 'lease', icon: 'document-text-outline', href: '/leases/new' },
    user.services.payments &&
      !hasPayoutAccount && {
        id: 'payout',
        icon: 'wallet-outline',
        href: '/settings',
        navigate: goToTab,
      },
  ];
  return steps.filter(Boolean).map((step) => ({
    ...step,
    title: t(`home:setup.${step.id}.title`),
    detail: t(`home:setup.${step.id}.detail`),
  }));
}
