import { expect, test } from 'vitest';

import { testAddresses } from '#dev/stack/settings.js';
import { MINUTE } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { openDesk } from '#tests/support/desk.js';
import { pushAs } from '#tests/support/push-as.js';

const addressOf = ({ page }) => page.evaluate(() => location.href.replace(document.baseURI, ''));
const isAt = (desk, address) => expect.poll(() => addressOf(desk), { timeout: 20_000 }).toBe(address);
const focusOf = ({ page }) => page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.innerText);

async function tabTo(desk, name) {
  for (let presses = 0; presses < 40 && !name.test(await focusOf(desk)); presses += 1) {
    await desk.page.keyboard.press('Tab');
  }

  expect(await focusOf(desk)).toMatch(name);
}

test('reload, Back and Forward keep the page and what was typed, and a month of doses fits', async () => {
  const agency = await newAgency();
  const ruth = await agency.add('clients', { firstName: 'Ruth', lastName: 'Adler' });
  const mei = await agency.add('clients', { firstName: 'Mei', lastName: 'Chen' });

  for (const drugName of ['Lisinopril', 'Metformin', 'Sertraline', 'Donepezil', 'Furosemide', 'Gabapentin']) {
    await agency.add('medOrders', { drugName, times: ['08:00', '20:00'] });
  }

  const desk = await openDesk();
  const { page } = desk;
  const notes = `client?clientId=${mei.id}&screen=ClientNotes`;
  const editor = `note-editor?clientId=${mei.id}`;

  await desk.signIn(agency.supervisor);
  await desk.tap('Team');
  await desk.tap('Clients');
  await desk.fill(/^Search/, 'mei');
  await desk.seesNo('Ruth Adler');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await desk.tap('Clear search');
  await desk.tap('Notes', 'tab');
  await isAt(desk, notes);
  await desk.check('desk-client');

  await desk.tap('Add note');
  await desk.fill('Note', 'Walked to the park');
  await page.goBack();
  await desk.sees('Discard your changes?');
  await desk.check('desk-discard');
  await desk.tap('Keep editing');
  await isAt(desk, editor);

  for (const elsewhere of ['Ruth Adler', 'Team']) {
    await desk.tap(elsewhere);
    await desk.tap('Keep editing');
  }

  await desk.restart();
  await isAt(desk, editor);
  expect(await desk.control('Note').inputValue()).toBe('Walked to the park');
  expect(await page.evaluate(() => JSON.stringify(history.state))).not.toMatch(/Mei|Chen|park/);
  await page.goBack();
  await desk.tap('Discard');
  await isAt(desk, notes);

  // Another client takes the place of the first, so one Back leads to the list.
  await desk.tap('Ruth Adler');
  await expect.poll(() => addressOf(desk)).toContain(ruth.id);
  await page.goBack();
  await desk.sees('Choose a client');
  await desk.advance(16 * MINUTE, { unlock: false });
  await page.goBack();
  await desk.unlock();
  await desk.sees('Choose a team member');
  await expect.poll(() => focusOf(desk)).toBe('Team');
  await page.goForward();
  await isAt(desk, 'roster');

  await page.goto(new URL(`month-grid?clientId=${mei.id}`, page.url()).href);
  await desk.unlock();
  await desk.sees('Gabapentin');
  await desk.check('desk-month');

  const cells = await page
    .locator('[data-dense]')
    .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));

  expect(cells.length).toBeGreaterThanOrEqual(12);
  expect(cells.filter(({ right, bottom }) => right > 1280 || bottom > 720)).toEqual([]);
  await desk.tap('Back');
  await desk.sees('No known allergies');

  await desk.tap('Edit client');
  await desk.fill('First name', 'May');
  await page.keyboard.press('Enter');
  await expect.poll(async () => (await agency.all('clients')).map(({ firstName }) => firstName)).toContain('May');

  await page.setViewportSize({ width: 900, height: 720 });
  await desk.sees('Ruth Adler');
  await desk.check('desk-900');
  await page.setViewportSize({ width: 800, height: 720 });
  await desk.seesNo('Ruth Adler');
});

test('Review is worked with the keyboard alone', async () => {
  const agency = await newAgency();
  const leaver = pushAs(agency, await agency.addMember({ role: 'supervisor', name: 'Priya Nair', active: false }));

  for (const firstName of ['Ana', 'Bea', 'Cora']) {
    await leaver.edit('clients', await agency.add('clients', { firstName, allergies: [] }), { allergies: ['Latex'] });
  }

  const desk = await openDesk();
  const { keyboard } = desk.page;
  const focusIs = (name) => expect.poll(() => focusOf(desk), { timeout: 20_000 }).toMatch(name);

  async function applyChange() {
    await keyboard.press('Enter');
    await desk.sees('Apply this change');
    await tabTo(desk, /^Apply this change/);
    await keyboard.press('Enter');
    await focusIs(/^Reason/);
    await keyboard.type('Confirmed by phone');
    await keyboard.press('Control+Enter');
    await isAt(desk, 'review');
  }

  // A link that is opened while signed out must not call its item settled before Review has downloaded.
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));

  await desk.page.route(
    ({ port }) => Number(port) === testAddresses.ports.firestore,
    (route) => held.then(() => route.continue()),
  );
  await desk.page.goto(`${testAddresses.deskUrl}review-item?ids=decided`);
  await desk.signIn(agency.supervisor);
  await desk.sees('Downloading records');
  expect(await desk.text('This is settled').count()).toBe(0);
  letThrough();
  await desk.sees('This is settled');
  await desk.tap('Today');
  await desk.control('Review, 3 open').first().waitFor();
  await tabTo(desk, /^Review, 3 open/);
  await keyboard.press('Enter');
  await desk.sees('Would change');

  const cards = await desk.page.locator('[data-row] button').evaluateAll((all) => all.map((card) => card.ariaLabel));

  await keyboard.press('ArrowDown');
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await desk.sees('Apply this change');
  await desk.check('desk-review');
  await keyboard.press('Escape');
  await focusIs(cards[1]);

  // The focus passes to the card that takes the decided one's place, or else to the last.
  await applyChange();
  await focusIs(cards[2]);
  await applyChange();
  await focusIs(cards[0]);
  await applyChange();
  await desk.sees('Nothing to review');
  expect((await agency.all('clients')).map(({ allergies }) => allergies)).toEqual([['Latex'], ['Latex'], ['Latex']]);
});

test('pages have their names in the menu, a bad address is harmless, and a refused save takes the focus', async () => {
  const agency = await newAgency();
  const client = await agency.add('clients');
  const desk = await openDesk();
  const title = () => desk.page.locator('[data-pane=top] h1').first().innerText();
  const follow = (address) =>
    desk.page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);

  await desk.signIn(agency.supervisor);
  await desk.tap('Time history');
  await expect.poll(title).toBe('Time history');

  await follow('report?report=nothing');
  await isAt(desk, 'today');

  for (const address of ['note-editor?clientId=nobody', `hold-editor?clientId=${client.id}&orderId=none`]) {
    await follow(address);
    await desk.sees('This record is not on this computer');
    await desk.tap('Today');
  }

  await follow(`client-editor?id=${client.id}`);
  await desk.fill('Last name', '');
  await desk.tap('Save');
  await expect.poll(() => focusOf(desk)).toMatch(/^Last name/);
});
