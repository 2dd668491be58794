import { dayOf } from '../calendar/days.js';
import { versionAt } from '../orders/order-versions.js';
import { versionForSlot } from '../orders/ordered-amounts.js';
import { valuesOf } from '../records/revisions.js';

// What a dose or a "not given" record keeps of its order, under `ordered`.
const ORDERED_FIELDS = ['drugName', 'rxcui', 'strength', 'dose', 'unit', 'route'];

/**
 * The version of the order that a dose must follow, with its slot's amount as `dose`. A dose that is given late follows the
 * version in force by then.
 */
export const versionToGive = (order, { slotId, scheduledAt, givenAt }) =>
  versionForSlot(order, versionAt(order, Math.max(scheduledAt ?? 0, givenAt)), slotId);

/** The fields in which a record keeps the version of the order that its author saw. */
export const orderedFields = (version) => ({ drugName: version.drugName, ordered: valuesOf(version, ORDERED_FIELDS) });

const slotFields = ({ id, orderId, clientId, day, scheduledAt }) => ({
  slotId: id,
  orderId,
  clientId,
  day,
  scheduledAt,
});

/**
 * The fields of a new `medAdmins` record. `slot` is absent for an as-needed dose. `fields` are what the worker entered,
 * `status` and `givenAt` at least; a given dose has the ordered amount unless they say otherwise.
 */
export function doseRecord({ order, slot, timezone }, fields) {
  const version = versionToGive(order, { slotId: slot?.id, scheduledAt: slot?.scheduledAt, givenAt: fields.givenAt });
  const { dose, unit, route } = version;

  return {
    ...(fields.status === 'given' && { doseGiven: dose, unit, route }),
    ...fields,
    ...(slot
      ? slotFields(slot)
      : { orderId: order.id, clientId: order.clientId, day: dayOf(fields.givenAt, timezone) }),
    ...orderedFields(version),
  };
}

/** The fields of a new `omissions` record. `version` is the one that the slot showed. */
export const omissionRecord = (slot, version, fields) => ({
  ...fields,
  ...slotFields(slot),
  ...orderedFields(version),
});

// A record without `ordered` still names its drug and, if it was given, the amount.
const orderedBy = ({ ordered, drugName, doseGiven }) => ordered ?? { drugName, ...(doseGiven && { dose: doseGiven }) };

/**
 * The version of the order under which a dose or a "not given" record was made. That is not always the version in force
 * at the time: the phone may have missed a change, or shown a change that was about to begin. So the version is matched
 * by the drug and amount that the record kept, which no later change to the order alters.
 */
export function versionRecorded(record, order) {
  const at = record.givenAt ?? Math.min(record.createdAt, record.scheduledAt);
  const forSlot = (version) => versionForSlot(order, version, record.slotId);
  // A shortcut for speed: most orders never change, and a supervisor's phone calls this function for thousands of
  // doses.
  const inForce = forSlot(order.versions.length === 1 ? order.versions[0] : versionAt(order, at));
  const kept = orderedBy(record);
  const agrees = (version) =>
    ORDERED_FIELDS.every((field) => kept[field] === undefined || kept[field] === (version[field] ?? null));

  if (!inForce || agrees(inForce)) return inForce;

  const earlier = order.versions.filter(({ effectiveFrom }) => effectiveFrom <= at).reverse();
  const candidates = [versionAt(order, record.scheduledAt ?? at), ...earlier, versionAt(order, record.createdAt ?? at)];

  return candidates.map(forSlot).find(agrees) ?? (record.ordered ? { ...inForce, ...record.ordered } : inForce);
}
