import { onRecordUpdated } from '../records/on-update.js';
import { recountProgram } from './recount-program.js';

export const recountProgramUnits = onRecordUpdated('programs', recountProgram);
