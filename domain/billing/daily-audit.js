import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { billingLines, takenFromLast, withUnitsDropped, withUnitsOver } from '../authorizations/billing-lines.js';
import { fullName } from '../clients/clients.js';
import { waiverOn } from '../clients/past-set-up.js';
import { careOf, usesUnits } from '../groups/care.js';
import { clientVisits } from '../groups/client-visits.js';
import { linesToSend, standingLines } from './exported-lines.js';
import { checkVisit, plainCode, visitIdOfItem } from './findings.js';
import { billedNotesOf } from './paperwork.js';
import { findingIdOf, settlementOf } from './settlements.js';

// A day's visits can be rounded together and share units between modifiers, so a service's lines of one day wait together.
const serviceKey = ({ clientId, day, serviceCode }) => [clientId, day, plainCode(serviceCode)].join('|');

// A visit that was clocked without a service is billed under its notes' code, if they agree on one.
function withCodeOfNotes(visit, notes) {
  const codes = uniq(map(notes, 'serviceCode'));

  return !visit.serviceCode && codes.length === 1 ? { ...visit, serviceCode: codes[0] } : visit;
}

function sharesOf(line) {
  const over = takenFromLast(line.parts, line.unitsOver);

  return line.parts.map((part, index) => ({ ...part, line, clientId: line.clientId, unitsOver: over[index] }));
}

// What is left of a visit's shares once the units that nothing supports are dropped.
function supportedShares(shares, { supportedUnits }) {
  const within = shares.map((share) => ({ ...share, units: share.units - share.unitsOver }));
  const dropped = takenFromLast(within, sumBy(within, 'units') - supportedUnits);

  return shares.map((share, index) => withUnitsDropped(share, share.unitsOver + dropped[index], share.line.unitLength));
}

function fileLine(shares, { clients, users }) {
  const { id, clientId, day, serviceCode, modifiers, unitLength, authorization } = shares[0].line;
  const client = clients[clientId];

  return {
    id,
    clientId,
    day,
    serviceCode,
    modifiers,
    unitLength,
    units: sumBy(shares, 'units'),
    minutes: Math.round(sumBy(shares, 'minutes')),
    payer: authorization?.payer ?? null,
    authorizationNo: authorization?.authorizationNo ?? null,
    waiverId: waiverOn(client, day).waiverId || null,
    clientName: fullName(client),
    recordNo: client.recordNo,
    dob: client.dob,
    workerNames: uniq(shares.map(({ userId }) => users[userId]?.displayName)),
    visitIds: map(shares, 'visitId'),
  };
}

/**
 * The one rule behind the daily audit's list and the billing files: a line is held exactly while a visit of its client, day
 * and service has a finding.
 *
 * @param {object} records Lists of `clients`, and from `visitDaysFor` the day `from` on, their `visits`, every one of those
 *   visits' `attendances`, their `notes`, `signatures`, `authorizations` and `exported` lines. Also the `programs`, the
 *   `users` who worked, and open `reviewItems`.
 * @param {string} from The first day to check.
 * @param {object} agency As for `checkVisit`.
 * @returns {{ findings: import('./findings.js').Finding[], lines: import('./exported-lines.js').FileLine[] }} The lines are
 *   those that payers do not have as they now are.
 */
export function dailyAudit(records, from, agency) {
  const [clients, programs, users] = [records.clients, records.programs, records.users].map((all) => keyBy(all, 'id'));
  const [notesOf, signaturesOf] = [records.notes, records.signatures].map((all) => groupBy(all, 'visitId'));
  const itemsOf = groupBy(records.reviewItems, visitIdOfItem);
  const standing = standingLines(records.exported.filter(({ clientId }) => clients[clientId]));

  const given = clientVisits(records.visits, records.attendances)
    .filter((visit) => clients[visit.clientId] && usesUnits(visit))
    .map((clocked) => {
      const notes = billedNotesOf(clocked, notesOf[clocked.id] ?? []);
      const visit = withCodeOfNotes(clocked, notes);

      return { visit, notes, care: careOf(visit, agency) };
    });
  // The care of earlier days is passed too, since a night's visit keeps the minutes that it shares with the next one.
  const worked = billingLines(map(given, 'care'), { programs, authorizations: records.authorizations }).filter(
    ({ day }) => day >= from,
  );
  const sharesByVisit = groupBy(
    withUnitsOver(worked, agency.weekStart).flatMap((line) => sharesOf({ ...line, exported: standing[line.id] })),
    findingIdOf,
  );

  const checked = given
    .filter(({ care }) => care.day >= from)
    .map(({ visit, notes, care }) => {
      const shares = sharesByVisit[findingIdOf(care)] ?? [];
      const about = {
        client: clients[visit.clientId],
        program: programs[visit.programId],
        worker: users[visit.userId],
        signatures: signaturesOf[visit.id] ?? [],
        reviewItems: itemsOf[visit.id] ?? [],
        care,
        notes,
        shares,
      };
      const finding = checkVisit(visit, about, agency);

      return {
        finding,
        billed: settlementOf(visit)?.outcome === 'billPart' ? supportedShares(shares, finding) : shares,
      };
    });
  const findings = map(checked, 'finding').filter(({ problems }) => problems.length > 0);
  const holding = groupBy(findings, serviceKey);
  const billed = checked.flatMap((one) => one.billed);
  const lines = Object.values(groupBy(billed, 'line.id'))
    .map((shares) => fileLine(shares, { clients, users }))
    .filter(({ units }) => units > 0);

  return {
    findings,
    lines: linesToSend(lines, standing, from).map((line) => ({
      ...line,
      heldBy: uniq((holding[serviceKey(line)] ?? []).flatMap(({ problems }) => problems)),
    })),
  };
}
