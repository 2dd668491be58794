import { DAY } from './days.js';
import { differsFrom, doseConcerns } from './dose-checks.js';
import { slotsBetween } from './dose-slots.js';
import { asStated, versionAt } from './order-versions.js';
import { DOSE_WINDOW, stands } from './slot-status.js';

// These call for a word with the on-call supervisor at once.
export const URGENT_DOSE_FLAGS = ['reaction', 'tooSoon', 'overMaximum'];

// A change that began only after the dose was given does not count against it.
function slotWasRemoved({ slotId, scheduledAt, givenAt }, order, timezone) {
  const has = (versions) =>
    slotsBetween({ ...order, versions }, scheduledAt - DAY, scheduledAt + DAY, timezone).some(
      ({ id }) => id === slotId,
    );

  return (
    order.versions.length > 1 &&
    !has(order.versions) &&
    !has(order.versions.filter(({ effectiveFrom }) => effectiveFrom <= givenAt))
  );
}

/** What a supervisor should see about an entry. It takes what `doseConcerns` does. */
export function doseFlags(entry, context) {
  if (!stands(entry)) return [];

  const order = asStated(context.order);
  const scheduled = entry.status === 'given' && Boolean(entry.slotId);
  // Of two doses too close together, the one that was both given and recorded first is not at fault.
  const entries = context.entries.filter(
    (other) => other.givenAt <= entry.givenAt || other.createdAt < entry.createdAt,
  );
  const concerns = new Set(doseConcerns(entry, { ...context, order, entries }).map(({ name }) => name));
  const raised = {
    reaction: entry.reaction,
    overMaximum: concerns.has('overMaximum'),
    tooSoon: concerns.has('tooSoon'),
    orderStopped: concerns.has('orderStopped') || (scheduled && slotWasRemoved(entry, order, context.timezone)),
    givenOnHold: concerns.has('givenOnHold'),
    doseDiffers: concerns.has('doseDiffers') && differsFrom(versionAt(order, entry.givenAt), entry),
    refusedDose: entry.status === 'refused',
    earlyDose: concerns.has('earlyDose'),
    lateDose: concerns.has('nearNextDose') || (scheduled && entry.givenAt > entry.scheduledAt + DOSE_WINDOW),
  };

  return Object.keys(raised).filter((flag) => raised[flag]);
}
