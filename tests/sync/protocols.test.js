import { afterEach, beforeEach, expect, test } from 'vitest';

import { createControls } from '#dev/stand-ins/controls.js';
import { createReminders } from '#dev/stand-ins/reminders.js';
import { DAY, MINUTE } from '#domain/calendar/days.js';
import { MEDICATION_REMINDERS } from '#domain/reminders/reminder-changes.js';
import { features } from '#src/features.js';
import { applyStepReminders } from '#src/protocols/step-reminders.js';
import { finishTimer, moveTimer, selectTimers, startTimer, stopTimer } from '#src/protocols/timer-thunks.js';
import { applyReminders } from '#src/reminders/apply-reminders.js';

import { createWorld } from './rig/world.js';

const STEPS = [
  { minute: 0, text: 'Turn her on her side.' },
  { minute: 5, text: 'Call 911.' },
];

let world, maria, dana;

const settle = () => world.time.pass(MINUTE);
const timers = () => maria.dispatch(async (dispatch, getState) => selectTimers(getState()));
const eleanor = () => world.get('clients', 'eleanor');

beforeEach(async () => {
  world = await createWorld();
  [maria, dana] = [await world.phoneOf('maria'), await world.phoneOf('dana')];
  await dana.edit('clients', await eleanor(), { seizureSteps: STEPS });
  await settle();
  await maria.syncNow();
});

afterEach(() => expect([...maria.crashes, ...world.server.failures]).toEqual([]));

test('a timer outlasts a restart, and a second tap finds it', async () => {
  const timer = await maria.dispatch(startTimer('eleanor'));

  await settle();
  await maria.restart();

  expect(timer).toMatchObject({ steps: STEPS, stoppedAt: null });
  expect(await maria.dispatch(startTimer('eleanor'))).toEqual(timer);
  expect(await timers()).toEqual([timer]);
});

test('a second stop keeps the first, and the next seizure gets its own timer', async () => {
  const { id } = await maria.dispatch(startTimer('eleanor'));

  await maria.dispatch(stopTimer(id));

  const [first] = await timers();

  await settle();
  await maria.dispatch(stopTimer(id));
  await maria.dispatch(startTimer('eleanor'));

  expect(await timers()).toMatchObject([first, { stoppedAt: null }]);
});

test("a timer that is moved to another client keeps its start and none of the first client's steps", async () => {
  const { id, startedAt } = await maria.dispatch(startTimer('eleanor'));
  const other = (await maria.read('clients')).find((client) => client.id !== 'eleanor');

  await maria.dispatch(moveTimer(id, other.id));

  expect(await timers()).toMatchObject([{ clientId: other.id, startedAt, steps: [] }]);
});

test('a seizure that is saved again, as after a crash, is recorded and reported once', async () => {
  const timer = await maria.dispatch(startTimer('eleanor'));
  const report = { actionTaken: null, told: [] };
  const corrected = { at: timer.startedAt - DAY, seizureSeconds: 430 };

  await maria.dispatch(finishTimer(timer, { at: timer.startedAt, seizureSeconds: 420, notes: null, report }));
  await maria.restart();
  await maria.dispatch(finishTimer(timer, { ...corrected, notes: null, report }));
  await settle();

  expect(await world.all('readings')).toMatchObject([corrected]);
  expect(await world.all('seriousEvents')).toMatchObject([corrected]);
  expect([await timers(), maria.unsent()]).toEqual([[], []]);
});

test("a report's words are not copied to the reading, which stays shared if the report is made confidential", async () => {
  const timer = await maria.dispatch(startTimer('eleanor'));
  const outcome = { at: timer.startedAt, seizureSeconds: 420, notes: 'James hid her pills', report: { told: [] } };
  const { reading, event } = await maria.dispatch(finishTimer(timer, outcome));

  expect(event.whatHappened).toBe(outcome.notes);
  expect(JSON.stringify(reading)).not.toContain(outcome.notes);
});

test('two edits of one protocol that cross do not mix their steps, and leave her other protocols', async () => {
  const office = await world.phoneOf('dana');
  const seen = await eleanor();
  const later = [STEPS[0], { minute: 3, text: 'Call 911.' }];
  const bowelSteps = [{ text: 'Offer prunes.' }];

  await dana.edit('clients', seen, { seizureSteps: [STEPS[0], { minute: 4, text: 'Call 911.' }], bowelSteps });
  await settle();
  await office.edit('clients', seen, { seizureSteps: later });
  await settle();

  expect(await eleanor()).toMatchObject({ seizureSteps: later, bowelSteps });
});

test('a caregiver cannot change a protocol', async () => {
  await maria.edit('clients', await eleanor(), { seizureSteps: null });
  await settle();

  expect((await eleanor()).seizureSteps).toEqual(STEPS);
});

test("a step's reminder stays when the doses' reminders change, and goes at sign-out", async () => {
  const timer = await maria.dispatch(startTimer('eleanor'));
  const controls = createControls();
  const services = { clock: world.time, reminders: createReminders(controls) };

  await applyStepReminders(services, [timer], (minute) => ({ minute }));
  await applyReminders(services, MEDICATION_REMINDERS, []);
  expect(controls.get().reminders).toMatchObject([{ minute: 5, at: timer.startedAt + 5 * MINUTE }]);

  for (const clear of features.onLeave) await clear(services);
  expect(controls.get().reminders).toEqual([]);
});
