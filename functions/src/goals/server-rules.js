import { mattersUntil } from '../../../domain/clients/ends-with-client.js';

export const goalServerRules = {
  goals: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: (goal, client) => ({ mattersUntil: mattersUntil('goals', goal, client) }),
  },
};
