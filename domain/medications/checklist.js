import groupBy from 'lodash/groupBy.js';

import { allergyReasonsOf } from '../drugs/order-drugs.js';
import { ordersOfDrug } from '../drugs/same-drug.js';
import { needsReading } from '../orders/reading-rules.js';
import { sameValue } from '../records/revisions.js';
import { doseConcerns } from './dose-checks.js';
import { doseRecord, versionToGive } from './dose-record.js';
import { awaitsEntry, statusOf } from './slot-status.js';

/**
 * A drug that the worker has ticked and not yet saved.
 *
 * @typedef {object} Tick
 * @property {string} id The id that its record will have, so that saving twice cannot double it.
 * @property {string} slotId
 * @property {number} givenAt When the worker ticked the drug.
 * @property {object} ordered The order as the checklist showed it then.
 */

/**
 * @typedef {object} ChecklistLine
 * @property {import('./slot-status.js').ChartedSlot} slot
 * @property {object} record The `medAdmins` fields that saving its tick would store.
 * @property {object} version The version of the order to give.
 * @property {object[]} concerns What `doseConcerns` says of that record.
 * @property {boolean} sharesIngredient Another dose on the list that is still to give has one of its ingredients.
 * @property {boolean} canTick The dose is due, has no warning and needs no reading or site. Any other line opens the
 *   full dose form.
 * @property {Tick} [tick] Absent once the worker has recorded the dose. A tick on a line that cannot be ticked means
 *   that the order or its records changed after the tick was made.
 */

/**
 * The checklists among one client's due slots, as [{ clientId, day, scheduledAt, count }]. Two or more doses that are
 * due at the same time make a checklist.
 */
export const checklistsAmong = (dueSlots) =>
  Object.values(groupBy(dueSlots, 'scheduledAt'))
    .filter((slots) => slots.length > 1)
    .map(([{ clientId, day, scheduledAt }, ...others]) => ({ clientId, day, scheduledAt, count: others.length + 1 }));

/**
 * One slot's line on a checklist. `listed` are all of the checklist's slots. `context` is that of `doseConcerns`
 * without an order, plus `complete`: whether the phone has all of the day's records.
 *
 * @returns {ChecklistLine}
 */
export function checklistLine(slot, { context, listed, ticks, userId, now }) {
  const { order, entries, omissions } = slot;
  const ticked = ticks.find(({ slotId }) => slotId === slot.id);
  const settlesTick = (made) => made.id === ticked.id || (made.userId === userId && made.createdAt >= ticked.givenAt);
  const tick = ticked && [...entries, ...omissions].some(settlesTick) ? undefined : ticked;
  const givenAt = tick?.givenAt ?? now;
  const record = doseRecord({ order, slot, timezone: context.timezone }, { id: tick?.id, status: 'given', givenAt });
  const version = versionToGive(order, record);
  // The dose form will ask for the reading, so its lack is nothing to warn of yet.
  const concerns = doseConcerns(record, { ...context, order }).filter(({ name }) => name !== 'noReading');
  // The checks see only saved doses, so two ticks that are saved together could double a drug or pass a maximum unseen.
  const sharesIngredient = ordersOfDrug(order, context.orders)
    .slice(1)
    .some(({ id }) => listed.some((other) => other.order.id === id && awaitsEntry(other)));
  const canTick =
    context.complete &&
    statusOf(slot, givenAt) === 'due' &&
    concerns.length === 0 &&
    !sharesIngredient &&
    !needsReading(version) &&
    !version.siteKind &&
    allergyReasonsOf(order, version).length === 0 &&
    (!tick || sameValue(tick.ordered, record.ordered));

  return { slot, record, version, concerns, sharesIngredient, canTick, tick };
}
