// Checks that whatever can harm a client is urgent in Review, or was closed by a supervisor.
import groupBy from 'lodash/groupBy.js';

import { dayOf } from '#domain/calendar/days.js';
import { awaitsEntry, chartSlots } from '#domain/medications/slot-status.js';
import { flagsOf, isUrgent } from '#domain/review/review.js';

import { containsSave, fieldsOf, revisionsOf } from './ledger.js';
import { closedIn } from './server-log.js';

const reports = (save, field) => save.record[field] && (!save.original || fieldsOf(save).includes(field));

function reactionsAndInjuries({ ledger, log, server }, count) {
  const open = [...server.alerts, ...server.conflicts].filter(({ status }) => status === 'open');

  function problemWith(save, flag) {
    const brings = ({ entity, after }) =>
      entity === 'conflicts' ? containsSave(after, save) : revisionsOf(after).includes(save.opId);
    const arrival = log.findIndex((writes) => writes.some(brings));
    // A reaction needs an item closed after it arrived, since each has its own text. An injury needs only one item,
    // however often it is reported.
    const closed = log.slice(flag === 'reaction' ? arrival : 0).flatMap(closedIn);
    const raises = (item) => item.recordId === save.id && flagsOf(item).filter(isUrgent).includes(flag);

    if (arrival < 0) return [];
    count(`checked: ${flag}`);

    return [...open, ...closed].some(raises)
      ? []
      : [`NOT URGENT: ${flag} in ${save.opId} of ${save.entity}/${save.id}`];
  }

  return ledger
    .filter(({ outcome }) => outcome === 'saved')
    .flatMap((save) => ['reaction', 'injury'].flatMap((flag) => (reports(save, flag) ? problemWith(save, flag) : [])));
}

function doubleDoses({ server }, count) {
  const given = server.medAdmins.filter(({ voided, deleted }) => !voided && !deleted);
  const doubles = Object.values(groupBy(given, 'slotId')).filter((entries) => entries.length > 1);
  const items = server.conflicts.filter(
    (item) => item.kind === 'doubleDose' && (item.status === 'open' || item.resolution),
  );

  count('checked: double dose', doubles.length);

  return doubles
    .filter((entries) => !items.some(({ givenIds }) => entries.every(({ id }) => givenIds.includes(id))))
    .map(([{ slotId }]) => `NOT URGENT: double dose of ${slotId}`);
}

function missedDoses({ server, swept, timezone }, count) {
  const { medOrders: orders, holds, medAdmins: entries, omissions, alerts } = server;
  const days = { from: dayOf(swept.since, timezone), to: dayOf(swept.until, timezone) };

  return chartSlots({ orders, holds, entries, omissions, ...days, timezone })
    .filter(({ scheduledAt }) => scheduledAt >= swept.since && scheduledAt < swept.until)
    .flatMap((slot) => {
      const alert = alerts.find((one) => one.slot?.id === slot.id);

      if (!awaitsEntry(slot)) return alert?.status === 'open' ? [`NOT MISSED, YET IN REVIEW: ${slot.id}`] : [];
      count('checked: missed dose');

      return alert?.status === 'open' || alert?.resolution ? [] : [`NOT URGENT: missed dose ${slot.id}`];
    });
}

export const checkReview = ({ count }, facts) =>
  [reactionsAndInjuries, doubleDoses, missedDoses].flatMap((check) => check(facts, count));
