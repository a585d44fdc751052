import { useTranslation } from 'react-i18next';
import { Banner, QueryBoundary, Row, RowGroup, Section } from '@/components/ui';
import { useMethodSetup } from '@/hooks/useMethodSetup';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { listAllPaymentMethods } from '@/store/endpoints/payments';

export default function PayoutAccount() {
  const { t } = useTranslation('settings');
  const hasGateway = useUser().services.payments;
  const query = useScreenQuery(listAllPaymentMethods, { method: 'payout' }, { skip: !hasGateway });
  const methodSetup = useMethodSetup();
  return (
    <Section title={t('payout.title')}>
      {hasGateway ? (
        <QueryBoundary query={query}>
          {({ items: [account] }) => (
            <RowGroup>
              <Row
                icon="wallet-outline"
                title={account?.label ?? t('payout.add')}
                detail={t(account ? 'payout.replaceHint' : 'payout.addHint')}
                disabled={methodSetup.isPending}
                onPress={() => methodSetup.run('payout')}
              />
            </RowGroup>
          )}
        </QueryBoundary>
      ) : (
        <Banner text={t('payout.noGateway')} />
      )}
    </Section>
  );
}
