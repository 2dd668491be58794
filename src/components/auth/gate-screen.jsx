import { View } from 'react-native';

import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from '../icon.jsx';
import { Column } from '../layout/column.jsx';
import { Screen } from '../layout/screen.jsx';
import { Mark } from '../mark.jsx';
import { Text } from '../text.jsx';

/** The frame of the screens before the tabs. No navigator changes them, so each announces its own title. */
export function GateScreen({ icon, markSize = 112, title, message, footer, children }) {
  const styles = useStyles();

  useAnnouncement(title);

  return (
    <Screen evening contentStyle={styles.content} footer={footer}>
      <Column align="center">
        {icon ? (
          <View style={styles.disc}>
            <Icon color="lamp" name={icon} size={52} />
          </View>
        ) : (
          <Mark size={markSize} />
        )}
        <Text center color="onEvening" level={1} variant="title">
          {title}
        </Text>
        <Text center color="onEveningMuted">
          {message}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  content: { alignSelf: 'center', justifyContent: 'center', maxWidth: 480, width: '100%' },
  disc: {
    backgroundColor: colors.eveningRaised,
    borderRadius: radius.round,
    marginBottom: spacing.md,
    padding: spacing.xl,
  },
}));
