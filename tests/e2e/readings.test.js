import { expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const ago = (days) => Date.now() - days * DAY;

test('a reading out of range tells the worker without a signal, and is then urgent in Review', async () => {
  const { agency, maria } = await homeCare();

  for (const [days, systolic] of [132, 141, 128, 137].entries()) {
    const at = ago(2 * days + 1);

    await agency.add(
      'readings',
      { readingType: 'bloodPressure', systolic, diastolic: 80 + days, at },
      { author: maria, at },
    );
  }

  const office = await phoneOf(agency.supervisor);

  await office.tap('Clients', 'tab');
  await office.tap('Eleanor Vance');
  await office.check('readings-profile');
  await office.tap('Readings');
  await office.tap('Set limits');
  await office.fill('Lowest systolic', '160');
  await office.fill('Highest systolic', '90');
  await office.tap('Save');
  await office.sees('This is below the lowest');
  await office.check('readings-limits');
  await office.fill('Lowest systolic', '90');
  await office.fill('Highest systolic', '160');
  await office.tap('Save');
  await expect.poll(async () => (await agency.all('clients'))[0].systolicHigh).toBe(160);

  const phone = await phoneOf(maria);

  await phone.tap('Clock in');
  await phone.tap('Readings');
  await phone.sees('132/80 mmHg');
  await phone.set({ airplane: true });
  await phone.tap('Add blood pressure');
  await phone.sees('Limits: 90 to 160 mmHg');
  await phone.fill('Top number', '96');
  await phone.fill('Bottom number', '182');
  await phone.tap('Save');
  await phone.sees('The two may be swapped');
  await phone.check('readings-question');
  await phone.tap('Change it');
  await phone.fill('Top number', '182');
  await phone.fill('Bottom number', '96');
  await phone.tap('Save');
  await phone.sees('Top number: over the limit of 160 mmHg');
  await phone.sees('Supervisor not told yet');
  await phone.check('readings-outside');
  await phone.set({ airplane: false });
  await phone.sees("This is on the supervisor's Review list");
  await phone.tap('Back');
  await phone.check('readings-latest');
  await phone.tap('182/96 mmHg');
  await phone.sees('1 outside limits');
  await phone.check('readings-chart');

  await office.tap('Back');
  await office.tap('Back');
  await office.tap('Agency', 'tab');
  await office.tap(/^Review/);
  await office.sees('Maria Delgado · Blood pressure: 182/96 mmHg');
  await office.tap('Reading outside limits');
  await office.sees('over the limit of 160 mmHg');
  await office.check('readings-review');
  await office.tap('Acknowledge with a note');
  await office.fill('What was done', 'Called her doctor');
  await office.tap('Confirm');
  await office.sees('Nothing to review');

  await phone.tap('182/96 mmHg');
  await phone.sees(/reviewed/i);
  await phone.tap('Edit');
  await phone.fill('Top number', '192');
  await phone.tap('Save');
  await phone.sees("This is on the supervisor's Review list");
  await office.sees('192/96 mmHg');
});

test('the next worker hears of a low sugar and of days without a bowel movement, in Spanish', async () => {
  const { agency, maria, client } = await homeCare();
  const kim = await agency.addMember({ name: 'Kim Osei' });
  const add = (days, fields) => agency.add('readings', { ...fields, at: ago(days) }, { author: kim, at: ago(days) });

  await agency.edit('clients', client, { glucoseLow: 70, bowelDays: 3 });
  await add(4.1, { readingType: 'bowel', stoolSize: 'small', stoolType: 1 });
  await add(2, { readingType: 'glucose', glucose: 61 });
  await add(1, { readingType: 'glucose', glucose: 54 });
  await agency.callAs(agency.supervisor, 'sweepMissedDoses', {});

  const phone = await phoneOf(maria, { textScale: 1.4 });

  await phone.tap('Clock in');
  await phone.sees('Outside limits. Blood sugar: 54 mg/dL');
  await phone.sees('And 1 before it');
  await phone.sees('No bowel movement recorded for 4 days');
  await phone.check('readings-home');
  await phone.set({ airplane: true });
  await phone.advance(HOUR);
  await phone.set({ language: 'es' });
  await phone.restart();
  await phone.tap('Mediciones');
  await phone.sees('Posiblemente 4 días sin evacuar');
  await phone.check('readings-gap-es');
  await phone.tap(/^Azúcar en sangre/);
  await phone.check('readings-chart-es');
  await phone.tap('Atrás');
  await phone.tap(/^Evacuación/);
  await phone.tap('Agregar evacuación');
  await phone.tap('Grande', 'radio');
  await phone.check('readings-bowel-es');
  await phone.tap('Guardar');
  await phone.sees('Registros por día');
  await phone.seesNo('sin evacuar');
  await phone.check('readings-days-es');
  await phone.set({ airplane: false });

  const office = await phoneOf(agency.supervisor);

  await office.tap('Agency', 'tab');
  await office.tap(/^Review/);
  await office.tap('No bowel movement');
  await office.sees('Next bowel movement');
  await office.seesNo('None recorded yet');
  await office.check('readings-review-gap');
});
