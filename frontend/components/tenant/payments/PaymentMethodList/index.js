import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Banner, IconButton, QueryBoundary, Row, RowGroup, Section, Text } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { listAllPaymentMethods, removePaymentMethod } from '@/store/endpoints/payments';
import AddMethodButtons from '../AddMethodButtons';
import { METHOD_ICONS } from '../payment-methods';

export default function PaymentMethodList() {
  const { t } = useTranslation('settings');
  const { services } = useUser();
  const query = useScreenQuery(listAllPaymentMethods);
  const sheet = useSheet();

  const confirmRemoval = ({ id, label, isUsedByAutopay }) =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('methods.remove.title', { label }),
      text: t(isUsedByAutopay ? 'methods.remove.autopayText' : 'methods.remove.text'),
      confirmLabel: t('methods.remove.action'),
      onConfirm: (mutate) => mutate(removePaymentMethod, { id }),
    });

  const renderMethod = (method) => (
    <Row
      key={method.id}
      icon={METHOD_ICONS[method.method]}
      tone="info"
      title={method.label}
      detail={t(
        method.isUsedByAutopay ? 'methods.usedByAutopay' : `ledger:methods.${method.method}`,
      )}
    >
      <IconButton
        variant="bare"
        icon="trash-outline"
        tone="secondary"
        label={t('methods.remove.label', { label: method.label })}
        onPress={() => confirmRemoval(method)}
      />
    </Row>
  );

  return (
    <Section title={t('methods.title')}>
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderMethod)}</RowGroup>
          ) : (
            services.payments && <Text variant="small">{t('methods.empty')}</Text>
          )
        }
      </QueryBoundary>
      {services.payments ? <AddMethodButtons /> : <Banner text={t('methods.noGateway')} />}
      {sheet.element}
    </Section>
  );
}
