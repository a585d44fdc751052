import { useTranslation } from 'react-i18next';

/** Returns the header action that opens the inbox, badged with the unread count of `home`. */
export function useInboxAction(home) {
  const { t } = useTranslation('inbox');
  const count = home?.unreadNotices ?? 0;
  return {
    icon: 'notifications-outline',
    iconOnly: true,
    href: '/inbox',
    count,
    label: t('open', { count }),
  };
}
