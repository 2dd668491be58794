import { care, hiddenFromColleagues } from '../records/rows.js';
import { changesMoreThanVoiding } from '../records/voiding.js';
import { signatureSchema } from './schemas.js';

export const signatureEntities = {
  signatures: {
    ...care,
    ...hiddenFromColleagues,
    agencyOnDemand: true,
    ownField: 'workerId',
    schema: signatureSchema,
    sinceFormat: 2,
    datedBy: ['visitId'],
    parents: { visitId: 'visits', attendanceId: 'attendances' },
    edits: 'latest',
    history: true,
    // Nobody changes what a client signed. A wrong signature is voided, and another is taken.
    refusal: (request) => (request.before && changesMoreThanVoiding(request) ? 'notAllowed' : null),
    describe: ({ visitId }) => ({ visitId }),
  },
};
