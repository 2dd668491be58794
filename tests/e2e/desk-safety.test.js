import { expect, test } from 'vitest';

import { testAddresses } from '#dev/stack/settings.js';
import { MINUTE } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { openDesk } from '#tests/support/desk.js';
import { PIN } from '#tests/support/phone-driver.js';

const { ports } = testAddresses;
const toServers = (url) => [ports.firestore, ports.functions].includes(Number(url.port));
const textsOf = async (agency) => (await agency.all('notes')).map(({ text }) => text).sort();

async function addNote(desk, text) {
  await desk.tap('Add note');
  await desk.fill('Note', text);
  await desk.tap('Save');
  await desk.sees(/^Saved on this computer/);
}

// Ends the page and the service worker, which is all that the desk loses when its browser closes. Gives the browser's question.
async function closeAndReopen(desk) {
  const context = desk.page.context();
  const closed = desk.page.waitForEvent('close');
  let question = null;

  desk.page.on('dialog', (dialog) => dialog.accept((question = dialog.type())));
  await desk.page.close({ runBeforeUnload: true });
  await closed;

  const blank = await context.newPage();
  const devTools = await context.newCDPSession(blank);

  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.stopAllWorkers');
  await blank.close();

  return { question, reopened: await desk.openTab() };
}

test('unsent work outlives a second tab and a closed browser, and nothing else does', async () => {
  const agency = await newAgency();

  await agency.add('clients');

  const first = await openDesk();
  const context = first.page.context();

  first.allow(/net::ERR_|cleardot\.gif/);
  await first.check('desk-sign-in');
  await first.signIn(agency.supervisor);
  await first.tap('Clients');
  await first.tap('Eleanor Vance');
  await first.tap('Notes', 'tab');
  await first.sees('No notes yet');
  await context.route(toServers, (route) => route.abort());
  await addNote(first, 'From the first tab.');

  const second = await first.openTab();

  await second.sees('Porchlight is open in another tab');
  await second.check('desk-other-tab');
  await second.tap('Use it here');
  await second.unlock();
  await first.sees('Porchlight is open in another tab');
  await first.page.close();
  await second.tap('Clients');
  await second.tap('Eleanor Vance');
  await second.tap('Notes', 'tab');
  await second.sees('From the first tab.');
  await addNote(second, 'From the second tab.');

  const withWork = await second.dumpStorage();

  expect(withWork).toContain(`records-key-${agency.supervisor.id}`);
  expect(withWork).not.toMatch(/From the \w+ tab|Whitfield|firebase-user|session-profile|refreshToken/);

  const { question, reopened } = await closeAndReopen(second);

  expect(question).toBe('beforeunload');
  expect(await textsOf(agency)).toEqual([]);
  await context.unroute(toServers);
  await reopened.signIn(agency.supervisor);
  await expect.poll(() => textsOf(agency)).toEqual(['From the first tab.', 'From the second tab.']);
  await expect.poll(reopened.dumpStorage).not.toContain('records-key-');

  const last = await closeAndReopen(reopened);

  expect(last.question).toBeNull();
  await last.reopened.sees('Agency code');
  expect(JSON.parse(await last.reopened.dumpStorage())).toMatchObject({
    [`journal-${agency.supervisor.id}/entries`]: [[], []],
    [`records-${agency.supervisor.id}/entries`]: [[], []],
  });
});

test('the desk takes dropped files, locks, tells of urgent items, and is only for supervisors', async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const omar = await agency.addMember({ role: 'supervisor', name: 'Omar Haddad' });
  const desk = await openDesk();
  const { page } = desk;

  await desk.logIn(maria.login);
  await desk.sees('The desk is for supervisors');
  await desk.check('desk-caregiver');
  await desk.signIn(omar);

  await desk.tap('Agency');
  await desk.tap('Import');
  await desk.sees('Drop files anywhere on this page');
  await desk.check('desk-import');
  await page.dispatchEvent('body', 'drop', {
    dataTransfer: await page.evaluateHandle(() => {
      const transfer = new DataTransfer();

      for (const row of ['Mei,Chen,1950-04-23,R-9', 'Ola,Berg,1948-02-11,R-10'])
        transfer.items.add(
          new File([`First name,Last name,Date of birth,Record number\n${row}\n`], `${row.slice(0, 3)}.csv`),
        );

      return transfer;
    }),
  });
  await desk.sees(/Import \d+ records/);
  await desk.sees('Mei.csv');
  await desk.sees('Ola.csv');

  await desk.advance(14 * MINUTE, { unlock: false });
  await desk.sees('Mei.csv');
  await desk.advance(MINUTE, { unlock: false });
  await desk.sees('Enter your PIN');
  await desk.check('desk-locked');

  // Headless Chromium shows no notifications.
  await page.evaluate(() => {
    window.shown = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.shown.push([title, body]);
      }
      close() {}
    };
  });
  await agency.add('seriousEvents', { eventType: 'fall', at: Date.now() }, { author: maria });
  await expect.poll(() => page.title()).toBe('(1 urgent) Porchlight');
  await expect
    .poll(() => page.evaluate(() => window.shown))
    .toEqual([['Something urgent is waiting in Review', 'Open Porchlight to see it.']]);

  await page.keyboard.type(PIN);
  await desk.sees('Mei.csv');

  await agency.callAs(agency.supervisor, 'updateMember', {
    id: omar.id,
    action: 'edit',
    changes: { role: 'caregiver' },
  });
  await desk.sees('The desk is for supervisors');
  await desk.check('desk-demoted');
  await expect.poll(() => page.title()).toBe('Porchlight');
  await desk.tap('Sign out');
  await desk.sees('Your records were removed from this computer');
});
