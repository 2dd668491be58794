import { expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

const RESCUE = { drugName: 'Midazolam', dose: 5, unit: 'mg', route: 'nasal', prn: true, minIntervalHours: 4 };

const ringing = (phone) => expect.poll(async () => (await phone.controls()).reminders.map(({ title }) => title));

async function withSeizureSteps() {
  const care = await homeCare({ onCallPhone: '614-555-0142' });
  const { id: orderId } = await care.agency.add('medOrders', RESCUE);
  const seizureSteps = [
    { minute: 0, text: 'Turn Eleanor on her side.', spanish: 'Ponga a Eleanor de lado.' },
    { minute: 5, text: 'Give her rescue spray.', spanish: 'Dele su aerosol de rescate.', orderId },
    { minute: 7, text: 'Call an ambulance.' },
    { minute: 16, text: 'Fetch her hospital sheet.' },
  ];

  await care.agency.edit('clients', care.client, { seizureSteps });

  return care;
}

test("a seizure goes from the timer, without a signal, to the supervisor's closing note", async () => {
  const { agency, maria } = await withSeizureSteps();
  const phone = await phoneOf(maria);

  await phone.tap('Clock in');
  await phone.sees('Clock out');
  await phone.set({ airplane: true });
  await phone.tap('Start the seizure timer');
  await phone.sees('Now · minute 0');
  await phone.check('timer-start');
  await ringing(phone).toEqual(['Timer: minute 5', 'Timer: minute 7', 'Timer: minute 16']);

  await phone.set({ notice: null });
  await phone.choose('When it began', /^5 min before/);
  await phone.sees('Now · minute 5');
  await ringing(phone).toEqual(['Timer: minute 7', 'Timer: minute 16']);
  expect((await phone.controls()).notice).toBe('Vibrated');
  await phone.check('timer-rescue');
  await phone.tap('Midazolam');
  await phone.check('timer-dose');
  await phone.advance(2 * MINUTE);
  await phone.sees('At 7 min: Call an ambulance.');
  await phone.check('timer-callout');
  await phone.tap('Given');
  await phone.sees('Now · minute 7');
  await phone.tap('Call 911');
  await expect.poll(async () => (await phone.controls()).notice).toBe('Dialed 911');
  await phone.seesNo('Did you reach 911?');

  await phone.restart({ unlock: false });
  await phone.sees('Unlock to see the step for minute 7');
  await phone.unlock();
  await phone.sees('Seizure timer is running');
  await phone.sees('Call an ambulance.');
  await phone.check('timer-on-home');
  await ringing(phone).toContain('Timer: minute 16');
  await phone.tap('Seizure timer is running');
  await phone.tap('It has stopped');
  await ringing(phone).not.toContain('Timer: minute 16');
  await phone.check('timer-stopped');
  await phone.tap('Turn Eleanor on her side.');
  await phone.fill('What happened?', 'She stiffened at the table, then jerked.');
  await phone.check('timer-stopped-end');
  await phone.tap('Save');
  await phone.sees('Did you reach 911?');
  await phone.tap('Yes');
  await phone.sees('Not sent yet. Phone a supervisor now');
  await phone.check('timer-report');
  expect(await agency.all('seriousEvents')).toEqual([]);

  await phone.set({ airplane: false });
  await phone.sees('In Review until a supervisor closes it');

  const [{ at, seizureSeconds, actionTaken, told }] = await agency.all('seriousEvents');

  expect(seizureSeconds).toBeGreaterThanOrEqual(7 * 60);
  expect(actionTaken).toMatch(/^Step done: Turn Eleanor on her side.\n.*Maria Delgado gave Midazolam, 5 mg.*$/);
  expect(told).toMatchObject([{ party: 'emergencyServices' }]);
  expect(await agency.all('readings')).toMatchObject([{ readingType: 'seizure', at, seizureSeconds }]);
  expect(await agency.all('medAdmins')).toMatchObject([{ drugName: 'Midazolam', prnReason: 'Seizure' }]);

  const office = await phoneOf(agency.supervisor);

  await office.tap('Agency', 'tab');
  await office.tap('Review');
  await office.tap('Serious event');
  await office.sees('She stiffened at the table');
  await office.tap('Close with a note');
  await office.fill('Closing note', 'Her neurologist has been told.');
  await office.tap('Confirm');
  await phone.sees('Her neurologist has been told.');
});

test('the lock screen keeps the time, 911 and the stop, and shows nothing about the client', async () => {
  const { agency, maria } = await withSeizureSteps();
  const phone = await phoneOf(maria);

  await phone.set({ language: 'es-MX', textScale: 1.4 });
  await phone.restart();
  await phone.tap('Cronometrar una convulsión');
  await phone.sees('Ponga a Eleanor de lado.');
  await phone.check('timer-spanish');
  await phone.advance(16 * MINUTE, { unlock: false });
  await phone.sees('Desbloquee para ver el paso del minuto 16');
  await phone.seesNo('Eleanor');
  await phone.seesNo('hospital sheet');
  await phone.check('timer-locked');
  await phone.tap('Ya terminó');
  await phone.sees('Cronómetro detenido');
  await phone.check('timer-locked-stopped');
  await phone.tap(/911/);
  await expect.poll(async () => (await phone.controls()).notice).toBe('Dialed 911');
  await phone.advance(30 * MINUTE);
  await phone.check('timer-stopped-spanish');
  await phone.tap('Guardar');
  await phone.tap('Guardar sin dosis');
  await phone.tap('Sí');
  await expectStored(agency, 'seriousEvents').toMatchObject([{ told: [{ party: 'emergencyServices' }] }]);
  expect((await agency.all('readings'))[0].seizureSeconds).toBeLessThan(30 * 60);
});

test('serious news does not push the seizure timer off a small screen', async () => {
  const { agency, maria } = await homeCare();
  const at = Date.now() - 10 * MINUTE;

  for (const eventType of ['seizure', 'fall', 'injury']) await agency.add('seriousEvents', { eventType, at }, { at });

  const phone = await phoneOf(maria, { size: 'small' });
  const topOf = async (name) => (await phone.page.getByRole('button', { name }).boundingBox()).y;

  await phone.tap('Clock in');
  await phone.sees('Serious event: Seizure');
  await phone.check('timer-above-news');
  expect(await topOf('Start the seizure timer')).toBeLessThan(await topOf('Serious event: Seizure'));
});

test('a call that is made before the timer starts is in the report', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria);

  for (const name of ['Emergency', 'Call 911', 'Yes', 'Start the seizure timer', 'It has stopped', 'Save'])
    await phone.tap(name);
  await expectStored(agency, 'seriousEvents').toMatchObject([{ told: [{ party: 'emergencyServices' }] }]);
});

