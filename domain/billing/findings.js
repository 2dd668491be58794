import intersection from 'lodash/intersection.js';
import map from 'lodash/map.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { partsOfCode } from '../authorizations/authorizations.js';
import { unitRuleOf, visitUnitRule } from '../authorizations/units.js';
import { instantOf } from '../calendar/days.js';
import { fullName } from '../clients/clients.js';
import { flagsOf } from '../review/review.js';
import { credentialLapses } from '../team/credentials.js';
import { visitIdOf } from '../visits/requested-time.js';
import { isClockedIn, latestUsualEnd, needsTimes } from '../visits/visit-span.js';
import { unitsIn, visitUnits } from '../waiver/waiver-units.js';
import { isOnWaiver, paperworkProblems } from './paperwork.js';
import { PROBLEMS } from './schemas.js';
import { findingIdOf, settlementOf, unsettledProblems } from './settlements.js';

/**
 * One client's part of a visit that could not be billed or defended, which is one entry of the daily audit.
 *
 * @typedef {object} Finding
 * @property {string} id
 * @property {string} visitId
 * @property {string} visitDay The visit's stored `day`, by which it is opened.
 * @property {string} day The date of service.
 * @property {string} clientId
 * @property {string} clientName
 * @property {string} userId
 * @property {string} workerName
 * @property {?string} serviceCode
 * @property {string[]} problems Some of PROBLEMS, without those that are settled.
 * @property {?number} units Null while the visit has no time that counts.
 * @property {number} supportedUnits Those that are within the authorization and claimed in notes.
 * @property {number} unitsOver
 * @property {number} unitsInNotes
 * @property {string[]} flags Those of its open Review items, whose ids are `reviewIds`.
 * @property {string[]} credentials The names of those that had expired.
 * @property {?string} authorizationId
 * @property {?{ id: string, day: string }} note
 * @property {number} listedAt When it joins the list. A visit that is under way holds its lines, but is no fault yet.
 * @property {?number} settledAt
 * @property {boolean} exported
 */

/** The entities whose Review items can hold a visit. */
export const REVIEWED = ['visits', 'attendances', 'timeRequests', 'waiverNotes'];

// Flags that the problem 'noClockOut' reports, so they raise no 'openFlag' as well.
const TIME_FLAGS = ['missingClockOut', 'tooLongToCount'];

export const visitIdOfItem = ({ record }) => visitIdOf(record);

// An attendance bears on every housemate's group size, but a note, and some of a visit's flags, only on one client.
function flagsBearingOn(visit, item) {
  if (item.entity === 'waiverNotes' && item.clientId !== visit.clientId) return [];

  const flags = item.entity === 'visits' && !item.kind ? intersection(item.flags, visit.flags) : flagsOf(item);

  return flags.filter((flag) => !TIME_FLAGS.includes(flag));
}

export const plainCode = (code) => partsOfCode(code).serviceCode.toUpperCase();

// A line that was exported without an authorization is not asked for one once the agency begins to enter them.
const lacksAuthorization = ({ authorization, serviceCode, day, exported }, client, authorizedCodes) =>
  !authorization &&
  !(exported && !exported.authorizationNo) &&
  (authorizedCodes.includes(plainCode(serviceCode)) || (authorizedCodes.length > 0 && isOnWaiver(client, day)));

// Whether the service's unit has changed since an authorization's first day, so that its used units add up two lengths. The form refuses
// such a change, but the authorization may be entered or lengthened afterwards, or on a phone without signal.
function isInOtherUnit({ firstDay }, visit, { program, timezone }) {
  const { unitLength } = unitRuleOf(program, visit.serviceCode, instantOf(firstDay, '12:00', timezone));

  return unitLength !== visitUnitRule(visit, program).unitLength;
}

/**
 * Checks one ClientVisit. The result's `problems` may be none.
 *
 * @param {object} about Its `care`, `client`, `program`, `worker`, billed `notes`, `signatures` and open `reviewItems`, and
 *   its `shares`: { line, units, unitsOver } for each billing line that it is in.
 * @param {object} agency With `authorizedCodes`, the service codes that any of its authorizations has.
 * @returns {Finding}
 */
export function checkVisit(visit, about, agency) {
  const { care, client, program, worker, notes, reviewItems, shares } = about;
  const { day, serviceCode } = care;
  const lacksTime = isClockedIn(visit) || needsTimes(visit);
  const [unitsBilled, unitsOver] = ['units', 'unitsOver'].map((field) => sumBy(shares, field));
  const units = unitsBilled + sumBy(shares, ({ unitsDropped = 0 }) => unitsDropped);
  const isBillable = shares.some(({ line }) => line.units > 0);
  const items = reviewItems.filter((item) => flagsBearingOn(visit, item).length > 0);
  const unitsInNotes = unitsIn(notes.filter((note) => plainCode(note.serviceCode) === plainCode(serviceCode)));
  const unitsNotInNotes = Math.min(units, visitUnits(visit, program) ?? units) - unitsInNotes;
  // A note is written before the clock-out, and so often lacks the visit's last unit.
  const fewerInNotes = notes.length > 0 && unitsNotInNotes > (unitsInNotes > 0 ? 1 : 0);
  const lapses = credentialLapses(worker ?? {}).filter(({ from, to }) => from <= day && day <= to);
  const paperwork = paperworkProblems(visit, about, agency);
  const mixed = shares.find(
    ({ line: { authorization }, units: own }) =>
      own > 0 && authorization && isInOtherUnit(authorization, visit, { program, timezone: agency.timezone }),
  );
  const raised = {
    noClockOut: lacksTime,
    openFlag: items.length > 0,
    noCode: isBillable && !serviceCode && program?.serviceCodes.length > 0,
    fewerInNotes,
    noAuthorization: shares.some(
      ({ line }) => line.units > 0 && lacksAuthorization(line, client, agency.authorizedCodes),
    ),
    mixedUnits: Boolean(mixed),
    overAuthorization: unitsOver > 0,
    expiredCredential: isBillable && lapses.length > 0,
  };

  return {
    id: findingIdOf({ visitId: visit.id, clientId: visit.clientId }),
    visitId: visit.id,
    visitDay: visit.day,
    day,
    clientId: visit.clientId,
    userId: visit.userId,
    clientName: client ? fullName(client) : visit.clientName,
    workerName: worker?.displayName ?? visit.authorName,
    problems: unsettledProblems(
      visit,
      PROBLEMS.filter((problem) => raised[problem] || paperwork.includes(problem)),
    ),
    serviceCode,
    unitsOver,
    unitsInNotes,
    units: lacksTime ? null : units,
    supportedUnits: Math.min(unitsBilled - unitsOver, fewerInNotes ? unitsInNotes : units),
    flags: uniq(items.flatMap((item) => flagsBearingOn(visit, item))),
    reviewIds: map(items, 'id'),
    credentials: map(lapses, 'name'),
    authorizationId: (mixed ?? shares.find((share) => share.unitsOver > 0))?.line.authorization.id ?? null,
    note: notes[0] ? { id: notes[0].id, day: notes[0].day } : null,
    listedAt: isClockedIn(visit) ? latestUsualEnd(visit) : 0,
    settledAt: settlementOf(visit)?.at ?? null,
    exported: shares.some(({ line }) => line.exported),
  };
}
