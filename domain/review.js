// Why a record can be before a supervisor, most urgent first. The first list can harm a client.
const URGENT = [
  'doubleDose',
  'importDeceased',
  'importStopped',
  'importChanged',
  'reaction',
  'injury',
  'overMaximum',
  'tooSoon',
  'orderStopped',
  'givenOnHold',
  'missedDose',
];

const ROUTINE = [
  'held',
  'conflict',
  'doseDiffers',
  'refusedDose',
  'omittedDose',
  'awayDatedBack',
  'earlyDose',
  'lateDose',
  'openTooLong',
  'timeRequest',
  'missingClockOut',
  'overlap',
  'overUnits',
  'outsideWaiver',
  'mockedPosition',
  'selfCorrected',
  'wrongClock',
  'outsideRadius',
  'noGps',
  'weakFix',
  'notAssigned',
  'archivedClient',
  'futureTime',
];

const RANKS = new Map([...URGENT, ...ROUTINE].map((flag, rank) => [flag, rank]));

export const isUrgent = (flag) => URGENT.includes(flag);

// An alert has flags, and a conflict a kind.
export const flagsOf = (item) => item.flags ?? [item.kind];

const rankOf = (item) => Math.min(...flagsOf(item).map((flag) => RANKS.get(flag) ?? RANKS.size));

export const inOrderOfUrgency = (items) =>
  items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank || b.item.createdAt - a.item.createdAt)
    .map(({ item }) => item);

const choice = (name, needsReason = false) => ({ name, needsReason });

// What a supervisor can do with an item, the main choice first. Overruling anyone takes a reason.
export function decisionsFor(item) {
  if (item.changes) return [choice('apply', true), choice('keep', true)];

  return flagsOf(item).includes('timeRequest') ? [choice('approve'), choice('decline', true)] : [choice('acknowledge')];
}

// A double dose stays before a supervisor when an entry is voided, since only she can say that the client had one dose.
export const voidedIn = ({ record, others }) => (others ? [...others, record].filter(({ voided }) => voided) : []);
