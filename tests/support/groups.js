import { newAgency } from './agency.js';

const NAMES = ['Eleanor Vance', 'Rosa Ibarra', 'Samuel Osei', 'Walter Brandt'];

/** An agency in which Maria serves a house of four, where a new phone stands. Its `residents` are by first name in lower case. */
export async function groupHome(settings) {
  const agency = await newAgency(settings);
  const maria = await agency.addMember();
  const residents = {};

  for (const [firstName, lastName] of NAMES.map((name) => name.split(' '))) {
    const client = await agency.add('clients', { firstName, lastName, waiverId: `W-${lastName.length}` });

    await agency.add('locations', { clientId: client.id, label: `${firstName}’s room` });
    residents[firstName.toLowerCase()] = client;
  }

  return { agency, maria, residents };
}
