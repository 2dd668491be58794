import { mattersUntil } from '../../../domain/clients/ends-with-client.js';

export const authorizationServerRules = {
  authorizations: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: (authorization, client) => ({ mattersUntil: mattersUntil('authorizations', authorization, client) }),
  },
};
