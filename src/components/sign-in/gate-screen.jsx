import { makeStyles } from '@rneui/themed';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Mark } from '#src/components/mark.jsx';
import { Text } from '#src/components/text.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWide } from '#src/hooks/use-wide.js';

/** Something that must stay in view while the app is locked, or null. It takes the logo's place. */
export const GateBannerContext = createContext(null);

/**
 * The frame of the sign-in and lock screens. They are outside the navigator, so each announces its own title to a
 * screen reader. With `tight`, for a short screen, the logo is left out and the text is smaller.
 */
export function GateScreen({ icon, markSize = 112, tight: isShort, title, message, footer, children }) {
  const styles = useStyles();
  const banner = useContext(GateBannerContext);
  // On a wide screen, buttons at the bottom edge would be far from what they act on.
  const isWide = useWide();
  const tight = isShort || Boolean(banner);

  useAnnouncement(title);

  return (
    <Screen evening contentStyle={[styles.content, tight && styles.tight]} footer={isWide ? null : footer}>
      {banner}
      <Column align="center" gap={tight ? 'xs' : 'sm'}>
        {icon ? (
          <View style={styles.disc}>
            <Icon color="lamp" name={icon} size={52} />
          </View>
        ) : null}
        {icon || tight ? null : <Mark size={markSize} />}
        <Text center color="onEvening" level={1} variant={tight ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text center color="onEveningMuted" variant={tight ? 'detail' : 'body'}>
          {message}
        </Text>
      </Column>
      {children}
      {isWide && footer ? <Column>{footer}</Column> : null}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  content: { alignSelf: 'center', justifyContent: 'center', maxWidth: 480, width: '100%' },
  tight: { paddingBottom: 0, paddingTop: spacing.xs },
  disc: {
    backgroundColor: colors.eveningRaised,
    borderRadius: radius.round,
    marginBottom: spacing.md,
    padding: spacing.xl,
  },
}));
