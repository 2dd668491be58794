import { staysText, staysWithin } from '#domain/groups/stays.js';
import { visitSpan } from '#domain/visits/visit-span.js';

export const GROUP_ICON = 'account-group-outline';

/** A client's stays in words. `time` spells an instant. */
export const staysLabel = (t, stays, time) =>
  staysText(stays, { time, start: t('fields:stays.start'), end: t('fields:stays.end') }) || t('fields:stays.none');

/** Who a visit is with: the names in its `members`, which are ClientVisits, or the name on its punch if nobody was present. */
export const namesIn = (members, visit) => members.map(({ clientName }) => clientName).join(', ') || visit.clientName;

/** When a ClientVisit's client was present, by the clock. `words` are those of useVisitWords. */
export function presenceLabel(t, words, visit, day = visit.day) {
  const { start, end } = visitSpan(visit);
  const stays = staysWithin(visit.stays, { start, end: end ?? Infinity });
  const asVisit = ({ from, to }) => ({ status: visit.status, inAt: from, outAt: Number.isFinite(to) ? to : null });

  return stays.map((stay) => words.span(asVisit(stay), day)).join('\n') || t('fields:stays.none');
}
