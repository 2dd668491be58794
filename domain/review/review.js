import { isNoClockIn } from '../shifts/no-clock-in.js';
import { needsTimes } from '../visits/visit-span.js';

// The flags that bring a record before a supervisor, most urgent first. An URGENT flag means that a client may be
// harmed.
const URGENT = [
  'suspectedAbuse',
  'seriousEvent',
  'doubleDose',
  'givenAgainstNurse',
  'stopWaiting',
  'allergyWaiting',
  'importDeceased',
  'importStopped',
  'importMissing',
  'importChanged',
  'changeAfterDose',
  'givenAgainstReading',
  'callNurse',
  'givenDespiteAllergy',
  'allergyMatch',
  'reaction',
  'injury',
  'severeBehavior',
  'outsideLimits',
  'noBowelMovement',
  'overMaximum',
  'tooSoon',
  'orderStopped',
  'givenOnHold',
  'noReading',
  'readingChanged',
  'callOut',
  'noClockIn',
  'missedDose',
  'rareDoseHeld',
  'patchLeftOn',
  'countDiffers',
];

const NOT_URGENT = [
  'held',
  'conflict',
  'shiftCrossed',
  'shiftPassed',
  'outdatedApp',
  'unlikelyReading',
  'totalUnknown',
  'countUnchecked',
  'supplyVoided',
  'wasteNotRecorded',
  'supplyRemoved',
  'wasteUnwitnessed',
  'lowSupply',
  'othersMayHaveGiven',
  'doseDiffers',
  'refusedDose',
  'refusedButTaken',
  'heldByRule',
  'omittedDose',
  'omittedButGiven',
  'awayDatedBack',
  'earlyDose',
  'lateDose',
  'countUnconfirmed',
  'callOutLate',
  'offerOvertime',
  'callOutCovered',
  'callOutTakenBack',
  'tooLongToCount',
  'openTooLong',
  'timeRequest',
  'missingClockOut',
  'withdrawnLate',
  'clientAway',
  'overlap',
  'changedAgain',
  'longEntry',
  'manyMiles',
  'noVisit',
  'shortSleep',
  'lateEntry',
  'visitRemoved',
  'lateAttendance',
  'notHousemate',
  'overUnits',
  'colleaguesVisit',
  'outsideWaiver',
  'unlistedService',
  'unlistedCode',
  'mockedPosition',
  'selfCorrected',
  'wrongClock',
  'latePunch',
  'outsideRadius',
  'noPin',
  'noGps',
  'weakFix',
  'sameRecordNo',
  'notAssigned',
  'archivedClient',
  'futureTime',
];

const RANKS = new Map([...URGENT, ...NOT_URGENT].map((flag, rank) => [flag, rank]));

export const isKnownFlag = (flag) => RANKS.has(flag);

// A flag that a later release added may be urgent, so it counts as such.
export const isUrgent = (flag) => URGENT.includes(flag) || !isKnownFlag(flag);

/**
 * A Review item's flags. An alert has `flags`. A conflict has a `kind`, and `flags` too if its waiting change is
 * urgent.
 */
export const flagsOf = ({ flags, kind }) => [...(flags ?? []), ...(kind ? [kind] : [])];

export const isUrgentItem = (item) => flagsOf(item).some(isUrgent);

const rankOf = (item) => Math.min(...flagsOf(item).map((flag) => RANKS.get(flag) ?? URGENT.length - 1));

export const inOrderOfUrgency = (items) =>
  items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank || b.item.createdAt - a.item.createdAt)
    .map(({ item }) => item);

const choice = (name, needsReason = false) => ({ name, needsReason });

// Pay or billing is wrong while a record has one of these flags, so its item closes only when the record is corrected.
const NEED_CORRECTING = ['missingClockOut', 'tooLongToCount', 'visitRemoved'];

/**
 * The decisions that a supervisor can make on a Review item, the main choice first. Overruling anyone, or closing an
 * urgent item, takes a reason.
 */
export function decisionsFor(item) {
  const flags = flagsOf(item);

  if (item.changes) return [choice('apply', true), choice('keep', true)];
  if (isNoClockIn(item)) return [choice('missed', true)];
  if (flags.includes('timeRequest')) return [choice('approve'), choice('decline', true)];
  if (item.stillOpen || flags.some((flag) => NEED_CORRECTING.includes(flag))) return [];
  // A clock that was set back can also leave a visit unpaid.
  if (flags.includes('wrongClock') && needsTimes(item.record)) return [];

  return [choice('acknowledge', isUrgentItem(item))];
}

// A routine item asks only to be seen, so many can be cleared at once.
export const isRoutine = (item) => decisionsFor(item)[0]?.name === 'acknowledge' && !isUrgentItem(item);

/**
 * The voided entries of a double-dose item. Voiding does not close the item, since only a supervisor can confirm that
 * the client had one dose.
 */
export const voidedIn = ({ record, others }) => (others ? [...others, record].filter(({ voided }) => voided) : []);
