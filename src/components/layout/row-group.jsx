import { Divider } from '@rneui/themed';
import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../card.jsx';

/** A card of ListRows, ValueRows or ToggleRows, with a line between each two. */
export function RowGroup({ children }) {
  return (
    <Card contentStyle={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: 0 } });
