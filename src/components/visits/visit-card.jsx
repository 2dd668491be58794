import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { shownVisitFlags } from '#domain/visits/visit-flags.js';
import { isClockedIn, needsTimes, visitDisplayStatus, visitLength } from '#domain/visits/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { namesIn } from '#src/groups/group-words.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { routes } from '#src/navigation/routes.js';
import { useStandingLabel } from '#src/standing/use-standing.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/**
 * A visit in a list. `ms` is the part of its time that falls on `day`. `names` are the fields to show, such as
 * `clientName`, with the title first.
 */
export const VisitCard = memo(function VisitCard({ visit, day = visit.day, ms = visitLength(visit), names }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(visit);
  const navigation = useNavigation();
  const { clock } = useServices();
  const format = useFormat();
  const words = useVisitWords();
  const members = useClientVisits(names.includes('clientName') ? visit : null).records;
  const [title, ...others] = names.map((field) => (field === 'clientName' ? namesIn(members, visit) : visit[field]));
  const { record: location } = useRecord('locations', { id: visit.place ? null : visit.locationId });
  const flags = shownVisitFlags(visit, { location, now: clock.now() });
  const span = words.span(visit, day);
  const counted = isClockedIn(visit) || needsTimes(visit) ? null : format.duration(ms);
  const whole = ms < visitLength(visit) && t('history:partOf', { duration: format.duration(visitLength(visit)) });
  const status = visitDisplayStatus(visit) !== 'closed' && t(`fields:value.${visitDisplayStatus(visit)}`);
  const flagTitles = flags.map((flag) => t(`flags:${flag}.title`));

  return (
    <Card
      label={[title, counted, ...others, span, whole, ...flagTitles, standing, status]}
      onPress={() => navigation.navigate(routes.visit, { id: visit.id, day: visit.day, userId: visit.userId })}
    >
      <Column gap="xs">
        <Row align="flex-start">
          <Column grow>
            <Text variant="strong">{title}</Text>
          </Column>
          <Text tabular variant="strong">
            {counted}
          </Text>
        </Row>
        <Text tabular variant="detail">
          {[...others, span, whole].filter(Boolean).join('\n')}
        </Text>
      </Column>
      <FlagList compact flags={flags} />
      <Row between wrap>
        <SyncBadge record={visit} />
        {status ? (
          <Chip icon={isClockedIn(visit) ? 'timer-outline' : 'pencil-outline'} label={status} tone="primary" />
        ) : null}
      </Row>
    </Card>
  );
});
