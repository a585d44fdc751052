import { WORK_ORDER_CATEGORIES } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldLayout, useField } from '@/components/fields';
import { Icon, Text, Touchable } from '@/components/ui';
import { ICONS_BY_CATEGORY } from '../appearance';
import styles from './styles';

export default function CategoryField() {
  const { t } = useTranslation('workOrders');
  const { value, onChange, inputRef, error } = useField('category');
  return (
    <FieldLayout label={t('form.category')} error={error}>
      <View
        ref={inputRef}
        tabIndex={-1}
        role="radiogroup"
        aria-label={t('form.category')}
        style={styles.grid}
      >
        {WORK_ORDER_CATEGORIES.map((category) => {
          const isSelected = category === value;
          const tone = isSelected ? 'good' : 'secondary';
          return (
            <View key={category} style={styles.cell}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                style={[styles.tile, isSelected && styles.selected]}
                onPress={() => onChange(category)}
              >
                <Icon name={ICONS_BY_CATEGORY[category]} size={22} tone={tone} />
                <Text variant="tag" tone={tone} align="center">
                  {t(`category.${category}`)}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </FieldLayout>
  );
}
