import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { lengthAndMiles, TIME_TYPE_ICONS, timeTypeLabel } from '#src/pay/pay-words.js';
import { useEntryTimes } from '#src/pay/use-entry-times.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

/** A time entry in a list of one `day`. `visit` is the one that it names, and `named` adds the worker's name. */
export const TimeEntryCard = memo(function TimeEntryCard({ entry, visit, day, counts, named }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const standing = useStandingLabel(entry);
  const times = useEntryTimes(entry, visit, day);
  const title = timeTypeLabel(t, entry.timeType);
  const amount = lengthAndMiles(t, format, entry);
  const lines = [named && entry.authorName, visit?.clientName, times].filter(Boolean);
  const flags = entry.flags ?? [];
  const status = !counts && t('pay:notCounted');

  return (
    <Card
      label={[title, amount, ...lines, ...flags.map((flag) => t(`flags:${flag}.title`)), standing, status]}
      onPress={() => navigation.navigate(routes.timeEntry, { id: entry.id, day: entry.day, userId: entry.userId })}
    >
      <Row align="flex-start" gap="md">
        <Icon color={counts ? 'primary' : 'muted'} name={TIME_TYPE_ICONS[entry.timeType]} />
        <Column grow gap="xs">
          <Text variant="strong">{title}</Text>
          <Text tabular color={counts ? 'text' : 'muted'}>
            {amount}
          </Text>
          <Text tabular variant="detail">
            {lines.join('\n')}
          </Text>
        </Column>
      </Row>
      <FlagList compact flags={flags} />
      <Row between wrap>
        <SyncBadge record={entry} />
        {status ? <Chip icon="cancel" label={status} tone="neutral" /> : null}
      </Row>
    </Card>
  );
});
