import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';

import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { sentence } from '#src/i18n/sentence.js';

import { Button } from './button.jsx';
import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

const ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/**
 * A tinted message, with any children below it. React Native Elements has no such component.
 *
 * @param {object} props
 * @param {string} [props.tone]
 * @param {string} [props.icon] By default the tone's own.
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {object} [props.action] A Button's props.
 * @param {boolean} [props.announce] Has screen readers say it at once, for a notice that answers a press.
 */
export function Notice({ tone = 'primary', icon = ICONS[tone], title, message, action, announce, style, children }) {
  const styles = useStyles();
  const { color, tint } = useTheme().theme.tones[tone];

  useAnnouncement(announce && sentence([title, message]));

  return (
    <View role={announce ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint }, style]}>
      <Icon color={color} name={icon} size={22} />
      <View style={styles.words}>
        {title ? (
          <Text color={color} variant="strong">
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children}
        {action ? <Button compact style={styles.action} variant="outline" {...action} /> : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  notice: {
    alignItems: 'flex-start',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  words: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, maxWidth: '100%' },
}));
