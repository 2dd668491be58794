import { mattersUntil } from '../../../domain/records/matters-until.js';

export const goalServerRules = {
  goals: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: (goal, client) => ({ mattersUntil: mattersUntil('goals', goal, client) }),
  },
};
