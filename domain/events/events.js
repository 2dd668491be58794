import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';

import { MINUTE } from '../calendar/days.js';
import { sameValue } from '../records/revisions.js';

export const ABUSE = 'abuse';

export const EVENT_TYPES = [
  ...['fall', 'seizure', 'medicationError', 'injury', 'missingPerson', 'restraint'],
  ...[ABUSE, 'otherEmergency'],
];

/** The types that a client's other workers may read. */
export const SHARED_TYPES = EVENT_TYPES.filter((type) => type !== ABUSE);

/** Who can be told of an event. */
export const PARTIES = [
  ...['emergencyServices', 'onCall', 'nurseOrDoctor', 'guardianOrFamily'],
  ...['caseManager', 'protectiveServices', 'police', 'someoneElse'],
];

export const MOST_TOLD = 50;

/** The two entities that hold serious events, each with the flag that puts its records in Review. */
export const EVENT_FLAGS = { seriousEvents: 'seriousEvent', abuseReports: 'suspectedAbuse' };

export const entityOfEvent = ({ eventType }) => (eventType === ABUSE ? 'abuseReports' : 'seriousEvents');

/** The fields that say what happened. */
export const FACT_FIELDS = ['eventType', 'at', 'injury', 'seizureSeconds', 'whatHappened', 'actionTaken'];

const REVIEWED_FIELDS = [...FACT_FIELDS, 'voided'];

/** Whether an edit sends a closed event back to Review. Adding who was told does not. */
export const reopens = (before, after) => REVIEWED_FIELDS.some((field) => !sameValue(before[field], after[field]));

/** An event without the edits that only say who was told, which are no news for the hand-over card. */
export const withoutCallEdits = (event) => ({
  ...event,
  history: event.history?.filter(({ after }) => REVIEWED_FIELDS.some((field) => field in after)),
});

export const isUnfinished = ({ whatHappened, voided, closedAt }) => !whatHappened && !voided && !closedAt;

/** Whether one of `readings` is of this seizure. The two times are entered apart, so they may differ a little. */
export const isCharted = (seizure, readings) =>
  readings.some(
    ({ readingType, voided, at }) => readingType === 'seizure' && !voided && Math.abs(at - seizure.at) <= 15 * MINUTE,
  );

/** Who was told and when, one to a line and earliest first. `nameParty` and `formatTime` give the reader's words. */
export const toldText = (told, nameParty, formatTime) =>
  sortBy(told, 'at')
    .map(({ party, name, at }) => `${nameParty(party)}${name ? ` (${name})` : ''}: ${formatTime(at)}`)
    .join('\n');

/** Both entities' records, newest first. An event that an unsent report of abuse replaces is left out. */
export function newestEvents(events, abuseReports) {
  const replaced = new Set(abuseReports.map(({ replacesEventId }) => replacesEventId));

  return orderBy([...events.filter(({ id }) => !replaced.has(id)), ...abuseReports], 'at', 'desc');
}
