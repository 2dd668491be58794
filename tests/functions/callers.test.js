import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { packBatch } from '#functions/import/batches.js';
import { ACTIVE, assembleCast, expecting } from '#tests/support/cast.js';

const UNKNOWN = ['no claims', 'signed out'];

let stage;

// A caller's agency comes from her token alone, so another agency's supervisor acts on her own and finds nothing of this one.
const forSupervisors = (elsewhere) => ({
  ...expecting('permission-denied', { done: ['supervisor'], unauthenticated: UNKNOWN }),
  'other agency': elsewhere,
});

// Only a supervisor gets far enough to hear that her agency has no pay periods, billing or totals for that day.
const refusedBeforeSetUp = { ...forSupervisors('failed-precondition'), supervisor: 'failed-precondition' };

// Each row has a well-formed request, and what comes of it for each caller.
const MATRIX = {
  beginSignIn: { data: () => ({ agencyCode: stage.agency.code }), expected: expecting('done') },
  exchangeFhirCode: {
    data: ({ user }) => ({
      agencyCode: stage.agency.code,
      code: user.id,
      codeVerifier: 'v'.repeat(43),
      nonce: 'n',
      redirectUri: 'app.porchlight.care:/oauth',
    }),
    expected: expecting('permission-denied'),
  },
  finishSignIn: {
    data: ({ user }) => ({ agencyCode: stage.agency.code, ticket: user.id, displayName: 'Inés Okafor' }),
    expected: expecting('permission-denied'),
  },
  pushChanges: {
    data: ({ user }) => ({ userId: user.id, sentAt: Date.now(), items: [] }),
    expected: expecting('unauthenticated', {
      done: [...ACTIVE, 'deactivated', 'deactivated supervisor', 'other agency'],
      'permission-denied': ['unapproved'],
    }),
  },
  reopenMissedVisit: {
    data: () => ({ id: stage.alert.id, seenAt: stage.alert.updatedAt }),
    expected: forSupervisors('not-found'),
  },
  resolveReview: {
    data: () => ({ collection: 'alerts', id: stage.alert.id, decision: 'acknowledge', seenAt: stage.alert.updatedAt }),
    expected: forSupervisors('invalid-argument'),
  },
  clearRoutineAlerts: {
    data: () => ({ alerts: [{ id: stage.alert.id, seenAt: 0 }] }),
    expected: forSupervisors('invalid-argument'),
  },
  updateMember: {
    data: () => ({ id: stage.cast.colleague.user.id, action: 'edit', changes: { noGpsAllowed: true } }),
    expected: forSupervisors('not-found'),
  },
  linkMember: {
    data: () => ({ action: 'link', id: stage.rehired.id, requestId: stage.newcomer.id, reason: 'A new account' }),
    expected: forSupervisors('not-found'),
  },
  saveCredential: {
    data: () => ({
      userId: stage.cast.colleague.user.id,
      before: null,
      after: { id: 'cpr', name: 'CPR', issuedOn: null, expiresOn: '2030-06-30' },
    }),
    expected: forSupervisors('not-found'),
  },
  updateAgency: { data: () => ({ changes: { onCallPhone: '555-0142' }, seen: {} }), expected: forSupervisors('done') },
  sweepMissedDoses: { data: () => ({}), expected: forSupervisors('done') },
  countTotals: { data: () => ({ day: '2020-01-01' }), expected: refusedBeforeSetUp },
  previewImport: {
    data: () => ({
      files: [
        {
          name: 'roster.csv',
          base64: btoa('First name,Last name,Date of birth,Record number\nMei,Chen,1950-04-23,R-9\n'),
        },
      ],
    }),
    expected: forSupervisors('done'),
  },
  exportReport: {
    data: () => ({ report: 'fhirRecord', clientId: stage.client.id, from: '2026-06-01', to: '2026-06-30' }),
    expected: forSupervisors('failed-precondition'),
  },
  addTimeEntry: {
    data: ({ user }) => ({
      ...{ id: `meeting-${user.id}`, userId: stage.cast.colleague.user.id },
      fields: { timeType: 'meeting', startAt: Date.now() - 60_000, endAt: Date.now() },
    }),
    expected: forSupervisors('not-found'),
  },
  viewPayPeriod: { data: () => ({ from: '2026-06-07' }), expected: refusedBeforeSetUp },
  closePayPeriod: { data: () => ({ from: '2026-06-07', fingerprint: 'seen' }), expected: refusedBeforeSetUp },
  reopenPayPeriod: {
    data: () => ({ id: 'june', reason: 'Too soon', seenExportAt: null }),
    expected: refusedBeforeSetUp,
  },
  exportPayroll: { data: () => ({ id: 'june', layout: 'plain' }), expected: refusedBeforeSetUp },
  viewDailyAudit: { data: () => ({ onlyTotals: false }), expected: refusedBeforeSetUp },
  settleFinding: {
    data: () => ({
      visitId: 'none',
      clientId: 'none',
      outcome: 'writeOff',
      problems: [],
      reason: 'Lost',
      settledAt: null,
    }),
    expected: refusedBeforeSetUp,
  },
  makeBillingFile: { data: () => ({ kind: 'billing', to: '2026-06-07', lastFileNo: 0 }), expected: refusedBeforeSetUp },
  remakeBillingFile: { data: () => ({ fileNo: 1 }), expected: refusedBeforeSetUp },
  listHeldLines: { data: () => ({}), expected: refusedBeforeSetUp },
  applyImport: { data: () => ({ packed: packBatch([]).packed }), expected: forSupervisors('done') },
};

beforeAll(async () => {
  stage = await assembleCast();
  await stage.agency.add('medAdmins', { status: 'refused' });
  stage.rehired = await stage.agency.addMember();
  stage.newcomer = await stage.agency.addMember({ approved: false });
  [stage.alert] = await stage.agency.all('alerts');
});

afterAll(() => stage.close());

test('the matrix has every function that can be reached from outside', async () => {
  // This process has already connected the Admin SDK to the emulators.
  vi.doMock('firebase-admin/app', () => ({ initializeApp() {} }));

  const exported = await import('#functions/index.js');
  const reachable = Object.keys(exported).filter((name) => {
    const { callableTrigger, httpsTrigger } = exported[name].__endpoint;

    return callableTrigger || httpsTrigger;
  });

  // The desk and the relay are no callables and know no caller. See serve-folder.test.js and sign-in-servers.test.js.
  expect([...Object.keys(MATRIX), 'desk', 'relaySignIn'].sort()).toEqual(reachable.sort());
});

test.for(Object.entries(MATRIX))('%s', async ([name, { data, expected }]) => {
  expect(await stage.outcomes((person) => person.call(name, data(person)).then(() => 'done'))).toEqual(expected);
});
