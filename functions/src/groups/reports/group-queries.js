import chunk from 'lodash/chunk.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { MOST_IN_VALUES } from '../../../../domain/records/query.js';

const among = (field, ids) => chunk(uniq(ids), MOST_IN_VALUES).map((values) => [field, values]);

/**
 * A report's `queries`, which have one for `visits`, with what `clientVisits` needs besides. A report on one client reads only
 * her records, but her group visits may name a housemate, and the group's size needs the others' attendances. So the report
 * must keep only her own ClientVisits.
 */
export async function withGroups({ source, client }, queries) {
  const { days } = queries.visits;
  const attendances = { entity: 'attendances', days };

  if (!client) return { ...queries, attendances };

  const own = await source.read({
    visits: { entity: 'visits', days, fields: ['id'] },
    attendances: { ...attendances, fields: ['visitId'] },
  });
  const attended = map(own.attendances, 'visitId');
  const widened = (name, field) => queries[name] && { [name]: { ...queries[name], also: among(field, attended) } };

  return {
    ...queries,
    attendances: { ...attendances, also: among('visitId', [...map(own.visits, 'id'), ...attended]) },
    ...widened('visits', 'id'),
    ...widened('requests', 'visitId'),
    ...widened('conflicts', 'recordId'),
    ...widened('alerts', 'recordId'),
  };
}
