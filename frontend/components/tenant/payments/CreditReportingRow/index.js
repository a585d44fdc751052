import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Row, SwitchRow } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { setCreditReporting } from '@/store/endpoints/credit';

const ICON = 'trending-up-outline';

export default function CreditReportingRow({ lease }) {
  const { t } = useTranslation('autopay', { keyPrefix: 'credit' });
  const { services } = useUser();
  const sheet = useSheet();
  const isEnrolled = lease.creditReporting.active;

  function confirmChange(active) {
    const key = active ? 'optIn' : 'optOut';
    sheet.open(ConfirmSheet, {
      icon: ICON,
      tone: 'info',
      title: t(`${key}.title`),
      text: t(`${key}.text`),
      confirmLabel: t(`${key}.action`),
      onConfirm: (mutate) => mutate(setCreditReporting, { id: lease.id, active }),
    });
  }

  if (!services.creditReporting && !isEnrolled)
    return <Row icon={ICON} tone="neutral" title={t('title')} detail={t('notSetUp')} />;
  return (
    <>
      <SwitchRow
        icon={ICON}
        tone="info"
        title={t('title')}
        detail={t('detail')}
        value={isEnrolled}
        onChange={confirmChange}
      />
      {sheet.element}
    </>
  );
}
