import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';

import { periods } from '../calendar/periods.js';
import { incidentsBetween } from './behavior.js';

const lastWeek = ({ day }) => periods.last7(day);

// One worker makes no two incidents in the same millisecond, so a part needs no ids.
const keyOf = ({ createdAt, userId }) => `${createdAt}/${userId}`;

const asPart = (incidents) => (incidents.length > 0 ? sortBy(incidents, keyOf, 'type', 'injury') : null);

const shortCopy = ({ type, injury, userId, createdAt }) => ({ type, injury: Boolean(injury), userId, createdAt });

const count = ({ incidents }, when) =>
  asPart(incidentsBetween(incidents, lastWeek(when), when.timezone).map(shortCopy));

const layOver = (stored, own) => asPart([...(own ?? []), ...differenceBy(stored, own, keyOf)]);

/**
 * A client's part has her incidents of the last seven days, with only the fields by which Home counts them.
 *
 * @type {import('../totals/kinds.js').Kind}
 */
export const incidentTotals = { by: 'clientId', reads: { incidents: ['incidents', lastWeek] }, count, layOver };
