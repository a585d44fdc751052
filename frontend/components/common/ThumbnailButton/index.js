import { Touchable } from '@/components/ui';
import Thumbnail from '../Thumbnail';
import styles from './styles';

/** A pressable `Thumbnail` of the uploaded file at `url`. */
export default function ThumbnailButton({ url, label, style, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Thumbnail file={{ url }} style={style} />
    </Touchable>
  );
}
