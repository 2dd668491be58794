import { ABOUT_LISTS } from '../about/schemas.js';
import { agencySetUp, setUp } from '../records/rows.js';
import { mergeLocations } from './location-changes.js';
import { clientSchema, locationSchema, programSchema } from './schemas.js';

export const clientEntities = {
  programs: {
    ...agencySetUp,
    schema: programSchema,
    lists: ['serviceCodes', 'serviceNames', 'serviceRules'],
    describe: ({ name }) => ({ what: name }),
  },
  clients: { ...setUp, schema: clientSchema, lists: ['allergies', 'programIds', ...ABOUT_LISTS] },
  locations: { ...setUp, schema: locationSchema, merge: mergeLocations, describe: ({ label }) => ({ what: label }) },
};
