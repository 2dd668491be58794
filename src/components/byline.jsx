import { makeStyles } from '@rneui/themed';

import { useFormat } from '#src/hooks/use-format.js';

import { Row } from './layout/row.jsx';
import { SyncBadge } from './sync-badge.jsx';
import { Text } from './text.jsx';

/**
 * A record's author and time, with its SyncBadge.
 *
 * @param {object} props
 * @param {object} props.record
 * @param {number} [props.at] The instant to show, by default the record's creation.
 * @param {boolean} [props.timeOnly] Leaves out the date.
 */
export function Byline({ record, at = record.createdAt, timeOnly }) {
  const styles = useStyles();
  const format = useFormat();

  return (
    <Row between wrap gap="xs">
      <Text
        style={styles.words}
        variant="detail"
      >{`${record.authorName} · ${timeOnly ? format.time(at) : format.dateTime(at)}`}</Text>
      <SyncBadge record={record} />
    </Row>
  );
}

const useStyles = makeStyles(() => ({ words: { maxWidth: '100%' } }));
