import sortBy from 'lodash/sortBy.js';

import words from '../../../locales/en/billing.json' with { type: 'json' };
import { toCsv } from '../reports/csv.js';

const UNIT_NAMES = { quarterHour: '15 minutes', hour: 'Hour', day: 'Day' };
const ACTION_NAMES = { new: 'New', add: 'Add', replace: 'Replace', void: 'Void' };

const LINE_COLUMNS = {
  Client: ({ clientName }) => clientName,
  'Record number': ({ recordNo }) => recordNo,
  'Date of birth': ({ dob }) => dob,
  'Waiver ID': ({ waiverId }) => waiverId,
  Payer: ({ payer }) => payer,
  Authorization: ({ authorizationNo }) => authorizationNo,
  'Date of service': ({ day }) => day,
  'Service code': ({ serviceCode }) => serviceCode,
  Modifiers: ({ modifiers }) => modifiers.join(' '),
  Units: ({ units }) => units,
  Unit: ({ unitLength }) => UNIT_NAMES[unitLength],
  Minutes: ({ minutes }) => minutes,
  Workers: ({ workerNames }) => workerNames.join('; '),
  'Visit IDs': ({ visitIds }) => visitIds.join('; '),
};

const BEFORE_COLUMNS = {
  'Exported in file': ({ before }) => before?.fileNo,
  'Exported units': ({ before }) => before?.units,
  'Exported modifiers': ({ before }) => before?.modifiers.join(' '),
  'Exported payer': ({ before }) => before?.payer,
  'Exported authorization': ({ before }) => before?.authorizationNo,
  'Exported waiver ID': ({ before }) => before?.waiverId,
};

const COLUMNS = {
  billing: LINE_COLUMNS,
  rebilling: { Action: ({ action }) => ACTION_NAMES[action], ...LINE_COLUMNS, ...BEFORE_COLUMNS },
  held: {
    'Held because': ({ heldBy }) => heldBy.map((problem) => words.problem[problem]).join('; '),
    ...LINE_COLUMNS,
    ...BEFORE_COLUMNS,
  },
};

/** A file of FileLines, as { name, mimeType, bytes }. `kind` is one of FILE_KINDS, or 'held'. */
export const linesFile = (kind, name, lines) => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  bytes: toCsv(COLUMNS[kind], sortBy(lines, 'clientName', 'id')),
});
