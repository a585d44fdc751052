import { getMaxApplyCents, splitDeposit } from '@gablebook/rules/ledger/settlement.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DepositStatement from '@/components/common/ledger/DepositStatement';
import { MoneyField } from '@/components/fields';
import { Banner, Button, Text } from '@/components/ui';

export default function SettlementFields({ form, lease, preview, onAddCharge }) {
  const { t } = useTranslation('tenancy');
  const { control, setValue } = form;
  const typedCents = useWatch({ control, name: 'applyCents' });
  const maxCents = getMaxApplyCents(preview);
  useEffect(() => setValue('applyCents', maxCents), [setValue, maxCents]);

  const isValidAmount = Number.isInteger(typedCents) && typedCents <= maxCents;
  const { id: leaseId, today } = lease;
  return (
    <>
      {preview.pendingCents > 0 && (
        <Banner
          tone="warning"
          text={t('settlement.pending', { amount: formatMoney(preview.pendingCents) })}
        />
      )}
      {lease.status === 'active' && <Banner tone="warning" text={t('settlement.stillActive')} />}
      <MoneyField
        name="applyCents"
        label={t('settlement.applyCents')}
        hint={t(maxCents > 0 ? 'settlement.applyHint' : 'settlement.nothingOpen', {
          amount: formatMoney(maxCents),
        })}
        selectTextOnFocus
        submitOnReturn={false}
      />
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('settlement.addCharge')}
        onPress={onAddCharge}
      />
      {isValidAmount && (
        <DepositStatement
          heldCents={preview.heldCents}
          items={splitDeposit(preview.openItems, { leaseId, applyCents: typedCents, today })}
          today={today}
          restLabel={t('settlement.toReturn')}
        />
      )}
      <Text variant="caption">
        {t(lease.tenantIds.length > 0 ? 'settlement.note' : 'settlement.noteNotJoined')}
      </Text>
    </>
  );
}
