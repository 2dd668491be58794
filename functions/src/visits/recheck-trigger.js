import { onRecordUpdated } from '../records/on-update.js';
import { recheckVisits } from './recheck-visits.js';

export const recheckLocationVisits = onRecordUpdated('locations', recheckVisits);
