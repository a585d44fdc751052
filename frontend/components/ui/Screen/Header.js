import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { goBack } from '@/services/navigation';
import Button from '../Button';
import IconButton from '../IconButton';
import Text from '../Text';
import styles from './styles';

export default function Header({ title, subtitle, eyebrow, back, actions = [], style }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const titleSize = isWide ? 'figure' : back ? 'heading' : 'title';
  return (
    <View style={[style, styles.header, isWide && styles.wideHeader]}>
      {back && <IconButton icon="arrow-back" label={t('back')} onPress={() => goBack(back)} />}
      <View style={styles.titles}>
        <Text variant={titleSize} role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(eyebrow) && (
          <Text variant="label" tone="good" numberOfLines={1} style={styles.eyebrow}>
            {eyebrow}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions
        .filter(Boolean)
        .map(({ primary, iconOnly, ...action }) =>
          isWide && !iconOnly ? (
            <Button
              key={action.icon}
              compact
              variant={primary ? 'primary' : 'secondary'}
              {...action}
            />
          ) : (
            <IconButton
              key={action.icon}
              variant={primary ? 'primary' : 'raised'}
              disabled={action.busy}
              {...action}
            />
          ),
        )}
    </View>
  );
}
