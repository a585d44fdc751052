import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DragArea, IconButton, IconSquare, KeyboardAvoider, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/styles/theme';
import ModalLayer from '../ModalLayer';
import { AnimatedView } from './animated-offset';
import styles from './styles';
import { useSlide } from './useSlide';

/**
 * A bottom sheet, or a dialog on a wide screen. It is open while it is mounted. With
 * `scrollable={false}`, `children` supply their own scroll view.
 */
export default function Sheet({
  title,
  subtitle,
  icon,
  tone,
  footer,
  scrollable = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const slide = useSlide({ enabled: !isWide, onClose });
  return (
    <ModalLayer label={title} onShow={slide.start} onClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoider
        bottomInset={bottom}
        style={[styles.container, isWide && styles.centered, { paddingTop: top + space.lg }]}
      >
        <AnimatedView
          style={[styles.sheet, isWide && styles.dialog, { paddingBottom: bottom }, slide.style]}
        >
          <DragArea {...slide.dragProps} style={styles.header}>
            {!isWide && <View style={styles.dragHandle} />}
            {icon && <IconSquare icon={icon} tone={tone} />}
            <View style={styles.fill}>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              variant="bare"
              icon="close"
              tone="secondary"
              label={t('close')}
              onPress={onClose}
            />
          </DragArea>
          {scrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </AnimatedView>
      </KeyboardAvoider>
    </ModalLayer>
  );
}
