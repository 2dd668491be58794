import { shownNewsEntry } from './handover/shown-news.js';
import { longerDoseHistory } from './medications/longer-dose-history.js';
import { toFormat2 } from './migrations/to-format-2.js';
import { cancelStepReminders } from './protocols/step-reminders.js';
import { selectTimerLosses } from './protocols/timer-thunks.js';
import { cancelReminders } from './reminders/apply-reminders.js';
import { scheduledClients } from './shifts/scheduled-clients.js';
import { seenDecisionsEntry } from './standing/own-work.js';
import { resumePunchOffScreen } from './visits/punch-thunks.js';
import { selectPunchLosses, selectUnsentPunch } from './visits/unsent-punches.js';
import { visitedClients } from './visits/visited-clients.js';

/**
 * What the features add to the session and to each person's workspace, neither of which imports a feature.
 *
 * @typedef {object} Features
 * @property {((state: object) => import('./store/workspace.js').UnsentCounts)[]} unsentCounts Memoized selectors that
 *   count work which is not yet in the outbox. Background sending and its reminder go by the total.
 * @property {((state: object) => Record<string, number>)[]} losses Memoized selectors that count what a wipe would
 *   erase, by the translation key of its name. The person is shown these before she signs out.
 * @property {(() => Function)[]} beforeBackgroundPush Thunk creators that finish interrupted work while the app is off
 *   screen, so that the same push sends it.
 * @property {((services: object) => Promise<void>)[]} onLeave Each clears what a feature left outside a person's
 *   storage, once that is wiped. They run again if the app is closed before the sign-out ends.
 * @property {{ key: string, initial: object }[]} progressEntries Fields that a feature stores with sync's progress, under a
 *   storage key of its own. They return to `initial` whenever the phone has to download everything again.
 * @property {import('./sync/following.js').Reason[]} reasonsToFollow Why a phone follows a client, or keeps more of her days,
 *   before any screen asks.
 * @property {import('./storage/formats.js').Migration[]} migrations The steps from each stored format to the next, starting
 *   at format 1. The list is only ever appended to.
 */

/** @type {Features} */
export const features = {
  unsentCounts: [selectUnsentPunch],
  losses: [selectPunchLosses, selectTimerLosses],
  beforeBackgroundPush: [resumePunchOffScreen],
  onLeave: [cancelReminders, cancelStepReminders],
  progressEntries: [seenDecisionsEntry, shownNewsEntry],
  reasonsToFollow: [scheduledClients, visitedClients, longerDoseHistory],
  migrations: [toFormat2],
};
