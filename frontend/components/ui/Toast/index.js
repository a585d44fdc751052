import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { size, space } from '@/styles/theme';
import Banner from '../Banner';
import styles from './styles';

export default function Toast({ text, tone = 'good', action, onDismiss }) {
  const { bottom } = useSafeAreaInsets();
  const coveredHeight = bottom + Math.max(size.tabBar, useKeyboardHeight());
  const handleActionPress = () => {
    onDismiss();
    action.onPress();
  };
  return (
    <View style={[styles.container, { bottom: coveredHeight + space.xl }]}>
      <View style={[styles.toast, !action && styles.nonInteractive]}>
        <Banner
          text={text}
          tone={tone}
          action={action && { label: action.label, onPress: handleActionPress }}
        />
      </View>
    </View>
  );
}
