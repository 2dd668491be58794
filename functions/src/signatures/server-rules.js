import pick from 'lodash/pick.js';

import { isSupervisor } from '../../../domain/records/access.js';
import { auditAddition } from '../visits/audit-addition.js';

/** @type {Record<string, import('../records/rules.js').ServerRules>} */
export const signatureServerRules = {
  signatures: {
    // Only the visit's worker and supervisors take a signature, and `workerId` decides who may read it.
    async refusal(unit, { after, user }) {
      const visit = await unit.get('visits', after.visitId);

      if (visit.userId !== user.id && !isSupervisor(user)) return 'notAllowed';

      return after.workerId === visit.userId ? null : 'malformed';
    },

    async after(unit, signature, { before, actor }) {
      if (before || signature.userId === signature.workerId) return;

      auditAddition(unit, 'signatures', signature, {
        actor,
        subjectId: signature.workerId,
        after: pick(signature, 'signedBy', 'signerName', 'cannotSignReason', 'notes'),
      });
    },
  },
};
