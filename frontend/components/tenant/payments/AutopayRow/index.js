import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Button, Row, SwitchRow } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { formatShortDate } from '@/services/formatting';
import { listAllPaymentMethods, setAutopay } from '@/store/endpoints/payments';
import AutopaySheet from '../AutopaySheet';

const EDITABLE_STATUSES = ['on', 'onWithoutRent', 'off'];

/** Returns a key of `autopay:status`. */
function getAutopayStatus({ autopay, hasPayoutAccount }, user) {
  if (autopay.active && autopay.tenantId !== user.id) return 'roommate';
  if (autopay.active) return autopay.nextDebitOn ? 'on' : 'onWithoutRent';
  if (!user.services.payments) return 'noGateway';
  if (!hasPayoutAccount) return 'noPayoutAccount';
  return autopay.nextDebitOn ? 'off' : 'noRent';
}

// The setup sheet's visibility is a route parameter, so it reopens when a browser returns from the
// gateway's page.
const openSetupSheet = () => router.setParams({ sheet: 'autopay' });
const closeSetupSheet = () => router.setParams({ sheet: undefined });

/** The autopay switch of `lease`, a lease of the tenant's Home response. */
export default function AutopayRow({ lease, defaultMethodRef }) {
  const { t } = useTranslation('autopay');
  const params = useLocalSearchParams();
  const sheet = useSheet();
  // Fetched before the setup sheet opens, so that it opens at its full height.
  const methodsQuery = useScreenQuery(listAllPaymentMethods);
  const status = getAutopayStatus(lease, useUser());
  const { active, nextDebitOn, methodLabel, paymentMethodRef, tenantName } = lease.autopay;
  const date = nextDebitOn && formatShortDate(nextDebitOn, lease.today);
  const rowProps = {
    icon: 'repeat-outline',
    title: t('title'),
    detail: t(`status.${status}`, { date, methodLabel, tenantName }),
  };
  if (!EDITABLE_STATUSES.includes(status))
    return <Row {...rowProps} tone={active ? 'good' : 'neutral'} />;
  return (
    <>
      <SwitchRow
        {...rowProps}
        value={active}
        onChange={active ? () => sheet.open(TurnOffSheet, { lease }) : openSetupSheet}
      />
      {params.sheet === 'autopay' && Boolean(nextDebitOn) && (
        <AutopaySheet
          lease={lease}
          methodsQuery={methodsQuery}
          defaultMethodRef={defaultMethodRef ?? paymentMethodRef}
          onClose={closeSetupSheet}
        />
      )}
      {sheet.element}
    </>
  );
}

function TurnOffSheet({ lease, onClose }) {
  const { t } = useTranslation('autopay');

  function changeMethod() {
    onClose();
    openSetupSheet();
  }

  return (
    <ConfirmSheet
      icon="repeat-outline"
      title={t('turnOff.title')}
      text={t('turnOff.text')}
      confirmLabel={t('turnOff.action')}
      onConfirm={(mutate) => mutate(setAutopay, { id: lease.id, active: false })}
      onClose={onClose}
    >
      {Boolean(lease.autopay.nextDebitOn) && (
        <Button
          compact
          variant="secondary"
          label={t('turnOff.changeMethod')}
          onPress={changeMethod}
        />
      )}
    </ConfirmSheet>
  );
}
