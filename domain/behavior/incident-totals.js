import sortBy from 'lodash/sortBy.js';

import { periods } from '../calendar/periods.js';
import { incidentsBetween } from './behavior.js';

const lastWeek = ({ day }) => periods.last7(day);

function count({ incidents }, when) {
  const recent = sortBy(incidentsBetween(incidents, lastWeek(when), when.timezone), 'id');

  if (recent.length === 0) return null;

  return recent.map(({ type, injury, userId, createdAt }) => ({ type, injury: Boolean(injury), userId, createdAt }));
}

/**
 * A client's part has her incidents of the last seven days, with only the fields by which Home counts them.
 *
 * @type {import('../totals/kinds.js').Kind}
 */
export const incidentTotals = { by: 'clientId', reads: { incidents: ['incidents', lastWeek] }, count };
