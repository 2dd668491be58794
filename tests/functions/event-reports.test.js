import { beforeAll, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { exportAs, wordsIn } from '#tests/support/reports.js';

const ACCUSATION = 'A bruise in the shape of a hand';

let agency, exported, seizure, abuse;

beforeAll(async () => {
  agency = await newAgency();

  const client = await agency.add('clients');
  const author = await agency.addMember();
  const at = agency.time('08:00', -1);
  const add = (entity, fields) => agency.add(entity, { ...fields, at }, { author, at });
  const told = [{ party: 'emergencyServices', name: null, at: at + 5 * MINUTE }];
  const first = await add('seriousEvents', { eventType: 'seizure', seizureSeconds: 420, whatHappened: 'Stiffened.' });
  const fall = await add('seriousEvents', {
    eventType: 'fall',
    whatHappened: `${'She slipped.\n'.repeat(700)}The end.`,
  });

  seizure = await agency.edit('seriousEvents', first, { told }, { author });
  abuse = await add('abuseReports', { eventType: 'abuse', whatHappened: ACCUSATION });
  await agency.edit('seriousEvents', fall, { voided: true, voidReason: 'Wrong client' }, { author });
  await add('abuseReports', {
    eventType: 'abuse',
    replacesEventId: (await add('seriousEvents', { eventType: 'injury', whatHappened: ACCUSATION })).id,
  });

  const { id, updatedAt: seenAt } = await agency.get('alerts', `seriousEvents_${seizure.id}`);
  const closing = { collection: 'alerts', id, seenAt, decision: 'acknowledge', reason: 'Saw the neurologist.' };

  await agency.callAs(agency.supervisor, 'resolveReview', closing);
  exported = (request, member) =>
    exportAs(agency, { clientId: client.id, from: seizure.day, to: seizure.day, ...request }, member);
}, 120_000);

test('an event prints alone, with who was told, its changes and its closing note', async ({ skip }) => {
  const { name, bytes } = await exported({ report: 'eventReport', eventId: seizure.id });
  const words = wordsIn(bytes, skip);

  expect(name).toBe(`event-report_eleanor-vance_${seizure.day}.pdf`);
  expect(words).toMatch(/Serious event: Seizure .* Status Closed .* Length 7 min/);
  expect(words).toMatch(/Who was told 911: .*8:05 AM E[SD]T Closing note Saw the neurologist\..*\(was nobody\)/);
  expect(words).toContain('Page 1 of 1');
});

test('a report of abuse prints alone, marked as restricted', async ({ skip }) => {
  const words = wordsIn((await exported({ report: 'eventReport', eventId: abuse.id })).bytes, skip);

  expect(words).toMatch(new RegExp(`Restricted.*Suspected abuse or neglect.*${ACCUSATION}`));
});

test('the audit packet has every event whole, and neither it nor the FHIR export has a report of abuse', async ({
  skip,
}) => {
  const packet = wordsIn((await exported({ report: 'auditPacket' })).bytes, skip);
  const transfer = (await exported({ report: 'fhirRecord' })).bytes.toString();

  for (const text of ['Saw the neurologist.', 'Voided: Wrong client', 'The end.']) expect(packet).toContain(text);
  expect(packet + transfer).not.toMatch(new RegExp(`abuse|Serious event: Injury|${ACCUSATION}`, 'i'));
});

test("an event does not print under another client's name", async () => {
  const { id: clientId } = await agency.add('clients', { firstName: 'Mei' });

  await expect(exported({ report: 'eventReport', eventId: seizure.id, clientId })).rejects.toMatchObject({
    details: { code: 'unknownEvent' },
  });
});
