import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const WORDS = 'She says that the night worker pushed her.';

async function openEvents(phone) {
  await openClient(phone, 'Behavior');
  await phone.tap('Serious events');
}

test('a fall is saved in seconds without a signal, finished from Home, then closed and printed', async () => {
  const { agency, maria } = await homeCare({ onCallPhone: '614-555-0142' });
  const phone = await phoneOf(maria, { size: 'small' });

  await phone.tap('Clock in');
  await phone.sees('Clock out');
  await phone.set({ airplane: true });
  await phone.tap('Emergency');
  await phone.sees('Missing person');
  await phone.check('emergency');
  await phone.tap('Call 911');
  await phone.sees('Did you reach 911?');
  await phone.tap('Yes');
  await phone.tap('Fall');
  await phone.sees('You can save now');
  await phone.check('event-editor');
  await phone.tap('Save');
  await phone.sees('Not sent yet. Phone a supervisor now');
  await phone.check('event-unsent');

  await phone.tap('Add or change who was told');
  await phone.choose('Who was told', 'Someone else');
  await phone.tap('Save');
  await phone.sees('required');
  await phone.check('event-told');
  await phone.tap('Remove: Someone else');
  await phone.choose('Who was told', 'Guardian or family');
  await phone.tap('Save');
  await phone.sees('Not sent yet');

  await phone.restart();
  await phone.tap('Finish the report');
  await phone.fill('What happened?', 'She slid off the edge of the bed.');
  await phone.tap('Save');
  await phone.set({ airplane: false });
  await phone.sees('In Review until a supervisor closes it');
  expect(await agency.all('seriousEvents')).toMatchObject([
    { eventType: 'fall', told: [{ party: 'emergencyServices' }, { party: 'guardianOrFamily' }] },
  ]);

  const office = await phoneOf(agency.supervisor, { size: 'small' });

  await office.tap('Agency', 'tab');
  await office.tap('Review');
  await office.tap('Serious event');
  await office.sees('She slid off the edge of the bed.');
  await office.check('event-in-review');
  await office.tap('Open the record');
  await office.sees('In Review until a supervisor closes it');
  await office.tap('Close with a note');
  await office.fill('Closing note', 'The nurse found no injury. A bed rail is ordered.');
  await office.tap('Confirm');
  await office.sees('Closed by');
  await office.tap('Make a PDF');
  expect((await office.download('Print or share the PDF')).name).toMatch(/^event-report_eleanor-vance/);
  await office.check('event-closed');
  await phone.sees('A bed rail is ordered.');
});

test('a colleague sees a fall in her hand-over, and cannot read a report of abuse', async () => {
  const { agency, maria } = await homeCare();
  const james = await agency.addMember({ name: 'James Okoro' });
  const at = Date.now() - HOUR;

  await agency.add('seriousEvents', { eventType: 'fall', at, whatHappened: 'Tripped.' }, { author: maria, at });
  await agency.add('seriousEvents', { eventType: 'injury', at, whatHappened: 'A bruise.' }, { author: maria, at });

  const [phone, colleague] = [await phoneOf(maria, { size: 'small' }), await phoneOf(james, { size: 'small' })];

  await colleague.tap('Clock in');
  await colleague.sees('Serious event: Injury');
  await colleague.check('event-in-handover');

  await openEvents(phone);
  await phone.tap('Report a serious event');
  await phone.tap('Suspected abuse or neglect');
  await phone.sees('Only its author and supervisors can read this');
  await phone.check('abuse-editor');
  await phone.fill('What happened?', WORDS);
  await phone.tap('Save');
  await phone.sees('In Review until a supervisor closes it');
  await phone.tap('Back');

  await phone.tap('Injury, Open');
  await phone.tap('Edit');
  await phone.choose('Kind of event', 'Suspected abuse or neglect');
  await phone.tap('Save');
  await phone.tap('Make confidential');
  await phone.sees(/^Changes$/);
  await phone.tap('Back');
  await phone.sees('Tripped.');
  await phone.check('events');

  await colleague.seesNo('Serious event: Injury');
  await colleague.sees('Serious event: Fall');
  await openEvents(colleague);
  await colleague.sees('Report a serious event');
  await colleague.sees('Tripped.');
  await colleague.seesNo(/Confidential|A bruise/);

  const office = await phoneOf(agency.supervisor);

  await office.tap('Agency', 'tab');
  await office.tap('Review');
  await office.sees('3 items, most urgent first');
  await expect
    .poll(() => office.page.getByRole('button', { name: /^Suspected abuse or neglect/ }).count(), { timeout: 45_000 })
    .toBe(2);
});

test("a report of abuse shows no words on its author's Home or among her unfinished forms", async () => {
  const { agency, maria } = await homeCare();
  const at = Date.now() - HOUR;
  const report = await agency.add('abuseReports', { eventType: 'abuse', at }, { author: maria, at });
  const voidReason = 'The night worker was away';

  await agency.edit('abuseReports', report, { voided: true, voidReason }, { reason: voidReason });

  const phone = await phoneOf(maria, { size: 'small' });

  await phone.sees('voided your record');
  await phone.seesNo(voidReason);
  await phone.tap(/^Open: Confidential report/);
  await phone.sees(voidReason);
  await phone.tap('Back');
  await phone.check('abuse-decision');

  await phone.tap('Emergency');
  await phone.tap('Suspected abuse or neglect');
  await phone.fill('What happened?', WORDS);
  await phone.advance(MINUTE);
  await phone.restart();
  await phone.tap('1 unfinished form');
  await phone.sees('Last typed');
  await phone.seesNo(WORDS);
  await phone.check('abuse-draft');
  await phone.tap('Read all');
  await phone.sees(WORDS);
});
