import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './row.jsx';

const NARROWEST = 152;

/** Two fields side by side, or stacked where a small screen or large text would cut them short. */
export function Pair({ children }) {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;

  return (
    <Row wrap align="flex-start">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
          {child}
        </View>
      ))}
    </Row>
  );
}
