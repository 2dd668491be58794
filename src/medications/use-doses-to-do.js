import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { statusOf } from '#domain/medications/slot-status.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

import { whenLabel } from './dose-words.js';
import { slotParams } from './use-open-slot.js';
import { useDueFollowUps, useRound } from './use-round.js';

const MOST_NAMES = 3;

const listNames = (names) =>
  joinWithDots([...names.slice(0, MOST_NAMES), names.length > MOST_NAMES && `+${names.length - MOST_NAMES}`]);

/**
 * The round's rows for Home: one each for overdue doses, due doses and due follow-ups, or else one for the next dose. Of a client
 * whose entries are not downloaded it says only that, since a dose that looks due may have been given.
 *
 * @returns {import('#src/home/to-do.js').ToDo[]}
 */
export function useDosesToDo(visit) {
  const { t } = useTranslation();
  const format = useFormat();
  const { slots, inScope, clientsById, loading, missingIds, isDownloaded, mustUpdate, now, today } = useRound();
  const followUps = useDueFollowUps().filter(isDownloaded);
  const byStatus = useMemo(
    () => groupBy(slots.filter(inScope).filter(isDownloaded), (slot) => statusOf(slot, now)),
    [slots, inScope, isDownloaded, now],
  );

  if (loading || mustUpdate) return [];

  // A row names drugs only if all are for the visit's client. Otherwise it says whose they are.
  function row(when, doses, title) {
    const areHers = doses.every(({ clientId }) => clientId === visit.clientId);
    const names = uniq(
      doses.map(({ clientId, version }) => (areHers ? version.drugName : fullName(clientsById.get(clientId)))),
    );
    const listed = listNames(names);
    const opensForm = doses.length === 1 && when !== 'later';

    return {
      id: `doses/${when}`,
      when,
      danger: when === 'overdue',
      icon: when === 'later' ? 'clock-outline' : 'pill',
      title,
      detail: opensForm ? `${listed}, ${whenLabel(format, doses[0].scheduledAt, today)}` : listed,
      ...(opensForm ? { route: routes.administration, params: slotParams(doses[0]) } : { route: routes.round }),
    };
  }

  const missing = missingIds.filter((clientId) => inScope({ clientId }));
  const missingNames = missing.flatMap((id) => (clientsById.has(id) ? fullName(clientsById.get(id)) : []));
  const { overdue, due, pending = [] } = byStatus;
  const nextAt = min(pending.map(({ scheduledAt }) => scheduledAt));
  const next = pending.filter(({ scheduledAt }) => scheduledAt === nextAt);

  return [
    overdue && row('overdue', overdue, t('home:toDo.overdue', { count: overdue.length })),
    due && row('now', due, t('home:toDo.due', { count: due.length })),
    missing.length > 0 && {
      id: 'doses/unknown',
      when: 'now',
      icon: 'cloud-download-outline',
      title: t('home:toDo.unknown'),
      detail: listNames(missingNames),
      route: routes.round,
    },
    followUps.length > 0 && {
      id: 'followUps',
      when: 'now',
      icon: 'clipboard-pulse-outline',
      title: t('medications:summary.followUps', { count: followUps.length }),
      route: routes.round,
    },
    !due &&
      next.length > 0 &&
      row('later', next, t('home:toDo.next', { count: next.length, time: format.time(nextAt) })),
  ].filter(Boolean);
}
