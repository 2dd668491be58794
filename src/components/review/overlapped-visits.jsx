import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { subjectOf } from '#domain/records/record-subject.js';
import { isClockedIn, visitDaysFor, visitsOverlap, visitSpan } from '#domain/visits/visit-span.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useOpenRecord } from '#src/records/use-open-record.js';
import { useSubjectWords } from '#src/review/use-subject-words.js';

/** Lists the same worker's other visits that overlap `visit` in time. */
export function OverlappedVisits({ visit }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const today = useToday();
  const open = useOpenRecord();
  const wordsOf = useSubjectWords();
  const { userId, day } = visit;
  const { start, end } = visitSpan(visit);
  const days = visitDaysFor({ from: day, to: isClockedIn(visit) ? today : dayOf(end ?? start, timezone) });
  const nearby = useRecords('visits', { userId, ...days });
  const stillOpen = useRecords('visits', { userId, current: true });
  const others = unionBy(nearby.records, stillOpen.records, 'id').filter((other) => visitsOverlap(visit, other));

  if (others.length === 0) return nearby.complete ? null : <NotDownloaded downloading={nearby.downloading} />;

  return (
    <Section title={t('review:item.overlaps')}>
      <RowGroup>
        {sortBy(others, (other) => visitSpan(other).start).map((other) => {
          const { title, what, when } = wordsOf('visits', subjectOf('visits', other));

          return (
            <ListRow
              key={other.id}
              detail={joinWithDots([what, when])}
              title={title}
              onPress={() => open('visits', other)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
