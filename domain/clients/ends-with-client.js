import { OPEN_ENDED } from '../records/matters-until.js';
import { entities } from '../records/registry.js';
import { archivedPeriodsOf } from './clients.js';

/** The entities whose records stop being live while their client is archived. Nothing else in them changes. */
export const entitiesEndingWithClient = () => Object.keys(entities).filter((entity) => entities[entity].endsAt);

/** The `mattersUntil` of such a record: its own end, or its client's archiving if that comes first. */
export const mattersUntil = (entity, record, client) =>
  Math.min(entities[entity].endsAt(record), client.archived ? archivedPeriodsOf(client).at(-1).from : OPEN_ENDED);
