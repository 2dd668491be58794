import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { distanceM } from '#domain/visits/geofence.js';
import { isAway } from '#domain/visits/punches.js';
import { visitDaysFor } from '#domain/visits/visit-span.js';
import { latestPunch, whereaboutsField } from '#domain/visits/whereabouts.js';
import { Card } from '#src/components/card.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useProgramAndPlace, useVisitWords } from '#src/visits/use-visit-words.js';

import { WhereaboutsChoices } from './whereabouts-choices.jsx';

// After this long the worker may have moved on, so the question is put in the past.
const STILL_THERE = 5 * MINUTE;

/** Asks the worker where she is, if her latest punch was away from its location and she has not yet said. */
export function WhereaboutsQuestion() {
  const now = useNow();
  const today = useToday();
  const { records } = useRecords('visits', {
    userId: useAccount().user.id,
    ...visitDaysFor({ from: today, to: today }),
  });
  const { visit, punch } = latestPunch(records, now) ?? {};
  const { place } = useProgramAndPlace(visit ?? {});

  return visit && !visit[whereaboutsField(punch.side)] && isAway(punch, place) ? (
    <Question isPast={now - punch.at > STILL_THERE} place={place} punch={punch} today={today} visit={visit} />
  ) : null;
}

function Question({ visit, punch: { side, at, fix }, place, isPast, today }) {
  const { t } = useTranslation();
  const words = useVisitWords();
  const title = isPast ? t(`clock:whereabouts.then.${side}`) : t('clock:whereabouts.now');

  useAnnouncement(title);

  return (
    <Card tone="warning">
      <Text level={2} variant="heading">
        {title}
      </Text>
      <Text>
        {t(`clock:whereabouts.message.${side}`, {
          time: words.timeOn(at, today),
          distance: words.distance(distanceM(fix, place)),
          place: place.label,
        })}
      </Text>
      <WhereaboutsChoices label={title} savedKey="clock:whereabouts.answered" side={side} visit={visit} />
    </Card>
  );
}
