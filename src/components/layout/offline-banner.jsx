import { makeStyles } from '@rneui/themed';
import { createContext, useContext } from 'react';

import { PaneContext } from '#src/navigation/wide/pane-context.js';

import { Icon } from '../icon.jsx';
import { Text } from '../text.jsx';
import { Row } from './row.jsx';

/** The banner's text, or null to hide it. It is a context because the sign-in screens have no Redux store. */
export const OfflineContext = createContext(null);

/** The strip below a Screen's header that shows the text of OfflineContext. */
export function OfflineBanner() {
  const styles = useStyles();
  const words = useContext(OfflineContext);
  // A list leaves the banner to the detail that is open beside it.
  const hasDetail = Boolean(useContext(PaneContext)?.detailParams);

  if (!words || hasDetail) return null;

  return (
    <Row style={styles.banner}>
      <Icon color="warning" name="cloud-off-outline" size={18} />
      <Text color="warning" style={styles.words} variant="detail">
        {words}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  banner: { backgroundColor: colors.warningTint, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  words: { flex: 1 },
}));
