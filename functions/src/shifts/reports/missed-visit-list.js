import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { reasonCodeText } from '../../../../domain/agency/reason-codes.js';
import { fullName } from '../../../../domain/clients/clients.js';
import { waiverOn } from '../../../../domain/clients/past-set-up.js';
import { workerIdOf } from '../../../../domain/team/identity.js';
import { toCsv } from '../../reports/csv.js';
import { clockOf, joinNonEmpty } from '../../reports/format.js';
import { list, PAGE_WIDTH } from '../../reports/pdf/parts.js';

// A house's missed visit has no `clientId`, so a report on one client reads them all and picks hers.
export const missedVisitsQuery = (period) => ({
  entity: 'alerts',
  days: period,
  match: { missed: true },
  ofAllClients: true,
  maxRecords: 50_000,
});

// One row for each client of each missed visit, oldest first.
const rowsOf = (alerts, client) =>
  sortBy(alerts, 'record.startAt', 'id').flatMap(({ record: shift, resolution }) =>
    shift.clientIds.filter((id) => !client || id === client.id).map((clientId) => ({ clientId, shift, resolution })),
  );

/** The audit packet's table of a client's missed visits, if she has any. */
export function missedVisitTables(alerts, client, clock) {
  const rows = rowsOf(alerts, client).map(({ shift, resolution: { reasonCode, reason, authorName, at } }) => [
    `${clock.short(shift.startAt)} to ${clock.short(shift.endAt)}`,
    shift.authorName ?? 'Open shift',
    joinNonEmpty([authorName, clock.long(at)], '\n'),
    joinNonEmpty([reasonCodeText(reasonCode), reason], '\n'),
  ]);
  const columns = { Planned: 110, Worker: 90, 'Closed by': 110, Reason: null };

  return rows.length > 0 ? [list(PAGE_WIDTH.portrait, { title: 'Missed visits', columns, rows })] : [];
}

export async function missedVisits({ source, agency, client, period }) {
  const found = await source.read({
    alerts: missedVisitsQuery(period),
    ...Object.fromEntries(['clients', 'users', 'programs'].map((entity) => [entity, { entity }])),
  });
  const [clients, users, programs] = [found.clients, found.users, found.programs].map((all) => keyBy(all, 'id'));
  const clock = clockOf(agency.timezone);
  const rows = rowsOf(found.alerts, client);
  const columns = {
    'Date of service': ({ shift }) => shift.day,
    Client: ({ clientId }) => fullName(clients[clientId]),
    'Record number': ({ clientId }) => clients[clientId].recordNo,
    'Waiver ID': ({ clientId, shift }) => waiverOn(clients[clientId], shift.day).waiverId,
    Worker: ({ shift }) => shift.authorName,
    'Worker ID': ({ shift }) => shift.userId && workerIdOf(users[shift.userId]),
    Program: ({ shift }) => programs[shift.programId]?.name,
    'Service code': ({ shift }) => shift.serviceCode,
    'Planned start': ({ shift }) => clock.iso(shift.startAt),
    'Planned end': ({ shift }) => clock.iso(shift.endAt),
    'Reason code': ({ resolution }) => resolution.reasonCode?.code,
    'Code meaning': ({ resolution }) => resolution.reasonCode?.name,
    Reason: ({ resolution }) => resolution.reason,
    'Closed by': ({ resolution }) => resolution.authorName,
    'Closed on': ({ resolution }) => clock.iso(resolution.at),
    'Shift ID': ({ shift }) => shift.id,
  };

  return { bytes: toCsv(columns, rows), summary: { missedVisits: rows.length } };
}
