import { isAtPlaceOf } from '../clients/places.js';
import { care } from '../records/rows.js';
import { isUnlistedService } from '../visits/visit-arrival.js';
import { attendanceSchema } from './schemas.js';

export const groupEntities = {
  attendances: {
    ...care,
    schema: attendanceSchema,
    sinceFormat: 2,
    datedBy: ['visitId'],
    parents: { visitId: 'visits', locationId: 'locations' },
    sharedParents: ['visits'],
    arrivalFlags: {
      unlistedService: isUnlistedService,
      notHousemate: (attendance, { location, visitLocation }) => !isAtPlaceOf(location, visitLocation),
    },
    edits: 'kept',
    history: true,
    agencyOnDemand: true,
    describe: ({ clientName, visitId }) => ({ clientName, visitId }),
  },
};
