import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Sheet } from '@/components/modals';
import { Row, Text } from '@/components/ui';
import styles from './styles';

/** Lists the report `rows` behind a headline figure, each with its `formatValue(row)`. */
export default function BreakdownSheet({ rows, formatValue, getPressProps, onClose, ...sheet }) {
  const { t } = useTranslation('reports');
  function renderRow({ item: row }) {
    const { href, onPress } = getPressProps(row);
    const handlePress = () => {
      onClose();
      onPress?.();
    };
    return (
      <Row
        lines={3}
        title={formatClampedPlace(row)}
        detail={row.tenantNames}
        href={href}
        onPress={handlePress}
      >
        <Text variant="strong">{formatValue(row)}</Text>
      </Row>
    );
  }
  return (
    <Sheet scrollable={false} onClose={onClose} {...sheet}>
      <FlatList
        data={rows}
        renderItem={renderRow}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <Text variant="small" style={styles.emptyText}>
            {t('nothingBehind')}
          </Text>
        }
      />
    </Sheet>
  );
}
