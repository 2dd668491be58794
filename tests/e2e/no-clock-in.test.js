import { expect, test } from 'vitest';

import { eveningAgency } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

test('a no-show clears when the offline punch arrives, and a missed visit is closed with a code and undone', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const planned = { at: agency.time('08:00') };

  await agency.put('users', { ...(await agency.get('users', maria.id)), phone: '(614) 555-0161' });
  await agency.add('locations');
  await agency.add('shiftPlans', { workerId: maria.id, start: '17:30', end: '21:00' }, planned);

  const [phone, office] = await Promise.all([openPhone(), openPhone()]);

  await Promise.all([phone.signIn(maria), office.signIn(agency.supervisor)]);
  await phone.sees('Eleanor Vance');
  await phone.set({ airplane: true });
  await phone.tap('Clock in');
  await phone.sees('Clock out');

  // The emulators run no schedule.
  await agency.callAs(agency.supervisor, 'sweepMissedDoses', {});
  await office.sees('No clock-in received');
  await office.tap('Call Maria');
  expect((await office.controls()).notice).toBe('Dialed (614) 555-0161');
  await office.check('home-no-clock-in');

  await office.set({ background: true });
  await office.set({ backgroundRuns: 1 });
  await expect
    .poll(async () => (await office.controls()).reminders, { timeout: 45_000 })
    .toMatchObject([{ title: 'Something urgent is waiting in Review' }]);
  await office.set({ background: false });
  await office.tap('To review, 1, 1 urgent');
  await office.tap(/^No clock-in received/);
  await office.sees('This clears by itself');
  await office.check('review-no-clock-in');

  await phone.set({ airplane: false });
  await office.sees('This is settled');
  await office.tap('Back to Review');
  await office.sees('Nothing to review');

  const [visit] = await agency.all('visits');

  await office.tap('Back');
  await office.tap('Agency', 'tab');
  await office.tap('Agency settings');
  await office.fill('Codes for missed visits', '500\tClient refused\nWorker did not come');
  await office.tap('Save');
  await office.sees('“Worker did not come” needs a code');
  await office.check('settings-reason-codes');
  await office.fill('Codes for missed visits', '500\tClient refused\n520 Worker did not come');
  await office.tap('Save');
  await office.sees('Settings saved');

  await agency.edit('visits', visit, { deleted: true }, { reason: 'Clocked in from her own home' });
  await office.tap(/^Review/);
  await office.tap(/No clock-in received/);
  await office.tap('Close as missed');
  await office.fill('Reason', 'She never left home');
  await office.tap('Close as missed');
  await office.sees('This is required');
  await office.choose('Reason code', '520: Worker did not come');
  await office.check('missed-visit');
  await office.tap('Close as missed');
  await office.sees('Closed as missed');
  await office.seesNo('No clock-in received');

  await office.tap('Back');
  await office.tap(/^Missed visits/);
  await office.sees('Code 520: Worker did not come');
  await office.check('missed-visits');
  await office.tap(/^Undo/);
  await office.tap('Return to Review');
  await office.sees('No missed visits in this period');

  await office.tap('Back');
  await office.tap('Audit trail');
  await office.sees('Returned to Review');
  await office.sees('520: Worker did not come');
  await office.check('audit-missed-visit');
});
