import { setUp } from '../records/rows.js';
import { clientSchema, locationSchema, programSchema } from './schemas.js';

export const clientEntities = {
  programs: { ...setUp, schema: programSchema, belongsTo: 'agency', readers: 'members', lists: ['serviceCodes'] },
  clients: { ...setUp, schema: clientSchema, lists: ['allergies', 'programIds'] },
  locations: { ...setUp, schema: locationSchema },
};
