import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from './text.jsx';

/**
 * A spinner that fills the room it is given.
 *
 * @param {object} props
 * @param {string} [props.label] Shown below the spinner.
 * @param {string} [props.color] A colour token.
 */
export function Loading({ label, color = 'primary' }) {
  const styles = useStyles();
  const { theme } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={label ?? t('common:loading')} color={theme.colors[color]} size="large" />
      {label ? (
        <Text aria-hidden center color={color}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  loading: { alignItems: 'center', flexGrow: 1, gap: spacing.md, justifyContent: 'center', padding: spacing.xl },
}));
