import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { ABUSE, isUnfinished } from '#domain/events/events.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

import { eventParams } from './event-params.js';
import { eventLabel } from './event-words.js';
import { useEvents } from './use-events.js';

/**
 * The worker's reports of the last week on this client that do not yet say what happened.
 *
 * @returns {import('#src/home/to-do.js').ToDo[]}
 */
export function useEventsToDo({ clientId, userId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { records } = useEvents({ clientId, from: addDays(today, -7), to: today });

  return records
    .filter((event) => event.userId === userId && isUnfinished(event))
    .map((event) => ({
      id: event.id,
      when: 'now',
      icon: 'file-alert-outline',
      title: t('events:finish'),
      // Others in the house can see Home, so it does not name a report of abuse.
      detail: joinWithDots([event.eventType !== ABUSE && eventLabel(t, event), format.dateTime(event.at)]),
      route: routes.eventEditor,
      params: eventParams(event),
    }));
}
