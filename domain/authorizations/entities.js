import { DAY } from '../calendar/days.js';
import { carePlan } from '../records/rows.js';
import { authorizationName } from './authorizations.js';
import { authorizationSchema } from './schemas.js';

// An ended authorization stays live for as long as phones keep the visits that it covers.
const LIVE_AFTER_END = 36 * DAY;

export const authorizationEntities = {
  authorizations: {
    ...carePlan,
    schema: authorizationSchema,
    sinceFormat: 2,
    // A supervisor's phone downloads a client's ended authorizations when she opens that client.
    agencyDays: 0,
    endsAt: ({ lastDay }) => Date.parse(lastDay) + LIVE_AFTER_END,
    describe: (authorization) => ({ what: authorizationName(authorization) }),
  },
};
