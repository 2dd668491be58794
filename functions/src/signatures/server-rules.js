import pick from 'lodash/pick.js';

import { isSupervisor } from '../../../domain/records/access.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { audit } from '../records/audit.js';

/** @type {Record<string, import('../records/rules.js').ServerRules>} */
export const signatureServerRules = {
  signatures: {
    // Only the visit's worker and supervisors take a signature, and `workerId` decides who may read it.
    async refusal(unit, { after, user }) {
      const visit = await unit.get('visits', after.visitId);

      if (visit.userId !== user.id && !isSupervisor(user)) return 'notAllowed';

      return after.workerId === visit.userId ? null : 'malformed';
    },

    // A worker's own new record needs no audit entry, but a supervisor's addition to that worker's visit does.
    async after(unit, signature, { before, actor }) {
      if (before || signature.userId === signature.workerId) return;

      audit(unit, {
        actor,
        action: 'create',
        entity: 'signatures',
        recordId: signature.id,
        recordDay: signature.day,
        clientId: signature.clientId,
        subjectId: signature.workerId,
        subject: subjectOf('signatures', signature),
        after: pick(signature, 'signedBy', 'signerName', 'cannotSignReason', 'notes'),
      });
    },
  },
};
