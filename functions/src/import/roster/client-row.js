import pickBy from 'lodash/pickBy.js';

import { CLIENT_COLUMNS } from '../../../../domain/import/column-fields.js';
import { checkBorn, checkLengths, checkPresent, locationOf } from '../values.js';
import { allergiesOfRow, ALLERGY_FIELDS } from './allergy-cells.js';
import { parseDegrees } from './degrees.js';
import { keyword, refuse, rowReader } from './row-reader.js';

const SHORT_FIELDS = CLIENT_COLUMNS.filter((field) => !ALLERGY_FIELDS.includes(field));
// A date or a reason may follow the word, as in "Discharged 3/1/26".
const NOT_SERVED =
  /^(no|n|i|false|0)$|^(inactiv[aeo]|not active|discharged|d\/?c('?d)?|disenrolled|terminated|closed|archived|former)\b/;
const DECEASED = /^(deceased|died|fallecid[ao])\b/;
const GENDERS = new Map(
  Object.entries({
    female: 'f female woman femenino mujer',
    male: 'm male man masculino hombre',
    other: 'o other otro',
    unknown: 'u unknown desconocido',
  }).flatMap(([gender, spellings]) => spellings.split(' ').map((spelling) => [spelling, gender])),
);

function locationOfRow({ cells, parsed }, warn) {
  const [lat, lng] = [parsed('lat', parseDegrees, warn), parsed('lng', parseDegrees, warn)];
  const address = [cells.address, cells.address2, cells.city, `${cells.state ?? ''} ${cells.zip ?? ''}`.trim()]
    .filter(Boolean)
    .join(', ');

  checkLengths({ address });

  return locationOf(
    { address, street: cells.address, ...(lat !== undefined && lng !== undefined && { lat, lng }) },
    warn,
  );
}

/**
 * The client in `row`, which is a row's text by field. A fault in a required cell refuses the row. Any other goes to
 * `warn` and costs only its value.
 */
export function clientOfRow(row, { warn, ...sheet }) {
  const reader = rowReader(row, sheet);
  const { cells, date, identifier, names } = reader;

  checkLengths(cells, SHORT_FIELDS);

  const person = { recordNo: identifier('recordNo', refuse), ...names(refuse) };

  checkPresent({ ...person, dob: cells.dob });

  const dob = date('dob', refuse);

  checkBorn(dob, sheet.today);
  if (DECEASED.test(keyword(cells.clientStatus))) return { fields: { ...person, dob }, deceased: { on: '' } };
  if (NOT_SERVED.test(keyword(cells.clientStatus))) return { fields: { ...person, dob }, discharged: true };

  const [waiverStart, waiverEnd] = [date('waiverStart', warn), date('waiverEnd', warn)];
  const backwards = waiverStart && waiverEnd && waiverEnd < waiverStart;

  return {
    fields: pickBy({
      ...person,
      dob,
      gender: cells.gender && (GENDERS.get(keyword(cells.gender)) ?? cells.gender),
      waiverType: cells.waiverType,
      waiverId: identifier('waiverId', warn),
      ...(backwards ? warn('waiverBackwards') : { waiverStart, waiverEnd }),
    }),
    programs: (cells.program ?? '').split(/ ?[;|] ?/).filter(Boolean),
    location: locationOfRow(reader, warn),
    allergies: allergiesOfRow(row, warn),
  };
}
