import { authorizationServerRules } from './authorizations/server-rules.js';
import { behaviorServerRules } from './behavior/server-rules.js';
import { clientServerRules } from './clients/server-rules.js';
import { eventServerRules } from './events/server-rules.js';
import { goalServerRules } from './goals/server-rules.js';
import { groupServerRules } from './groups/server-rules.js';
import { handoverSharedRules } from './handover/server-rules.js';
import { medicationServerRules } from './medications/server-rules.js';
import { orderServerRules } from './orders/server-rules.js';
import { payServerRules } from './pay/server-rules.js';
import { readingServerRules } from './readings/server-rules.js';
import { reviewSharedRules } from './review/server-rules.js';
import { shiftServerRules } from './shifts/server-rules.js';
import { signatureServerRules } from './signatures/server-rules.js';
import { supplyServerRules } from './supplies/server-rules.js';
import { taskServerRules } from './tasks/server-rules.js';
import { visitServerRules } from './visits/server-rules.js';
import { waiverServerRules } from './waiver/server-rules.js';

/**
 * Every subject's server rules, by entity. An entity that the server only stores needs none.
 *
 * @type {Record<string, import('./records/rules.js').ServerRules>}
 */
export const serverRules = {
  ...authorizationServerRules,
  ...behaviorServerRules,
  ...clientServerRules,
  ...eventServerRules,
  ...goalServerRules,
  ...groupServerRules,
  ...medicationServerRules,
  ...orderServerRules,
  ...payServerRules,
  ...readingServerRules,
  ...shiftServerRules,
  ...signatureServerRules,
  ...supplyServerRules,
  ...taskServerRules,
  ...visitServerRules,
  ...waiverServerRules,
};

/** @type {import('./records/rules.js').SharedRules} */
export const sharedRules = { ...handoverSharedRules, ...reviewSharedRules };
