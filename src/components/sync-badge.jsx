import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { standingOf } from '#domain/standing/standing.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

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

function useBadge(record) {
  const { t } = useTranslation();
  const work = useOwnWork();

  if (!record) return null;

  const { state, decision } = standingOf(record, work);
  // Where only an edit was turned down, the record itself still counts.
  const ofEdit = decision?.kind === 'replaced' ? 'changeReplaced' : 'changeTurnedDown';
  const wording = decision?.changes && !decision.changes.id ? ofEdit : state;

  // Set-up records, which have no day, show a badge only when something is amiss.
  if (state === 'sent' && !record.day) return null;

  return { ...STANDING_LOOKS[state], label: t(`standing:state.${wording}`, { name: decision?.by.authorName }) };
}

/** The badge's words, for the sentence that a card is read as. */
export const useStandingLabel = (record) => useBadge(record)?.label;

/**
 * A record's standing: on this phone, sent, waiting for a supervisor, turned down or not accepted. A set-up record that
 * is sent has no badge.
 *
 * @param {{ record: object }} props
 */
export function SyncBadge({ record }) {
  const styles = useStyles();
  const badge = useBadge(record);

  return badge ? (
    <Row gap="xs" style={styles.shrinks}>
      <Icon color={badge.color} name={badge.icon} size={16} />
      <Text color={badge.color} style={styles.shrinks} variant="detail">
        {badge.label}
      </Text>
    </Row>
  ) : null;
}

const useStyles = makeStyles(() => ({ shrinks: { flexShrink: 1 } }));
