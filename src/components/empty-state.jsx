import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Button } from './button.jsx';
import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

/**
 * Fills a screen or a list that has nothing to show, and says what to do next.
 *
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} [props.action] A Button's props.
 */
export function EmptyState({ icon = 'tray', title, message, action }) {
  const styles = useStyles();

  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon color="primary" name={icon} size={36} />
      </View>
      <Text center variant="heading">
        {title}
      </Text>
      {message ? (
        <Text center color="muted">
          {message}
        </Text>
      ) : null}
      {action ? <Button buttonStyle={styles.wide} style={styles.action} {...action} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  empty: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center', padding: spacing.xl },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.round,
    height: 72,
    justifyContent: 'center',
    marginBottom: spacing.sm,
    width: 72,
  },
  action: { marginTop: spacing.md, maxWidth: '100%' },
  wide: { paddingHorizontal: spacing.xl },
}));
