import { View } from 'react-native';
import { typeScale } from '@/styles/theme';
import Text from '../Text';

// The mean width of the characters of an amount in Inter Bold, rounded up.
const CHARACTER_WIDTH_EM = 0.58;
const CONTAINER_STYLE = { containerType: 'inline-size' };

/** A browser has no `adjustsFontSizeToFit`, so the font size is capped in container query units. */
export default function FittedText({ variant, children, ...rest }) {
  const fittingSize = `${100 / (String(children).length * CHARACTER_WIDTH_EM)}cqi`;
  const fontSize = `min(${typeScale[variant].fontSize}px, ${fittingSize})`;
  return (
    <View style={CONTAINER_STYLE}>
      <Text variant={variant} style={{ fontSize }} {...rest}>
        {children}
      </Text>
    </View>
  );
}
