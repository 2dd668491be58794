import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, dayOf } from '../calendar/days.js';
import { placeIdOf } from '../clients/places.js';
import { WEEKS_CHECKED } from '../shifts/plan-preview.js';
import { serviceFor, takeOverOf } from './authorizations.js';
import { billingLines } from './billing-lines.js';
import { outlookOf } from './outlook.js';
import { scheduledCare } from './scheduled-care.js';
import { unitRuleOf } from './units.js';

// An authorization without a real end, such as one until 2099, has its schedule counted this far ahead.
const MOST_DAYS_AHEAD = 731;

/**
 * All the records that one client's outlooks depend on.
 *
 * @typedef {object} UnitRecords
 * @property {string} clientId
 * @property {object[]} authorizations Latest first.
 * @property {object[]} plans Her own shift plans and her house's.
 * @property {object[]} locations With her housemates'.
 * @property {Map<string, object>} clientsById She and her housemates.
 * @property {object[]} visits Her visits, or their summaries, since yesterday.
 * @property {import('../groups/care.js').Care[]} unsent Her care that the server has not counted yet.
 * @property {Record<string, object>} programs By id.
 */

/**
 * Takes the records of any number of clients, and gives a function from a client's id to her UnitRecords.
 *
 * @returns {(clientId: string) => UnitRecords}
 */
export function unitRecordsByClient({ authorizations, plans, locations, visits, unsent, clientsById, programsById }) {
  const lookUp = (records, key) => {
    const groups = groupBy(records, key);

    return (id) => groups[id] ?? [];
  };
  const [authorizationsOf, locationsOf, visitsOf, unsentOf] = [authorizations, locations, visits, unsent].map(
    (records) => lookUp(records, 'clientId'),
  );
  const locationsAt = lookUp(locations, placeIdOf);
  const plansFor = lookUp(plans, ({ placeId, clientId }) => (placeId ? `place ${placeId}` : `client ${clientId}`));
  const programs = Object.fromEntries(programsById);

  return (clientId) => {
    const placeIds = uniq(locationsOf(clientId).map(placeIdOf));
    const shared = placeIds.flatMap(locationsAt);
    const residentIds = [clientId, ...shared.map((location) => location.clientId)];

    return {
      clientId,
      authorizations: orderBy(authorizationsOf(clientId), ['lastDay', 'serviceCode'], ['desc', 'asc']),
      plans: [`client ${clientId}`, ...placeIds.map((id) => `place ${id}`)].flatMap(plansFor),
      locations: shared,
      clientsById: new Map(residentIds.map((id) => [id, clientsById.get(id)])),
      visits: visitsOf(clientId),
      unsent: unsentOf(clientId),
      programs,
    };
  };
}

/**
 * Each of a client's authorizations as an Outlook, latest first, and the billing lines of her `scheduled` shifts.
 *
 * @param {UnitRecords} records
 */
export function clientOutlooks(records, { now, timezone, weekStart }) {
  const { clientId, authorizations, clientsById, programs } = records;

  if (authorizations.length === 0) return { outlooks: [], scheduled: [] };

  const today = dayOf(now, timezone);
  const to = min([
    max([addDays(today, WEEKS_CHECKED * 7), authorizations[0].lastDay]),
    addDays(today, MOST_DAYS_AHEAD),
  ]);
  const linesOf = (care) => billingLines(care, { programs, authorizations });
  const lines = {
    unsent: linesOf(records.unsent),
    scheduled: linesOf(scheduledCare({ clientId, to }, records, { now, timezone })),
  };
  const herPrograms = (clientsById.get(clientId)?.programIds ?? []).flatMap((id) => programs[id] ?? []);
  const outlooks = authorizations.map((one) => {
    const { program, code } = serviceFor(one, herPrograms);
    const takeOver = takeOverOf(one, authorizations, { code, rule: unitRuleOf(program, code, now), today });

    return outlookOf(one, lines, { today, weekStart, takeOver });
  });

  return { scheduled: lines.scheduled, outlooks };
}
