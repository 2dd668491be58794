import { beforeEach, expect, test } from 'vitest';

import { visitSpan } from '#domain/visits/visit-span.js';
import { visitServer } from '#tests/support/visit-server.js';

let server;

beforeEach(async () => {
  server = await visitServer();
});

const decide = (request, ...how) => server.decide('alerts', `timeRequests_${request.id}`, ...how);
const unendedVisit = async () => (await server.change(await server.clockIn('08:00'), { status: 'closed' })).record;

test('approval corrects the visit and clears it from Review with its request', async () => {
  const visit = await unendedVisit();
  const request = await server.request('08:00', '12:00', { visitId: visit.id });

  expect(await server.openFlags()).toEqual(['missingClockOut', 'timeRequest']);
  await decide(request, 'approve');
  expect(await server.openFlags()).toEqual([]);
  expect(await server.agency.all('visits')).toMatchObject([
    { status: 'corrected', inAt: visit.inAt, correctedOutAt: request.outAt, correctionReason: 'Phone died' },
  ]);
  expect(await server.agency.all('timeRequests')).toMatchObject([
    { decision: { approved: true, authorName: 'Dana Whitfield' } },
  ]);
});

test("approval makes a visit that was never clocked, once, in the worker's name and without punches", async () => {
  const request = await server.request('13:00', '15:00');

  await Promise.all([decide(request, 'approve'), decide(request, 'approve')]);

  const visits = await server.agency.all('visits');

  expect(visits).toMatchObject([{ userId: server.maria.id, correctedBy: server.dana.id, day: request.day }]);
  expect(visitSpan(visits[0])).toEqual(visitSpan(request));
  expect(visits[0].inAt).toBeUndefined();
  expect(await server.openFlags()).toEqual([]);
});

test('declining keeps the visit as it was, and says who declined and why', async () => {
  const visit = await server.work('08:00', '10:00');

  await decide(await server.request('08:00', '12:00', { visitId: visit.id }), 'decline', 'The family says ten');
  expect(await server.agency.all('visits')).toEqual([visit]);
  expect(await server.agency.all('timeRequests')).toMatchObject([
    { decision: { approved: false, userId: server.dana.id, reason: 'The family says ten' } },
  ]);
});

test('a newer request for a visit takes the place of the older', async () => {
  const { id: visitId } = await server.work('08:00', '10:00');
  const mistyped = await server.request('08:00', '23:00', { visitId });

  await server.request('08:00', '11:00', { visitId });
  expect(await server.openFlags()).toEqual(['timeRequest']);
  await expect(decide(mistyped, 'approve')).rejects.toMatchObject({ code: 'failed-precondition' });
});

test("a request cannot change a colleague's visit", async () => {
  const { id: visitId } = await server.work('08:00', '10:00', { by: server.dana });
  const request = await server.request('08:00', '12:00', { visitId });

  await expect(decide(request, 'approve')).rejects.toMatchObject({ details: { cause: 'impossibleTimes' } });
});

test("approving one's own request is flagged", async () => {
  await decide(await server.request('13:00', '15:00', {}, { by: server.dana }), 'approve');
  expect(await server.openFlags()).toEqual(['selfCorrected']);
});
