import { MINUTE } from '../../../../domain/calendar/days.js';
import { fullName } from '../../../../domain/clients/clients.js';
import { hasPin } from '../../../../domain/clients/places.js';
import { workerIdOf } from '../../../../domain/team/identity.js';
import { distanceM } from '../../../../domain/visits/geofence.js';
import { groupColumns } from '../../groups/reports/group-lines.js';
import { withGroups } from '../../groups/reports/group-queries.js';
import { toCsv } from '../../reports/csv.js';
import { choiceTitle, clockOf, flagTitles, joinNonEmpty } from '../../reports/format.js';
import { formatUnresolved } from './unresolved.js';
import { verificationQueries, verifiedVisits, visitTotals } from './verified-visits.js';

const NOTE_FIELDS = ['visitId', 'clientId', 'serviceCode', 'units', 'createdAt', 'deleted', 'voided', 'flags'];

const round = (number, places = 0) => Math.round(number * 10 ** places) / 10 ** places;

function punchColumns(title, side, clock) {
  const part =
    (read) =>
    ({ visit, punches }) =>
      read(punches[side] ?? {}, visit.place);

  return {
    [title]: part(({ at }) => clock.iso(at)),
    [`${title} latitude`]: part(({ fix }) => fix && round(fix.lat, 6)),
    [`${title} longitude`]: part(({ fix }) => fix && round(fix.lng, 6)),
    [`${title} accuracy (m)`]: part(({ fix }) => fix?.accM && round(fix.accM)),
    [`${title} distance (m)`]: part(({ fix }, place) => (fix && hasPin(place) ? round(distanceM(fix, place)) : null)),
    [`${title} received`]: part(({ receivedAt }) => clock.iso(receivedAt)),
  };
}

const columnsFor = (clock) => ({
  'Date of service': ({ day }) => day,
  Client: ({ client, visit }) => (client ? fullName(client) : visit.clientName),
  'Record number': ({ client }) => client?.recordNo,
  'Waiver ID': ({ waiver }) => waiver.waiverId,
  Worker: ({ worker }) => worker.displayName,
  'Worker ID': ({ worker }) => workerIdOf(worker),
  Program: ({ program }) => program?.name,
  'Service code': ({ serviceCode }) => serviceCode,
  Location: ({ visit }) => visit.place?.label,
  Address: ({ visit }) => visit.place?.address,
  Start: ({ start }) => clock.iso(start),
  End: ({ end }) => clock.iso(end),
  Minutes: ({ ms }) => round(ms / MINUTE, 2),
  'Units allowed': ({ unitsAllowed }) => unitsAllowed,
  'Units in notes': ({ units }) => units,
  Status: ({ status }) => status,
  Flags: ({ flags }) => flagTitles(flags),
  Unresolved: ({ unresolved }) =>
    joinNonEmpty(
      unresolved.map((item) => formatUnresolved(item, clock)),
      '; ',
    ),
  ...punchColumns('Clock-in', 'in', clock),
  ...punchColumns('Clock-out', 'out', clock),
  'Corrected start': ({ visit }) => clock.iso(visit.correctedInAt),
  'Corrected end': ({ visit }) => clock.iso(visit.correctedOutAt),
  'Correction reason': ({ visit }) => visit.correctionReason,
  'Corrected by': ({ correctedBy }) => correctedBy,
  'Corrected on': ({ correctedAt }) => clock.iso(correctedAt),
  'Visit ID': ({ visit }) => visit.id,
  'Map pin set afterwards': ({ visit }) => clock.iso(visit.place?.pinSetAt),
  'Clock-in: worker said': ({ visit }) => choiceTitle(visit.inWhereabouts),
  'Clock-out: worker said': ({ visit }) => choiceTitle(visit.outWhereabouts),
  'Employee number': ({ worker }) => worker.employeeNo,
  ...groupColumns(clock),
  'Reason code': ({ visit }) => visit.correctionCode?.code,
  'Code meaning': ({ visit }) => visit.correctionCode?.name,
});

export async function visitVerification(context) {
  const { source, agency, client, period } = context;
  const queries = await withGroups(context, verificationQueries(period));
  const found = await source.read({ ...queries, waiverNotes: { ...queries.waiverNotes, fields: NOTE_FIELDS } });
  const rows = verifiedVisits(found, period, agency.timezone, client?.id);

  return { bytes: toCsv(columnsFor(clockOf(agency.timezone)), rows), summary: visitTotals(rows) };
}
