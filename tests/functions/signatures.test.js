import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { clientVisitOf } from '#domain/groups/client-visits.js';
import { newRecord } from '#domain/records/new-record.js';
import { newSignature } from '#domain/signatures/visit-signatures.js';
import { correction } from '#domain/visits/corrections.js';
import { creation, edit } from '#src/sync/changes.js';
import { exportAs, wordsIn } from '#tests/support/reports.js';
import { addResult, addTask } from '#tests/support/tasks.js';
import { homeCare } from '#tests/support/visits.js';

const BY_CLIENT = { signedBy: 'client', strokes: 'M40 150l40-110 20 100 30-60 20 60 150-30M90 60l0 0' };
const ASLEEP = { signedBy: 'nobody', cannotSignReason: 'asleep' };

async function signingAgency() {
  const home = await homeCare();
  const { agency, maria, client } = home;
  const visitOn = (offset) =>
    agency.add(
      'visits',
      { inAt: agency.time('09:00', offset), outAt: agency.time('11:00', offset) },
      { author: maria, at: agency.time('11:00', offset) },
    );
  const sign = (visit, answers) =>
    agency.add('signatures', newSignature(visit, answers), { author: maria, at: visit.outAt + MINUTE });

  await agency.edit(
    'programs',
    { id: client.programIds[0] },
    { signaturesFrom: agency.time('00:00', -5) },
    { at: agency.time('00:00', -5) },
  );

  return { ...home, visitOn, sign };
}

async function packetWords(agency, client, skip) {
  const period = { from: agency.day(-7), to: agency.day() };
  const { bytes } = await exportAs(agency, { report: 'auditPacket', clientId: client.id, ...period });

  if (process.env.SCREENSHOT_DIR)
    await writeFile(path.join(process.env.SCREENSHOT_DIR, `signatures-${client.id}.pdf`), bytes);

  return wordsIn(bytes, skip)
    .split(/Visit \d+ · /)
    .slice(1);
}

test('the audit packet says who signed each visit, for which times, and what changed afterwards', async ({ skip }) => {
  const { agency, maria, client, visitOn, sign } = await signingAgency();
  const visits = [];

  for (const offset of [-6, -5, -4, -3, -2]) visits.push(await visitOn(offset));

  const [, , corrected, voided, asleep] = visits;
  const reason = 'Left at ten';
  const times = correction(
    { start: corrected.inAt, end: corrected.outAt - HOUR },
    { userId: agency.supervisor.id, reason },
  );
  const task = await addTask(agency, { taskType: 'bathing' });

  await sign(corrected, BY_CLIENT);
  await agency.edit('visits', corrected, times, { reason });
  await addResult(agency, { visit: corrected, task, result: 'done' }, { author: maria, at: corrected.outAt + HOUR });
  await agency.edit(
    'signatures',
    await sign(voided, BY_CLIENT),
    { voided: true, voidReason: 'Her daughter signed' },
    { author: maria },
  );
  await sign(voided, { ...BY_CLIENT, signedBy: 'representative', signerName: 'Ruth Vance', relationship: 'Daughter' });
  await sign(asleep, ASLEEP);

  const pages = await packetWords(agency, client, skip);

  expect(pages[0]).not.toContain('Signature');
  expect(pages[1]).toContain('Signature None');
  expect(pages[2]).toMatch(/Signed by the client Recorded by Maria Delgado.*Times signed for .*9:00.* to .*11:00/);
  expect(pages[2]).toContain('The times were corrected after this signature. Tasks were recorded or changed after');
  expect(pages[3]).toMatch(/Signed by Ruth Vance, Daughter, for the client.*Voided signature.*Her daughter signed/);
  expect(pages[3]).not.toContain('Since signing');
  expect(pages[4]).toContain('Could not sign: Asleep');
});

test("a resident's packet has her own signature, and not her housemate's", async ({ skip }) => {
  const { agency, maria, client, location, visitOn, sign } = await signingAgency();
  const visit = await visitOn(-2);
  const mei = await agency.add('clients', { firstName: 'Mei', lastName: 'Chen' });

  await agency.add('locations', { clientId: mei.id, placeId: location.id });

  const stays = [{ from: null, to: visit.inAt + HOUR }];
  const attendance = await agency.add(
    'attendances',
    { visitId: visit.id, day: visit.day, clientId: mei.id, stays },
    { author: maria },
  );

  await sign(clientVisitOf(visit, [attendance], mei.id), BY_CLIENT);

  expect((await packetWords(agency, mei, skip))[0]).toMatch(
    /Signed by the client.*Times signed for .*9:00.* to .*10:00/,
  );
  expect((await packetWords(agency, client, skip))[0]).toContain('Signature None');
});

test('nobody changes what was signed, or chooses who reads it, and a supervisor’s entry is audited', async () => {
  const { agency, maria, visitOn, sign } = await signingAgency();
  const { supervisor, timezone } = agency;
  const visit = await visitOn(-2);
  const signature = await sign(visit, BY_CLIENT);
  const at = Date.now();
  const statusOf = async (member, item) =>
    (await agency.callAs(member, 'pushChanges', { userId: member.id, sentAt: at, items: [item] })).answers[0].status;
  const create = (author, id, answers) => {
    const record = newRecord('signatures', newSignature(visit, BY_CLIENT), { id, author, at, timezone });

    return statusOf(author, creation('signatures', { ...record, ...answers }, { opId: id }));
  };
  const redraw = (member) =>
    statusOf(
      member,
      edit('signatures', signature, { strokes: 'M1 1l5 5' }, { opId: member.id, now: at, reason: 'Neater' }),
    );

  expect([await redraw(maria), await redraw(supervisor)]).toEqual(['refused', 'refused']);
  expect(await create(maria, 'reader', { workerId: supervisor.id })).toBe('refused');
  expect(await create(maria, 'markup', { strokes: 'M1 1l5 5"/>' })).toBe('refused');
  expect(await create(maria, 'blank', { strokes: null })).toBe('refused');
  expect(await create(supervisor, 'office', { ...ASLEEP, strokes: null })).toBe('applied');
  expect((await agency.all('audit')).filter(({ entity }) => entity === 'signatures')).toMatchObject([
    { recordId: 'office', action: 'create', after: ASLEEP },
  ]);
});
