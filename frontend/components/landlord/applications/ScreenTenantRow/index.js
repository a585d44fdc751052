import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import ConsentRequestSheet from './ConsentRequestSheet';

export default function ScreenTenantRow({ lease }) {
  const { t } = useTranslation('applications');
  const sheet = useSheet();
  const isSetUp = useUser().services.screening;
  return (
    <>
      <Row
        icon="shield-checkmark-outline"
        tone={isSetUp ? 'info' : 'neutral'}
        title={t('screenTenant.title')}
        detail={t(isSetUp ? 'screenTenant.detail' : 'screening.notSetUp')}
        onPress={isSetUp ? () => sheet.open(ConsentRequestSheet, { lease }) : undefined}
      />
      {sheet.element}
    </>
  );
}
