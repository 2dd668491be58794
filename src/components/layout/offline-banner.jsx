import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from '../icon.jsx';
import { Text } from '../text.jsx';
import { Row } from './row.jsx';

// A context rather than the store, because the sign-in screens have none.
export const OfflineContext = createContext(false);

export function OfflineBanner() {
  const styles = useStyles();
  const { t } = useTranslation();

  if (!useContext(OfflineContext)) return null;

  return (
    <Row style={styles.banner}>
      <Icon color="warning" name="cloud-off-outline" size={18} />
      <Text color="warning" style={styles.words} variant="detail">
        {t('common:offline')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  banner: { backgroundColor: colors.warningTint, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  words: { flex: 1 },
}));
