import { clientVisitOf } from '../../../domain/groups/client-visits.js';

export const findAttendances = (unit, visitId) => unit.find('attendances', [['visitId', '==', visitId]]);

/** The ClientVisit that a note or a task result names. If her attendance was removed, it reads as a removed visit. */
export async function readClientVisit(unit, { visitId, clientId }) {
  const [visit, attendances] = await Promise.all([unit.get('visits', visitId), findAttendances(unit, visitId)]);

  return clientVisitOf(visit, attendances, clientId) ?? { ...visit, clientId, deleted: true };
}
