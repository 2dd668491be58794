import { expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';
import { auth } from '#tests/support/servers.js';

// The servers keep real time. So the phone is handed a token as 1.0.0 made them, whose age goes by the member's document.
async function signedInBeforeUpgrade(agency, member, options) {
  const phone = await openPhone({ size: 'small', ...options });

  await phone.page.route('**/exchangeFhirCode', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();

    await route.fulfill({ response, json: { result: { ...result, token: await auth.createCustomToken(member.id) } } });
  });
  await phone.signIn(member);
  await phone.page.unroute('**/exchangeFhirCode');

  async function setAge(days) {
    await phone.set({ airplane: true });
    await agency.put('users', { ...(await agency.get('users', member.id)), assumedSignInAt: Date.now() - days * DAY });
    await phone.set({ airplane: false });
  }

  return { phone, setAge };
}

test('a worker gets notice, is asked only with a signal and between visits, and keeps her PIN', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('locations');

  const { phone, setAge } = await signedInBeforeUpgrade(agency, maria);

  await phone.control('Clock in').waitFor();
  await setAge(24);
  await phone.text('Sign in again before').scrollIntoViewIfNeeded();
  await phone.check('renewal-notice');

  await setAge(30);
  await phone.restart();
  await phone.sees('Time to sign in again');
  await phone.check('renewal-due');
  await phone.set({ airplane: true });
  await phone.tap('Clock in');
  await phone.control('Clock out').waitFor();
  await phone.set({ airplane: false });
  await expect.poll(() => agency.all('visits')).toHaveLength(1);
  await phone.seesNo('Sign in again');

  await phone.advance(HOUR);
  await phone.tap('Clock out');
  await phone.tap('Not now');
  await phone.control('Clock in').waitFor();
  await phone.advance(HOUR);
  await phone.logInAfter('Sign in again', maria.login);
  await phone.control('Clock in').waitFor();
  await phone.restart();
  await phone.control('Clock in').waitFor();
  await phone.seesNo('Sign in again');
});

test('in a visit, a phone whose reads have stopped says what it cannot know, and renews from the dose form', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const sam = await agency.addMember({ name: 'Sam Reyes' });
  const order = await agency.add('medOrders', { drugName: 'Lisinopril', startDate: agency.day() });

  await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('07:00') });

  const { phone, setAge } = await signedInBeforeUpgrade(agency, maria, { now: agency.time('08:10') });

  await phone.tap('Meds', 'tab');
  await phone.sees('Due now');
  await setAge(34);
  await agency.add('medAdmins', onSlot(agency, order), { author: sam, at: agency.time('08:00') });
  await phone.sees("Colleagues' doses and new orders are not arriving");
  await phone.check('renewal-lapsed-round');
  await phone.tap('Lisinopril');
  await phone.sees('A colleague may have given this dose since');
  await phone.check('renewal-lapsed-dose');

  await phone.logInAfter('Sign in again', maria.login);
  await phone.sees('Sam Reyes');
  await phone.seesNo('Sign-in expired');
});

test('a sign-in that fails says so, and leaves the app usable', async () => {
  const agency = await eveningAgency();
  const { phone, setAge } = await signedInBeforeUpgrade(agency, agency.supervisor);

  await phone.sees('Nothing waiting to send');
  phone.allow(/403|ERR_FAILED/);
  await phone.set({ language: 'es-US', textScale: 1.4 });
  await setAge(34);
  await phone.restart();
  await phone.sees('Su sesión venció');
  await phone.check('renewal-lapsed-spanish');
  await phone.page.route('**/beginSignIn', (route) => route.abort());
  await phone.tap('Volver a iniciar sesión');
  await phone.page.getByRole('alert').first().waitFor();
  await phone.check('renewal-failed-spanish');
  await phone.tap('Ahora no');
  await phone.sees('Sesión vencida');
  await phone.check('renewal-home-spanish');
});
