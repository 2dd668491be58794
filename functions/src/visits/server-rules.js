import { timeRequestRules } from './time-request-rules.js';
import { visitRules } from './visits.js';

// A visit and a time request each name a program and a service, and are flagged on arrival if the program does not offer it.
const gatherOnArrival = async (unit, { programId }) => ({ program: await unit.get('programs', programId) });

export const visitServerRules = {
  visits: { ...visitRules, gatherOnArrival },
  timeRequests: { ...timeRequestRules, gatherOnArrival },
};
