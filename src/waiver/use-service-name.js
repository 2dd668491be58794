import { serviceNameAmong } from '#domain/clients/service-names.js';
import { useRecordsById } from '#src/hooks/use-record.js';

/**
 * Gives the function that finds the name of a waiver note's service. A note does not name its program, and colleagues
 * cannot read its visit, so without the visit the name comes from the client's programs.
 */
export function useServiceName() {
  const clients = useRecordsById('clients');
  const programs = useRecordsById('programs');

  return ({ clientId, serviceCode }, visit) => {
    const programIds = visit ? [visit.programId] : (clients.get(clientId)?.programIds ?? []);

    return serviceNameAmong(
      programIds.map((id) => programs.get(id)),
      serviceCode,
    );
  };
}
