import { expect, test } from 'vitest';

import { correction } from '#domain/visits/corrections.js';
import { newAgency } from '#tests/support/agency.js';
import { addNoClockIn } from '#tests/support/no-clock-ins.js';
import { csvRows, exportAs, wordsIn } from '#tests/support/reports.js';

const FORGOT = { code: '100', name: 'Forgot to clock out' };
const REFUSED = { code: '500', name: 'Client refused' };

const decide = (agency, { id, updatedAt }, request) =>
  agency.callAs(agency.supervisor, 'resolveReview', { collection: 'alerts', id, seenAt: updatedAt, ...request });

const reportOf = async (agency, report, clientId) =>
  (await exportAs(agency, { report, clientId, from: agency.day(-3), to: agency.day() })).bytes;

test("a request's code follows it to the visit, the audit trail and the reports, until a correction replaces it", async ({
  skip,
}) => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const [inAt, outAt] = [agency.time('09:00', -2), agency.time('11:00', -2)];
  const visit = await agency.add('visits', { inAt }, { author: maria, at: outAt });
  const { clientId, clientName, programId, locationId, day } = visit;
  const asked = { clientId, clientName, programId, locationId, day, visitId: visit.id, inAt, outAt };

  await agency.add('timeRequests', { ...asked, reason: 'Left late', reasonCode: FORGOT }, { author: maria });
  await decide(
    agency,
    (await agency.all('alerts')).find(({ entity }) => entity === 'timeRequests'),
    { decision: 'approve' },
  );

  expect(csvRows(await reportOf(agency, 'visitVerification'))).toMatchObject([
    { 'Correction reason': 'Left late', 'Reason code': '100', 'Code meaning': 'Forgot to clock out' },
  ]);
  expect((await agency.all('audit')).map(({ after }) => after?.correctionCode)).toContainEqual(FORGOT);

  const packet = await reportOf(agency, 'auditPacket', clientId);
  const again = correction(
    { start: inAt, end: agency.time('10:30', -2) },
    { userId: agency.supervisor.id, reason: 'Typo' },
  );

  await agency.edit('visits', visit, again, { reason: 'Typo' });
  expect(csvRows(await reportOf(agency, 'visitVerification'))).toMatchObject([{ 'Reason code': '' }]);
  expect(wordsIn(packet, skip)).toContain('Reason code 100: Forgot to clock out');
});

test("a house's missed visit is in each resident's reports, naming no housemate, until it is undone", async ({
  skip,
}) => {
  const agency = await newAgency();
  const home = await agency.add('locations', { label: 'Birch House' });
  const walter = await agency.add('clients', { firstName: 'Walter', lastName: 'Brandt' });

  await agency.add('locations', { clientId: walter.id, placeId: home.id });
  await agency.callAs(agency.supervisor, 'updateAgency', { changes: { missedVisitCodes: [REFUSED] }, seen: {} });

  const house = { clientId: home.clientId, locationId: home.id, placeId: home.id };
  const alert = await addNoClockIn(agency, { day: agency.day(-2), ...house });
  const { alerts } = await decide(agency, alert, { decision: 'missed', reason: 'Snow', reasonCode: REFUSED });
  const row = { 'Date of service': agency.day(-2), 'Reason code': '500', Reason: 'Snow', Worker: '' };

  expect(csvRows(await reportOf(agency, 'missedVisits'))).toMatchObject([
    { ...row, Client: 'Eleanor Vance' },
    { ...row, Client: 'Walter Brandt' },
  ]);
  expect(csvRows(await reportOf(agency, 'missedVisits', walter.id))).toMatchObject([{ Client: 'Walter Brandt' }]);

  const packet = await reportOf(agency, 'auditPacket', walter.id);

  await agency.callAs(agency.supervisor, 'reopenMissedVisit', { id: alert.id, seenAt: alerts[0].updatedAt });
  expect(csvRows(await reportOf(agency, 'missedVisits'))).toEqual([]);
  expect(wordsIn(packet, skip)).toMatch(/Missed visits .*Open shift .*500: Client refused Snow/);
  expect(wordsIn(packet, skip)).not.toContain('Eleanor');
});
