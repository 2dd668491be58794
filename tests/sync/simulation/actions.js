import { billingWork } from './billing-work.js';
import { careWork } from './care-work.js';
import { checkSent, showsRecords } from './check-standing.js';
import { mishaps } from './mishaps.js';
import { officeWork } from './office-work.js';
import { scheduleWork } from './schedule-work.js';

async function readBadges({ world, device, problems, ...facts }) {
  if (showsRecords(device)) problems.push(...(await checkSent(world, device, facts)));
}

/** Everything that a step of a run can be, by name. */
export const actions = { ...careWork, ...officeWork, ...scheduleWork, ...billingWork, ...mishaps, readBadges };

// A step draws a name from a deck, which has each name once unless it has a weight here.
const deckOf = (named, weights) => Object.keys(named).flatMap((name) => Array(weights[name] ?? 1).fill(name));

const EVERY_RUN = {
  ...{ punch: 10, mend: 10, review: 8, airplane: 6, readBadges: 5, loseAnswers: 5, browse: 5 },
  ...{ correctVisit: 4, slowCommits: 4, killAtWrite: 3, reassign: 2 },
};

export const CARE_DECK = deckOf(
  { ...careWork, ...officeWork, ...mishaps, readBadges },
  {
    ...EVERY_RUN,
    ...{ record: 12, editText: 12, editClient: 4, workOnDraft: 4, changeOrder: 3, recordRare: 3, voidEntry: 3 },
    ...{ recordUrgent: 2, toggleInjury: 2, recordChild: 2, sweepShifts: 0 },
  },
);

export const SCHEDULE_DECK = deckOf(actions, {
  ...EVERY_RUN,
  ...{ changeShift: 8, clockInForShift: 8, tickResident: 7, sweepShifts: 6, callOut: 5, offerTogether: 4, markStay: 4 },
  ...{ offer: 3, enterTime: 3, takeSignature: 3, undoPlan: 3, linkVisit: 3, planShift: 2, authorize: 2 },
  ...{ changeAuthorization: 2, changeTimeEntry: 2, removeVisit: 2 },
});
