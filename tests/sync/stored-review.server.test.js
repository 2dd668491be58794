import { expect, test } from 'vitest';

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
