import { z } from 'zod';

import { id } from '../../../domain/records/fields.js';
import { forSupervisors } from '../office-callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { addEntry } from './add-entry.js';

export const addTimeEntry = forSupervisors({ id, userId: id, fields: z.looseObject({}) }, (call, data) =>
  inUnit(call.database, call, (unit) => addEntry(unit, call.user, data)),
);
