import Card from '../Card';
import FittedText from '../FittedText';
import IconSquare from '../IconSquare';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

/** A tile with one headline number. Use `small` for an amount in a half-width phone tile. */
export default function FigureTile({ icon, tone, label, figure, note, small, ...pressProps }) {
  return (
    <Card variant="tile" style={styles.tile} {...pressProps}>
      <Stack row gap="sm">
        <IconSquare icon={icon} tone={tone} size={36} />
        <Text variant="label">{label}</Text>
      </Stack>
      <Stack gap="none">
        <FittedText variant={small ? 'heading' : 'figure'}>{figure}</FittedText>
        {Boolean(note) && <Text variant="caption">{note}</Text>}
      </Stack>
    </Card>
  );
}
