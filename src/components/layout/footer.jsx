import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { useContext, useState } from 'react';
import { View } from 'react-native';

import { PaneContext } from '#src/navigation/wide/pane-context.js';
import { widths } from '#src/theme/tokens.js';
import { useToastClearance } from '#src/toast/use-toast-clearance.js';

/**
 * The bottom of a Screen, which keeps toasts above its buttons. It takes no room without children.
 *
 * @param {object} props
 * @param {number} props.bottom The room to leave for the system's bar.
 * @param {object} [props.column] The wide layout's column.
 * @param {boolean} props.ruled Draws a line above it.
 */
export function Footer({ bottom, column, ruled, children }) {
  const styles = useStyles();
  const pane = useContext(PaneContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [height, setHeight] = useState(0);

  useToastClearance(children ? height + (tabBarHeight ?? bottom) : 0);

  if (!children) return null;

  return (
    <View
      style={[ruled && styles.rule, { marginBottom: bottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.footer, column]}>
        {pane?.isList === false ? <View style={styles.buttons}>{children}</View> : children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: { gap: spacing.sm, maxWidth: widths.footer },
  rule: { borderTopColor: colors.outline, borderTopWidth: 1 },
}));
