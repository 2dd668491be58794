import { expect, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

test('acceptance 9: a note is found offline whatever its case, and so is the whole history', async () => {
  const { agency, maria } = await homeCare();

  await agency.add(
    'notes',
    { text: 'Picnic in the park with her son.', category: 'Excursión' },
    { at: Date.now() - 700 * DAY },
  );
  await agency.add('notes', { text: 'Quiet afternoon.' }, { at: Date.now() - DAY });

  const phone = await phoneOf(maria, { size: 'small' });

  await openClient(phone, 'Notes');
  await phone.tap('Add note');
  await phone.fill('Note', 'We took a park walk after lunch.');
  await phone.check('note-editor');
  await phone.tap('Save');
  await phone.sees('Picnic in the park');
  await phone.check('client-notes');

  await phone.set({ airplane: true });
  await phone.restart();
  await openClient(phone, 'Notes');
  await phone.fill('Search notes', 'PARK');
  await phone.sees('2 notes found');
  await phone.sees('We took a park walk after lunch.');
  expect(await phone.text('Quiet afternoon.').count()).toBe(0);
  await phone.check('client-notes-search');
  await phone.fill('Search notes', 'excursion');
  await phone.sees('1 note found');
});

test('a note keeps its draft across a restart, reaches a second phone, and only its author edits or removes it', async () => {
  const { agency, maria } = await homeCare();
  const [phone, second] = [
    await phoneOf(maria, { size: 'small' }),
    await phoneOf(await agency.addMember({ name: 'Kim Osei' })),
  ];

  await openClient(second, 'Notes');
  await second.sees('No notes yet');
  await second.check('client-notes-empty');
  await openClient(phone, 'Notes');
  await phone.set({ airplane: true });
  await phone.tap('Add note');
  await phone.fill('Note', 'Slept badly.');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.advance(1000);
  await phone.restart();
  await openClient(phone, 'Notes');
  await phone.tap('Add note');
  await phone.tap('Save');
  await phone.sees(/^Saved on this phone/);

  await phone.set({ airplane: false });
  await second.sees('Slept badly.');
  expect(await second.control('Edit note').count()).toBe(0);

  await phone.tap('Edit note');
  await phone.fill('Note', 'Slept well.');
  await phone.tap('Save');
  await second.sees(/^Edited/);
  await phone.tap('Edit note');
  await phone.tap('Remove note');
  await phone.tap('Remove');
  await second.sees('No notes yet');
  expect(await agency.all('notes')).toMatchObject([{ text: 'Slept well.', deleted: true }]);
});
