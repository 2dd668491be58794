import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';

import { mattersUntil } from '../../../domain/clients/ends-with-client.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { recountAuthorizations } from './recount-units.js';

// The fields that say which care an authorization pays for.
const COVERAGE = ['serviceCode', 'modifiers', 'firstDay', 'lastDay', 'deleted'];

export const authorizationServerRules = {
  authorizations: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: (authorization, client) => ({ mattersUntil: mattersUntil('authorizations', authorization, client) }),

    // Care that this one no longer covers may fall to another of the client's authorizations, so its old days are counted too.
    async after(unit, authorization, { before, annotate }) {
      if (before && changedFields(before, pick(authorization, COVERAGE)).length === 0) return;

      const versions = before ? [before, authorization] : [authorization];
      const from = min(versions.map(({ firstDay }) => firstDay));
      const to = max(versions.map(({ lastDay }) => lastDay));

      await recountAuthorizations(unit, { clientId: authorization.clientId, from, to }, annotate);
    },
  },
};
