import { drugLabel } from '../drugs/drug-label.js';
import { asStated, versionAt } from '../orders/order-versions.js';
import { versionForSlot } from '../orders/ordered-amounts.js';
import { stillCounts } from '../records/voiding.js';
import { foldName } from '../typing/fold-text.js';
import { differsFrom, doseConcerns, nurseHoldOn } from './dose-checks.js';
import { hasChangedReading } from './dose-readings.js';
import { versionToGive } from './dose-record.js';
import { isDoubled } from './double-doses.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

const ON_CALL_FLAGS = [
  'doubleDose',
  'givenAgainstNurse',
  'givenAgainstReading',
  'noReading',
  'givenDespiteAllergy',
  'reaction',
  'tooSoon',
  'overMaximum',
];

// People answer an empty "Reaction" box in these ways when there was none.
const NO_REACTION = /^(|-+|no|none|n\/?a|nil|no reactions?|none (noted|observed|seen)|ninguna|nada|sin reaccion)\.?$/;

export const hadReaction = ({ reaction }) => !NO_REACTION.test(foldName(reaction ?? ''));

// Whether the order named another drug or strength than the worker's phone showed. "1 tablet" is a different dose once
// the strength has changed, and a phone without signal may have missed the change.
const wasAnotherProduct = (entry, order) =>
  wasGiven(entry) &&
  Boolean(entry.ordered) &&
  [versionAt(order, entry.givenAt), versionToGive(order, entry)].every(
    (version) => version && foldName(drugLabel(version)) !== foldName(drugLabel(entry.ordered)),
  );

/** The flags that bring a dose entry before a supervisor. `context` is that of `doseConcerns`, with any `readings`. */
export function doseFlags(entry, context) {
  if (!stillCounts(entry)) return [];

  const order = asStated(context.order);
  const scheduled = entry.status === 'given' && Boolean(entry.slotId);
  // Of two doses too close together, the one that was both given and recorded first is not at fault.
  const entries = context.entries.filter(
    (other) => other.givenAt <= entry.givenAt || other.createdAt < entry.createdAt,
  );
  const concerns = new Map(
    doseConcerns(entry, { ...context, order, entries }).map((concern) => [concern.name, concern]),
  );
  const sameDose = concerns.get('alreadyGiven')?.other;
  const taken =
    entry.slotId &&
    context.entries.some((other) => other.id !== entry.id && other.slotId === entry.slotId && wasGiven(other));
  const raised = {
    reaction: hadReaction(entry),
    givenDespiteAllergy: concerns.has('givenDespiteAllergy'),
    givenAgainstReading: concerns.has('givenAgainstReading'),
    noReading: concerns.has('noReading'),
    readingChanged: wasGiven(entry) && hasChangedReading(entry, context.readings),
    overMaximum: concerns.has('overMaximum'),
    outdatedApp: entry.outdatedApp,
    totalUnknown: concerns.has('totalUnknown'),
    // The server reads fewer holds and omissions than a phone, so it may find this concern where the phone rightly did
    // not. A reason on the entry shows that the phone warned the worker too.
    othersMayHaveGiven: concerns.has('othersMayHaveGiven') && entry.varianceReason,
    tooSoon:
      concerns.has('tooSoon') || concerns.has('closeToAnother') || (sameDose && sameDose.orderId !== entry.orderId),
    orderStopped: concerns.has('orderStopped'),
    givenOnHold: concerns.has('givenOnHold'),
    doseDiffers:
      (concerns.has('doseDiffers') &&
        differsFrom(versionForSlot(order, versionAt(order, entry.givenAt), entry.slotId), entry)) ||
      wasAnotherProduct(entry, order),
    refusedDose: entry.status === 'refused' && !taken,
    refusedButTaken: entry.status === 'refused' && taken,
    earlyDose: concerns.has('earlyDose'),
    lateDose: concerns.has('nearNextDose') || (scheduled && entry.givenAt > entry.scheduledAt + DOSE_WINDOW),
  };

  return Object.keys(raised).filter((flag) => raised[flag]);
}

/**
 * The flags that a phone shows on an entry: its clashes with other records, then the server's flags. While the entry is
 * unsent, the phone works out the server's flags itself.
 */
export function shownDoseFlags(entry, context) {
  const { order, entries, omissions = [] } = context;

  return [
    ...(isDoubled(entry, order, entries) ? ['doubleDose'] : []),
    ...(wasGiven(entry) && nurseHoldOn(entry, omissions) ? ['givenAgainstNurse'] : []),
    ...(entry.sync ? doseFlags(entry, context) : (entry.flags ?? [])),
  ];
}

/** Whether an entry has a flag so serious that the worker should ring the on-call number. */
export const needsOnCall = (entry, context) =>
  shownDoseFlags(entry, context).some((flag) => ON_CALL_FLAGS.includes(flag));
