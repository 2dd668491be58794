import { makeStyles } from '@rneui/themed';
import { useWindowDimensions } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useShortcuts } from '#src/home/use-shortcuts.js';

/** One line of small buttons on Home, for what must always be one tap away. */
export function Shortcuts({ clientId }) {
  const styles = useStyles();
  const shortcuts = useShortcuts(clientId);
  const isLarge = useWindowDimensions().fontScale > 1.15;
  // Up to four fit on a line with each icon above its word. Large text takes two to a line.
  const shape = isLarge || shortcuts.length < 3 ? styles.wide : styles.narrow;

  if (shortcuts.length === 0) return null;

  return (
    <Row wrap align="stretch">
      {shortcuts.map(({ icon, title, label = title, danger, onPress }) => (
        <Touchable
          key={title}
          label={label}
          style={[styles.tile, shape, danger && styles.danger]}
          onPress={() => onPress()}
        >
          <Icon color={danger ? 'danger' : 'primary'} name={icon} size={20} />
          <Text color={danger ? 'danger' : 'primary'} style={styles.title} variant="caption">
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.control,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingVertical: spacing.xs,
  },
  // As wide as its word needs, since "Emergencia" fills a quarter of a small phone.
  narrow: { minWidth: '17%', paddingHorizontal: spacing.xs },
  wide: { flexBasis: '45%', flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerTint },
  title: { flexShrink: 1, textAlign: 'center' },
}));
