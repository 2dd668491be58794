import { expect, test } from 'vitest';

import { demoAbout } from '#dev/demo/about.js';
import { weekdayOf } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { eveningZone } from '#tests/support/medications.js';
import { openClient } from '#tests/support/profile.js';
import { addResult, addTask, tick } from '#tests/support/tasks.js';
import { clockOutAnyway, expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test('a first visit in Spanish goes from About to a note that is attested in Spanish and saved in English', async () => {
  const agency = await newAgency({ timezone: eveningZone() });
  const maria = await agency.addMember();

  await agency.add('clients', { ...demoAbout.eleanor, waiverId: 'W-1042' });
  await agency.add('locations');
  await addTask(agency, { taskType: 'bathing', taskDetails: 'Use the shower chair.' });
  await addTask(agency, { taskType: 'meals' });
  await addTask(agency, { taskType: 'laundry', weekdays: [weekdayOf(agency.day(1))] });
  await addTask(agency, { taskType: 'ownWords', taskName: 'Water the plants', taskNameEs: 'Regar las plantas' });

  const phone = await phoneOf(maria, { now: agency.time('09:00') });
  const activities = () => phone.page.getByLabel('Actividades', { exact: true }).inputValue();

  await phone.control('Clock in').waitFor();
  await phone.set({ language: 'es' });
  await phone.restart();
  await phone.tap('Ficha');
  await phone.sees('Cómo entrar');
  await phone.sees('code 4417');
  await phone.control('Llamar a Ruth Vance').waitFor();
  await phone.sees('Baño, Comidas, Lavado de ropa, Regar las plantas');
  await phone.tap('Atrás');
  await phone.tap('Marcar entrada');
  await phone.sees('Faltan 3 de 3');
  await phone.set({ airplane: true });
  await phone.advance(30 * 60_000);
  await phone.check('tasks-home');
  // A double tap answers for one task only.
  await phone.page.getByRole('radio', { name: 'Hecha' }).dblclick({ delay: 100 });
  await tick(phone, 'Comidas', 'Hecha');
  await phone.sees('Falta 1 de 3');

  await phone.tap('Nota de exención de esta visita');
  await expect.poll(activities).toBe('Helped with bathing.\nHelped with meals.');
  await phone.fill('Respuesta del cliente', 'Contenta.');
  await phone.tap(/^Certifico/, 'checkbox');
  await phone.advance(1000);
  await phone.restart();
  await phone.tap(/^Todas las tareas/);
  await tick(phone, 'Comidas', 'Rechazada');
  await phone.check('tasks-visit');
  await phone.tap('Atrás');
  await phone.tap('Nota de exención de esta visita');
  await phone.sees(/Ayudé con el baño\.\s+El cliente rechazó la ayuda con las comidas\./);
  await phone.sees('Las tareas cambiaron.');
  expect(await phone.page.getByRole('checkbox', { name: /^Certifico/ }).isChecked()).toBe(false);
  await phone.tap(/^Certifico/, 'checkbox');
  await phone.check('tasks-note');
  await phone.tap('Guardar');

  await phone.tap('Marcar salida');
  await phone.sees('Tareas: Regar las plantas');
  await phone.check('tasks-clock-out');
  await phone.tap('Marcar salida ahora');
  await phone.set({ airplane: false });
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed' }]);
  expect(await agency.all('taskResults')).toHaveLength(2);
  expect(await agency.all('waiverNotes')).toMatchObject([
    { activities: 'Helped with bathing.\nThe client refused help with meals.', response: 'Contenta.', attested: true },
  ]);
});

test("a second worker sees what the morning's visit did, and records a forgotten task afterwards", async () => {
  const { agency, maria } = await homeCare({ timezone: eveningZone() });
  const morning = { author: await agency.addMember({ name: 'James Okafor' }), at: agency.time('08:00') };
  const visit = await agency.add('visits', {}, morning);
  const add = async (taskType, fields) =>
    addResult(agency, { visit, task: await addTask(agency, { taskType }), ...fields }, morning);

  await add('bathing', { result: 'refused', notes: 'Wants it after lunch' });
  await add('dressing', { result: 'done' });

  const phone = await phoneOf(maria, { now: agency.time('13:00'), textScale: 1.4 });

  await phone.tap('Clock in');
  await phone.sees('1 of 2 left');
  await phone.sees('Refused on another visit · James Okafor');
  await phone.tap('Task refused: Bathing');
  await phone.sees('Wants it after lunch');
  await phone.check('tasks-colleague');
  await phone.tap('Back');
  await clockOutAnyway(phone);
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
  await openClient(phone, 'Visits');
  await phone.tap(/Maria Delgado/);
  await phone.sees('Not recorded');
  await phone.tap('Edit tasks');
  await phone.sees('Done on another visit · James Okafor');
  await tick(phone, 'Bathing', 'Done');
  await phone.sees('None left');
  await phone.check('tasks-second-visit');
  await expectStored(agency, 'taskResults').toContainEqual(
    expect.objectContaining({ userId: maria.id, taskType: 'bathing', result: 'done', day: agency.day() }),
  );
});

test("a supervisor adds a task in her own words, and clears a worker's result with a reason", async () => {
  const { agency, maria } = await homeCare({ timezone: eveningZone() });
  const visit = await agency.add('visits', {}, { author: maria, at: agency.time('10:00') });
  const phone = await phoneOf(agency.supervisor);

  await openClient(phone, 'Visits');
  await phone.tap('About');
  await phone.tap('Tasks');
  await phone.sees('No tasks');
  await phone.check('tasks-empty');
  await phone.tap('Add task');
  await phone.check('tasks-editor');
  await phone.tap('Own words');
  await phone.tap('Sun');
  await phone.tap('Save');
  await phone.page.getByRole('alert').first().waitFor();
  await phone.check('tasks-editor-error');
  await phone.fill('Name in English', 'Water the plants');
  await phone.tap('Save');
  await phone.sees('Mon, Tue, Wed, Thu, Fri, Sat');
  await phone.check('tasks-list');
  await expectStored(agency, 'careTasks').toMatchObject([
    { taskName: 'Water the plants', weekdays: [1, 2, 3, 4, 5, 6] },
  ]);

  const [task] = await agency.all('careTasks');

  await addResult(agency, { visit, task, result: 'done' }, { author: maria });
  await phone.restart();
  await openClient(phone, 'Visits');
  await phone.tap(/Maria Delgado/);
  await phone.control(/^Water the plants/).scrollIntoViewIfNeeded();
  await phone.check('tasks-on-visit');
  await phone.tap(/^Water the plants/);
  await phone.tap('Not recorded');
  await phone.fill('Reason', 'Maria tapped it by mistake');
  await phone.check('tasks-result');
  await phone.tap('Save');
  await expectStored(agency, 'taskResults').toMatchObject([
    { result: null, history: [{ before: { result: 'done' } }] },
  ]);
  expect(await agency.all('decisions')).toMatchObject([{ userId: maria.id }]);
  await phone.restart();
  await phone.tap('Agency', 'tab');
  await phone.tap(/^Audit trail/);
  await phone.sees('Maria tapped it by mistake');
  await phone.sees('Water the plants');
  await phone.check('tasks-audit');
});
