import { visitIdOf } from '../visits/requested-time.js';
import { clientVisits, wasPresent } from './client-visits.js';

/**
 * The whole visits at which a client was present, whoever their punch names, and the time requests about them. A request that has
 * no visit here goes by the client that it names.
 */
export function timeWithClient(clientId, { visits, attendances, requests }) {
  const hers = clientVisits(visits, attendances).filter((visit) => visit.clientId === clientId);
  const presentAt = new Map(hers.map((visit) => [visit.id, wasPresent(visit)]));

  return {
    visits: visits.filter(({ id }) => presentAt.get(id)),
    requests: requests.filter((request) => presentAt.get(visitIdOf(request)) ?? request.clientId === clientId),
  };
}
