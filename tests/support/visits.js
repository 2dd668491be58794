import { expect } from 'vitest';

import { newAgency } from './agency.js';
import { openPhone } from './phone.js';

// An agency in which Maria can visit Eleanor Vance at home, where a new phone stands.
export async function homeCare({ member, ...settings } = {}) {
  const agency = await newAgency(settings);
  const maria = await agency.addMember(member);
  const client = await agency.add('clients');
  const location = await agency.add('locations');

  return { agency, maria, client, location };
}

export async function phoneOf(member, options) {
  const phone = await openPhone({ size: 'small', ...options });

  await phone.signIn(member);

  return phone;
}

/** Clocks out of a visit that is short or has something unrecorded, for which the app asks first. */
export async function clockOutAnyway(phone) {
  await phone.tap('Clock out');
  await phone.tap('Clock out now');
}

export const expectStored = (agency, entity) => expect.poll(() => agency.all(entity), { timeout: 45_000 });
