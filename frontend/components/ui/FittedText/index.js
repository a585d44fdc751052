import Text from '../Text';

/** One line of `Text` whose font shrinks until the line fits. */
export default function FittedText(props) {
  return <Text adjustsFontSizeToFit numberOfLines={1} {...props} />;
}
