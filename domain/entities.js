import { behaviorEntities } from './behavior/entities.js';
import { clientEntities } from './clients/entities.js';
import { goalEntities } from './goals/entities.js';
import { medicationEntities } from './medications/entities.js';
import { noteEntities } from './notes/entities.js';
import { orderEntities } from './orders/entities.js';
import { reviewEntities } from './review/entities.js';
import { standingEntities } from './standing/entities.js';
import { teamEntities } from './team/entities.js';
import { visitEntities } from './visits/entities.js';
import { waiverEntities } from './waiver/entities.js';

// Every subject's rows, by the name of their collection. domain/records/rows.js says what a row holds.
export const entities = {
  ...teamEntities,
  ...clientEntities,
  ...orderEntities,
  ...visitEntities,
  ...medicationEntities,
  ...noteEntities,
  ...behaviorEntities,
  ...goalEntities,
  ...waiverEntities,
  ...reviewEntities,
  ...standingEntities,
};

// No edit changes these, nor a record's parents.
export const fixedFields = (entity) => [
  ...['id', 'agencyId', 'userId', 'authorName', 'createdAt', 'clientId'],
  ...Object.keys(entities[entity].parents ?? {}),
];
