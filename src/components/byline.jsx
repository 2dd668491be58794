import { useFormat } from '#src/hooks/use-format.js';

import { Row } from './layout/row.jsx';
import { SyncBadge } from './sync-badge.jsx';
import { Text } from './text.jsx';

export function Byline({ record, at = record.createdAt, timeOnly }) {
  const format = useFormat();

  return (
    <Row between wrap gap="xs">
      <Text variant="detail">{`${record.authorName} · ${timeOnly ? format.time(at) : format.dateTime(at)}`}</Text>
      <SyncBadge record={record} />
    </Row>
  );
}
