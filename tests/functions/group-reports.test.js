import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { visitLink } from '#domain/groups/client-visits.js';
import { groupHome } from '#tests/support/groups.js';
import { csvRows, exportAs, wordsIn } from '#tests/support/reports.js';

let agency, residents;

const report = (name, resident) =>
  exportAs(agency, { report: name, clientId: resident?.id, from: agency.day(-3), to: agency.day(-3) });

const figures = ({ bytes }) =>
  csvRows(bytes).map((row) => [
    row.Client,
    row.Status,
    row.Minutes,
    row['Minutes by group size'],
    row['Units in notes'],
  ]);

// From 9:00 to 13:00. The punch names Eleanor, who leaves at 12:00. Rosa comes at 10:00, and Samuel was ticked by mistake.
beforeAll(async () => {
  const home = await groupHome();
  const [inAt, outAt] = ['09:00', '13:00'].map((time) => home.agency.time(time, -3));
  const made = { author: home.maria, at: outAt };

  ({ agency, residents } = home);

  const visit = await agency.add('visits', { clientId: residents.eleanor.id, inAt, outAt, serviceCode: 'T1019' }, made);
  const attend = ({ id }, stays) => agency.add('attendances', { clientId: id, visitId: visit.id, stays }, made);
  const rosas = await attend(residents.rosa, [{ from: null, to: null }]);
  const link = visitLink({ id: visit.id, clientId: rosas.clientId, attendanceId: rosas.id });
  const note = { serviceCode: 'T1019', units: 12, activities: 'Cooked.', response: 'Glad.', attested: true };

  await agency.edit('attendances', rosas, { stays: [{ from: inAt + HOUR, to: null }] }, { reason: 'The bus was late' });
  await attend(residents.eleanor, [{ from: null, to: outAt - HOUR }]);
  await attend(residents.samuel, []);
  await agency.add('waiverNotes', { ...link, day: visit.day, ...note }, made);
  await agency.add('timeRequests', { ...visit, id: 'asked', visitId: visit.id, reason: 'Stayed on' }, made);
});

const ELEANOR = ['Eleanor Vance', 'Ended', '180', 'alone: 60; group of 2: 120', '0'];
const ROSA = ['Rosa Ibarra', 'Ended', '180', 'alone: 60; group of 2: 120', '12'];

test('the agency’s verification file has a row for each resident, and counts the worker’s time once', async () => {
  const file = await report('visitVerification');

  expect(figures(file)).toEqual([ELEANOR, ['Samuel Osei', 'Not present', '0', '', '0'], ROSA]);
  expect(file.summary.workedMs).toBe(4 * HOUR);
});

test('one resident’s file has the same row as the agency’s, and no other', async () => {
  const all = csvRows((await report('visitVerification')).bytes);

  expect(csvRows((await report('visitVerification', residents.eleanor)).bytes)).toEqual([all[0]]);
  expect(csvRows((await report('visitVerification', residents.rosa)).bytes)).toEqual([all[2]]);
  expect(all[2]).toMatchObject({ Location: 'Rosa’s room', Unresolved: expect.stringContaining('Stayed on') });
});

test('a resident’s audit packet has her own time and its correction, and names no housemate', async ({ skip }) => {
  const { bytes } = await report('auditPacket', residents.rosa);
  const words = wordsIn(bytes, skip);

  if (process.env.SCREENSHOT_DIR) await writeFile(path.join(process.env.SCREENSHOT_DIR, 'group.pdf'), bytes);
  expect(words).toMatch(/10:00 AM \w+ to \w+ \d+, 12:00 PM \w+ · 2 h 0 min · group of 2 .* 1 h 0 min · alone/);
  expect(words).toMatch(/Changed by Dana Whitfield.*The bus was late/);
  expect(words).not.toMatch(/Eleanor|Vance|Samuel/);
});

test('each resident’s record transfer has an Encounter of her own', async () => {
  const [eleanors, rosas] = await Promise.all(
    [residents.eleanor, residents.rosa].map((one) => report('fhirRecord', one)),
  );
  const find = ({ bytes }, type) => JSON.parse(bytes).entry.find(({ resource }) => resource.resourceType === type);
  const encounter = find(rosas, 'Encounter');

  expect(encounter.resource.period.start).toContain('T10:00');
  expect(encounter.fullUrl).not.toBe(find(eleanors, 'Encounter').fullUrl);
  expect(find(rosas, 'DocumentReference').resource.context.encounter).toEqual([{ reference: encounter.fullUrl }]);
  expect(rosas.bytes.toString()).not.toMatch(/Eleanor|Vance|Samuel/);
});

test('a resident whom a second worker ticks has the shared time once, and her reports say so', async ({ skip }) => {
  const { rosa, walter } = residents;
  const [inAt, outAt] = ['12:30', '14:00'].map((time) => agency.time(time, -3));
  const made = { author: await agency.addMember({ name: 'James Okoro' }), at: outAt };
  const visit = await agency.add('visits', { clientId: walter.id, inAt, outAt, serviceCode: 'T1019' }, made);

  await agency.add('attendances', { clientId: rosa.id, visitId: visit.id }, made);

  const billed = async (resident) =>
    csvRows((await report('visitVerification', resident)).bytes).map((row) => [
      row.Minutes,
      row['Minutes billed with another visit'],
      row['Units allowed'],
    ]);

  expect(await billed(rosa)).toEqual([
    ['180', '', '12'],
    ['90', '30', '4'],
  ]);
  expect(await billed(walter)).toEqual([['90', '', '6']]);
  expect(wordsIn((await report('auditPacket', rosa)).bytes, skip)).toMatch(
    /30 min of this time is billed with another/,
  );
});
