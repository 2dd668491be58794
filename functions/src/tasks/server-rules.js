import { mattersUntil } from '../../../domain/clients/ends-with-client.js';

export const taskServerRules = {
  careTasks: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: (task, client) => ({ mattersUntil: mattersUntil('careTasks', task, client) }),
  },
};
