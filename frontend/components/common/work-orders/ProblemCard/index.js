import { placeName } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '@/components/ui';
import { joinParts } from '@/services/formatting';
import FileGallery from '../../FileGallery';

/** The order's title, description and photos. `children` render under the title. */
export default function ProblemCard({ order, children }) {
  const { t } = useTranslation('workOrders');
  const repeatsTitle = order.description.replace(/\.$/, '') === order.title;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {order.title}
        </Text>
        <Text variant="caption">
          {joinParts(placeName(order), order.unitId ? order.tenantNames : t('form.wholeProperty'))}
        </Text>
      </Stack>
      {children}
      {!repeatsTitle && (
        <Text selectable tone="secondary">
          {order.description}
        </Text>
      )}
      <FileGallery urls={order.photoUrls} title={t('photos')} />
    </Card>
  );
}
