import { useTranslation } from 'react-i18next';
import { IconButton, Stack, Text } from '@/components/ui';

export default function ColumnPager({ firstIndex, pageSize, count, onChange }) {
  const { t } = useTranslation('reports', { keyPrefix: 'income' });
  if (count <= pageSize) return null;
  const endIndex = firstIndex + pageSize;
  return (
    <Stack row gap="sm">
      <Text variant="small">
        {t('visibleColumns', { first: firstIndex + 1, last: endIndex, count })}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t('previousColumns')}
        disabled={firstIndex === 0}
        onPress={() => onChange(firstIndex - pageSize)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('nextColumns')}
        disabled={endIndex === count}
        onPress={() => onChange(endIndex)}
      />
    </Stack>
  );
}
