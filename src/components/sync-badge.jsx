import { useTranslation } from 'react-i18next';

import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

const STATES = {
  sent: { key: 'common:sync.sent', icon: 'cloud-check-outline', color: 'success' },
  pending: { key: 'common:sync.pending', icon: 'cellphone-check', color: 'warning' },
  held: { key: 'common:sync.held', icon: 'account-clock-outline', color: 'warning' },
  refused: { key: 'common:sync.refused', icon: 'alert-circle-outline', color: 'danger' },
};

const stateOf = (record) => STATES[record.sync ?? (record.held ? 'held' : 'sent')];

/** The badge's words, for the sentence that a card is read as. */
export const syncLabelKey = (record) => stateOf(record).key;

export function SyncBadge({ record }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { key, icon, color } = stateOf(record);

  return (
    <Row gap="xs" style={styles.shrinks}>
      <Icon color={color} name={icon} size={16} />
      <Text color={color} style={styles.shrinks} variant="detail">
        {t(key)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(() => ({ shrinks: { flexShrink: 1 } }));
