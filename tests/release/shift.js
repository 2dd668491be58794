import { eveningAgency } from '#tests/support/medications.js';

import { openPhone } from './phone.js';

/** Maria has signed in at Eleanor Vance's home at 08:00, where Lisinopril is due at the given times. */
export async function startShift(platform, { times = ['08:00'], fingerprint, member } = {}) {
  const agency = await eveningAgency();
  const maria = await agency.addMember(member);

  await agency.add('locations');

  const order = await agency.add('medOrders', { drugName: 'Lisinopril', times });
  const phone = await openPhone(platform, { now: agency.time('08:00') });

  await phone.signIn(maria, { fingerprint });
  await phone.sees('Eleanor Vance');

  return { agency, maria, order, phone };
}

export async function giveDose(phone) {
  await phone.tap('Home', 'tab');
  await phone.tap('Due, 1');
  await phone.tap('Lisinopril');
  await phone.tap('Given', 'button');
  await phone.tap('Back');
}

/** Leaves the app for `ms`, then opens it again. */
export async function pocketFor(phone, ms) {
  await phone.leave();
  await phone.advance(ms);
  await phone.open();
}
