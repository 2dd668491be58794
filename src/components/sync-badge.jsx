import { makeStyles } from '@rneui/themed';

import { useStanding } from '#src/standing/use-standing.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

export const STANDING_LOOKS = {
  sent: { icon: 'cloud-check-outline', color: 'success' },
  onPhone: { icon: 'cellphone-check', color: 'warning' },
  waiting: { icon: 'account-clock-outline', color: 'warning' },
  turnedDown: { icon: 'close-circle-outline', color: 'danger' },
  notAccepted: { icon: 'alert-circle-outline', color: 'danger' },
};

/**
 * A record's standing: on this phone, sent, waiting for a supervisor, turned down or not accepted. A set-up record that
 * is sent has no badge.
 *
 * @param {{ record: object }} props
 */
export function SyncBadge({ record }) {
  const styles = useStyles();
  const standing = useStanding(record);
  const look = STANDING_LOOKS[standing?.state];

  return standing ? (
    <Row gap="xs" style={styles.shrinks}>
      <Icon color={look.color} name={look.icon} size={16} />
      <Text color={look.color} style={styles.shrinks} variant="detail">
        {standing.label}
      </Text>
    </Row>
  ) : null;
}

const useStyles = makeStyles(() => ({ shrinks: { flexShrink: 1 } }));
