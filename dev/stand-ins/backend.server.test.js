import { expect, onTestFinished, test } from 'vitest';

import { connectAs, newAgency } from '#tests/support/agency.js';

import { withRadio } from './backend.js';
import { createControls } from './controls.js';

async function supervisorInAirplaneMode() {
  const agency = await newAgency();
  const controls = createControls({ airplane: true });
  const backend = withRadio(await connectAs(agency.supervisor), controls);

  onTestFinished(() => backend.close());

  return { agency, controls, ...backend };
}

test('airplane mode fails every kind of request as unreachable, until it is turned off', async () => {
  const { agency, controls, auth, call, documents } = await supervisorInAirplaneMode();
  const outcomes = await Promise.allSettled([
    auth.renew(),
    call('beginSignIn', { agencyCode: agency.code }),
    documents.get([agency.id]),
    documents.find(agency.id, { collection: 'programs' }),
    documents.write(agency.id, []),
  ]);

  expect(outcomes.map(({ reason }) => reason?.code)).toEqual(Array(5).fill('unreachable'));
  controls.set({ airplane: false });
  expect(await documents.get([agency.id])).toMatchObject({ name: agency.name });
});

test('a listener is out of touch in airplane mode and catches up afterwards', async () => {
  const { agency, controls, documents } = await supervisorInAirplaneMode();
  const heard = [];
  const hear = (records, inTouch) => heard.push({ names: records.map(({ name }) => name), inTouch });

  onTestFinished(documents.listen(agency.id, { collection: 'programs' }, hear, expect.unreachable));
  await agency.add('programs', { name: 'Respite' });
  expect(heard).toEqual([{ names: [], inTouch: false }]);
  controls.set({ airplane: false });
  await expect.poll(() => heard.flatMap(({ names }) => names)).toEqual(['Respite']);
});
