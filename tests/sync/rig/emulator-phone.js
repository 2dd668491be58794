import { onTestFinished } from 'vitest';

import { withRadio } from '#dev/stand-ins/backend.js';
import { createClock } from '#dev/stand-ins/clock.js';
import { createControls } from '#dev/stand-ins/controls.js';
import { createLifecycle } from '#dev/stand-ins/lifecycle.js';
import { createNetwork } from '#dev/stand-ins/network.js';
import { cipher } from '#src/browser/cipher.js';
import { features } from '#src/features.js';
import { openQuery, readRecords } from '#src/store/queries.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { selectSyncStatus } from '#src/store/sync-status.js';
import { openWorkspace } from '#src/store/workspace.js';
import { connectAs } from '#tests/support/agency.js';

import { createDisk } from './disk.js';

// A member's workspace on the app's own Firebase connection, in real time, for the length of one test.
export async function openEmulatorPhone(agency, member) {
  const controls = createControls();
  const backend = await connectAs(member);
  const crashes = [];
  const [agencyCopy, user] = await Promise.all(
    [[], ['users', member.id]].map((path) => backend.documents.get([agency.id, ...path])),
  );
  const workspace = await openWorkspace(
    {
      ...createDisk(),
      cipher,
      backend: withRadio(backend, controls),
      clock: createClock(controls),
      network: createNetwork(controls),
      lifecycle: createLifecycle(controls),
      crashReports: { capture: (error) => crashes.push(error) },
    },
    features,
    { userId: member.id, agencyId: agency.id, account: { user, agency: agencyCopy } },
    { onSignInNeeded: () => crashes.push(new Error('Asked to sign in')), onDeactivated() {} },
  );
  const { dispatch, getState } = workspace.store;

  workspace.start();
  onTestFinished(() => workspace.stop().then(backend.close));

  return {
    crashes,
    set: controls.set,
    syncNow: workspace.syncNow,
    status: () => selectSyncStatus(getState()),
    read: (...args) => dispatch(readRecords(...args)),
    show: (entity, query) => dispatch(openQuery(entity, query, false)),
    create: (...args) => dispatch(createRecord(...args)),
    edit: (...args) => dispatch(editRecord(...args)),
  };
}
