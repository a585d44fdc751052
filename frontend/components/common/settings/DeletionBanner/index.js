import { toCalendarDate } from '@gablebook/rules/calendar.js';
import { formatDate } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { useUser } from '@/hooks/useUser';
import { withdrawDeletion } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

/** Shows a pending deletion request with its Withdraw button, or nothing. */
export default function DeletionBanner() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const dispatch = useDispatch();
  const showToast = useToast();
  const { deletionDueAt, role } = useUser();
  const withdraw = useAction(async (mutate) => {
    await mutate(withdrawDeletion);
    await dispatch(reloadUser());
    showToast(t(`withdrawn.${role ?? 'noRole'}`), { tone: 'good' });
  });
  if (!deletionDueAt) return null;
  return (
    <Banner
      tone="warning"
      icon="trash-outline"
      text={t('pending', { date: formatDate(toCalendarDate(new Date(deletionDueAt))) })}
      action={{ label: t('withdraw'), busy: withdraw.isPending, onPress: withdraw.run }}
    />
  );
}
