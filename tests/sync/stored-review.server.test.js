import { expect, test } from 'vitest';

import { ownWork, standingOf } from '#domain/standing/standing.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { withSubjects } from '#src/review/audit-subjects.js';
import { releasedAgency } from '#tests/support/released-agency.js';
import { db } from '#tests/support/servers.js';

const described = (agency, entries) => withSubjects(entries, (query) => firestoreDatabase(db).find(agency.id, query));

async function decideAllergies(agency, decision) {
  const { id, updatedAt, recordId } = (await agency.all('conflicts')).find(({ entity }) => entity === 'clients');
  const request = { collection: 'conflicts', id, seenAt: updatedAt, decision, reason: 'Asked the family' };

  await agency.callAs(agency.supervisor, 'resolveReview', request);

  return agency.get('clients', recordId);
}

test('every audit entry of format 1 says what it is about', async () => {
  const agency = await releasedAgency(1);
  const entries = await described(agency, await agency.all('audit'));
  const subject = (action, entity) =>
    entries.find((entry) => entry.action === action && entry.entity === entity).subject;
  const request = await agency.get('timeRequests', 'approved');

  expect(entries.filter((entry) => !entry.subject)).toEqual([]);
  expect(subject('edit', 'medAdmins')).toMatchObject({
    what: 'Lisinopril',
    authorName: 'María Delgado',
    at: (await agency.get('medAdmins', 'voided')).givenAt,
  });
  expect(subject('edit', 'programs')).toMatchObject({ what: 'Personal Care' });
  expect(subject('create', 'visits')).toMatchObject({
    at: request.inAt,
    until: request.outAt,
    authorName: request.authorName,
    programId: request.programId,
  });
});

test('an entry without its rejected values gets them from the item that it closed', async () => {
  const agency = await releasedAgency(1);

  await decideAllergies(agency, 'keep');

  const { subject, rejected, ...bare } = (await agency.all('audit')).find(({ action }) => action === 'keep');

  expect(rejected).toEqual({ allergies: ['Penicillin'] });
  expect(await described(agency, [bare])).toMatchObject([{ subject, rejected }]);
});

test('applying an allergy conflict of format 1 keeps both supervisors’ allergies', async () => {
  expect(await decideAllergies(await releasedAgency(1), 'apply')).toMatchObject({ allergies: ['Latex', 'Penicillin'] });
});

test('the upgrade tells workers of format 1’s decisions, once, and repeats none that was told since', async () => {
  const agency = await releasedAgency(1);
  const { dana, james, maria } = agency.staff;
  const crossed = (await agency.all('conflicts')).find(({ recordId }) => recordId === 'crossed');
  const at = crossed.updatedAt + 1;
  const resolution = { decision: 'keep', reason: 'Left at one', userId: dana.id, authorName: dana.displayName, at };

  await agency.asOf(at, (unit) => unit.put('conflicts', { ...crossed, status: 'closed', resolution, updatedAt: at }));
  await decideAllergies(agency, 'apply');
  await agency.upgrade();

  const decisions = await agency.all('decisions');
  const work = ownWork({ conflicts: [], decisions: decisions.filter(({ userId }) => userId === maria.id) });

  expect(decisions.map(({ kind }) => kind).sort()).toEqual(['applied', 'approved', 'declined', 'turnedDown']);
  expect(decisions.find(({ kind }) => kind === 'declined')).toMatchObject({
    userId: james.id,
    reason: 'Not on the rota',
  });
  expect(standingOf(await agency.get('visits', 'crossed'), work)).toMatchObject({
    state: 'turnedDown',
    decision: { reason: 'Left at one', createdAt: at, changes: crossed.changes, by: { authorName: 'Dana Whitfield' } },
  });

  await agency.upgrade();
  expect(await agency.all('decisions')).toEqual(decisions);
});