test('a client without steps can be timed, and a second seizure does not lose the first', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria);

  await phone.tap('Start the seizure timer');
  await phone.sees('no seizure steps for this client');
  await phone.check('timer-no-steps');
  await phone.tap('It has stopped');
  await phone.tap('Time another');
  await phone.tap('Cancel the timer');
  await phone.tap('Record no seizure');
  await phone.sees('Not over yet');
  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('Timed seizure that was not saved: 1');
  await phone.tap('Stay signed in');
  await phone.tap('Back');
  await phone.tap('Seizure not saved yet');
  await phone.fill('Minutes', '0');
  await phone.fill('Seconds', '40');
  await phone.tap('Report it as a serious event');
  await phone.tap('Save');
  await expectStored(agency, 'readings').toMatchObject([{ seizureSeconds: 40 }]);
  expect(await agency.all('seriousEvents')).toEqual([]);
});

test("a supervisor's steps appear after a low sugar, and after days without a bowel movement", async () => {
  const { agency, maria, client } = await homeCare();
  const at = Date.now() - 4 * DAY;

  await agency.edit('clients', client, { bowelDays: 3, bowelSteps: [{ text: 'Offer prunes.' }] });
  await agency.add('readings', { readingType: 'bowel', at }, { author: maria, at });
  await agency.add('medOrders', { drugName: 'Glucose gel', dose: 15, unit: 'g', prn: true });

  const office = await phoneOf(agency.supervisor);

  await office.tap('Clients', 'tab');
  await office.tap('Eleanor Vance');
  await office.tap('Readings');
  await office.tap('Protocols');
  await office.check('protocols');
  await office.tap('Write steps: Low sugar');
  await office.tap('Add a step');
  await office.fill('What to do in step 1', 'Give her the gel.');
  await office.choose('Medication for step 1', 'Glucose gel');
  await office.check('protocol-editor-step');
  await office.tap('Save');
  await office.sees('required');
  await office.check('protocol-editor');
  await office.fill('Lowest blood sugar', '70');
  await office.tap('Save');
  await expectStored(agency, 'clients').toMatchObject([{ glucoseLow: 70 }]);

  const phone = await phoneOf(maria);

  await phone.tap('Clock in');
  await phone.tap('See what to do');
  await phone.sees('Offer prunes.');
  await phone.tap('Back');
  await phone.check('protocol-bowel');
  await phone.set({ airplane: true });
  await phone.tap('Readings');
  await phone.tap('Add blood sugar');
  await phone.fill('Blood sugar', '54');
  await phone.tap('Save');
  await phone.sees('Give her the gel.');
  await phone.sees('Glucose gel');
  await phone.check('protocol-low-sugar');
});
