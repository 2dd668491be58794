import { nameAndAddress, placeIdOf } from '../clients/places.js';

/** Residents' locations are often all called "Home", so a house is also named by its street. */
export const houseName = ({ label, address }) => nameAndAddress({ label, address: address?.split(',')[0] });

/** Whether a location's client lives at a house and takes part in the program of its shifts. */
export const isResident = ({ placeId, programId }, location, client) =>
  placeIdOf(location) === placeId &&
  !location.archived &&
  !location.deleted &&
  Boolean(client) &&
  !client.archived &&
  client.programIds.includes(programId);

/** The ids of the clients whom a shift is for: its client, or its house's present residents. */
export const clientIdsOf = (shift, { locations, clientsById }) =>
  shift.placeId
    ? locations
        .filter((location) => isResident(shift, location, clientsById.get(location.clientId)))
        .map(({ clientId }) => clientId)
    : [shift.clientId];
