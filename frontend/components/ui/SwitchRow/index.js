import { View } from 'react-native';
import Row from '../Row';
import styles from './styles';

/** A `Row` with the switch role, so the whole row is the labeled touch target. */
export default function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row role="switch" aria-checked={Boolean(value)} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}
