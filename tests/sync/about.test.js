import { beforeEach, expect, test } from 'vitest';

import { aboutNews } from '#domain/about/about-news.js';
import { MINUTE } from '#domain/calendar/days.js';
import { aboutFormSchema, aboutFormValues } from '#src/about/about-form.js';

import { createWorld } from './rig/world.js';

const contact = (name, phone = null) => ({ role: 'family', name, phone, note: null });
const [ruth, karl, lily] = ['Ruth', 'Karl', 'Lily'].map((name) => contact(name));

let world, maria, dana, priya;

const settle = () => world.time.pass(MINUTE);
const eleanorOn = async (phone) => (await phone.read('clients', { clientId: 'eleanor' }))[0];

// Saves the whole form, as the editor does.
async function save(phone, typed) {
  const client = await eleanorOn(phone);

  await phone.edit('clients', client, aboutFormSchema.parse({ ...aboutFormValues(client), ...typed }));
  await settle();
}

async function cross(danas, priyas) {
  priya.set({ airplane: true });
  await save(dana, danas);
  await save(priya, priyas);
  priya.set({ airplane: false });
  await settle();
  expect(await world.all('conflicts')).toEqual([]);

  return eleanorOn(maria);
}

beforeEach(async () => {
  world = await createWorld();
  maria = await world.phoneOf('maria');
  dana = await world.phoneOf('dana');
  priya = await world.phoneOf('priya');
});

test('two supervisors who fill in About at once lose no contact, risk or diagnosis', async () => {
  const client = await cross(
    { contacts: [ruth], risks: ['choking'], diagnoses: 'Diabetes, type 2', codeStatus: 'dnr' },
    { contacts: [karl], risks: ['falls'], diagnoses: 'Epilepsy', otherRisks: 'Burns' },
  );

  expect(client).toMatchObject({
    contacts: [ruth, karl],
    risks: ['choking', 'falls'],
    otherRisks: ['Burns'],
    diagnoses: ['Diabetes, type 2', 'Epilepsy'],
    codeStatus: 'dnr',
  });
});

test('emptying a list removes only the entries that its editor saw', async () => {
  await save(dana, { contacts: [ruth], risks: ['falls'] });

  expect(
    await cross({ contacts: [ruth, lily], risks: ['falls', 'choking'] }, { contacts: [], risks: [] }),
  ).toMatchObject({
    contacts: [lily],
    risks: ['choking'],
  });
});

test('a contact that both changed is kept in both versions', async () => {
  const [home, work] = [contact('Ruth', '614-555-0101'), contact('Ruth', '614-555-0102')];

  await save(dana, { contacts: [ruth, karl] });
  expect((await cross({ contacts: [home, karl] }, { contacts: [work, karl] })).contacts).toEqual([home, karl, work]);
});

test('a change of diet, risks or code status is news from when it arrives, and other changes are none', async () => {
  const newsSince = async (since) => aboutNews(await eleanorOn(maria), { since }).map(({ kind }) => kind);

  await save(dana, { risks: ['falls', 'choking'], codeStatus: 'dnr' });
  priya.set({ airplane: true });
  await save(priya, { foodTexture: 'pureed' });

  const leftAt = world.time.now();

  await save(dana, { risks: ['choking', 'falls'], mobility: 'Walker', contacts: [ruth] });
  expect(await newsSince(leftAt)).toEqual([]);

  priya.set({ airplane: false });
  await settle();
  expect(await newsSince(leftAt)).toEqual(['dietChanged']);

  await save(dana, { codeStatus: null, risks: [] });
  expect(await newsSince(leftAt)).toEqual(['codeStatusChanged', 'risksChanged', 'dietChanged']);
});
