import { authorizationEntities } from './authorizations/entities.js';
import { behaviorEntities } from './behavior/entities.js';
import { clientEntities } from './clients/entities.js';
import { eventEntities } from './events/entities.js';
import { goalEntities } from './goals/entities.js';
import { groupEntities } from './groups/entities.js';
import { medicationEntities } from './medications/entities.js';
import { noteEntities } from './notes/entities.js';
import { orderEntities } from './orders/entities.js';
import { payEntities } from './pay/entities.js';
import { payrollEntities } from './payroll/entities.js';
import { readingEntities } from './readings/entities.js';
import { reviewEntities } from './review/entities.js';
import { shiftEntities } from './shifts/entities.js';
import { shiftReplyEntities } from './shifts/reply-entities.js';
import { signatureEntities } from './signatures/entities.js';
import { standingEntities } from './standing/entities.js';
import { supplyEntities } from './supplies/entities.js';
import { taskEntities } from './tasks/entities.js';
import { teamEntities } from './team/entities.js';
import { totalsEntities } from './totals/entities.js';
import { visitEntities } from './visits/entities.js';
import { waiverEntities } from './waiver/entities.js';

// Every subject's rows, by the name of their collection. Only domain/records/registry.js imports this list.
export const allRows = {
  ...teamEntities,
  ...clientEntities,
  ...orderEntities,
  ...shiftEntities,
  ...shiftReplyEntities,
  ...visitEntities,
  ...payEntities,
  ...payrollEntities,
  ...groupEntities,
  ...medicationEntities,
  ...supplyEntities,
  ...noteEntities,
  ...behaviorEntities,
  ...readingEntities,
  ...eventEntities,
  ...goalEntities,
  ...taskEntities,
  ...signatureEntities,
  ...waiverEntities,
  ...authorizationEntities,
  ...reviewEntities,
  ...standingEntities,
  ...totalsEntities,
};
