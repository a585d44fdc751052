import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { goBack } from '@/services/navigation';
import Button from '../Button';
import IconButton from '../IconButton';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

// Below this window height, as with a browser's keyboard open, the header keeps to single lines.
const SHORT_WINDOW_HEIGHT = 500;

export default function Header({ title, subtitle, eyebrow, back, actions = [], style }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const lineCount = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 1 : 2;
  const titleSize = isWide ? 'figure' : back ? 'heading' : 'title';
  const shownActions = actions.filter(Boolean);
  return (
    <View style={[style, styles.header, isWide && styles.wideHeader]}>
      {back && <IconButton icon="arrow-back" label={t('back')} onPress={() => goBack(back)} />}
      <View style={styles.titles}>
        <Text variant={titleSize} role="heading" aria-level={1} numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(eyebrow) && (
          <Text variant="label" tone="good" numberOfLines={1} style={styles.eyebrow}>
            {eyebrow}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {shownActions.length > 0 && (
        <Stack row gap={isWide ? 'ms' : 'sm'}>
          {shownActions.map((action) => (
            <HeaderAction key={action.icon} {...action} />
          ))}
        </Stack>
      )}
    </View>
  );
}

function HeaderAction({ primary, iconOnly, ...action }) {
  return useIsWide() && !iconOnly ? (
    <Button compact variant={primary ? 'primary' : 'secondary'} {...action} />
  ) : (
    <IconButton variant={primary ? 'primary' : 'raised'} disabled={action.busy} {...action} />
  );
}
