import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Card from '../Card';
import styles from './styles';

/** A card of rows with a line between them. */
export default function RowGroup({ children, ...rest }) {
  return (
    <Card style={styles.group} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
