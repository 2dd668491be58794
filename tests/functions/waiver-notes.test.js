import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { newAgency } from '#tests/support/agency.js';
import { pushAs } from '#tests/support/push-as.js';

async function onVisit({ program, client, minutes }) {
  const agency = await newAgency();

  await agency.add('programs', program);

  const maria = await agency.addMember();
  const inAt = Date.now() - 3 * HOUR;

  await agency.add('clients', client);

  const visit = await agency.add(
    'visits',
    { inAt, ...(minutes ? { outAt: inAt + minutes * MINUTE } : { status: 'open' }) },
    { author: maria },
  );
  const { clientId, day } = visit;
  const words = { serviceCode: 'T1019', activities: 'Bathing', response: 'Cheerful', attested: true };

  return {
    agency,
    maria,
    visit,
    write: (units, more) =>
      pushAs(agency, maria).create('waiverNotes', { clientId, day, visitId: visit.id, units, ...words, ...more }),
    inReview: async () =>
      (await agency.all('alerts'))
        .filter(({ entity, status }) => entity === 'waiverNotes' && status === 'open')
        .map(({ recordId, flags }) => [recordId, ...flags]),
  };
}

test("units count over all of a visit's notes, by its program's rounding", async () => {
  const { write, inReview } = await onVisit({ program: { rounding: 'completed' }, minutes: 40 });

  await write(2);

  const extra = await write(1);

  expect(extra.status).toBe('applied');
  expect(await inReview()).toEqual([[extra.id, 'overUnits']]);
});

test('an earlier note that arrives late still puts the visit over its limit', async () => {
  const { write, inReview } = await onVisit({ minutes: 30 });
  const later = await write(2);

  await write(2, { createdAt: Date.now() - HOUR });
  expect(await inReview()).toEqual([[later.id, 'overUnits']]);
});

test('notes are checked again at clock-out, after a correction and after removal', async () => {
  const { agency, maria, visit, write, inReview } = await onVisit({});
  const note = await write(4);
  const reason = 'Checked with the family';
  const supervise = async (changes) =>
    pushAs(agency, agency.supervisor).edit('visits', await agency.get('visits', visit.id), changes, reason);
  const endAfter = (minutes) =>
    correction({ start: visit.inAt, end: visit.inAt + minutes * MINUTE }, { userId: agency.supervisor.id, reason });

  expect(await inReview()).toEqual([]);
  await pushAs(agency, maria).edit('visits', visit, { status: 'closed', outAt: visit.inAt + 40 * MINUTE });
  expect(await inReview()).toEqual([[note.id, 'overUnits']]);
  await supervise(endAfter(60));
  expect(await inReview()).toEqual([]);
  await supervise(endAfter(45));
  expect(await inReview()).toEqual([[note.id, 'overUnits']]);
  await supervise(endAfter(50));
  await supervise({ deleted: true });
  expect(await inReview()).toEqual([[note.id, 'visitRemoved']]);
});

test("a note outside the waiver's dates is stored and goes to Review", async () => {
  const { write, inReview } = await onVisit({ client: { waiverEnd: '2020-12-31' }, minutes: 60 });
  const note = await write(4);

  expect(await inReview()).toEqual([[note.id, 'outsideWaiver']]);
});

test('a sent note is not changed by its author, nor are its words by a supervisor', async () => {
  const { agency, maria, write } = await onVisit({ minutes: 60 });
  const { record } = await write(2);

  expect(await pushAs(agency, maria).edit('waiverNotes', record, { units: 3 })).toMatchObject({ status: 'held' });
  expect(
    await pushAs(agency, agency.supervisor).edit('waiverNotes', record, { response: 'Calm' }, 'Typo'),
  ).toMatchObject({
    status: 'refused',
  });
  expect(await agency.get('waiverNotes', record.id)).toMatchObject({ units: 2 });
});
