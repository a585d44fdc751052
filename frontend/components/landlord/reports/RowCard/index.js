import { t } from 'i18next';
import { View } from 'react-native';
import { Amount, Card, IconButton, Stack, Text, Touchable } from '@/components/ui';
import styles from './styles';

/** A report row on a phone. `children` are inside its pressable area, and `footer` is below it. */
export default function RowCard({
  title,
  detail,
  cents,
  tone,
  footer,
  onOpenDetails,
  children,
  ...pressProps
}) {
  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <Touchable style={styles.content} {...pressProps}>
          <View>
            <Stack row spread style={styles.titleRow}>
              <Text variant="strong" numberOfLines={3}>
                {title}
              </Text>
              {cents !== undefined && <Amount cents={cents} tone={tone} />}
            </Stack>
            <Text variant="caption" numberOfLines={3}>
              {detail}
            </Text>
          </View>
          {children}
        </Touchable>
        <View style={styles.button}>
          <IconButton
            variant="bare"
            tone="secondary"
            icon="ellipsis-vertical"
            label={t('reports:detailsOf', { name: title })}
            onPress={onOpenDetails}
          />
        </View>
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}
