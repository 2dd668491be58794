import chunk from 'lodash/chunk.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';

import { DAY, dayOf, HOUR } from '../../../domain/calendar/days.js';
import { bowelGap, bowelTimes, firstCountedDay, isClientAway } from '../../../domain/readings/bowel-gap.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { findClientRecordsSince } from '../clients/client-records.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { inUnit } from '../records/unit-of-work.js';

const CLIENTS_PER_TRANSACTION = 10;

// Most clients have had one within their set days, which spares reading the whole month.
async function findBowelMovements(unit, client) {
  const { timezone } = unit.agency;
  const since = (day) =>
    unit.find('readings', [
      ['clientId', '==', client.id],
      ['readingType', '==', 'bowel'],
      ['day', '>=', day],
    ]);
  const oldestInTime = unit.now - client.bowelDays * DAY;
  const recent = client.bowelAlertId ? [] : await since(dayOf(oldestInTime, timezone));

  return bowelTimes(recent).some((at) => at <= unit.now) ? recent : since(firstCountedDay(unit.now, timezone));
}

// A bowel movement that was in time, and only reached the server late, shows that there was no gap, so the alert closes. After
// a real gap the alert stays for a supervisor, and says when the gap ended.
function endGap(unit, alert, endedAt) {
  if (alert.status !== 'open') return;

  const changes = endedAt < alert.gap.dueAt ? { status: 'closed', flags: [] } : { gap: { ...alert.gap, endedAt } };

  reviseReviewItem(unit, 'alerts', alert, changes);
}

// An alert that a supervisor has acknowledged opens again with each further day, or if the entry that ended its gap is voided.
async function raise(unit, id, client, gap) {
  const alert = await unit.get('alerts', id);
  const item = reviewItem(unit, {
    id,
    entity: 'clients',
    record: pick(client, 'id', 'clientId', 'firstName', 'lastName', 'createdAt', 'bowelDays'),
    flags: ['noBowelMovement'],
    gap,
    day: alert?.day ?? dayOf(unit.now, unit.agency.timezone),
    resolution: null,
  });

  if (!alert?.resolution || gap.days > alert.gap.days || alert.gap.endedAt)
    reviseReviewItem(unit, 'alerts', alert ?? item, item);
}

/** Brings Review in step with a client's days without a bowel movement, and notes when the sweep must next look at her. */
export async function checkBowelGap(unit, clientId) {
  const { now } = unit;
  const client = await unit.get('clients', clientId);

  if (!client.bowelCheckAt) return;

  const [readings, alert] = await Promise.all([
    findBowelMovements(unit, client),
    client.bowelAlertId && unit.get('alerts', client.bowelAlertId),
  ]);
  const gap = bowelGap(client, readings, { now, timezone: unit.agency.timezone });
  const endedAt = alert && min(bowelTimes(readings).filter((at) => at > alert.gap.since && at <= gap.since));
  const isReached = now >= gap.dueAt;
  const waitsForReturn = isReached && isClientAway(await findClientRecordsSince(unit, 'holds', clientId, now), now);
  const kept = {
    bowelAlertId: alert && !endedAt ? alert.id : null,
    bowelCheckAt: waitsForReturn ? now + HOUR : Math.max(gap.dueAt, gap.since + (gap.days + 1) * DAY),
  };

  if (endedAt) endGap(unit, alert, endedAt);
  if (isReached && !waitsForReturn) {
    kept.bowelAlertId ??= `noBowelMovement_${clientId}_${gap.since}`;
    await raise(unit, kept.bowelAlertId, client, gap);
  }

  if (changedFields(client, kept).length > 0) unit.put('clients', { ...client, ...kept });
}

/** Checks each client whose set days may have run out, so that Review hears of a gap also when nobody records anything. */
export async function sweepBowelGaps({ database, agency, now, stampTime = Date.now }) {
  const due = await database.find(agency.id, { collection: 'clients', where: [['bowelCheckAt', '<=', now]] });

  for (const clients of chunk(due, CLIENTS_PER_TRANSACTION)) {
    await inUnit(database, { agency, now: stampTime() }, (unit) =>
      Promise.all(clients.map(({ id }) => checkBowelGap(unit, id))),
    );
  }
}
